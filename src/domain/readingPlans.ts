import type { ChapterCounts } from './bookProgress';
import { type Book, BOOKS, type Testament } from './books';
import { addLocalDays, countDaysBetween, type LocalDate } from './localDate';
import type { ChapterOutline, Outline } from './outline';
import type { PlanId, ReadingPlan } from './records';
import { type ChapterRef, toChapterKey } from './scripture';

export const PLANS: Record<PlanId, { dayCount: number; includesBook: (book: Book) => boolean }> = {
  bible_year: { dayCount: 365, includesBook: () => true },
  new_testament_90: { dayCount: 90, includesBook: ({ testament }) => testament === 'NT' },
  gospels_30: { dayCount: 30, includesBook: ({ section }) => section === 'gospels' },
  psalms_proverbs_60: { dayCount: 60, includesBook: ({ id }) => id === 'PSA' || id === 'PRO' },
};

/** A printed chapter. */
export interface PlanChapter extends ChapterRef {
  isRead: boolean;
}

export interface PlanDay {
  /** The number of days after the plan's `startDate`. */
  dayIndex: number;
  chapters: PlanChapter[];
}

export interface PlanSchedule extends ChapterCounts {
  days: PlanDay[];
  /** The first unread chapter and its day, or null when the plan is finished. */
  next: { day: PlanDay; chapter: PlanChapter } | null;
}

export interface StartedPlan extends PlanSchedule {
  record: ReadingPlan;
}

export function listPlanChapters(planId: PlanId, outline: Outline): ChapterOutline[] {
  const bookIds = new Set(BOOKS.filter(PLANS[planId].includesBook).map(({ id }) => id));
  return outline.chapters.filter(({ bookId }) => bookIds.has(bookId));
}

/** Returns a testament that the plan needs and of which the edition has no book. */
export function findMissingTestament(planId: PlanId, outline: Outline): Testament | undefined {
  const available = new Set(
    BOOKS.filter(({ id }) => outline.books.has(id)).map(({ testament }) => testament),
  );
  return BOOKS.filter(PLANS[planId].includesBook).find(({ testament }) => !available.has(testament))
    ?.testament;
}

/**
 * Partitions `chapters`, in order, into non-empty days of similar length: `dayCount` days, or one per
 * chapter when there are fewer chapters.
 */
export function splitIntoDays<Item extends { characterCount: number }>(
  chapters: readonly Item[],
  dayCount: number,
): Item[][] {
  const days: Item[][] = [];
  let remainingLength = chapters.reduce((sum, { characterCount }) => sum + characterCount, 0);
  let startIndex = 0;
  for (let remainingDays = Math.min(dayCount, chapters.length); remainingDays > 0; remainingDays -= 1) {
    // The target is recomputed each day, so that one long chapter shortens all later days equally.
    const targetLength = remainingDays === 1 ? Infinity : remainingLength / remainingDays;
    const maxEndIndex = chapters.length - (remainingDays - 1);
    let dayLength = chapters[startIndex]!.characterCount;
    let endIndex = startIndex + 1;
    while (endIndex < maxEndIndex && dayLength + chapters[endIndex]!.characterCount / 2 <= targetLength) {
      dayLength += chapters[endIndex]!.characterCount;
      endIndex += 1;
    }
    days.push(chapters.slice(startIndex, endIndex));
    remainingLength -= dayLength;
    startIndex = endIndex;
  }
  return days;
}

export function isDayFinished({ chapters }: PlanDay): boolean {
  return chapters.every(({ isRead }) => isRead);
}

export function createSchedule(
  planId: PlanId,
  outline: Outline,
  readChapterKeys: ReadonlySet<string>,
): PlanSchedule {
  const toPlanChapter = ({ bookId, chapter }: ChapterRef): PlanChapter => ({
    bookId,
    chapter,
    isRead: readChapterKeys.has(toChapterKey({ bookId, chapter })),
  });
  const days = splitIntoDays(listPlanChapters(planId, outline), PLANS[planId].dayCount).map(
    (chapters, dayIndex) => ({ dayIndex, chapters: chapters.map(toPlanChapter) }),
  );
  const allChapters = days.flatMap(({ chapters }) => chapters);
  const nextDay = days.find((day) => !isDayFinished(day));
  return {
    days,
    next: nextDay ? { day: nextDay, chapter: nextDay.chapters.find(({ isRead }) => !isRead)! } : null,
    readCount: allChapters.filter(({ isRead }) => isRead).length,
    chapterCount: allChapters.length,
  };
}

export type PlanStatus = 'behind' | 'due' | 'doneToday' | 'finished';

export function getPlanStatus({ record, next }: StartedPlan, today: LocalDate): PlanStatus {
  if (!next) return 'finished';
  // Westward travel can put today before the start date.
  const todayIndex = Math.max(0, countDaysBetween(record.startDate, today));
  if (next.day.dayIndex === todayIndex) return 'due';
  return next.day.dayIndex < todayIndex ? 'behind' : 'doneToday';
}

/** Returns the start date under which `day` falls on `today`. */
export function getRescheduledStartDate(day: PlanDay, today: LocalDate): LocalDate {
  return addLocalDays(today, -day.dayIndex);
}
