import fc from 'fast-check';

import { createOutline, loadOutline } from '../../test/outlines';
import { addLocalDays } from './localDate';
import {
  createSchedule,
  findMissingTestament,
  getPlanStatus,
  getRescheduledStartDate,
  listPlanChapters,
  splitIntoDays,
} from './readingPlans';
import { PLAN_IDS } from './records';
import { toChapterKey } from './scripture';

const outlines = {};

beforeAll(async () => {
  for (const editionId of ['en-kjv', 'en-dra', 'hr-kok']) outlines[editionId] = await loadOutline(editionId);
});

describe('splitIntoDays', () => {
  const chaptersArbitrary = fc
    .array(fc.nat(15_000), { size: 'medium' })
    .map((lengths) => lengths.map((characterCount, index) => ({ index, characterCount })));
  const dayCountArbitrary = fc.integer({ min: 1, max: 60 });

  it('has every chapter exactly once, in order', () => {
    fc.assert(
      fc.property(chaptersArbitrary, dayCountArbitrary, (chapters, dayCount) => {
        expect(splitIntoDays(chapters, dayCount).flat()).toEqual(chapters);
      }),
    );
  });

  it('leaves no day empty', () => {
    fc.assert(
      fc.property(chaptersArbitrary, dayCountArbitrary, (chapters, dayCount) => {
        expect(splitIntoDays(chapters, dayCount)).not.toContainEqual([]);
      }),
    );
  });

  it('has the requested number of days, or one per chapter', () => {
    fc.assert(
      fc.property(chaptersArbitrary, dayCountArbitrary, (chapters, dayCount) => {
        expect(splitIntoDays(chapters, dayCount)).toHaveLength(Math.min(dayCount, chapters.length));
      }),
    );
  });

  it('divides by length, not by number of chapters', () => {
    const chapters = [100, 100, 100, 300].map((characterCount) => ({ characterCount }));

    expect(splitIntoDays(chapters, 2).map((day) => day.length)).toEqual([3, 1]);
  });

  it('keeps each day of the KJV year between half and twice the mean length', () => {
    const sumLengths = (chapters) => chapters.reduce((sum, { characterCount }) => sum + characterCount, 0);
    const { chapters } = outlines['en-kjv'];
    const ratios = splitIntoDays(chapters, 365).map((day) => sumLengths(day) / (sumLengths(chapters) / 365));

    expect(ratios.filter((ratio) => ratio < 0.5 || ratio > 2)).toEqual([]);
  });
});

describe('createSchedule', () => {
  it.each([
    ['bible_year', 365, 1189],
    ['new_testament_90', 90, 260],
    ['gospels_30', 30, 89],
    ['psalms_proverbs_60', 60, 181],
  ])('gives %s %i days and %i chapters in the KJV', (planId, dayCount, chapterCount) => {
    const schedule = createSchedule(planId, outlines['en-kjv'], new Set());

    expect([schedule.days.length, schedule.chapterCount]).toEqual([dayCount, chapterCount]);
  });

  it.each(['en-kjv', 'en-dra'])('schedules each chapter of %s once in the year, in order', (editionId) => {
    const { days } = createSchedule('bible_year', outlines[editionId], new Set());

    expect(days.flatMap(({ chapters }) => chapters.map(toChapterKey))).toEqual(
      outlines[editionId].chapters.map(toChapterKey),
    );
  });

  it('continues at the first unread chapter, even when later ones are read', () => {
    const { next } = createSchedule('gospels_30', outlines['en-kjv'], new Set(['MAT 1', 'JHN 3']));

    expect(next).toMatchObject({ day: { dayIndex: 0 }, chapter: { bookId: 'MAT', chapter: 2 } });
  });

  it('does not count a chapter outside the plan', () => {
    expect(createSchedule('gospels_30', outlines['en-kjv'], new Set(['GEN 1'])).readCount).toBe(0);
  });
});

describe('findMissingTestament', () => {
  it('names the Old Testament for the plans that a New Testament cannot serve', () => {
    const testaments = PLAN_IDS.map((planId) => findMissingTestament(planId, outlines['hr-kok']));

    expect(testaments).toEqual(['OT', undefined, undefined, 'OT']);
  });

  it('does not require the deuterocanonical books', () => {
    expect(findMissingTestament('bible_year', outlines['en-kjv'])).toBeUndefined();
  });
});

describe('plan status', () => {
  const ONE_CHAPTER_A_DAY = createOutline({ MAT: 30 });

  function createPlan(readCount, startDate = '2027-03-10') {
    const readKeys = listPlanChapters('gospels_30', ONE_CHAPTER_A_DAY).slice(0, readCount).map(toChapterKey);
    return { record: { startDate }, ...createSchedule('gospels_30', ONE_CHAPTER_A_DAY, new Set(readKeys)) };
  }

  it.each([
    [0, '2027-03-10', 'due'],
    [1, '2027-03-10', 'doneToday'],
    [1, '2027-03-11', 'due'],
    [1, '2027-03-12', 'behind'],
    [29, '2028-01-01', 'behind'],
    [30, '2028-01-01', 'finished'],
    [0, '2027-03-09', 'due'],
  ])('with %i days read from March 10, on %s is %s', (readCount, today, expected) => {
    expect(getPlanStatus(createPlan(readCount), today)).toBe(expected);
  });

  it('is due after any move of the schedule', () => {
    fc.assert(
      fc.property(fc.nat(29), fc.nat(1000), (readCount, dayOffset) => {
        const today = addLocalDays('2027-03-10', dayOffset);
        const startDate = getRescheduledStartDate(createPlan(readCount).next.day, today);

        expect(getPlanStatus(createPlan(readCount, startDate), today)).toBe('due');
      }),
    );
  });
});
