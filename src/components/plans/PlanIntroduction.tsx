import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { PlanSchedule } from '@/domain/readingPlans';
import type { PlanId } from '@/domain/records';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Pill } from '../Pill';
import { PLAN_ICONS } from './planDisplay';

/** Describes a plan that is not started. */
export function PlanIntroduction({
  planId,
  schedule,
}: {
  planId: PlanId;
  schedule: PlanSchedule;
}): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <IconTile icon={PLAN_ICONS[planId]} size="lg" />
      <View style={styles.body}>
        <AppText>{t(`bible.plans.descriptions.${planId}`)}</AppText>
        <View style={styles.pills}>
          <Pill label={t('bible.dayCount', { count: schedule.days.length })} />
          <Pill label={t('bible.chapterCount', { count: schedule.chapterCount })} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.lg },
  body: { flex: 1, gap: SPACING.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
