import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, SPACING } from '@/constants/design';
import { addLocalDays } from '@/domain/localDate';
import { getPlanStatus, type PlanDay, type StartedPlan } from '@/domain/readingPlans';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook } from '@/hooks/useTheme';
import { useToast } from '@/hooks/useToast';
import { useToday } from '@/hooks/useToday';
import { useDeleteWithUndo, useWrite } from '@/hooks/useWrite';
import { reschedulePlan } from '@/services/readingPlans';

import { AppText } from '../AppText';
import { Banner } from '../Banner';
import { ProgressSummary } from '../books/ProgressSummary';
import { Button } from '../Button';
import { Card } from '../Card';

/** A started plan's progress, with the controls that stop it and move its schedule. */
export function PlanSummary({ plan }: { plan: StartedPlan }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const runWrite = useWrite();
  const showToast = useToast();
  const deleteWithUndo = useDeleteWithUndo();
  const status = getPlanStatus(plan, useToday());
  const { record, days, next, readCount, chapterCount } = plan;
  const endDate = formatDate(addLocalDays(record.startDate, days.length - 1), 'dayMonthYear');

  async function moveSchedule(day: PlanDay): Promise<void> {
    if (await runWrite((services) => reschedulePlan(services, record.planId, day))) {
      showToast({ message: t('bible.plans.rescheduled'), icon: 'calendar' });
    }
  }

  return (
    <>
      <Card style={styles.card}>
        <ProgressSummary
          counts={plan}
          title={
            next
              ? t('bible.plans.dayOfTotal', { day: next.day.dayIndex + 1, total: days.length })
              : t('bible.plans.finishedTitle')
          }
          subtitle={t('bible.chaptersRead', { readCount, count: chapterCount })}
        />
        <View style={styles.footer}>
          <AppText variant="bodySmall" color="textMuted" style={styles.endDate}>
            {next ? t('bible.plans.endDate', { date: endDate }) : t('bible.plans.finished')}
          </AppText>
          <Button
            variant="text"
            label={t(next ? 'bible.plans.stop' : 'bible.plans.remove')}
            onPress={() =>
              void deleteWithUndo([record], t(next ? 'bible.plans.stopped' : 'bible.plans.removed'))
            }
            style={styles.stopButton}
          />
        </View>
      </Card>
      {status === 'finished' && <Banner icon="award" message={t('bible.plans.finishedMessage')} />}
      {status === 'doneToday' && <Banner icon="check-circle" message={t('bible.plans.doneToday')} />}
      {status === 'behind' && next && (
        <Banner
          icon="coffee"
          message={t('bible.plans.behind')}
          action={{ label: t('bible.plans.reschedule'), onPress: () => void moveSchedule(next.day) }}
        />
      )}
    </>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  card: { gap: SPACING.lg, paddingBottom: SPACING.xxs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingTop: SPACING.xxs,
    borderTopWidth: BORDER_WIDTH.thin,
    borderTopColor: colors.border,
  },
  endDate: { paddingVertical: SPACING.sm },
  stopButton: { paddingHorizontal: 0 },
}));
