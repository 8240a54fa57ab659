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
  const hasPrintedRef = refs.some((ref) => toVerseKey(ref) === printedKey);
  // A reference in another chapter, beside the printed one, is the end of the previous chapter's last verse.
  const candidates = hasPrintedRef ? refs.filter((ref) => ref.chapter === chapter.chapter) : refs;
  const previous = chapter.verses[chapter.verses.indexOf(verse) - 1];
  const previousKeys = previous ? getCanonicalRefs(chapter, previous).map(toVerseKey) : [];
  return (
    candidates.find((ref) => toVerseKey(ref) === printedKey || !previousKeys.includes(toVerseKey(ref))) ??
    refs[0]!
  );
}

/**
 * Returns the canonical verses whose highlights and saves belong to a printed verse: its primary reference and the
 * later ones, except the next verse's primary reference. `verse` must be an element of `chapter.verses`.
 */
export function getOwnRefs(chapter: Chapter, verse: Verse): VerseRef[] {
  const refs = getCanonicalRefs(chapter, verse);
  if (refs.length === 1) return refs;
  const primaryRef = getPrimaryRef(chapter, verse);
  const laterRefs = refs.slice(refs.map(toVerseKey).indexOf(toVerseKey(primaryRef)) + 1);
  const next = chapter.verses[chapter.verses.indexOf(verse) + 1];
  const nextKey = next && toVerseKey(getPrimaryRef(chapter, next));
  return [primaryRef, ...laterRefs.filter((ref) => toVerseKey(ref) !== nextKey)];
}

/** Returns the chapter's printed verses that hold the canonical verse. */
export function findPrintedVerses(chapter: Chapter, ref: VerseRef): Verse[] {
  const verseKey = toVerseKey(ref);
  const isSameChapter = chapter.bookId === ref.bookId && chapter.chapter === ref.chapter;
  return chapter.verses.filter(
    ({ verse, canonicalRefs }) => canonicalRefs?.includes(verseKey) ?? (isSameChapter && verse === ref.verse),
  );
}

/** Returns the first printed verse that has `ref` among its own references, or else the first that holds it. */
export function findOwningVerse(chapter: Chapter, ref: VerseRef): Verse | undefined {
  const verses = findPrintedVerses(chapter, ref);
  return (
    verses.find((verse) => getOwnRefs(chapter, verse).map(toVerseKey).includes(toVerseKey(ref))) ?? verses[0]
  );
}
