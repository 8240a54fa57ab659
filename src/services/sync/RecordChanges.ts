import { Q } from '@nozbe/watermelondb';

import type { RecordRepository } from '@/database/RecordRepository';
import type { StoredRecord } from '@/database/recordRows';
import type { Transaction } from '@/database/Transaction';
import { toLocalDate } from '@/domain/localDate';
import { type LosingText, mergeRecords } from '@/domain/mergeRecords';
import { getNextUpdatedAt, getRecordType, type RecordType, type SyncRecord } from '@/domain/records';
import { describeTextVersion } from '@/domain/text';

import type { AccountLink } from '../auth/session';
import type { RemoteVersion } from './wireRecords';

interface RecordKey {
  type: RecordType;
  id: string;
}

export function toRecordKey(record: SyncRecord): RecordKey {
  return { type: getRecordType(record), id: record.id };
}

/**
 * Applies one server response inside one transaction. It keeps the rows in memory, because a transaction
 * does not read its own writes and a response can both contain a TextVersion and give rise to it.
 */
export class RecordChanges {
  /** The types whose content changed on this device. */
  readonly changedTypes = new Set<RecordType>();
  private readonly rowsById = new Map<string, StoredRecord>();
  private readonly losingTexts: LosingText[] = [];

  constructor(
    private readonly records: RecordRepository,
    private readonly transaction: Transaction,
    private readonly link: AccountLink,
  ) {}

  /** Reads with one query per record type. */
  async loadRows(keys: readonly RecordKey[]): Promise<void> {
    const missingKeys = keys.filter(({ id }) => !this.rowsById.has(id));
    for (const type of new Set(missingKeys.map((key) => key.type))) {
      const ids = missingKeys.filter((key) => key.type === type).map(({ id }) => id);
      for (const row of await this.records.listStored(type, Q.where('id', Q.oneOf(ids))))
        this.rowsById.set(row.record.id, row);
    }
  }

  /** True for a version that the row already derives from, such as the device's own acknowledged push. */
  isApplied({ record, sequence }: RemoteVersion): boolean {
    return (this.rowsById.get(record.id)?.baseSequence ?? 0) >= sequence;
  }

  applyRemoteVersion(remote: RemoteVersion): void {
    const local = this.rowsById.get(remote.record.id);
    const { deviceId, sentVersions } = this.link;
    const sentUpdatedAt = sentVersions[remote.record.id];
    const { record, needsPush, losingText } = local?.needsPush
      ? mergeRecords({ ...local, deviceId, sentUpdatedAt }, remote, toLocalDate(this.transaction.now))
      : { record: remote.record, needsPush: false, losingText: null };
    if (losingText) this.losingTexts.push(losingText);
    if (record === local?.record) {
      this.putRow({ ...local, needsPush, baseSequence: remote.sequence });
    } else {
      this.putNewVersion(record, needsPush, remote.sequence);
    }
  }

  /** A row that was edited during the push still needs one, and now derives from `sequence`. */
  acknowledge(pushed: SyncRecord, sequence: number): void {
    const local = this.rowsById.get(pushed.id);
    if (!local) return;
    this.putRow({ ...local, needsPush: local.record.updatedAt !== pushed.updatedAt, baseSequence: sequence });
  }

  flagInvalid(pushed: SyncRecord, reason: string): void {
    const local = this.rowsById.get(pushed.id);
    if (local?.record.updatedAt === pushed.updatedAt) this.putRow({ ...local, pushError: reason });
  }

  /** Call this last. It writes a TextVersion for each text that lost a merge. */
  async saveLosingTexts(): Promise<void> {
    const versions = this.losingTexts.map(({ record, isDeleted }) => ({
      ...describeTextVersion(record),
      isDeleted,
    }));
    await this.loadRows(versions.map(({ id }) => ({ type: 'textVersion', id })));
    for (const { id, content, isDeleted } of versions) {
      // An existing row is written again even when it is live: the server's copy may be discarded by now.
      const previous = this.rowsById.get(id);
      const updatedAt = getNextUpdatedAt(this.transaction.now, previous?.record);
      const deletedAt = isDeleted && previous?.record.deletedAt !== null ? updatedAt : null;
      const record: SyncRecord = { ...content, type: 'textVersion', id, updatedAt, deletedAt };
      this.putNewVersion(record, true, previous?.baseSequence ?? 0);
    }
  }

  private putNewVersion(record: SyncRecord, needsPush: boolean, baseSequence: number): void {
    const isRestorable = record.type !== 'purged' && record.deletedAt !== null;
    const deleteReceivedAt = isRestorable ? this.transaction.now : null;
    this.putRow({ record, needsPush, baseSequence, pushError: null, deleteReceivedAt });
    this.changedTypes.add(getRecordType(record));
  }

  private putRow(row: StoredRecord): void {
    this.rowsById.set(row.record.id, row);
    this.transaction.putStoredRecord(row);
  }
}
