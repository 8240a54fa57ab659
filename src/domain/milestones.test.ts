import fc from 'fast-check';

import { createOutline } from '../../test/outlines';
import { countRemaining, listReadingMilestones, listStreakMilestones } from './milestones';
import { MILESTONE_IDS } from './records';

const WHOLE_BIBLE = createOutline({ GEN: 929, MAT: 260 });
const NEW_TESTAMENT = createOutline({ MAT: 260 });

describe('listStreakMilestones', () => {
  it.each([
    [6, []],
    [7, ['streak_7']],
    [9, ['streak_7']],
    [30, ['streak_7', 'streak_30']],
    [99, ['streak_7', 'streak_30']],
    [100, ['streak_7', 'streak_30', 'streak_100']],
  ])('gives a streak of %i the milestones %j', (currentStreak, expected) => {
    expect(listStreakMilestones(currentStreak)).toEqual(expected);
  });
});

describe('listReadingMilestones', () => {
  it.each([
    [99, []],
    [100, ['chapters_100']],
    [1188, ['chapters_100']],
    [1189, ['chapters_100', 'bible_complete']],
  ])('gives %i of 1,189 chapters the milestones %j', (readCount, expected) => {
    expect(listReadingMilestones(readCount, WHOLE_BIBLE)).toEqual(expected);
  });

  it('does not count a whole New Testament as the whole Bible', () => {
    expect(listReadingMilestones(260, NEW_TESTAMENT)).toEqual(['chapters_100']);
  });
});

describe('countRemaining', () => {
  it('has no distance to the whole Bible in an edition of one testament', () => {
    const inputs = { currentStreak: 0, bestStreak: 0, readChapterCount: 0, outline: NEW_TESTAMENT };

    expect(countRemaining('bible_complete', inputs)).toBeNull();
  });

  it.each([
    [29, 28],
    [30, 0],
  ])('with a current streak of 2 and a best of %i, is %i for streak_30', (bestStreak, expected) => {
    const inputs = { currentStreak: 2, bestStreak, readChapterCount: 0, outline: WHOLE_BIBLE };

    expect(countRemaining('streak_30', inputs)).toBe(expected);
  });

  it('is zero exactly for the milestones that are reached', () => {
    fc.assert(
      fc.property(fc.nat(120), fc.nat(1189), (currentStreak, readChapterCount) => {
        const inputs = { currentStreak, bestStreak: currentStreak, readChapterCount, outline: WHOLE_BIBLE };

        expect(MILESTONE_IDS.filter((milestoneId) => countRemaining(milestoneId, inputs) === 0)).toEqual([
          ...listStreakMilestones(currentStreak),
          ...listReadingMilestones(readChapterCount, WHOLE_BIBLE),
        ]);
      }),
    );
  });
});
