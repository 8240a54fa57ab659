import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/design';
import { addLocalDays, type LocalDate } from '@/domain/localDate';
import { isDayFinished, type PlanChapter, type PlanDay } from '@/domain/readingPlans';
import { toChapterKey } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenChapter } from '@/hooks/useOpenChapter';
import { createStyleHook } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Pill } from '../Pill';
import { Touchable } from '../Touchable';

function ChapterChip({ isRead, ...chapter }: PlanChapter): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const openChapter = useOpenChapter();
  const reference = useFormatters().formatReference(chapter);
  return (
    <Touchable
      label={isRead ? t('bible.plans.readReference', { reference }) : reference}
      onPress={() => openChapter(chapter)}
      style={styles.target}
    >
      <View style={[styles.chip, isRead && styles.readChip]}>
        {isRead && <Icon name="check" size="sm" color="primary" />}
        <AppText variant="label" color={isRead ? 'primary' : 'text'} style={styles.chipLabel}>
          {reference}
        </AppText>
      </View>
    </Touchable>
  );
}

interface PlanDayCardProps {
  day: PlanDay;
  /** Undefined before the plan is started. */
  startDate: LocalDate | undefined;
  isNext: boolean;
}

function DayStatus({ day, startDate }: Omit<PlanDayCardProps, 'isNext'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (!startDate) return null;
  if (isDayFinished(day)) return <Pill icon="check" label={t('bible.plans.dayFinished')} />;
  const localDate = addLocalDays(startDate, day.dayIndex);
  if (localDate === today) return <Pill tone="solid" label={t('bible.today')} />;
  return (
    <AppText variant="caption" color="textMuted">
      {formatDate(localDate, 'dayMonth')}
    </AppText>
  );
}

export const PlanDayCard = memo(function PlanDayCard({
  day,
  startDate,
  isNext,
}: PlanDayCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.item}>
      <Card style={[styles.card, isNext && styles.nextCard]}>
        <View style={styles.heading}>
          <AppText role="heading" variant="label" weight="semibold">
            {t('bible.plans.day', { day: day.dayIndex + 1 })}
          </AppText>
          <DayStatus day={day} startDate={startDate} />
        </View>
        <View style={styles.chapters}>
          {day.chapters.map((chapter) => (
            <ChapterChip key={toChapterKey(chapter)} {...chapter} />
          ))}
        </View>
      </Card>
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  item: { paddingTop: SPACING.sm },
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  nextCard: { borderColor: colors.primary },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between' },
  chapters: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZE.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  readChip: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  chipLabel: { flexShrink: 1 },
}));
