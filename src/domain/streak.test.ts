import fc from 'fast-check';

import { addLocalDays, listLocalDates } from './localDate';
import { calculateStreaks, findStreakCompletionDate } from './streak';

const TODAY = '2027-03-10';
const toDates = (offsets) => offsets.map((offset) => addLocalDays(TODAY, offset));

it.each([
  ['is zero without reflections', [], 0, 0],
  ['counts a run that ends today', [-2, -1, 0], 3, 3],
  ['counts a run that ends yesterday', [-2, -1], 2, 2],
  ['breaks after a missed day', [-4, -3, -2], 0, 3],
  ['counts a date after today toward the best streak only', [0, 1], 1, 2],
])('%s', (_title, offsets, currentStreak, bestStreak) => {
  expect(calculateStreaks(toDates(offsets), TODAY)).toEqual({ currentStreak, bestStreak });
});

it('continues across a clock change', () => {
  setTimeZone('Europe/Zagreb');

  expect(calculateStreaks(['2027-03-27', '2027-03-28', '2027-03-29'], '2027-03-29').currentStreak).toBe(3);
});

it('counts any unbroken run in full, across month ends and leap days', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 3000 }), fc.integer({ min: 1, max: 90 }), (offset, length) => {
      const dates = listLocalDates(addLocalDays(TODAY, offset), length);
      expect(calculateStreaks(dates, dates.at(-1))).toEqual({ currentStreak: length, bestStreak: length });
    }),
  );
});

it('ignores the order and repetition of dates', () => {
  fc.assert(
    fc.property(fc.array(fc.integer({ min: -20, max: 2 })), (offsets) => {
      const dates = toDates(offsets);
      expect(calculateStreaks([...dates, ...dates], TODAY)).toEqual(calculateStreaks(dates.sort(), TODAY));
    }),
  );
});

describe('findStreakCompletionDate', () => {
  it('returns the date on which the first long enough run reached the length', () => {
    const dates = toDates([0, -1, -2, -6, -7, -8, -9, -11, -12]);

    expect(findStreakCompletionDate(dates, 3)).toBe(addLocalDays(TODAY, -7));
  });

  it('finds a date exactly when the best streak has the length', () => {
    const offsetsArbitrary = fc.array(fc.integer({ min: -12, max: 0 }), { maxLength: 20 });
    fc.assert(
      fc.property(offsetsArbitrary, fc.integer({ min: 1, max: 6 }), (offsets, dayCount) => {
        const dates = toDates(offsets);

        expect(findStreakCompletionDate(dates, dayCount) !== undefined).toBe(
          calculateStreaks(dates, TODAY).bestStreak >= dayCount,
        );
      }),
      { seed: 30 },
    );
  });
});
