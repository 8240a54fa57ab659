import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A Gregorian `YYYY-MM-DD` date in ASCII digits, in the time zone where it was recorded. */
export type LocalDate = string;

export function toLocalDate(time: Date | number): LocalDate {
  return lightFormat(time, 'yyyy-MM-dd');
}

/** Returns local noon, which exists on every date, unlike midnight in some zones. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(`${localDate}T12:00`);
}

export function addLocalDays(localDate: LocalDate, dayCount: number): LocalDate {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return differenceInCalendarDays(parseLocalDate(endDate), parseLocalDate(startDate));
}

export function listLocalDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addLocalDays(startDate, offset));
}
