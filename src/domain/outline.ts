import { type Anchor, type Chapter, type ChapterRef, getCanonicalRefs, toChapterKey } from './scripture';

/** The verses of one canonical chapter that a printed chapter holds. */
export interface CanonicalSpan extends ChapterRef {
  firstVerse: number;
  lastVerse: number;
}

/** A printed chapter without its text. */
export interface ChapterOutline extends ChapterRef {
  characterCount: number;
  spans: CanonicalSpan[];
}

/** An edition's structure. `chapters` and the keys of `books` are in reading order. */
export class Outline {
  readonly books: ReadonlyMap<string, readonly ChapterOutline[]>;

  constructor(readonly chapters: readonly ChapterOutline[]) {
    const books = new Map<string, ChapterOutline[]>();
    for (const chapter of chapters) {
      const bookChapters = books.get(chapter.bookId);
      if (bookChapters) bookChapters.push(chapter);
      else books.set(chapter.bookId, [chapter]);
    }
    this.books = books;
  }
}

/** The Song of the Three has canonical numbers of its own, and is printed inside Daniel. */
export function getPrintedBookId(canonicalBookId: string): string {
  return canonicalBookId === 'S3Y' ? 'DAN' : canonicalBookId;
}

export function createChapterOutline(chapter: Chapter): ChapterOutline {
  const spans: CanonicalSpan[] = [];
  let characterCount = 0;
  for (const verse of chapter.verses) {
    characterCount += verse.text.length;
    for (const ref of getCanonicalRefs(chapter, verse)) {
      const span = spans.find(({ bookId, chapter }) => bookId === ref.bookId && chapter === ref.chapter);
      if (span) {
        span.firstVerse = Math.min(span.firstVerse, ref.verse);
        span.lastVerse = Math.max(span.lastVerse, ref.verse);
      } else {
        spans.push({ bookId: ref.bookId, chapter: ref.chapter, firstVerse: ref.verse, lastVerse: ref.verse });
      }
    }
  }
  return { bookId: chapter.bookId, chapter: chapter.chapter, characterCount, spans };
}

export function findChapterOutline(outline: Outline, printed: ChapterRef): ChapterOutline | undefined {
  return outline.books.get(printed.bookId)?.find(({ chapter }) => chapter === printed.chapter);
}

/** Returns the printed chapters whose spans include the canonical anchor. */
export function findPrintedChapters(outline: Outline, anchor: Anchor): ChapterOutline[] {
  const includesAnchor = (span: CanonicalSpan): boolean =>
    span.chapter === anchor.chapter &&
    span.bookId === anchor.bookId &&
    (anchor.verse === null || (span.firstVerse <= anchor.verse && anchor.verse <= span.lastVerse));
  const bookChapters = outline.books.get(getPrintedBookId(anchor.bookId)) ?? [];
  return bookChapters.filter(({ spans }) => spans.some(includesAnchor));
}

const countSpanVerses = (span: CanonicalSpan): number => span.lastVerse - span.firstVerse + 1;

/** Returns the canonical chapter that most of a printed chapter belongs to: the anchor of its chapter note. */
export function getCanonicalChapter({ bookId, spans }: ChapterOutline): ChapterRef {
  const largestSpan = spans
    .filter((span) => span.bookId === bookId)
    .reduce((largest, span) => (countSpanVerses(span) > countSpanVerses(largest) ? span : largest));
  return { bookId, chapter: largestSpan.chapter };
}

/** Returns the printed chapter that holds most of a canonical chapter. */
export function findPrintedChapter(outline: Outline, canonical: ChapterRef): ChapterOutline | undefined {
  const chapterKey = toChapterKey(canonical);
  const countSharedVerses = ({ spans }: ChapterOutline): number =>
    countSpanVerses(spans.find((span) => toChapterKey(span) === chapterKey)!);
  return findPrintedChapters(outline, { ...canonical, verse: null }).sort(
    (first, second) => countSharedVerses(second) - countSharedVerses(first),
  )[0];
}
