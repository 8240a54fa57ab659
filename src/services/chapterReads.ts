import { Q } from '@nozbe/watermelondb';
import { v4 as createUuid } from 'uuid';

import type { LocalDate } from '@/domain/localDate';
import { type ChapterOutline, Outline } from '@/domain/outline';
import { findReadChapters, getCanonicalRange, isReadOfChapter } from '@/domain/readChapters';
import type { ChapterRead } from '@/domain/records';

import { getToday, type Services } from './Services';

/** A lower bound for the index scan: no printed chapter begins further before a canonical chapter that it holds. */
const MAX_CHAPTER_OFFSET = 2;

export interface ChapterReadState {
  /** Undefined when the chapter is unread. */
  lastReadDate: LocalDate | undefined;
  /** The reads that marking the chapter unread deletes. */
  reads: ChapterRead[];
}

export async function getChapterReadState(
  { store }: Services,
  editionId: string,
  chapter: ChapterOutline,
): Promise<ChapterReadState> {
  const { firstChapter, lastChapter } = getCanonicalRange(chapter);
  const nearbyReads = await store.records.listLive(
    'chapterRead',
    Q.where('book_id', chapter.bookId),
    Q.where('first_chapter', Q.between(firstChapter - MAX_CHAPTER_OFFSET, lastChapter)),
  );
  const isRead = findReadChapters(editionId, new Outline([chapter]), nearbyReads).size > 0;
  const reads = nearbyReads.filter((read) => isReadOfChapter(read, editionId, chapter));
  const dates = reads.map(({ localDate }) => localDate).sort();
  return { lastReadDate: isRead ? dates.at(-1) : undefined, reads };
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
