import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { listWeekEndingOn } from '@/domain/calendar';
import { useToday } from '@/hooks/useToday';
import type { JournalEntry } from '@/services/journal/reflections';

import { CalendarCard } from './CalendarCard';
import { DayGrid } from './DayGrid';

/** The last seven days. A calendar week would hide the streak on its first day. */
export function WeekStrip({ entries }: { entries: readonly JournalEntry[] }): ReactNode {
  const week = listWeekEndingOn(useToday());
  return (
    <CalendarCard style={styles.card}>
      <DayGrid weeks={[week]} answeredDates={entries.map(({ reflection }) => reflection.item.localDate)} />
    </CalendarCard>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
