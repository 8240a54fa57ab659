import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryFallback } from '@/components/QueryFallback';
import { MissingContent, UnknownContent } from '@/components/books/UnavailableContent';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { PlanDayList } from '@/components/plans/PlanDayList';
import { PlanIntroduction } from '@/components/plans/PlanIntroduction';
import { PlanSummary } from '@/components/plans/PlanSummary';
import { Screen } from '@/components/Screen';
import { createSchedule, findMissingTestament } from '@/domain/readingPlans';
import { PLAN_IDS, type PlanId } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { useActiveEdition } from '@/hooks/usePreferences';
import { useStartedPlans } from '@/hooks/useStartedPlans';
import { useWrite } from '@/hooks/useWrite';
import type { StackScreenProps } from '@/navigation/routes';
import { startPlan } from '@/services/readingPlans';

export function PlanScreen({ navigation, route }: StackScreenProps<'Plan'>): ReactNode {
  const { t } = useTranslation();
  const { outline } = useActiveEdition();
  const planId = PLAN_IDS.find((id) => id === route.params.planId);
  const title = t(planId ? `bible.plans.names.${planId}` : 'bible.plans.title');
  const header = <Header title={title} onBack={navigation.goBack} />;
  if (!planId) return <UnknownContent header={header} title={t('bible.plans.notFound')} />;

  const missingTestament = findMissingTestament(planId, outline);
  if (missingTestament) {
    return (
      <MissingContent
        header={header}
        title={t(`bible.plans.needs.${missingTestament}`)}
        message={t('bible.plans.needsMessage')}
      />
    );
  }
  return <PlanContent planId={planId} header={header} />;
}

function PlanContent({ planId, header }: { planId: PlanId; header: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { formatReference } = useFormatters();
  const { outline } = useActiveEdition();
  const runWrite = useWrite();
  const openChapter = useOpenChapter();
  const plansQuery = useStartedPlans();
  const plan = plansQuery.data?.find(({ record }) => record.planId === planId);
  const schedule = useMemo(() => plan ?? createSchedule(planId, outline, new Set()), [plan, planId, outline]);
  if (!plansQuery.data) return <QueryFallback header={header} queries={[plansQuery]} />;

  const nextChapter = plan?.next?.chapter;
  const footer = nextChapter ? (
    <Button
      icon="book-open"
      label={t('bible.plans.read', { reference: formatReference(nextChapter) })}
      onPress={() => openChapter(nextChapter)}
    />
  ) : (
    <Button
      icon={plan ? 'refresh-cw' : 'play'}
      label={t(plan ? 'bible.plans.startAgain' : 'bible.plans.start')}
      onPress={() => void runWrite((services) => startPlan(services, planId))}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <PlanDayList schedule={schedule} startDate={plan?.record.startDate}>
        {plan ? <PlanSummary plan={plan} /> : <PlanIntroduction planId={planId} schedule={schedule} />}
      </PlanDayList>
    </Screen>
  );
}
