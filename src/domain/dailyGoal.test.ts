import fc from 'fast-check';

import { appendGoalChange, getGoalOnDate } from './dailyGoal';
import { addLocalDays } from './localDate';

const createChange = (day, dailyGoal) => ({ localDate: addLocalDays('2027-03-01', day - 1), dailyGoal });
const getGoal = (goalHistory, localDate) => getGoalOnDate({ goalHistory, dailyGoal: 5 }, localDate);

const changeArbitrary = fc
  .tuple(fc.integer({ min: 1, max: 20 }), fc.integer({ min: 1, max: 10 }))
  .map(([day, dailyGoal]) => createChange(day, dailyGoal));
const historyArbitrary = fc.array(changeArbitrary).map((changes) => changes.reduce(appendGoalChange, []));

describe('getGoalOnDate', () => {
  it.each([
    ['before the first change', '2027-02-01', 1],
    ['on the day before a change', '2027-03-09', 1],
    ['on the day of a change', '2027-03-10', 3],
    ['after the last change', '2028-01-01', 3],
  ])('gives the goal %s', (_description, localDate, expected) => {
    expect(getGoal([createChange(1, 1), createChange(10, 3)], localDate)).toBe(expected);
  });

  it('gives the current goal without a history', () => {
    expect(getGoal([], '2027-03-10')).toBe(5);
  });
});

describe('appendGoalChange', () => {
  it('replaces a change of the same day', () => {
    expect(appendGoalChange([createChange(1, 2)], createChange(1, 4))).toEqual([createChange(1, 4)]);
  });

  it('records nothing when the goal returns to its value of the day before', () => {
    const history = [createChange(1, 1), createChange(10, 3)];

    expect(appendGoalChange(history, createChange(10, 1))).toEqual([createChange(1, 1)]);
  });

  it('applies the new goal from its date on, also after westward travel', () => {
    fc.assert(
      fc.property(historyArbitrary, changeArbitrary, fc.nat(30), (history, change, dayOffset) => {
        const laterDate = addLocalDays(change.localDate, dayOffset);

        expect(getGoal(appendGoalChange(history, change), laterDate)).toBe(change.dailyGoal);
      }),
    );
  });

  it('leaves the goal of the day before unchanged', () => {
    fc.assert(
      fc.property(historyArbitrary, changeArbitrary, (history, change) => {
        fc.pre(history.some(({ localDate }) => localDate < change.localDate));
        const yesterday = addLocalDays(change.localDate, -1);

        expect(getGoal(appendGoalChange(history, change), yesterday)).toBe(getGoal(history, yesterday));
      }),
    );
  });

  it('keeps the dates distinct and ascending', () => {
    fc.assert(
      fc.property(historyArbitrary, (history) => {
        const dates = history.map(({ localDate }) => localDate);

        expect(dates).toEqual([...new Set(dates)].sort());
      }),
    );
  });
});
