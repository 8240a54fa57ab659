import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '@/constants/design';
import type { LocalDate } from '@/domain/localDate';
import type { PlanSchedule } from '@/domain/readingPlans';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { PlanDayCard } from './PlanDayCard';

/** Revealing the earlier days must show them, not hold the scroll position on the current day. */
const FREE_SCROLL_POSITION = { disabled: true };

interface PlanDayListProps {
  schedule: PlanSchedule;
  /** Undefined before the plan is started. */
  startDate: LocalDate | undefined;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

/** Starts at the first unfinished day, so that day 300 of a year needs no scrolling. */
export function PlanDayList({ schedule, startDate, children }: PlanDayListProps): ReactNode {
  const { t } = useTranslation();
  const [areEarlierDaysShown, setAreEarlierDaysShown] = useState(false);
  const nextDayIndex = schedule.next?.day.dayIndex;
  return (
    <FlashList
      data={schedule.days.slice(areEarlierDaysShown ? 0 : nextDayIndex)}
      keyExtractor={({ dayIndex }) => String(dayIndex)}
      maintainVisibleContentPosition={FREE_SCROLL_POSITION}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          <View style={styles.heading}>
            <AppText role="heading" variant="heading">
              {t('bible.plans.schedule')}
            </AppText>
            {nextDayIndex !== undefined && nextDayIndex > 0 && (
              <Button
                variant="text"
                label={t(areEarlierDaysShown ? 'bible.plans.hideEarlierDays' : 'bible.plans.showEarlierDays')}
                aria-expanded={areEarlierDaysShown}
                onPress={() => setAreEarlierDaysShown(!areEarlierDaysShown)}
                style={styles.toggle}
              />
            )}
          </View>
        </View>
      }
      renderItem={({ item }) => (
        <PlanDayCard
          day={item}
          startDate={startDate}
          isNext={startDate !== undefined && item.dayIndex === nextDayIndex}
        />
      )}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: SIZE.touchTarget,
    marginVertical: -SPACING.xs,
  },
  toggle: { paddingHorizontal: 0 },
});
