import type { Day } from 'date-fns';
import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { eachWeekOfInterval } from 'date-fns/eachWeekOfInterval';
import { lastDayOfMonth } from 'date-fns/lastDayOfMonth';

import { addLocalDays, listLocalDates, type LocalDate, parseLocalDate, toLocalDate } from './localDate';

/** A month is identified by its first date. */
export function getMonthStart(localDate: LocalDate): LocalDate {
  return `${localDate.slice(0, 7)}-01`;
}

export function getMonthEnd(localDate: LocalDate): LocalDate {
  return toLocalDate(lastDayOfMonth(parseLocalDate(localDate)));
}

export function getYearStart(localDate: LocalDate): LocalDate {
  return `${localDate.slice(0, 4)}-01-01`;
}

export function addLocalMonths(localDate: LocalDate, monthCount: number): LocalDate {
  return toLocalDate(addMonths(parseLocalDate(localDate), monthCount));
}

export function listWeekEndingOn(lastDate: LocalDate): LocalDate[] {
  return listLocalDates(addLocalDays(lastDate, 1 - daysInWeek), daysInWeek);
}

/** Returns whole weeks, so the first and the last may include dates of the adjacent months. */
export function listMonthWeeks(monthStart: LocalDate, weekStartsOn: Day): LocalDate[][] {
  const interval = { start: parseLocalDate(monthStart), end: parseLocalDate(getMonthEnd(monthStart)) };
  return eachWeekOfInterval(interval, { weekStartsOn }).map((weekStart) =>
    listLocalDates(toLocalDate(weekStart), daysInWeek),
  );
}
