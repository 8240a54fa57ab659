import type { RecordContents, RecordType } from '@/domain/records';

/** A trailing `?` allows null. `json` is stored as a string. */
export type FieldType = 'string' | 'string?' | 'number' | 'number?' | 'json';

interface RecordTable<Type extends RecordType> {
  name: string;
  fields: Record<keyof RecordContents[Type], FieldType>;
  /** The columns of each SQLite index. */
  indexes: string[][];
  /** The field whose normalized text is kept in `search_text`. */
  searchField?: keyof RecordContents[Type];
}

const VERSE_FIELDS = { bookId: 'string', chapter: 'number', verse: 'number' } as const;
const ANCHOR_FIELDS = { ...VERSE_FIELDS, verse: 'number?' } as const;
const CHAPTER_INDEX = ['book_id', 'chapter'];

/** A field's column is its name in snake case. A change here needs a step in `migrations.ts`. */
export const RECORD_TABLES: { [Type in RecordType]: RecordTable<Type> } = {
  reflection: {
    name: 'reflections',
    fields: {
      ...VERSE_FIELDS,
      localDate: 'string',
      question: 'string',
      answer: 'string',
      createdAt: 'number',
    },
    indexes: [['local_date'], CHAPTER_INDEX],
    searchField: 'answer',
  },
  favorite: {
    name: 'favorites',
    fields: { ...VERSE_FIELDS, createdAt: 'number' },
    indexes: [['created_at', 'id'], CHAPTER_INDEX],
  },
  highlight: {
    name: 'highlights',
    fields: { ...VERSE_FIELDS, color: 'string', createdAt: 'number' },
    indexes: [['created_at', 'id'], ['color', 'created_at', 'id'], CHAPTER_INDEX],
  },
  note: {
    name: 'notes',
    fields: { ...ANCHOR_FIELDS, text: 'string', createdAt: 'number' },
    indexes: [['created_at', 'id'], CHAPTER_INDEX],
    searchField: 'text',
  },
  chapterRead: {
    name: 'chapter_reads',
    fields: {
      editionId: 'string',
      bookId: 'string',
      chapter: 'number',
      firstChapter: 'number',
      firstVerse: 'number',
      lastChapter: 'number',
      lastVerse: 'number',
      localDate: 'string',
      readAt: 'number',
    },
    // The second index answers the search for a chapter's newest read without visiting its older rows.
    indexes: [
      ['local_date'],
      ['book_id', 'first_chapter', 'last_chapter', 'local_date', 'deleted_at', '_status'],
    ],
  },
  readingPosition: {
    name: 'reading_positions',
    fields: { ...VERSE_FIELDS, editionId: 'string' },
    indexes: [],
  },
  settings: {
    name: 'settings',
    fields: {
      uiLanguage: 'string',
      editionId: 'string',
      dailyGoal: 'number',
      reminderTime: 'string?',
      goalHistory: 'json',
    },
    indexes: [],
  },
  milestone: { name: 'milestones', fields: { milestoneId: 'string', achievedAt: 'number' }, indexes: [] },
  textVersion: {
    name: 'text_versions',
    fields: {
      ...ANCHOR_FIELDS,
      recordId: 'string',
      recordType: 'string',
      text: 'string',
      localDate: 'string?',
      question: 'string?',
      createdAt: 'number',
    },
    indexes: [['record_id']],
  },
  readingPlan: {
    name: 'reading_plans',
    fields: { planId: 'string', startDate: 'string', startedAt: 'number' },
    indexes: [],
  },
};

export const RECORD_TYPES = Object.keys(RECORD_TABLES) as RecordType[];

export interface FieldColumn {
  field: string;
  column: string;
  type: FieldType;
}

export function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

function listFieldColumns(type: RecordType): FieldColumn[] {
  return Object.entries<FieldType>(RECORD_TABLES[type].fields).map(([field, fieldType]) => ({
    field,
    column: toColumnName(field),
    type: fieldType,
  }));
}

export const FIELD_COLUMNS = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, listFieldColumns(type)]),
) as Record<RecordType, FieldColumn[]>;
