import { millisecondsInDay } from 'date-fns/constants';

import type { LocalDate } from './localDate';

export interface Streaks {
  currentStreak: number;
  bestStreak: number;
}

/** Numbers the calendar's days consecutively. UTC has no clock changes, so each day has one length. */
function toDayNumber(localDate: LocalDate): number {
  return Date.parse(localDate) / millisecondsInDay;
}

/** Dates after `today`, which westward travel leaves behind, count only toward the best streak. */
export function calculateStreaks(reflectionDates: readonly LocalDate[], today: LocalDate): Streaks {
  const days = new Set(reflectionDates.map(toDayNumber));
  const countRunEndingOn = (lastDay: number): number => {
    let length = 0;
    while (days.has(lastDay - length)) length += 1;
    return length;
  };

  let bestStreak = 0;
  for (const day of days) {
    if (!days.has(day + 1)) bestStreak = Math.max(bestStreak, countRunEndingOn(day));
  }
  const todayNumber = toDayNumber(today);
  const currentStreak = countRunEndingOn(days.has(todayNumber) ? todayNumber : todayNumber - 1);
  return { currentStreak, bestStreak };
}

/** Returns the first date on which a run of `reflectionDates` was `dayCount` days long. */
export function findStreakCompletionDate(
  reflectionDates: readonly LocalDate[],
  dayCount: number,
): LocalDate | undefined {
  const dates = [...new Set(reflectionDates)].sort();
  return dates.find((date, index) => {
    const firstDate = dates[index - (dayCount - 1)];
    return firstDate !== undefined && toDayNumber(date) - toDayNumber(firstDate) === dayCount - 1;
  });
}
