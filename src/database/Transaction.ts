import {
  type ContentRecord,
  getNextUpdatedAt,
  getRecordType,
  type RecordContents,
  type RecordOf,
  type RecordType,
} from '@/domain/records';

import { type DocumentKey, encodeDocument } from './documents';
import type { RecordRepository } from './RecordRepository';
import { encodeStoredRecord, type StoredRecord } from './recordRows';
import { RECORD_TABLES } from './recordTables';
import type { RowBatch } from './RowStore';

/** Collects writes that commit together. Reads do not see them until then. */
export class Transaction {
  constructor(
    readonly batch: RowBatch,
    private readonly records: RecordRepository,
    readonly now: number,
  ) {}

  /** Creates or replaces a record as a local edit. `isDeleted` writes it straight to Recently deleted. */
  async saveRecord<Type extends RecordType>(
    type: Type,
    id: string,
    content: RecordContents[Type],
    { isDeleted = false } = {},
  ): Promise<RecordOf<Type>> {
    const previous = await this.records.findStored(type, id);
    return this.putLocalEdit({ ...content, type, id }, previous, isDeleted) as RecordOf<Type>;
  }

  /** A soft delete. Does nothing unless the record is live. */
  deleteRecord(type: RecordType, id: string): Promise<void> {
    return this.setDeleted(type, id, true);
  }

  /** Undoes a soft delete. Does nothing for a live or purged record. */
  restoreRecord(type: RecordType, id: string): Promise<void> {
    return this.setDeleted(type, id, false);
  }

  /** Writes a record and its sync state exactly as given. */
  putStoredRecord(stored: StoredRecord): void {
    this.batch.put(RECORD_TABLES[getRecordType(stored.record)].name, encodeStoredRecord(stored));
  }

  putDocument<Value>({ table, id }: DocumentKey<Value>, value: Value): void {
    this.batch.put(table, encodeDocument(id, value));
  }

  deleteDocument({ table, id }: DocumentKey<unknown>): void {
    this.batch.delete(table, id);
  }

  private async setDeleted(type: RecordType, id: string, isDeleted: boolean): Promise<void> {
    const previous = await this.records.findStored(type, id);
    if (!previous || previous.record.type === 'purged') return;
    if (isDeleted === (previous.record.deletedAt === null))
      this.putLocalEdit(previous.record, previous, isDeleted);
  }

  private putLocalEdit(
    fields: object,
    previous: StoredRecord | undefined,
    isDeleted: boolean,
  ): ContentRecord {
    const updatedAt = getNextUpdatedAt(this.now, previous?.record);
    const record = { ...fields, updatedAt, deletedAt: isDeleted ? updatedAt : null } as ContentRecord;
    this.putStoredRecord({
      record,
      needsPush: true,
      baseSequence: previous?.baseSequence ?? 0,
      pushError: null,
      deleteReceivedAt: isDeleted ? this.now : null,
    });
    return record;
  }
}
