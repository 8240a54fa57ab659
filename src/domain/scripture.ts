import type { Direction, Language } from './language';

export interface ChapterRef {
  bookId: string;
  chapter: number;
}

/** Canonical (KJV) numbers, unless a name or comment says that they are printed numbers. */
export interface VerseRef extends ChapterRef {
  verse: number;
}

/** A verse, or a whole chapter when `verse` is null. */
export interface Anchor extends ChapterRef {
  verse: number | null;
}

export interface Verse {
  /** The edition's printed number. */
  verse: number;
  text: string;
  /** Such as `["PSA 23:1"]`. Present only where it differs from the printed reference. */
  canonicalRefs?: string[];
}

/** A chapter under its edition's printed number. */
export interface Chapter extends ChapterRef {
  title?: string;
  verses: Verse[];
}

export interface InstalledEdition {
  id: string;
  name: string;
  abbreviation: string;
  language: Language;
  direction: Direction;
  license: string;
  attribution: string;
  version: number;
  sizeBytes: number;
  sha256: string;
}

/** The text of one canonical verse in an edition, under that edition's printed numbers. */
export interface Passage extends VerseRef {
  /** Greater than `verse` where the edition splits the canonical verse. */
  lastVerse: number;
  text: string;
  edition: InstalledEdition;
}

export function toChapterKey({ bookId, chapter }: ChapterRef): string {
  return `${bookId} ${chapter}`;
}

export function toVerseKey({ bookId, chapter, verse }: VerseRef): string {
  return `${bookId} ${chapter}:${verse}`;
}

export function parseVerseKey(verseKey: string): VerseRef {
  const [bookId = '', chapter, verse] = verseKey.split(/[ :]/);
  return { bookId, chapter: Number(chapter), verse: Number(verse) };
}

/** Drops a record's other fields. */
export function toVerseRef({ bookId, chapter, verse }: VerseRef): VerseRef {
  return { bookId, chapter, verse };
}

/** Returns at least one reference, and several where the edition merges verses. */
export function getCanonicalRefs({ bookId, chapter }: ChapterRef, verse: Verse): VerseRef[] {
  return verse.canonicalRefs?.map(parseVerseKey) ?? [{ bookId, chapter, verse: verse.verse }];
}

/**
 * Returns the one canonical verse that anchors a note or a position on a printed verse. It skips a canonical verse
 * of which `verse` holds only the last clause. `verse` must be an element of `chapter.verses`.
 */
export function getPrimaryRef(chapter: Chapter, verse: Verse): VerseRef {
  const refs = getCanonicalRefs(chapter, verse);
  const printedKey = toVerseKey({ ...chapter, verse: verse.verse });
  const previous = chapter.verses[chapter.verses.indexOf(verse) - 1];
  const previousKeys = previous ? getCanonicalRefs(chapter, previous).map(toVerseKey) : [];
  return (
    refs.find((ref) => toVerseKey(ref) === printedKey) ??
    refs.find((ref) => !previousKeys.includes(toVerseKey(ref))) ??
    refs[0]!
  );
}

/**
 * Returns the canonical verses whose annotations belong to a printed verse. It omits a neighbor's primary
 * reference, of which `verse` holds only a clause. `verse` must be an element of `chapter.verses`.
 */
export function getOwnRefs(chapter: Chapter, verse: Verse): VerseRef[] {
  const refs = getCanonicalRefs(chapter, verse);
  if (refs.length === 1) return refs;
  const index = chapter.verses.indexOf(verse);
  const [previousKey, ownKey, nextKey] = [index - 1, index, index + 1].map((verseIndex) => {
    const item = chapter.verses[verseIndex];
    return item && toVerseKey(getPrimaryRef(chapter, item));
  });
  return refs.filter((ref) => {
    const key = toVerseKey(ref);
    return key === ownKey || (key !== previousKey && key !== nextKey);
  });
}

/** Returns the chapter's printed verses that hold the canonical verse. */
export function findPrintedVerses(chapter: Chapter, ref: VerseRef): Verse[] {
  const verseKey = toVerseKey(ref);
  const isSameChapter = chapter.bookId === ref.bookId && chapter.chapter === ref.chapter;
  return chapter.verses.filter(
    ({ verse, canonicalRefs }) => canonicalRefs?.includes(verseKey) ?? (isSameChapter && verse === ref.verse),
  );
}
