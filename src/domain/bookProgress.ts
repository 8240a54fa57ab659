import { BOOKS, findBook, type Section, SECTIONS, type Testament } from './books';
import type { Outline } from './outline';
import { toChapterKey } from './scripture';

const TESTAMENTS: readonly Testament[] = ['OT', 'NT'];

export interface ChapterCounts {
  readCount: number;
  chapterCount: number;
}

export interface BookProgress extends ChapterCounts {
  bookId: string;
}

export interface SectionProgress extends ChapterCounts {
  section: Section;
  books: BookProgress[];
}

export interface TestamentProgress extends ChapterCounts {
  testament: Testament;
  sections: SectionProgress[];
}

function sumCounts(parts: readonly ChapterCounts[]): ChapterCounts {
  return {
    readCount: parts.reduce((sum, { readCount }) => sum + readCount, 0),
    chapterCount: parts.reduce((sum, { chapterCount }) => sum + chapterCount, 0),
  };
}

/** Returns both testaments and all eight sections. One that the edition lacks has a `chapterCount` of 0. */
export function groupProgress(outline: Outline, readChapterKeys: ReadonlySet<string>): TestamentProgress[] {
  const allBooks = [...outline.books].map(([bookId, chapters]) => ({
    bookId,
    readCount: chapters.filter((chapter) => readChapterKeys.has(toChapterKey(chapter))).length,
    chapterCount: chapters.length,
  }));
  return TESTAMENTS.map((testament) => {
    const sections = SECTIONS.filter((section) =>
      BOOKS.some((book) => book.section === section && book.testament === testament),
    ).map((section) => {
      const books = allBooks.filter(({ bookId }) => findBook(bookId)?.section === section);
      return { section, books, ...sumCounts(books) };
    });
    return { testament, sections, ...sumCounts(sections) };
  });
}
