import { Q } from '@nozbe/watermelondb';

import { splitIntoBatches } from '@/domain/batches';
import type { ChapterRef, InstalledEdition } from '@/domain/scripture';
import { padSearchLines } from '@/domain/searchQuery';
import type { TextRecord } from '@/domain/text';

import { decodeRecord } from './recordRows';
import { RECORD_TABLES } from './recordTables';
import type { RowStore } from './RowStore';
import { CHAPTER_SEARCH_TABLE } from './schema';
import { getChapterId } from './ScriptureRepository';

// Each batch crosses the native bridge in one step, during which typing waits.
const CHAPTER_BATCH_SIZE = 60;
const RECORD_BATCH_SIZE = 250;

export interface IndexedVerse {
  paddedText: string;
  /** Printed numbers. */
  chapter: ChapterRef;
  /** The index in the chapter's `verses`, which is not always the verse number minus one. */
  verseIndex: number;
}

export interface IndexedRecord {
  paddedText: string;
  record: TextRecord;
}

/** Returns the verses of the printed `chapters`, in their order. */
export async function listIndexedVerses(
  rows: RowStore,
  edition: InstalledEdition,
  chapters: readonly ChapterRef[],
): Promise<IndexedVerse[]> {
  const verses: IndexedVerse[] = [];
  for (const batch of splitIntoBatches(chapters, CHAPTER_BATCH_SIZE)) {
    const ids = batch.map((chapter) => getChapterId(edition, chapter));
    const searchRows = await rows.fetchByIds(CHAPTER_SEARCH_TABLE, ids);
    const textsById = new Map(searchRows.map((row) => [row.id, row.search_text as string]));
    batch.forEach((chapter, index) => {
      const text = textsById.get(ids[index]!);
      if (text === undefined) throw new Error(`No search text is stored for id=${ids[index]}`);
      padSearchLines(text).forEach((paddedText, verseIndex) =>
        verses.push({ paddedText, chapter, verseIndex }),
      );
    });
  }
  return verses;
}

interface SearchableRecord {
  searchText: string;
  record: TextRecord;
}

async function listSearchableRecords(rows: RowStore, type: TextRecord['type']): Promise<SearchableRecord[]> {
  const table = RECORD_TABLES[type].name;
  const ids = await rows.fetchIds(table, Q.where('deleted_at', null));
  const records: SearchableRecord[] = [];
  for (const batchIds of splitIntoBatches(ids, RECORD_BATCH_SIZE)) {
    for (const row of await rows.fetchByIds(table, batchIds)) {
      records.push({ searchText: row.search_text as string, record: decodeRecord(type, row) });
    }
  }
  return records;
}

/** Returns every live reflection and note, newest first. */
export async function listIndexedRecords(rows: RowStore): Promise<IndexedRecord[]> {
  const reflections = await listSearchableRecords(rows, 'reflection');
  const notes = await listSearchableRecords(rows, 'note');
  const records = reflections
    .concat(notes)
    .sort((first, second) => second.record.createdAt - first.record.createdAt);
  const paddedTexts = padSearchLines(records.map(({ searchText }) => searchText).join('\n'));
  return records.map(({ record }, index) => ({ paddedText: paddedTexts[index]!, record }));
}
