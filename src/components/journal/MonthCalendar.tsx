import { monthsInYear } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE, scaleSize, SPACING } from '@/constants/design';
import { addLocalMonths, listMonthWeeks } from '@/domain/calendar';
import type { LocalDate } from '@/domain/localDate';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { CalendarCard } from './CalendarCard';
import { DayGrid } from './DayGrid';

/** The same for every month, so that the buttons stay on one line or the next while the month changes. */
const MIN_TITLE_WIDTH = scaleSize(132);
const STEPS = [
  { name: 'previousYear', icon: 'chevrons-left', monthCount: -monthsInYear },
  { name: 'previousMonth', icon: 'chevron-left', monthCount: -1 },
  { name: 'nextMonth', icon: 'chevron-right', monthCount: 1 },
  { name: 'nextYear', icon: 'chevrons-right', monthCount: monthsInYear },
] as const;

interface MonthCalendarProps {
  monthStart: LocalDate;
  firstMonth: LocalDate;
  lastMonth: LocalDate;
  answeredDates: readonly LocalDate[];
  onChangeMonth: (monthStart: LocalDate) => void;
}

export function MonthCalendar(props: MonthCalendarProps): ReactNode {
  const { monthStart, firstMonth, lastMonth, answeredDates, onChangeMonth } = props;
  const { t } = useTranslation();
  const { formatDate, firstWeekday } = useFormatters();
  const hasYearSteps = addLocalMonths(firstMonth, monthsInYear) <= lastMonth;

  function getTargetMonth(monthCount: number): LocalDate {
    const month = addLocalMonths(monthStart, monthCount);
    if (month < firstMonth) return firstMonth;
    return month > lastMonth ? lastMonth : month;
  }

  return (
    <CalendarCard style={styles.card}>
      <View style={styles.heading}>
        <AppText
          role="heading"
          aria-live="polite"
          variant="subheading"
          maxFontSizeMultiplier={MAX_FONT_SCALE.header}
          style={styles.title}
        >
          {formatDate(monthStart, 'monthYear')}
        </AppText>
        <View style={styles.steps}>
          {STEPS.filter(({ monthCount }) => hasYearSteps || Math.abs(monthCount) === 1).map((step) => (
            <IconButton
              key={step.name}
              icon={step.icon}
              color="primary"
              label={t(`journal.calendar.${step.name}`)}
              isDisabled={getTargetMonth(step.monthCount) === monthStart}
              onPress={() => onChangeMonth(getTargetMonth(step.monthCount))}
            />
          ))}
        </View>
      </View>
      <DayGrid
        weeks={listMonthWeeks(monthStart, firstWeekday)}
        monthStart={monthStart}
        answeredDates={answeredDates}
      />
    </CalendarCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', alignItems: 'center' },
  title: { flexGrow: 1, flexBasis: MIN_TITLE_WIDTH, marginVertical: SPACING.xs, marginStart: SPACING.sm },
  steps: { flexDirection: 'row' },
});
