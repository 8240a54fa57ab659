import bookData from '@/data/books.json';
import type { Language } from '@/domain/language';

export const SECTIONS = [
  'law',
  'history',
  'wisdom',
  'prophets',
  'gospels',
  'acts',
  'letters',
  'revelation',
] as const;

export type Section = (typeof SECTIONS)[number];
export type Testament = 'OT' | 'NT';

export type Book = {
  /** USFM book code. */
  id: string;
  /** 1-66 in Protestant order, then 67-73 for the deuterocanonical books. */
  order: number;
  testament: Testament;
  section: Section;
  /** In KJV numbering (Douay-Rheims for the deuterocanonical books). An edition's count can differ. */
  chapterCount: number;
  names: Record<Language, string>;
  /** The first item is displayed; the rest are alternative spellings accepted as input. */
  abbreviations: Record<Language, string[]>;
  /** Replaces `names` before a chapter number, as in "Psalm 23". */
  referenceNames?: Record<Language, string>;
};

export const BOOKS = bookData as Book[];

const BOOKS_BY_ID = new Map(BOOKS.map((book) => [book.id, book]));

export function findBook(id: string): Book | undefined {
  return BOOKS_BY_ID.get(id);
}

/** S3Y is the canonical id of Daniel 3:24-90 in the Douay-Rheims, which readers know as Daniel. */
function findDisplayBook(id: string): Book | undefined {
  return findBook(id === 'S3Y' ? 'DAN' : id);
}

export function getBookName(id: string, language: Language): string {
  return findDisplayBook(id)?.names[language] ?? id;
}

export function getBookReferenceName(id: string, language: Language): string {
  return findDisplayBook(id)?.referenceNames?.[language] ?? getBookName(id, language);
}

export function getBookAbbreviation(id: string, language: Language): string {
  return findDisplayBook(id)?.abbreviations[language][0] ?? id;
}
