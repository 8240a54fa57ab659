import { RECORD_TYPES } from '@/database/recordTables';
import { serializeBackup } from '@/domain/backupFile';
import type { RecordType } from '@/domain/records';
import type { SharedFile } from '@/platform/PlatformServices';

import { getToday, type Services } from '../Services';

/** Returns every record that has content. Sync state, the session and local values stay on the device. */
export async function createBackupFile(services: Services): Promise<SharedFile> {
  const { store } = services;
  // Inside a transaction no sync can commit between two tables' reads.
  const backup = await store.transact(async ({ now }) => {
    const tables = await Promise.all(RECORD_TYPES.map((type) => store.records.listStored(type)));
    const records = tables.flat().flatMap(({ record }) => (record.type === 'purged' ? [] : record));
    return { createdAt: now, records };
  });
  return {
    name: `daily-bible-journal-backup-${getToday(services)}.json`,
    mimeType: 'application/json',
    content: serializeBackup(backup),
  };
}

export async function countRecords(
  { store }: Services,
  types: readonly RecordType[],
): Promise<Partial<Record<RecordType, number>>> {
  return Object.fromEntries(
    await Promise.all(types.map(async (type) => [type, await store.records.countLive(type)])),
  );
}
