import { type IndexedVerse, listIndexedVerses } from '@/database/searchIndex';
import { BOOKS, type Testament } from '@/domain/books';
import type { Language } from '@/domain/language';
import { parseReference } from '@/domain/referenceParser';
import {
  type Anchor,
  type Chapter,
  type ChapterRef,
  type InstalledEdition,
  type Passage,
  toChapterKey,
  type Verse,
} from '@/domain/scripture';

import type { ActiveEdition } from '../activeEdition';
import type { Services } from '../Services';

/** An empty scope is the whole edition. */
export interface SearchScope {
  testament?: Testament;
  bookId?: string;
}

/** Reads the edition's normalized text once, so that a keystroke reads only the chapters of one page. */
export function loadScriptureIndex(
  { store }: Services,
  { edition, outline }: ActiveEdition,
): Promise<IndexedVerse[]> {
  return listIndexedVerses(store.rows, edition, outline.chapters);
}

export function filterByScope(index: IndexedVerse[], { testament, bookId }: SearchScope): IndexedVerse[] {
  if (!testament && !bookId) return index;
  const bookIds = new Set(
    BOOKS.filter((book) => book.testament === testament || book.id === bookId).map(({ id }) => id),
  );
  return index.filter(({ chapter }) => bookIds.has(chapter.bookId));
}

function createPassage(
  edition: InstalledEdition,
  { bookId, chapter }: ChapterRef,
  { verse, text }: Verse,
): Passage {
  return { bookId, chapter, verse, lastVerse: verse, text, edition };
}

async function getChaptersByKey(
  { store }: Services,
  edition: InstalledEdition,
  printed: readonly ChapterRef[],
): Promise<Map<string, Chapter>> {
  const chapters = await store.scripture.listChapters(edition, printed);
  return new Map(chapters.map((chapter) => [toChapterKey(chapter), chapter]));
}

export async function loadMatchedPassages(
  services: Services,
  edition: InstalledEdition,
  matches: readonly IndexedVerse[],
): Promise<Passage[]> {
  const chaptersByKey = await getChaptersByKey(
    services,
    edition,
    matches.map(({ chapter }) => chapter),
  );
  return matches.flatMap(({ chapter, verseIndex }) => {
    const verse = chaptersByKey.get(toChapterKey(chapter))?.verses[verseIndex];
    return verse ? [createPassage(edition, chapter, verse)] : [];
  });
}

/** Where a typed reference leads, in the printed numbers of `editionId`. */
export interface ReferenceJump extends Anchor {
  editionId: string;
  /** Null for a whole chapter. */
  passage: Passage | null;
  /** The typed verse, when the chapter lacks it. */
  missingVerse?: number;
}

/**
 * Reads `input` as a reference in `language`, or in English when that reading does not exist in `edition`:
 * in Portuguese "jn 3:16" would be Jonah, whose third chapter has ten verses.
 */
export async function findReferenceJump(
  services: Services,
  edition: InstalledEdition,
  input: string,
  language: Language,
): Promise<ReferenceJump | null> {
  const references = [parseReference(input, language), parseReference(input, 'en')].filter(
    (reference) => reference !== null,
  );
  if (references.length === 0) return null;
  const chaptersByKey = await getChaptersByKey(services, edition, references);
  const jumps = references.flatMap(({ verse: typedVerse, ...printed }): ReferenceJump[] => {
    const chapter = chaptersByKey.get(toChapterKey(printed));
    if (!chapter) return [];
    const verse = chapter.verses.find((candidate) => candidate.verse === typedVerse);
    const target = { ...printed, editionId: edition.id };
    return [
      verse
        ? { ...target, verse: verse.verse, passage: createPassage(edition, printed, verse) }
        : { ...target, verse: null, passage: null, missingVerse: typedVerse },
    ];
  });
  return jumps.find(({ missingVerse }) => missingVerse === undefined) ?? jumps[0] ?? null;
}
