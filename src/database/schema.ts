import { appSchema, type ColumnSchema, tableSchema, type TableSchema } from '@nozbe/watermelondb';

import type { RecordType } from '@/domain/records';

import { FIELD_COLUMNS, RECORD_TABLES, RECORD_TYPES } from './recordTables';

const SYNC_COLUMNS: ColumnSchema[] = [
  { name: 'updated_at', type: 'number' },
  { name: 'deleted_at', type: 'number', isOptional: true },
  { name: 'delete_received_at', type: 'number', isOptional: true, isIndexed: true },
  { name: 'is_purged', type: 'boolean' },
  { name: 'needs_push', type: 'boolean', isIndexed: true },
  { name: 'base_sequence', type: 'number' },
  { name: 'push_error', type: 'string', isOptional: true },
];

/** WatermelonDB declares single-column indexes only; `unsafeSql` is its hook for composite ones. */
function appendIndexes(table: string, indexes: string[][]): (sql: string) => string {
  const statements = indexes.map(
    (columns) => `create index "${table}_by_${columns.join('_')}" on "${table}" (${columns.join(', ')});`,
  );
  return (sql) => sql + statements.join('');
}

function createRecordTableSchema(recordType: RecordType): TableSchema {
  const { name, indexes, searchField } = RECORD_TABLES[recordType];
  const columns = FIELD_COLUMNS[recordType].map(({ column, type }): ColumnSchema => ({
    name: column,
    type: type.startsWith('number') ? 'number' : 'string',
    isOptional: type.endsWith('?'),
  }));
  if (searchField) columns.push({ name: 'search_text', type: 'string' });
  return tableSchema({
    name,
    columns: [...columns, ...SYNC_COLUMNS],
    unsafeSql: appendIndexes(name, indexes),
  });
}

/** Tables that hold one JSON document per id. None of them is synced. */
export const DOCUMENT_TABLES = ['local_values', 'drafts', 'editions', 'outlines'] as const;
export type DocumentTable = (typeof DOCUMENT_TABLES)[number];

export const CHAPTER_TABLE = 'chapters';
/** Has the ids of `chapters`. It is a separate table because a query returns every column of its rows. */
export const CHAPTER_SEARCH_TABLE = 'chapter_search_texts';

export const schema = appSchema({
  version: 1,
  tables: [
    ...RECORD_TYPES.map(createRecordTableSchema),
    ...DOCUMENT_TABLES.map((name) => tableSchema({ name, columns: [{ name: 'document', type: 'string' }] })),
    tableSchema({
      name: CHAPTER_TABLE,
      columns: [
        { name: 'pack_key', type: 'string', isIndexed: true },
        { name: 'book_id', type: 'string' },
        { name: 'chapter', type: 'number' },
        { name: 'content', type: 'string' },
      ],
    }),
    tableSchema({
      name: CHAPTER_SEARCH_TABLE,
      columns: [
        { name: 'pack_key', type: 'string', isIndexed: true },
        { name: 'search_text', type: 'string' },
      ],
    }),
  ],
});
