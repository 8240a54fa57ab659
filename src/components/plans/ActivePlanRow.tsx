import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { getPlanStatus } from '@/domain/readingPlans';
import { useFormatters } from '@/hooks/useFormatters';
import { useStartedPlans } from '@/hooks/useStartedPlans';
import { useToday } from '@/hooks/useToday';

import { AppText } from '../AppText';
import { PressableCard } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { formatPlanDay, PLAN_ICONS } from './planDisplay';

/** The next reading of the most recently started unfinished plan. Renders nothing without one. */
export function ActivePlanRow(): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const today = useToday();
  const plan = useStartedPlans().data?.find(({ next }) => next !== null);
  if (!plan?.next) return null;

  const { planId } = plan.record;
  const name = t(`bible.plans.names.${planId}`);
  const isDoneToday = getPlanStatus(plan, today) === 'doneToday';
  const reading = isDoneToday ? t('bible.plans.doneToday') : formatPlanDay(plan.next.day, formatters);
  return (
    <PressableCard
      label={[name, reading].join(', ')}
      onPress={() => navigation.navigate('Plan', { planId })}
      style={styles.card}
    >
      <IconTile icon={isDoneToday ? 'check' : PLAN_ICONS[planId]} tone={isDoneToday ? 'solid' : 'primary'} />
      <View style={styles.text}>
        <AppText variant="caption" color="textMuted">
          {name}
        </AppText>
        <AppText variant="subheading">{reading}</AppText>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
