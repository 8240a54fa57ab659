import { Q } from '@nozbe/watermelondb';

import { RECORD_TABLES, RECORD_TYPES } from '@/database/recordTables';
import { splitIntoBatches } from '@/domain/batches';
import { getSettingsId } from '@/domain/records';

import { RECENT_SEARCHES } from '../search/recentSearches';
import type { Services } from '../Services';
import { createDefaultSettings, getSettings } from '../settings';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { ACCOUNT_LINK } from './session';

const RESET_BATCH_SIZE = 500;
const PERSONAL_TABLES = [...RECORD_TYPES.map((type) => RECORD_TABLES[type].name), 'drafts'];

/** Marks every record as unknown to the server. An interrupted reset only causes repeated pushes. */
export async function resetSyncState({ store }: Services): Promise<void> {
  for (const type of RECORD_TYPES) {
    const ids = await store.rows.fetchIds(RECORD_TABLES[type].name, Q.where('base_sequence', Q.gt(0)));
    for (const batchIds of splitIntoBatches(ids, RESET_BATCH_SIZE)) {
      const isInBatch = Q.where('id', Q.oneOf(batchIds));
      await store.transact(async (transaction) => {
        for (const stored of await store.records.listStored(type, isInBatch))
          transaction.putStoredRecord({ ...stored, needsPush: true, baseSequence: 0 });
      });
      await yieldToEventLoop();
    }
  }
}

/** Erases everything personal in one commit, and keeps the language, the editions and the appearance. */
export async function eraseLocalRecords(services: Services): Promise<void> {
  const { store, platform } = services;
  await store.transact(async (transaction) => {
    const { uiLanguage, editionId } = await getSettings(services);
    for (const table of PERSONAL_TABLES) {
      for (const id of await store.rows.fetchIds(table)) transaction.batch.delete(table, id);
    }
    transaction.deleteDocument(RECENT_SEARCHES);
    transaction.deleteDocument(ACCOUNT_LINK);
    transaction.putStoredRecord({
      record: {
        type: 'settings',
        id: getSettingsId(),
        updatedAt: transaction.now,
        deletedAt: null,
        ...createDefaultSettings(uiLanguage),
        editionId,
      },
      needsPush: true,
      baseSequence: 0,
      pushError: null,
      deleteReceivedAt: null,
    });
  });
  await platform.widgetStorage.clear();
}
