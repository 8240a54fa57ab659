import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { PLAN_IDS } from '@/domain/records';
import { useStartedPlans } from '@/hooks/useStartedPlans';

import { QueryFallback } from '../QueryFallback';
import { ScrollScreen } from '../Screen';
import { SectionHeading } from '../SectionHeading';
import { AvailablePlanCard, StartedPlanCard } from './PlanCard';

export function PlanList(): ReactNode {
  const { t } = useTranslation();
  const plansQuery = useStartedPlans();
  const startedPlans = plansQuery.data;
  if (!startedPlans) return <QueryFallback queries={[plansQuery]} />;

  const availableIds = PLAN_IDS.filter(
    (planId) => !startedPlans.some(({ record }) => record.planId === planId),
  );
  return (
    <ScrollScreen contentStyle={styles.content}>
      {startedPlans.length > 0 && <SectionHeading title={t('bible.plans.yours')} />}
      {startedPlans.map((plan) => (
        <StartedPlanCard key={plan.record.id} plan={plan} />
      ))}
      {availableIds.length > 0 && <SectionHeading title={t('bible.plans.available')} />}
      {availableIds.map((planId) => (
        <AvailablePlanCard key={planId} planId={planId} />
      ))}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.xs } });
