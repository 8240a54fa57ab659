import type { ChapterOutline, Outline } from './outline';
import type { CanonicalRange, ChapterRead } from './records';
import { toChapterKey } from './scripture';

/** The last verse that all editions have, in chapters that the Greek additions continue. */
const LAST_COMMON_VERSES: Record<string, number> = { 'EST 10': 3 };
const VERSE_POSITIONS_PER_CHAPTER = 1000;

export const READ_EXTENT_FIELDS = [
  'editionId',
  'bookId',
  'chapter',
  'firstChapter',
  'firstVerse',
  'lastChapter',
  'lastVerse',
] as const;

/** The part of a read that says what was read. */
export type ReadExtent = Pick<ChapterRead, (typeof READ_EXTENT_FIELDS)[number]>;

type Interval = [firstPosition: number, lastPosition: number];

const toPosition = (chapter: number, verse: number): number => chapter * VERSE_POSITIONS_PER_CHAPTER + verse;

const getOwnSpans = ({ bookId, spans }: ChapterOutline) => spans.filter((span) => span.bookId === bookId);

export function getCanonicalRange(chapter: ChapterOutline): CanonicalRange {
  const spans = getOwnSpans(chapter).sort((first, second) => first.chapter - second.chapter);
  const firstSpan = spans[0]!;
  const lastSpan = spans.at(-1)!;
  return {
    firstChapter: firstSpan.chapter,
    firstVerse: firstSpan.firstVerse,
    lastChapter: lastSpan.chapter,
    lastVerse: lastSpan.lastVerse,
  };
}

function toInterval(range: CanonicalRange): Interval {
  return [toPosition(range.firstChapter, range.firstVerse), toPosition(range.lastChapter, range.lastVerse)];
}

function mergeIntervals(intervals: Interval[]): Interval[] {
  const merged: Interval[] = [];
  for (const [first, last] of intervals.sort((a, b) => a[0] - b[0])) {
    const previous = merged.at(-1);
    if (previous && first <= previous[1]) previous[1] = Math.max(previous[1], last);
    else merged.push([first, last]);
  }
  return merged;
}

/** Counts only the verses that every edition has, which excludes psalm titles and the Greek additions. */
function calculateCoveredShare(chapter: ChapterOutline, disjointIntervals: readonly Interval[]): number {
  let verseCount = 0;
  let coveredCount = 0;
  for (const span of getOwnSpans(chapter)) {
    const spanFirst = toPosition(span.chapter, Math.max(span.firstVerse, 1));
    const spanLast = toPosition(span.chapter, LAST_COMMON_VERSES[toChapterKey(span)] ?? span.lastVerse);
    verseCount += spanLast - spanFirst + 1;
    for (const [first, last] of disjointIntervals) {
      coveredCount += Math.max(0, Math.min(last, spanLast) - Math.max(first, spanFirst) + 1);
    }
  }
  return coveredCount / verseCount;
}

/**
 * Editions merge and divide psalms, so a psalm needs all its verses. In other books they only move a chapter's
 * end, so the chapter that shares most of its verses is the same chapter.
 */
function isCovered(chapter: ChapterOutline, disjointIntervals: readonly Interval[]): boolean {
  const share = calculateCoveredShare(chapter, disjointIntervals);
  return chapter.bookId === 'PSA' ? share === 1 : share > 0.5;
}

/**
 * Returns the keys (`toChapterKey`) of an edition's printed chapters that `reads` fill. A read in the same
 * edition fills exactly its chapter; reads in other editions fill the chapters whose text they cover.
 */
export function findReadChapters(
  editionId: string,
  outline: Outline,
  reads: readonly ReadExtent[],
): Set<string> {
  const ownKeys = new Set<string>();
  const intervalsByBook = new Map<string, Map<string, Interval>>();
  for (const read of reads) {
    if (read.editionId === editionId) {
      ownKeys.add(toChapterKey(read));
    } else {
      const intervals = intervalsByBook.get(read.bookId) ?? new Map<string, Interval>();
      intervals.set(`${read.editionId} ${read.chapter}`, toInterval(read));
      intervalsByBook.set(read.bookId, intervals);
    }
  }

  const readKeys = new Set<string>();
  for (const [bookId, chapters] of outline.books) {
    const intervals = mergeIntervals([...(intervalsByBook.get(bookId)?.values() ?? [])]);
    for (const chapter of chapters) {
      const chapterKey = toChapterKey(chapter);
      if (ownKeys.has(chapterKey) || (intervals.length > 0 && isCovered(chapter, intervals))) {
        readKeys.add(chapterKey);
      }
    }
  }
  return readKeys;
}

/** Whether a read contributes to a printed chapter, so that marking the chapter unread must delete it. */
export function isReadOfChapter(read: ReadExtent, editionId: string, chapter: ChapterOutline): boolean {
  if (read.bookId !== chapter.bookId) return false;
  if (read.editionId === editionId) return read.chapter === chapter.chapter;
  const intervals = [toInterval(read)];
  return chapter.bookId === 'PSA'
    ? calculateCoveredShare(chapter, intervals) > 0
    : isCovered(chapter, intervals);
}

/** Counts the distinct chapters among `reads`, whichever editions they were read in. */
export function countDistinctChapters(
  editionId: string,
  outline: Outline,
  reads: readonly ReadExtent[],
): number {
  const readKeys = findReadChapters(editionId, outline, reads);
  const filledChapters = outline.chapters.filter((chapter) => readKeys.has(toChapterKey(chapter)));
  const otherKeys = reads
    .filter((read) => read.editionId !== editionId)
    .filter((read) => !filledChapters.some((chapter) => isReadOfChapter(read, editionId, chapter)))
    .map((read) => `${read.bookId} ${read.firstChapter}:${read.firstVerse}`);
  return readKeys.size + new Set(otherKeys).size;
}

/** A percentage with one decimal place. */
export function calculatePercent(readCount: number, totalCount: number): number {
  return totalCount === 0 ? 0 : Math.round((readCount / totalCount) * 1000) / 10;
}
