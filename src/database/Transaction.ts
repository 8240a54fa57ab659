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

interface EditOptions {
  /** Writes the record as already deleted. */
  isDeleted?: boolean;
  minUpdatedAt?: number;
}

/** Collects writes that commit together. Reads do not see them until then. */
export class Transaction {
  constructor(
    readonly batch: RowBatch,
    private readonly records: RecordRepository,
    readonly now: number,
  ) {}

  /** Creates or replaces a record as a local edit. */
  async saveRecord<Type extends RecordType>(
    type: Type,
    id: string,
    content: RecordContents[Type],
    options: EditOptions = {},
  ): Promise<RecordOf<Type>> {
    const previous = await this.records.findStored(type, id);
    return this.putLocalEdit<Type>({ ...content, type, id }, previous, options);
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
      this.putLocalEdit(previous.record, previous, { isDeleted });
  }

  private putLocalEdit<Type extends RecordType>(
    fields: object,
    previous: StoredRecord | undefined,
    { isDeleted = false, minUpdatedAt = this.now }: EditOptions,
  ): RecordOf<Type> {
    const updatedAt = getNextUpdatedAt(minUpdatedAt, previous?.record);
    const record = { ...fields, updatedAt, deletedAt: isDeleted ? updatedAt : null } as RecordOf<Type>;
    this.putStoredRecord({
      record: record as ContentRecord,
      needsPush: true,
      baseSequence: previous?.baseSequence ?? 0,
      pushError: null,
      deleteReceivedAt: isDeleted ? this.now : null,
    });
    return record;
  }
}
