import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, scaleSize, SPACING } from '@/constants/design';
import { getGoalOnDate } from '@/domain/dailyGoal';
import { useFormatters } from '@/hooks/useFormatters';
import { usePreferences } from '@/hooks/usePreferences';
import { createStyleHook } from '@/hooks/useTheme';
import type { ReadingDay } from '@/services/readingHistory';

import { AppText } from '../AppText';
import { CaptionedLine, ProgressCard } from './ProgressCard';

const CHART_HEIGHT = scaleSize(88);
const MIN_BAR_HEIGHT = SPACING.xs;
/** The axis runs at least this many times the goal, which keeps the goal line off the top edge. */
const MIN_AXIS_TO_GOAL_RATIO = 1.5;

interface ChartDay extends ReadingDay {
  goal: number;
}

const isGoalMet = ({ chapterCount, goal }: ChartDay): boolean => chapterCount >= goal;

function DayColumn({ day, chapterHeight }: { day: ChartDay; chapterHeight: number }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  const { localDate, chapterCount, goal } = day;
  const label = t(isGoalMet(day) ? 'bible.progress.chart.goalMet' : 'bible.progress.chart.goalOpen', {
    date: formatDate(localDate, 'dayMonth'),
    count: chapterCount,
    goal,
  });
  return (
    <View accessible role="img" aria-label={label} style={styles.column}>
      <View
        style={[
          styles.bar,
          chapterCount > 0 && (isGoalMet(day) ? styles.filledBar : styles.outlinedBar),
          { height: chapterCount * chapterHeight },
        ]}
      />
      <View style={[styles.goalDash, { bottom: goal * chapterHeight }]} />
    </View>
  );
}

/** Each day draws its own dash of the goal line, so the line steps where the goal changed. */
export function ReadingChart({ readingDays }: { readingDays: readonly ReadingDay[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { settings } = usePreferences();
  const styles = useStyles();
  const days = readingDays.map((day) => ({ ...day, goal: getGoalOnDate(settings, day.localDate) }));
  const axisMax = Math.max(
    ...days.flatMap(({ chapterCount, goal }) => [chapterCount, goal * MIN_AXIS_TO_GOAL_RATIO]),
  );
  const hasReading = days.some(({ chapterCount }) => chapterCount > 0);
  return (
    <ProgressCard
      title={t('bible.progress.chart.title')}
      caption={t('bible.progress.chart.goal', { goal: settings.dailyGoal })}
    >
      <View style={styles.figure}>
        <View style={styles.plot}>
          {days.map((day) => (
            <DayColumn key={day.localDate} day={day} chapterHeight={CHART_HEIGHT / axisMax} />
          ))}
        </View>
        <CaptionedLine caption={t('bible.today')}>
          <AppText variant="caption" color="textMuted">
            {formatDate(days[0]!.localDate, 'dayMonth')}
          </AppText>
        </CaptionedLine>
        <AppText
          variant="caption"
          weight="medium"
          align="center"
          color={hasReading ? 'primary' : 'textMuted'}
        >
          {hasReading
            ? t('bible.progress.chart.summary', { count: days.filter(isGoalMet).length })
            : t('bible.progress.chart.empty')}
        </AppText>
      </View>
    </ProgressCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  figure: { gap: SPACING.xs },
  plot: { flexDirection: 'row', height: CHART_HEIGHT, gap: SPACING.xxs + BORDER_WIDTH.thin },
  column: { flex: 1, justifyContent: 'flex-end' },
  bar: { minHeight: MIN_BAR_HEIGHT, borderRadius: SPACING.xs, backgroundColor: colors.border },
  filledBar: { backgroundColor: colors.primary },
  outlinedBar: {
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  goalDash: {
    position: 'absolute',
    start: 0,
    end: 0,
    height: BORDER_WIDTH.thick,
    backgroundColor: colors.accentBorder,
  },
}));
