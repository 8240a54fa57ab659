import { type IndexedRecord, listIndexedRecords } from '@/database/searchIndex';

import type { Services } from '../Services';

export function loadJournalIndex({ store }: Services): Promise<IndexedRecord[]> {
  return listIndexedRecords(store.rows);
}
