import { Fragment, type ReactNode } from 'react';
import { Text } from 'react-native';

import type { MarkedText } from '@/domain/searchQuery';
import { createStyleHook } from '@/hooks/useTheme';

/** Inline content for a ProseText. A match is underlined too, so that color is not its only signal. */
export function MarkedSpans({ text, ranges }: MarkedText): ReactNode {
  const styles = useStyles();
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end, start)}
          <Text style={styles.match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end)}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  match: {
    color: colors.text,
    backgroundColor: colors.highlight.yellow,
    textDecorationLine: 'underline',
    textDecorationColor: colors.accentBorder,
  },
}));
