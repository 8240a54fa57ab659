import { type ReactNode, useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { scaleSize, SIZE } from '@/constants/design';
import { FONT_FAMILY, TEXT_VARIANTS } from '@/constants/fonts';
import type { AnnotatedVerse } from '@/domain/annotatedChapter';
import { useActiveEdition, usePreferences } from '@/hooks/usePreferences';
import { useTheme } from '@/hooks/useTheme';
import type { VerseSelection } from '@/hooks/useVerseSelection';

import { getProseFont, getTextAlignmentStyle } from '../textStyles';
import { type VersePresentation, VerseRow } from './VerseRow';

/** Either of these fills a phone's screen at the default text size. */
const SCREENFUL_ROW_COUNT = 14;
const SCREENFUL_CHARACTER_COUNT = 700;
/** The least that the header and the last verse take of the window. */
const RESERVED_HEIGHT = SIZE.header + SIZE.touchTarget;

interface VerseListProps {
  verses: readonly AnnotatedVerse[];
  initialIndex: number;
  flashedIndex: number | null;
  selection: VerseSelection;
  onRowHeightChange: (index: number, height: number) => void;
  footer: ReactNode;
}

function countScreenfulRows(verses: readonly AnnotatedVerse[]): number {
  let characterCount = 0;
  const lastIndex = verses.findIndex(
    ({ text }) => (characterCount += text.length) >= SCREENFUL_CHARACTER_COUNT,
  );
  return Math.min(lastIndex === -1 ? verses.length : lastIndex + 1, SCREENFUL_ROW_COUNT);
}

function useVersePresentation(): VersePresentation {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { textScale: scale, typeface } = usePreferences().appearance;
  const { direction, language } = useActiveEdition().edition;
  return useMemo(
    () => ({
      textStyle: {
        ...getProseFont({ direction, variant: 'reader', scale, typeface }),
        ...getTextAlignmentStyle(direction),
        color: colors.text,
      },
      numberStyle: {
        fontFamily: FONT_FAMILY.sans.semibold,
        fontSize: scaleSize(TEXT_VARIANTS.caption.fontSize * scale),
        color: colors.primary,
      },
      language,
      labels: {
        ...t('reader.verses.highlighted', { returnObjects: true }),
        saved: t('reader.verses.saved'),
        note: t('reader.verses.hasNote'),
        selected: t('reader.verses.selected'),
        openActions: t('reader.verses.openActions'),
      },
    }),
    [t, colors, direction, language, scale, typeface],
  );
}

/** Renders up to a screenful past `initialIndex` first, and the remaining rows and `footer` in a later frame. */
export function VerseList({
  verses,
  initialIndex,
  flashedIndex,
  selection,
  onRowHeightChange,
  footer,
}: VerseListProps): ReactNode {
  const presentation = useVersePresentation();
  // This space lets any verse scroll to the top. It is in the first frame too: a later correction would be
  // visible, and Android can run it before it mounts the taller content.
  const footerHeight = useWindowDimensions().height - RESERVED_HEIGHT;
  const isComplete = useDeferredValue(true, false);
  const renderedVerses = isComplete
    ? verses
    : verses.slice(0, initialIndex + countScreenfulRows(verses.slice(initialIndex)));
  return (
    <>
      {renderedVerses.map(({ verse, text, color, isSaved, notes }, index) => (
        <VerseRow
          key={verse}
          index={index}
          number={verse}
          text={text}
          color={color}
          isSaved={isSaved}
          hasNote={notes.length > 0}
          isSelected={selection.selectedIndexes.includes(index)}
          isFlashed={index === flashedIndex}
          presentation={presentation}
          onPress={selection.toggleVerse}
          onLongPress={selection.selectVerse}
          onHeightChange={onRowHeightChange}
        />
      ))}
      <View testID="chapter-footer" style={{ minHeight: footerHeight }}>
        {isComplete && footer}
      </View>
    </>
  );
}
