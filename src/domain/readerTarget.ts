import { findBook } from './books';
import {
  type ChapterOutline,
  findChapterOutline,
  findPrintedChapter,
  findPrintedChapters,
  getPrintedBookId,
  type Outline,
} from './outline';
import {
  type Anchor,
  type Chapter,
  findOwningVerse,
  getCanonicalRefs,
  toVerseRef,
  type VerseRef,
} from './scripture';

/** The printed chapter that the Reader opens for an anchor. */
export interface ReaderTarget {
  status: 'found';
  chapter: ChapterOutline;
  anchor: Anchor;
  /** Whether `anchor` holds the edition's printed numbers instead of canonical ones. */
  isPrinted: boolean;
  /** False when the edition lacks the anchor's chapter and `chapter` is the nearest one. */
  isExact: boolean;
}

export interface MissingTarget {
  status: 'unknownBook' | 'missingBook';
  bookId: string;
}

/** The chapter of Daniel that holds the canonical book S3Y. */
const SONG_OF_THE_THREE_CHAPTER = 3;

const measureDistance = (value: number, min: number, max: number): number =>
  Math.max(0, min - value, value - max);

function findNearest<Item>(items: readonly Item[], getDistance: (item: Item) => number): Item {
  return items.reduce((nearest, item) => (getDistance(item) < getDistance(nearest) ? item : nearest));
}

/** Converts route parameters, which can hold anything, to an anchor with integer numbers. */
export function parseAnchor(params: { bookId?: unknown; chapter?: unknown; verse?: unknown }): Anchor {
  const { bookId, chapter, verse } = params;
  return {
    bookId: String(bookId).toUpperCase(),
    chapter: Number.isInteger(chapter) ? Number(chapter) : 1,
    verse: Number.isInteger(verse) ? Number(verse) : null,
  };
}

function findChapterOfVerse(outline: Outline, ref: VerseRef): ChapterOutline | undefined {
  const getSpan = ({ spans }: ChapterOutline) =>
    spans.find(({ bookId, chapter }) => bookId === ref.bookId && chapter === ref.chapter)!;
  const candidates = findPrintedChapters(outline, { ...ref, verse: null });
  if (candidates.length === 0) return undefined;
  // Spans overlap where an edition reorders verses. A span certainly holds its own end points.
  const endPointChapters = candidates.filter((chapter) =>
    [getSpan(chapter).firstVerse, getSpan(chapter).lastVerse].includes(ref.verse),
  );
  return (
    // A verse that is divided between two chapters belongs to the one with its canonical number.
    endPointChapters.find(({ chapter }) => chapter === ref.chapter) ??
    endPointChapters[0] ??
    findNearest(candidates, (chapter) =>
      measureDistance(ref.verse, getSpan(chapter).firstVerse, getSpan(chapter).lastVerse),
    )
  );
}

function findExactChapter(outline: Outline, anchor: Anchor, isPrinted: boolean): ChapterOutline | undefined {
  if (isPrinted) return findChapterOutline(outline, anchor);
  const { verse } = anchor;
  return verse === null
    ? findPrintedChapter(outline, anchor)
    : findChapterOfVerse(outline, { ...anchor, verse });
}

export function findReaderTarget(
  outline: Outline,
  anchor: Anchor,
  isPrinted: boolean,
): ReaderTarget | MissingTarget {
  const bookId = getPrintedBookId(anchor.bookId);
  const bookChapters = outline.books.get(bookId);
  if (!bookChapters) return { status: findBook(bookId) ? 'missingBook' : 'unknownBook', bookId };

  const exactChapter = findExactChapter(outline, anchor, isPrinted);
  const chapterNumber = anchor.bookId === bookId ? anchor.chapter : SONG_OF_THE_THREE_CHAPTER;
  const chapter = exactChapter ?? findNearest(bookChapters, (item) => Math.abs(item.chapter - chapterNumber));
  return { status: 'found', chapter, anchor, isPrinted, isExact: exactChapter !== undefined };
}

/** Returns the target for the top of `chapter`. */
export function createChapterTarget(chapter: ChapterOutline): ReaderTarget {
  const anchor = { bookId: chapter.bookId, chapter: chapter.chapter, verse: null };
  return { status: 'found', chapter, anchor, isPrinted: true, isExact: true };
}

/** Returns the index in `chapter.verses` of the target's verse, or of the nearest one. */
export function findTargetVerse(
  chapter: Chapter,
  { anchor, isPrinted, isExact }: ReaderTarget,
): { index: number; isExact: boolean } {
  const { verse } = anchor;
  if (verse === null || !isExact) return { index: 0, isExact };

  const match = isPrinted
    ? chapter.verses.find((item) => item.verse === verse)
    : findOwningVerse(chapter, { ...anchor, verse });
  if (match) return { index: chapter.verses.indexOf(match), isExact: true };
  // An edition that does not number a psalm's title prints it in the heading.
  if (verse === 0) return { index: 0, isExact: true };

  const nearest = findNearest(chapter.verses, (item) => {
    const ref = isPrinted ? { ...chapter, verse: item.verse } : getCanonicalRefs(chapter, item)[0]!;
    return ref.bookId === anchor.bookId && ref.chapter === anchor.chapter
      ? Math.abs(ref.verse - verse)
      : Infinity;
  });
  return { index: chapter.verses.indexOf(nearest), isExact: false };
}

/** Returns the canonical verse that `chapter` begins with, skipping one that belongs to the previous chapter. */
export function findOpeningVerse(outline: Outline, chapter: ChapterOutline): VerseRef {
  const firstRefs = chapter.spans.map(({ firstVerse, ...span }) =>
    toVerseRef({ ...span, verse: firstVerse }),
  );
  return firstRefs.find((ref) => findChapterOfVerse(outline, ref) === chapter) ?? firstRefs[0]!;
}

export interface AdjacentChapters {
  previous: ChapterOutline | undefined;
  next: ChapterOutline | undefined;
}

/** Crosses book boundaries. `chapter` must be an element of `outline.chapters`. */
export function findAdjacentChapters({ chapters }: Outline, chapter: ChapterOutline): AdjacentChapters {
  const index = chapters.indexOf(chapter);
  return { previous: chapters[index - 1], next: chapters[index + 1] };
}
