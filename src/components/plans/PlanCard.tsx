import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { findMissingTestament, listPlanChapters, PLANS, type StartedPlan } from '@/domain/readingPlans';
import type { PlanId } from '@/domain/records';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';

import { AppText } from '../AppText';
import { PressableCard } from '../Card';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { Pill } from '../Pill';
import { ProgressBar } from '../ProgressBar';
import { formatPlanDay, PLAN_ICONS } from './planDisplay';

interface PlanCardProps {
  planId: PlanId;
  subtitle: string;
  /** The text of `children`, for the accessible name. */
  detail: string;
  tile: ComponentProps<typeof IconTile>;
  children: ReactNode;
}

function PlanCard({ planId, subtitle, detail, tile, children }: PlanCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = t(`bible.plans.names.${planId}`);
  return (
    <PressableCard
      label={[name, subtitle, detail].join(', ')}
      onPress={() => navigation.navigate('Plan', { planId })}
      style={styles.card}
    >
      <IconTile {...tile} />
      <View style={styles.body}>
        <AppText variant="subheading">{name}</AppText>
        <AppText variant="bodySmall" color="textMuted">
          {subtitle}
        </AppText>
        <View style={styles.detail}>{children}</View>
      </View>
      <View style={styles.chevron}>
        <Icon name="chevron-right" color="textMuted" />
      </View>
    </PressableCard>
  );
}

export function AvailablePlanCard({ planId }: { planId: PlanId }): ReactNode {
  const { t } = useTranslation();
  const { outline } = useActiveEdition();
  const missingTestament = findMissingTestament(planId, outline);
  const tone = missingTestament ? 'neutral' : 'primary';
  const details = missingTestament
    ? [t(`bible.plans.needs.${missingTestament}`)]
    : [
        t('bible.dayCount', { count: PLANS[planId].dayCount }),
        t('bible.chapterCount', { count: listPlanChapters(planId, outline).length }),
      ];
  return (
    <PlanCard
      planId={planId}
      subtitle={t(`bible.plans.descriptions.${planId}`)}
      detail={details.join(', ')}
      tile={{ icon: PLAN_ICONS[planId], tone }}
    >
      <View style={styles.pills}>
        {details.map((detail) => (
          <Pill key={detail} label={detail} tone={tone} />
        ))}
      </View>
    </PlanCard>
  );
}

export function StartedPlanCard({ plan }: { plan: StartedPlan }): ReactNode {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { record, next, readCount, chapterCount } = plan;
  const detail = t('bible.chaptersRead', { readCount, count: chapterCount });
  return (
    <PlanCard
      planId={record.planId}
      subtitle={next ? formatPlanDay(next.day, formatters) : t('bible.plans.finished')}
      detail={detail}
      tile={{ icon: next ? PLAN_ICONS[record.planId] : 'check', tone: 'solid' }}
    >
      <ProgressBar progress={readCount / chapterCount} />
      <AppText variant="caption" color="textMuted">
        {detail}
      </AppText>
    </PlanCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: SPACING.md },
  body: { flex: 1, gap: SPACING.xxs },
  detail: { gap: SPACING.xs, marginTop: SPACING.sm },
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chevron: { alignSelf: 'center' },
});
