import { readFileSync } from 'node:fs';
import path from 'node:path';

import { RECORD_TYPES } from '@/database/recordTables';
import { createBackupFile } from '@/services/backup/createBackup';
import { readBackup } from '@/services/backup/restoreBackup';

/** Has one record of each type. Readers keep such files for years, so it is never regenerated. */
export const FROZEN_BACKUP = readFileSync(path.join(__dirname, 'fixtures/backup-version-1.json'), 'utf8');

export const SPECIAL_TEXT = 'One, "two"\n\n2027-01-01\nسلام 🙏';

export const encodeText = (text) => new Uint8Array(Buffer.from(text));

export function createPickedFile(text) {
  const bytes = encodeText(text);
  return { sizeBytes: bytes.length, readBytes: async () => bytes };
}

/** Returns the device's backup as it is after being written to a file and read again. */
export async function takeBackup(device) {
  return readBackup(createPickedFile((await createBackupFile(device.services)).content));
}

export async function listAllStored(device) {
  const tables = await Promise.all(
    RECORD_TYPES.map((type) => device.services.store.records.listStored(type)),
  );
  return tables.flat();
}

/** Stores `record` as a completed sync leaves it. */
export function markSynced(device, record, baseSequence) {
  const stored = { record, baseSequence, needsPush: false, pushError: null, deleteReceivedAt: null };
  return device.services.store.transact((transaction) => transaction.putStoredRecord(stored));
}
