import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, SIZE, SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import { useInlineLabelScaleLimit } from '@/hooks/useLargeText';
import { useJournalStatistics, useReadingProgress } from '@/hooks/useStatistics';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { RetryBanner } from '../RetryBanner';
import { Skeleton } from '../Skeleton';

interface CounterProps {
  /** Undefined while it is being read. */
  value: string | undefined;
  caption: string;
  hasDivider?: boolean;
}

function Counter({ value, caption, hasDivider = false }: CounterProps): ReactNode {
  const styles = useStyles();
  const maxFontScale = useInlineLabelScaleLimit();
  return (
    <View accessible style={[styles.counter, hasDivider && styles.divider]}>
      <View style={styles.value}>
        {value === undefined ? (
          <Skeleton width={SIZE.tile} />
        ) : (
          <AppText variant="title" align="center" maxFontSizeMultiplier={maxFontScale}>
            {value}
          </AppText>
        )}
      </View>
      <AppText variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={maxFontScale}>
        {caption}
      </AppText>
    </View>
  );
}

export function Counters(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber, formatPercent } = useFormatters();
  const journal = useJournalStatistics();
  const reading = useReadingProgress();

  if (journal.isError || reading.isError) {
    const retry = (): void => void Promise.all([journal.refetch(), reading.refetch()]);
    return <RetryBanner message={t('journal.today.countersFailed')} onRetry={retry} />;
  }
  return (
    <Card style={styles.card}>
      <Counter
        value={reading.data && formatNumber(reading.data.readChapterKeys.size)}
        caption={t('journal.today.chaptersCaption', { count: reading.data?.readChapterKeys.size ?? 0 })}
      />
      <Counter
        hasDivider
        value={journal.data && formatNumber(journal.data.reflectionCount)}
        caption={t('journal.today.reflectionsCaption', { count: journal.data?.reflectionCount ?? 0 })}
      />
      <Counter
        hasDivider
        value={reading.data && formatPercent(reading.data.percentRead)}
        caption={t('journal.today.percentCaption')}
      />
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: SPACING.md },
  counter: { flex: 1, paddingHorizontal: SPACING.xs },
  divider: { borderStartWidth: BORDER_WIDTH.thin, borderColor: colors.border },
  value: { minHeight: SPACING.xl + SPACING.xs, alignItems: 'center', justifyContent: 'center' },
}));
