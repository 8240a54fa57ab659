import { type IndexedRecord, listIndexedRecords } from '@/database/searchIndex';

import type { Services } from '../Services';

/** Returns every live reflection and note, newest first. */
export async function loadJournalIndex({ store }: Services): Promise<IndexedRecord[]> {
  const reflections = await listIndexedRecords(store.rows, 'reflection');
  const notes = await listIndexedRecords(store.rows, 'note');
  return reflections.concat(notes).sort((first, second) => second.record.createdAt - first.record.createdAt);
}
