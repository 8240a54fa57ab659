import { Q } from '@nozbe/watermelondb';

import type { ChapterRef, InstalledEdition } from '@/domain/scripture';
import { padSearchText } from '@/domain/searchQuery';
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
  for (let start = 0; start < chapters.length; start += CHAPTER_BATCH_SIZE) {
    const batch = chapters.slice(start, start + CHAPTER_BATCH_SIZE);
    const ids = batch.map((chapter) => getChapterId(edition, chapter));
    const searchRows = await rows.fetchByIds(CHAPTER_SEARCH_TABLE, ids);
    const textsById = new Map(searchRows.map((row) => [row.id, row.search_text as string]));
    batch.forEach((chapter, index) => {
      const text = textsById.get(ids[index]!);
      if (text === undefined) throw new Error(`No search text is stored for id=${ids[index]}`);
      // Padding the chapter and then splitting it makes each line once.
      padSearchText(text.replaceAll('\n', ' \n '))
        .split('\n')
        .forEach((paddedText, verseIndex) => verses.push({ paddedText, chapter, verseIndex }));
    });
  }
  return verses;
}

/** Returns the live records of `type`, unordered. */
export async function listIndexedRecords(rows: RowStore, type: TextRecord['type']): Promise<IndexedRecord[]> {
  const table = RECORD_TABLES[type].name;
  const ids = await rows.fetchIds(table, Q.where('deleted_at', null));
  const records: IndexedRecord[] = [];
  for (let start = 0; start < ids.length; start += RECORD_BATCH_SIZE) {
    for (const row of await rows.fetchByIds(table, ids.slice(start, start + RECORD_BATCH_SIZE))) {
      records.push({ paddedText: padSearchText(row.search_text as string), record: decodeRecord(type, row) });
    }
  }
  return records;
}
