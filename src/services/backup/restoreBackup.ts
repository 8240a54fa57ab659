import { Q } from '@nozbe/watermelondb';

import type { StoredRecord } from '@/database/recordRows';
import { RECORD_TYPES } from '@/database/recordTables';
import type { Transaction } from '@/database/Transaction';
import { type Backup, BackupError, MAX_BACKUP_BYTES, parseBackup } from '@/domain/backupFile';
import { splitIntoBatches } from '@/domain/batches';
import { type ContentRecord, getSettingsId, type RecordType, type SyncRecord } from '@/domain/records';
import {
  findSettingsOffer,
  findSupersededAnswer,
  planRestoreChange,
  type RestoreAction,
  type RestoreChange,
  type SettingsChanges,
  type SettingsOffer,
} from '@/domain/restore';
import { describeTextVersion, getRecordText, isTextRecord } from '@/domain/text';
import type { PickedFile } from '@/platform/PlatformServices';

import { recordAllMilestones } from '../milestones';
import type { Services } from '../Services';
import { updateSettings } from '../settings';
import { yieldToEventLoop } from '../yieldToEventLoop';

const BATCH_SIZE = 500;

interface RecordBatch {
  type: RecordType;
  records: ContentRecord[];
}

type PlannedChange = RestoreChange & { local?: StoredRecord };

/** The number of records of each type that each action applies to. */
export type RestoreSummary = Record<RestoreAction, Partial<Record<RecordType, number>>>;

export interface RestoreChoices {
  shouldUndelete: boolean;
  /** Replaces these values of the device's newer settings. */
  settingsChanges?: SettingsChanges;
}

interface RestoreOptions extends RestoreChoices {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export async function readBackup(file: PickedFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ cause: 'tooLarge' });
  return parseBackup(await file.readBytes(), yieldToEventLoop);
}

/** Text versions come first, so that `keepReplacedText` sees those of the backup. */
function* iterateBatches(backup: Backup): Generator<RecordBatch> {
  for (const type of new Set<RecordType>(['textVersion', ...RECORD_TYPES])) {
    const records = backup.records.filter((record) => record.type === type);
    for (const batch of splitIntoBatches(records, BATCH_SIZE)) yield { type, records: batch };
  }
}

async function planBatch(
  { store, platform }: Services,
  { type, records }: RecordBatch,
): Promise<PlannedChange[]> {
  const stored = await store.records.listStored(type, Q.where('id', Q.oneOf(records.map(({ id }) => id))));
  const storedById = new Map(stored.map((local) => [local.record.id, local]));
  const now = platform.clock.now();
  const changes: PlannedChange[] = [];
  for (const record of records) {
    const local = storedById.get(record.id);
    const change = planRestoreChange(record, local?.record, now);
    if (change) changes.push({ ...change, local });
    const version = findSupersededAnswer(record, local?.record, now);
    if (version && !(await store.records.findStored('textVersion', version.id))) {
      changes.push({ action: 'addDeleted', record: version });
    }
  }
  return changes;
}

export async function summarizeRestore(services: Services, backup: Backup): Promise<RestoreSummary> {
  const summary: RestoreSummary = { add: {}, update: {}, remove: {}, addDeleted: {}, undelete: {} };
  for (const batch of iterateBatches(backup)) {
    for (const { action, record } of await planBatch(services, batch)) {
      summary[action][record.type] = (summary[action][record.type] ?? 0) + 1;
    }
    await yieldToEventLoop();
  }
  return summary;
}

export async function getSettingsOffer({ store }: Services, backup: Backup): Promise<SettingsOffer | null> {
  const settings = backup.records.find((record) => record.type === 'settings');
  const local = await store.records.findLive('settings', getSettingsId());
  return settings && local ? findSettingsOffer(settings, local) : null;
}

/** Moves text that the backup replaces to Recently deleted. */
async function keepReplacedText(
  { store }: Services,
  transaction: Transaction,
  replaced: SyncRecord,
  replacement: ContentRecord,
): Promise<void> {
  if (!isTextRecord(replaced) || !isTextRecord(replacement)) return;
  if (getRecordText(replaced) === getRecordText(replacement)) return;
  const { id, content } = describeTextVersion(replaced);
  if (await store.records.findLive('textVersion', id)) return;
  await transaction.saveRecord('textVersion', id, content, { isDeleted: true });
}

/**
 * Merges `backup` into the device's records. Each batch is compared and committed in one transaction, so an
 * interrupted restore is completed by running it again.
 */
export async function restoreBackup(
  services: Services,
  backup: Backup,
  { shouldUndelete, settingsChanges, onProgress }: RestoreOptions,
): Promise<void> {
  let restoredCount = 0;
  for (const batch of iterateBatches(backup)) {
    await services.store.transact(async (transaction) => {
      for (const { action, record, local } of await planBatch(services, batch)) {
        if (action === 'undelete' && !shouldUndelete) continue;
        if (local) await keepReplacedText(services, transaction, local.record, record);
        transaction.putStoredRecord({
          record,
          needsPush: true,
          baseSequence: local?.baseSequence ?? 0,
          pushError: null,
          deleteReceivedAt: record.deletedAt === null ? null : transaction.now,
        });
      }
    });
    restoredCount += batch.records.length;
    onProgress?.(restoredCount / backup.records.length);
    await yieldToEventLoop();
  }
  await recordAllMilestones(services);
  // Last, so that the language and the edition stay the same while the restore runs.
  if (settingsChanges) await updateSettings(services, settingsChanges);
}
