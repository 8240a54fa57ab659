import { Q } from '@nozbe/watermelondb';

import type { Transaction } from '@/database/Transaction';
import { type ChapterOutline, getPrintedBookId } from '@/domain/outline';
import { findOpeningVerse, findReaderTarget } from '@/domain/readerTarget';
import { createKeyedId, getNextUpdatedAt, type ReadingPosition } from '@/domain/records';
import { toVerseRef, type VerseRef } from '@/domain/scripture';

import type { ActiveEdition } from './activeEdition';
import type { Services } from './Services';

/** Returns one position per book, newest first. The first is where reading resumes. */
export function listReadingPositions({ store }: Services, limit: number): Promise<ReadingPosition[]> {
  return store.records.listLive('readingPosition', Q.sortBy('updated_at', Q.desc), Q.take(limit));
}

function getPositionId(bookId: string): string {
  return createKeyedId('readingPosition', getPrintedBookId(bookId));
}

async function putPosition(
  services: Services,
  transaction: Transaction,
  editionId: string,
  ref: VerseRef,
): Promise<void> {
  const [newest] = await listReadingPositions(services, 1);
  // The position must be the newest of all books, even when another device's clock runs ahead.
  const minUpdatedAt = getNextUpdatedAt(transaction.now, newest);
  const content = { ...toVerseRef(ref), editionId };
  await transaction.saveRecord('readingPosition', getPositionId(ref.bookId), content, { minUpdatedAt });
}

export function saveReadingPosition(services: Services, editionId: string, ref: VerseRef): Promise<void> {
  return services.store.transact((transaction) => putPosition(services, transaction, editionId, ref));
}

/** Makes `chapter` the resume position. If the book's position is already inside it, that verse is kept. */
export function saveChapterPosition(
  services: Services,
  { edition, outline }: ActiveEdition,
  chapter: ChapterOutline,
): Promise<void> {
  return services.store.transact(async (transaction) => {
    const stored = await services.store.records.findLive('readingPosition', getPositionId(chapter.bookId));
    const target = stored && findReaderTarget(outline, stored, false);
    const isInChapter = target?.status === 'found' && target.isExact && target.chapter === chapter;
    const ref = stored && isInChapter ? stored : findOpeningVerse(outline, chapter);
    await putPosition(services, transaction, edition.id, ref);
  });
}
