import fc from 'fast-check';

import { addLocalMonths, getMonthEnd, listMonthWeeks, listWeekEndingOn } from './calendar';
import { listLocalDates, parseLocalDate } from './localDate';

it('lists the seven days that end on a date', () => {
  expect(listWeekEndingOn('2027-01-10')).toEqual(listLocalDates('2027-01-04', 7));
});

it('ends February on the 29th in a leap year', () => {
  expect(getMonthEnd('2028-02-01')).toBe('2028-02-29');
});

it('covers any month with consecutive whole weeks in any time zone', () => {
  const timeZones = fc.constantFrom('UTC', 'Europe/Zagreb', 'America/Santiago', 'Pacific/Kiritimati');
  fc.assert(
    fc.property(timeZones, fc.nat(120), fc.nat(6), (timeZone, monthCount, firstWeekday) => {
      setTimeZone(timeZone);
      const monthStart = addLocalMonths('2027-01-01', monthCount);

      const weeks = listMonthWeeks(monthStart, firstWeekday);

      expect(parseLocalDate(weeks[0][0]).getDay()).toBe(firstWeekday);
      expect(weeks.flat()).toEqual(listLocalDates(weeks[0][0], weeks.length * 7));
      expect(weeks[0]).toContain(monthStart);
      expect(weeks.at(-1)).toContain(getMonthEnd(monthStart));
    }),
  );
});
