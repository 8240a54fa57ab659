import { getRecordType, type RecordOf, type RecordType, type SyncRecord } from '@/domain/records';
import { normalizeSearchText } from '@/domain/searchText';

import { FIELD_COLUMNS, RECORD_TABLES } from './recordTables';
import type { ColumnValue, Row } from './RowStore';

/** A record with the state that only this device keeps about it. */
export interface StoredRecord {
  record: SyncRecord;
  needsPush: boolean;
  /** The server sequence of the version that this one derives from; 0 when the server has none. */
  baseSequence: number;
  /** Why the server refused this version. */
  pushError: string | null;
  /** When this device learned of the delete. Null for a live or purged record. */
  deleteReceivedAt: number | null;
}

export function decodeRecord<Type extends RecordType>(type: Type, row: Row): RecordOf<Type> {
  const record: Record<string, unknown> = {
    type,
    id: row.id,
    updatedAt: row.updated_at,
    deletedAt: row.deleted_at,
  };
  for (const { field, column, type: fieldType } of FIELD_COLUMNS[type]) {
    record[field] = fieldType === 'json' ? JSON.parse(row[column] as string) : row[column];
  }
  return record as unknown as RecordOf<Type>;
}

export function decodeStoredRecord(type: RecordType, row: Row): StoredRecord {
  return {
    record: row.is_purged
      ? {
          type: 'purged',
          recordType: type,
          id: row.id,
          updatedAt: row.updated_at as number,
          deletedAt: row.deleted_at as number,
        }
      : decodeRecord(type, row),
    needsPush: Boolean(row.needs_push),
    baseSequence: row.base_sequence as number,
    pushError: row.push_error as string | null,
    deleteReceivedAt: row.delete_received_at as number | null,
  };
}

export function encodeStoredRecord({ record, ...state }: StoredRecord): Row {
  const type = getRecordType(record);
  const row: Row = {
    id: record.id,
    updated_at: record.updatedAt,
    deleted_at: record.deletedAt,
    delete_received_at: state.deleteReceivedAt,
    is_purged: record.type === 'purged',
    needs_push: state.needsPush,
    base_sequence: state.baseSequence,
    push_error: state.pushError,
  };
  const content: Record<string, unknown> = record.type === 'purged' ? {} : { ...record };
  for (const { field, column, type: fieldType } of FIELD_COLUMNS[type]) {
    const value = content[field] ?? null;
    row[column] = fieldType === 'json' ? JSON.stringify(value) : (value as ColumnValue);
  }
  const { searchField } = RECORD_TABLES[type];
  if (searchField) row.search_text = normalizeSearchText((content[searchField] as string | undefined) ?? '');
  return row;
}
