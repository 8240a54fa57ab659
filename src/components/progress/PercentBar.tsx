import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { ChapterCounts } from '@/domain/bookProgress';
import { calculatePercent } from '@/domain/readChapters';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { getProgressAccessibilityProps } from '../progressProps';
import { CaptionedLine } from './ProgressCard';

/** The share that is read of a testament or a section. */
export function PercentBar({ name, counts }: { name: string; counts: ChapterCounts }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { readCount, chapterCount } = counts;
  const percent = calculatePercent(readCount, chapterCount);
  const isMissing = chapterCount === 0;
  const detail = isMissing
    ? t('bible.notInEdition')
    : t('bible.chaptersRead', { readCount, count: chapterCount });
  return (
    <View {...getProgressAccessibilityProps(percent, [name, detail].join(', '))} style={styles.container}>
      <CaptionedLine caption={isMissing ? detail : formatPercent(percent)}>
        <AppText variant="label" color={isMissing ? 'textMuted' : 'text'} style={styles.name}>
          {name}
        </AppText>
      </CaptionedLine>
      <ProgressBar progress={readCount / chapterCount} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  name: { flexShrink: 1 },
});
