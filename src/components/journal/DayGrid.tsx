import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/design';
import { getMonthStart } from '@/domain/calendar';
import type { LocalDate } from '@/domain/localDate';
import { useFormatters } from '@/hooks/useFormatters';

import { AppText } from '../AppText';
import { DayCell } from './DayCell';

interface DayGridProps {
  weeks: readonly LocalDate[][];
  answeredDates: readonly LocalDate[];
  /** Leaves the dates of other months blank. */
  monthStart?: LocalDate;
}

export function DayGrid({ weeks, answeredDates, monthStart }: DayGridProps): ReactNode {
  const { formatDate } = useFormatters();
  return (
    <View>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((localDate) => (
          <AppText
            key={localDate}
            variant="caption"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
            style={styles.column}
          >
            {formatDate(localDate, 'weekdayInitial')}
          </AppText>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} style={styles.week}>
          {week.map((localDate) =>
            monthStart && getMonthStart(localDate) !== monthStart ? (
              <View key={localDate} style={styles.column} />
            ) : (
              <DayCell key={localDate} localDate={localDate} isAnswered={answeredDates.includes(localDate)} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ week: { flexDirection: 'row' }, column: { flex: 1 } });
