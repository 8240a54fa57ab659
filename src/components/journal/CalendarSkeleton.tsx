import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SIZE, SPACING } from '@/constants/design';

import { Skeleton } from '../Skeleton';
import { SkeletonGroup } from '../SkeletonGroup';
import { CalendarCard } from './CalendarCard';

const WEEK_COUNT = 5;
const DAYS_IN_WEEK = 7;

/** The loading state of a MonthCalendar. */
export function CalendarSkeleton(): ReactNode {
  return (
    <SkeletonGroup>
      <CalendarCard style={styles.card}>
        <View style={styles.title}>
          <Skeleton width="40%" />
        </View>
        {Array.from({ length: WEEK_COUNT }, (_, weekIndex) => (
          <View key={weekIndex} style={styles.week}>
            {Array.from({ length: DAYS_IN_WEEK }, (_, dayIndex) => (
              <Skeleton
                key={dayIndex}
                width={SIZE.chip}
                height={SIZE.chip}
                radius={RADIUS.tile}
                color="fill"
              />
            ))}
          </View>
        ))}
      </CalendarCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  title: { padding: SPACING.sm, paddingBottom: SPACING.xl },
  week: { flexDirection: 'row', justifyContent: 'space-around' },
});
