import { Q } from '@nozbe/watermelondb';

import type { RecordOf, RecordType } from '@/domain/records';

import { decodeRecord, decodeStoredRecord, type StoredRecord } from './recordRows';
import { RECORD_TABLES } from './recordTables';
import type { FieldSelection, RowStore } from './RowStore';

const IS_LIVE = Q.where('deleted_at', null);

export type FieldOf<Type extends RecordType> = keyof RecordOf<Type> & string;
export type PartialRecord<Type extends RecordType, Field extends FieldOf<Type>> = Pick<
  RecordOf<Type>,
  Field
> & { id: string };

/** Reads the synced records. Clauses name columns, which are the fields in snake case. */
export class RecordRepository {
  constructor(private readonly rows: RowStore) {}

  async listLive<Type extends RecordType>(type: Type, ...clauses: Q.Clause[]): Promise<RecordOf<Type>[]> {
    const rows = await this.rows.fetch(RECORD_TABLES[type].name, IS_LIVE, ...clauses);
    return rows.map((row) => decodeRecord(type, row));
  }

  /** Costs a fraction of `listLive` for each record. A `json` field is not decoded. */
  async listLiveFields<Type extends RecordType, Field extends FieldOf<Type>>(
    type: Type,
    fields: readonly Field[],
    selection: FieldSelection,
  ): Promise<PartialRecord<Type, Field>[]> {
    const rows = await this.rows.fetchLiveFields(RECORD_TABLES[type].name, fields, selection);
    return rows as PartialRecord<Type, Field>[];
  }

  async findLive<Type extends RecordType>(type: Type, id: string): Promise<RecordOf<Type> | null> {
    const [record] = await this.listLive(type, Q.where('id', id));
    return record ?? null;
  }

  countLive(type: RecordType, ...clauses: Q.Clause[]): Promise<number> {
    return this.rows.count(RECORD_TABLES[type].name, IS_LIVE, ...clauses);
  }

  /** Includes deleted and purged records. */
  async listStored(type: RecordType, ...clauses: Q.Clause[]): Promise<StoredRecord[]> {
    const rows = await this.rows.fetch(RECORD_TABLES[type].name, ...clauses);
    return rows.map((row) => decodeStoredRecord(type, row));
  }

  async findStored(type: RecordType, id: string): Promise<StoredRecord | undefined> {
    const [stored] = await this.listStored(type, Q.where('id', id));
    return stored;
  }

  countStored(type: RecordType, ...clauses: Q.Clause[]): Promise<number> {
    return this.rows.count(RECORD_TABLES[type].name, ...clauses);
  }
}
