import { Q } from '@nozbe/watermelondb';
import { millisecondsInDay } from 'date-fns/constants';

import { RETENTION_DAYS } from '@/constants/limits';
import { RECORD_TYPES } from '@/database/recordTables';

import type { Services } from './Services';

/** Erases the content of records whose retention has ended. The id, timestamps and sync state remain. */
export function purgeExpiredRecords({ store }: Services): Promise<void> {
  return store.transact(async (transaction) => {
    const cutoff = transaction.now - RETENTION_DAYS * millisecondsInDay;
    const isExpired = Q.where('delete_received_at', Q.lte(cutoff));
    for (const recordType of RECORD_TYPES) {
      for (const stored of await store.records.listStored(recordType, isExpired)) {
        const { id, updatedAt, deletedAt } = stored.record;
        if (deletedAt === null) continue;
        transaction.putStoredRecord({
          ...stored,
          record: { type: 'purged', recordType, id, updatedAt, deletedAt },
          // The server's refusal concerned the content.
          pushError: null,
          deleteReceivedAt: null,
        });
      }
    }
  });
}
