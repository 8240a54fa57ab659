import { Q } from '@nozbe/watermelondb';
import { v4 as createUuid } from 'uuid';

import type { LocalDate } from '@/domain/localDate';
import { type ChapterOutline, Outline } from '@/domain/outline';
import { findReadChapters, getCanonicalRange, isReadOfChapter } from '@/domain/readChapters';
import type { ChapterRead } from '@/domain/records';

import { getToday, type Services } from './Services';

/** No printed chapter ends more than this many canonical chapters after the one in which it begins. */
const MAX_CHAPTER_OFFSET = 2;

export interface ChapterReadState {
  /** Undefined when the chapter is unread. */
  lastReadDate: LocalDate | undefined;
}

/** With a list of values, unlike a range, SQLite seeks the newest read of each value and skips the older ones. */
function matchRange(first: number, last: number): Q.Comparison {
  return Q.oneOf(Array.from({ length: last - first + 1 }, (_, offset) => first + offset));
}

/** Returns the reads that share a canonical chapter with `chapter`, newest first. */
function listOverlappingReads(
  { store }: Services,
  chapter: ChapterOutline,
  ...clauses: Q.Clause[]
): Promise<ChapterRead[]> {
  const { firstChapter, lastChapter } = getCanonicalRange(chapter);
  return store.records.listLive(
    'chapterRead',
    Q.where('book_id', chapter.bookId),
    Q.where('first_chapter', matchRange(firstChapter - MAX_CHAPTER_OFFSET, lastChapter)),
    Q.where('last_chapter', matchRange(firstChapter, lastChapter + MAX_CHAPTER_OFFSET)),
    Q.sortBy('local_date', Q.desc),
    ...clauses,
  );
}

/** Returns the reads that marking the chapter unread deletes. */
export async function listChapterReads(
  services: Services,
  editionId: string,
  chapter: ChapterOutline,
): Promise<ChapterRead[]> {
  const reads = await listOverlappingReads(services, chapter);
  return reads.filter((read) => isReadOfChapter(read, editionId, chapter));
}

export async function getChapterReadState(
  services: Services,
  editionId: string,
  chapter: ChapterOutline,
): Promise<ChapterReadState> {
  const findLastReadDate = (reads: readonly ChapterRead[]): LocalDate | undefined =>
    findReadChapters(editionId, new Outline([chapter]), reads).size > 0
      ? reads.find((read) => isReadOfChapter(read, editionId, chapter))?.localDate
      : undefined;
  // The newest read decides, however often the chapter was read, unless it covers only a part of it.
  const newestReads = await listOverlappingReads(services, chapter, Q.take(1));
  if (newestReads.length === 0) return { lastReadDate: undefined };
  return {
    lastReadDate:
      findLastReadDate(newestReads) ?? findLastReadDate(await listOverlappingReads(services, chapter)),
  };
}

/** Adds a read for today, also when the chapter was read before. */
export function markChapterRead(
  services: Services,
  editionId: string,
  chapter: ChapterOutline,
): Promise<ChapterRead> {
  return services.store.transact((transaction) =>
    transaction.saveRecord('chapterRead', createUuid(), {
      ...getCanonicalRange(chapter),
      editionId,
      bookId: chapter.bookId,
      chapter: chapter.chapter,
      localDate: getToday(services),
      readAt: transaction.now,
    }),
  );
}
