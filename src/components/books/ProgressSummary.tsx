import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { ChapterCounts } from '@/domain/bookProgress';
import { useFormatters } from '@/hooks/useFormatters';
import { useHasRoomForDecoration } from '@/hooks/useLargeText';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ProgressRing } from '../ProgressRing';

interface ProgressSummaryProps {
  counts: ChapterCounts;
  title: string;
  subtitle: string;
  hasChevron?: boolean;
}

/** The ring and two lines that head a book or a plan. */
export function ProgressSummary({ counts, title, subtitle, hasChevron }: ProgressSummaryProps): ReactNode {
  const { formatPercent } = useFormatters();
  const hasRing = useHasRoomForDecoration();
  const progress = counts.readCount / counts.chapterCount;
  return (
    <View style={styles.row}>
      {hasRing && (
        <ProgressRing
          progress={progress}
          // 100% is never shown while a chapter is unread.
          text={formatPercent(Math.min(progress * 100, 99), 0)}
          icon={progress === 1 ? 'check' : undefined}
        />
      )}
      <View style={styles.text}>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="bodySmall" color="textMuted">
          {subtitle}
        </AppText>
      </View>
      {hasChevron && <Icon name="chevron-right" color="textMuted" />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  text: { flex: 1 },
});
