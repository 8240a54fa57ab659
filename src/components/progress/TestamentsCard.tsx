import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { scaleSize, SPACING } from '@/constants/design';
import type { TestamentProgress } from '@/domain/bookProgress';
import { useFormatters } from '@/hooks/useFormatters';

import { Card } from '../Card';
import { ProgressRing } from '../ProgressRing';
import { PercentBar } from './PercentBar';

/** With less room than this beside the ring, the bars move below it. */
const MIN_BARS_WIDTH = scaleSize(160);

interface TestamentsCardProps {
  percentRead: number;
  testaments: readonly TestamentProgress[];
}

export function TestamentsCard({ percentRead, testaments }: TestamentsCardProps): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const percent = useFormatters().formatPercent(percentRead);
  return (
    <Card style={styles.card}>
      <ProgressRing
        size="lg"
        progress={percentRead / 100}
        text={percent}
        label={t('bible.progress.wholeBible', { percent })}
      />
      <View style={[styles.bars, { flexBasis: MIN_BARS_WIDTH * fontScale }]}>
        {testaments.map((counts) => (
          <PercentBar key={counts.testament} name={t(`app.testaments.${counts.testament}`)} counts={counts} />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.lg + SPACING.xs,
    rowGap: SPACING.md,
  },
  bars: { flexGrow: 1, flexShrink: 1, gap: SPACING.md },
});
