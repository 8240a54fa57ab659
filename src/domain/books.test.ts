import {
  BOOKS,
  findBook,
  getBookAbbreviation,
  getBookName,
  getBookReferenceName,
  SECTIONS,
} from '@/domain/books';
import { LANGUAGES } from '@/domain/language';

describe('BOOKS', () => {
  it('lists 73 books in order', () => {
    expect(BOOKS.map((book) => book.order)).toEqual(Array.from({ length: 73 }, (_, index) => index + 1));
  });

  it('has unique ids', () => {
    expect(new Set(BOOKS.map((book) => book.id)).size).toBe(BOOKS.length);
  });

  it('lists the deuterocanonical books last', () => {
    expect(BOOKS.slice(66).map((book) => book.id)).toEqual(['TOB', 'JDT', 'WIS', 'SIR', 'BAR', '1MA', '2MA']);
  });

  it.each([
    ['OT', 929],
    ['NT', 260],
  ])('has the KJV chapter total in the %s', (testament, expected) => {
    const books = BOOKS.slice(0, 66).filter((book) => book.testament === testament);
    expect(books.reduce((total, book) => total + book.chapterCount, 0)).toBe(expected);
  });

  it('uses exactly the declared sections', () => {
    expect([...new Set(BOOKS.map((book) => book.section))]).toEqual(SECTIONS);
  });

  describe.each(LANGUAGES)('in %s', (language) => {
    it('names every book', () => {
      expect(BOOKS.filter((book) => !book.names[language])).toEqual([]);
    });

    it('displays abbreviations of at most four characters, which fit a tile', () => {
      expect(BOOKS.filter((book) => !/^.{1,4}$/.test(book.abbreviations[language][0] ?? ''))).toEqual([]);
    });

    it('has no name or abbreviation shared by two books', () => {
      const spellings = BOOKS.flatMap((book) => [
        ...new Set([book.names[language], ...book.abbreviations[language]].map((name) => name.toLowerCase())),
      ]);
      expect(spellings.filter((spelling, index) => spellings.indexOf(spelling) !== index)).toEqual([]);
    });
  });
});

describe('book lookup', () => {
  it('finds a book by its id', () => {
    expect(findBook('JHN')?.order).toBe(43);
  });

  it('uses the singular in a reference to a psalm', () => {
    expect(getBookReferenceName('PSA', 'hr')).toBe('Psalam');
  });

  it('uses the book name in other references', () => {
    expect(getBookReferenceName('GEN', 'de')).toBe('1. Mose');
  });

  describe.each([getBookName, getBookReferenceName, getBookAbbreviation])('%p', (getLabel) => {
    it('labels S3Y as Daniel', () => {
      expect(getLabel('S3Y', 'ar')).toBe(getLabel('DAN', 'ar'));
    });

    it('returns the id of an unknown book', () => {
      expect(getLabel('XYZ', 'en')).toBe('XYZ');
    });
  });
});
