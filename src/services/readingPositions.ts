import { Q } from '@nozbe/watermelondb';

import { getPrintedBookId } from '@/domain/outline';
import { createKeyedId, getNextUpdatedAt, type ReadingPosition } from '@/domain/records';
import { toVerseRef, type VerseRef } from '@/domain/scripture';

import type { Services } from './Services';

/** Returns one position per book, newest first. The first is where reading resumes. */
export function listReadingPositions({ store }: Services, limit: number): Promise<ReadingPosition[]> {
  return store.records.listLive('readingPosition', Q.sortBy('updated_at', Q.desc), Q.take(limit));
}

export function saveReadingPosition(services: Services, editionId: string, ref: VerseRef): Promise<void> {
  return services.store.transact(async (transaction) => {
    const [newest] = await listReadingPositions(services, 1);
    const id = createKeyedId('readingPosition', getPrintedBookId(ref.bookId));
    // The position must be the newest of all books, even when another device's clock runs ahead.
    const minUpdatedAt = getNextUpdatedAt(transaction.now, newest);
    await transaction.saveRecord('readingPosition', id, { ...toVerseRef(ref), editionId }, { minUpdatedAt });
  });
}
