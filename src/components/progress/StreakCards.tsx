import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { scaleSize, SPACING } from '@/constants/design';
import type { Streaks } from '@/domain/streak';

import { AppText } from '../AppText';
import { Card } from '../Card';
import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

/** With less room than this for each card, they stack. */
const MIN_CARD_WIDTH = scaleSize(156);

function StreakCard({ icon, name, dayCount }: { icon: IconName; name: string; dayCount: number }): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const days = t('bible.dayCount', { count: dayCount });
  return (
    <Card
      accessible
      role="group"
      aria-label={[name, days].join(', ')}
      style={[styles.card, { flexBasis: MIN_CARD_WIDTH * fontScale }]}
    >
      <IconTile icon={icon} tone="accent" />
      <View style={styles.text}>
        <AppText variant="subheading">{days}</AppText>
        <AppText variant="caption" color="textMuted">
          {name}
        </AppText>
      </View>
    </Card>
  );
}

export function StreakCards({ streaks }: { streaks: Streaks }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <StreakCard icon="zap" name={t('bible.progress.currentStreak')} dayCount={streaks.currentStreak} />
      <StreakCard icon="award" name={t('bible.progress.bestStreak')} dayCount={streaks.bestStreak} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  text: { flex: 1 },
});
