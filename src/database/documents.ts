import type { Row } from './RowStore';
import type { DocumentTable } from './schema';

/** Names one JSON document that stays on this device, with its type and its value when absent. */
export interface DocumentKey<Value> {
  table: DocumentTable;
  id: string;
  defaultValue: Value;
}

export function defineLocalValue<Value>(id: string, defaultValue: Value): DocumentKey<Value> {
  return { table: 'local_values', id, defaultValue };
}

export function encodeDocument(id: string, value: unknown): Row {
  return { id, document: JSON.stringify(value) };
}

export function decodeDocument<Value>(row: Row): Value {
  return JSON.parse(row.document as string) as Value;
}
