import fc from 'fast-check';

import { addLocalDays, countDaysBetween, listLocalDates, toLocalDate } from './localDate';

const TIME_ZONES = [
  'Europe/Zagreb',
  'America/Sao_Paulo',
  'America/Santiago',
  'Africa/Cairo',
  'Pacific/Kiritimati',
];

it('takes the date of the local time zone', () => {
  setTimeZone('America/Sao_Paulo');

  expect(toLocalDate(Date.parse('2027-03-01T01:00Z'))).toBe('2027-02-28');
});

it('lists a 25-hour day once', () => {
  setTimeZone('Europe/Zagreb');

  expect(listLocalDates('2027-10-30', 3)).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
});

it('counts back the days that it added, in any time zone', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...TIME_ZONES),
      fc.integer({ min: -2000, max: 2000 }),
      (timeZone, dayCount) => {
        setTimeZone(timeZone);
        expect(countDaysBetween('2027-03-10', addLocalDays('2027-03-10', dayCount))).toBe(dayCount);
      },
    ),
  );
});
