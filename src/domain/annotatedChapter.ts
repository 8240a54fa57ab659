import type { HighlightColor, Note } from './records';
import {
  type Chapter,
  getCanonicalRefs,
  getOwnRefs,
  toVerseKey,
  type Verse,
  type VerseRef,
} from './scripture';

/** A printed verse with the highlight and save of its own canonical verses, and the notes of all that it holds. */
export interface AnnotatedVerse extends Verse {
  color: HighlightColor | null;
  isSaved: boolean;
  notes: Note[];
}

export interface AnnotatedChapter extends Chapter {
  verses: AnnotatedVerse[];
  notes: Note[];
}

/** The records of the canonical chapters that a printed chapter holds. */
export interface Annotations {
  highlights: readonly (VerseRef & { color: HighlightColor })[];
  favorites: readonly VerseRef[];
  notes: readonly Note[];
}

export function annotateChapter(
  chapter: Chapter,
  { highlights, favorites, notes }: Annotations,
): AnnotatedChapter {
  const colorsByKey = new Map(highlights.map((highlight) => [toVerseKey(highlight), highlight.color]));
  const savedKeys = new Set(favorites.map(toVerseKey));
  const verseNotes = notes.filter((note): note is Note & VerseRef => note.verse !== null);
  const noteKeys = verseNotes.map(toVerseKey);
  const notedKeys = new Set(noteKeys);
  const verses = chapter.verses.map((verse) => {
    const ownKeys = getOwnRefs(chapter, verse).map(toVerseKey);
    // A stored note can be anchored to any canonical verse that the printed verse holds.
    const keys = getCanonicalRefs(chapter, verse).map(toVerseKey);
    return {
      ...verse,
      color: ownKeys.map((key) => colorsByKey.get(key)).find(Boolean) ?? null,
      isSaved: ownKeys.some((key) => savedKeys.has(key)),
      notes: keys.some((key) => notedKeys.has(key))
        ? verseNotes.filter((_, index) => keys.includes(noteKeys[index]!))
        : [],
    };
  });
  return { ...chapter, verses, notes: notes.filter(({ verse }) => verse === null) };
}

/** Returns each own canonical verse of `verses` once, in their order. */
export function listCanonicalRefs(chapter: Chapter, verses: readonly Verse[]): VerseRef[] {
  const refs = verses.flatMap((verse) => getOwnRefs(chapter, verse));
  return [...new Map(refs.map((ref) => [toVerseKey(ref), ref])).values()];
}

/** Returns each note once, although the parts of a split verse share their notes. */
export function listVerseNotes(verses: readonly AnnotatedVerse[]): Note[] {
  return [...new Map(verses.flatMap(({ notes }) => notes).map((note) => [note.id, note])).values()];
}

/** Joins the texts of a chapter's verses, with an ellipsis where verses are left out. */
export function joinVerseTexts(chapter: Chapter, verses: readonly Verse[]): string {
  const followsPrevious = (verse: Verse, index: number): boolean =>
    index === 0 || chapter.verses[chapter.verses.indexOf(verse) - 1] === verses[index - 1];
  return verses
    .map((verse, index) => (followsPrevious(verse, index) ? verse.text : `… ${verse.text}`))
    .join(' ');
}
