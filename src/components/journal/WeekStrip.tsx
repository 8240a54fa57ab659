import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { listWeekDates } from '@/domain/calendar';
import { useFormatters } from '@/hooks/useFormatters';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { useToday } from '@/hooks/useToday';
import { listAnsweredDates } from '@/services/journal/reflections';

import { Card } from '../Card';
import { DayGrid } from './DayGrid';

export function WeekStrip(): ReactNode {
  const week = listWeekDates(useToday(), useFormatters().firstWeekday);
  const { data = [] } = useStoreQuery(['answeredDates', week], ['reflection'], (services) =>
    listAnsweredDates(services, week),
  );
  return (
    <Card style={styles.card}>
      <DayGrid weeks={[week]} answeredDates={data} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
