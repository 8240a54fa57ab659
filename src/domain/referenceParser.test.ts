import fc from 'fast-check';

import { BOOKS, getBookReferenceName } from '@/domain/books';
import { LANGUAGES } from '@/domain/language';
import { parseReference } from '@/domain/referenceParser';

const PROPERTY_OPTIONS = { seed: 316, numRuns: 300 };
const languageArbitrary = fc.constantFrom(...LANGUAGES);

describe('parseReference', () => {
  it.each([
    ['jn 3:16', 'en'],
    ['  JOHN 3 : 16 ', 'en'],
    ['Jn.3.16', 'en'],
    ['john3v16', 'en'],
    ['Joh 3,16', 'de'],
    ['João 3.16', 'pt'],
    ['joao 3 16', 'pt'],
    ['يوحنا ٣:١٦', 'ar'],
    ['\u200fيُوحَنَّا ٣،١٦', 'ar'],
    ['Iv 3,16', 'hr'],
    ['Jean 3.16', 'fr'],
    ['San Juan 3:16', 'es'],
  ] as const)('reads "%s" in %s as John 3:16', (input, language) => {
    expect(parseReference(input, language)).toEqual({ bookId: 'JHN', chapter: 3, verse: 16 });
  });

  it.each([
    ['1 Cor 13', 'en', '1CO', 13],
    ['1Cor13', 'en', '1CO', 13],
    ['II Kings 2', 'en', '2KI', 2],
    ['I Sa 3', 'en', '1SA', 3],
    ['1st John 4', 'en', '1JN', 4],
    ['Second Peter 1', 'en', '2PE', 1],
    ['1. Mose 3', 'de', 'GEN', 3],
    ['1ª Coríntios 13', 'pt', '1CO', 13],
    ['١ كورنثوس ١٣', 'ar', '1CO', 13],
  ] as const)('reads the book number of "%s" in %s', (input, language, bookId, chapter) => {
    expect(parseReference(input, language)).toEqual({ bookId, chapter });
  });

  it.each([
    ['Jó 3', 'JOB'],
    ['JÓ 3', 'JOB'],
    ['Jo\u0301 3', 'JOB'],
    ['Jo 3', 'JHN'],
  ])('uses the accent of "%s" in Portuguese to select %s', (input, bookId) => {
    expect(parseReference(input, 'pt')).toEqual({ bookId, chapter: 3 });
  });

  it('prefers the interface language to English', () => {
    expect(parseReference('Jn 2', 'pt')).toEqual({ bookId: 'JON', chapter: 2 });
  });

  it.each(LANGUAGES)('accepts every English book name in %s', (language) => {
    const bookIds = BOOKS.map((book) => parseReference(`${book.names.en} 1`, language)?.bookId);
    expect(bookIds).toEqual(BOOKS.map((book) => book.id));
  });

  it.each(LANGUAGES)('reads no full name of another language as a different book in %s', (language) => {
    const misreadNames = BOOKS.flatMap((book) =>
      Object.values(book.names).filter(
        (name) => (parseReference(`${name} 1`, language)?.bookId ?? book.id) !== book.id,
      ),
    );
    expect(misreadNames).toEqual([]);
  });

  it('rejects an abbreviation of another language', () => {
    expect(parseReference('Offb 21', 'en')).toBeNull();
  });

  it('accepts an unambiguous prefix', () => {
    expect(parseReference('Deuter 6', 'en')).toEqual({ bookId: 'DEU', chapter: 6 });
  });

  it.each(['Jo 3', 'Ph 1', 'Ju 1'])('rejects the ambiguous prefix in "%s"', (input) => {
    expect(parseReference(input, 'en')).toBeNull();
  });

  it.each(['John 3:16-18', 'John 3:16 – 4:2', 'John 3:16,18', 'John 3:16-', 'John 3:16a', 'John 3,16ff.'])(
    'returns the first verse of "%s"',
    (input) => {
      expect(parseReference(input, 'en')).toEqual({ bookId: 'JHN', chapter: 3, verse: 16 });
    },
  );

  it.each(['John 3-4', 'John ٣-٤', 'John 3:'])('returns no verse for "%s"', (input) => {
    expect(parseReference(input, 'en')).toEqual({ bookId: 'JHN', chapter: 3 });
  });

  it.each(['Jude 5', 'Jude 1:5'])('reads "%s" as a verse of the only chapter', (input) => {
    expect(parseReference(input, 'en')).toEqual({ bookId: 'JUD', chapter: 1, verse: 5 });
  });

  it('accepts a chapter that only some editions have', () => {
    expect(parseReference('Daniel 14', 'en')).toEqual({ bookId: 'DAN', chapter: 14 });
  });

  it.each(['John 0', 'John 22', 'John 3:0', 'John 3:177', 'Jude 2:1'])(
    'rejects "%s" as out of range',
    (input) => {
      expect(parseReference(input, 'en')).toBeNull();
    },
  );

  it.each(['', 'John', '1 John', '3:16', '12 3', 'love 3', '40 days', 'John 3 loved'])(
    'rejects "%s", which is not a reference',
    (input) => {
      expect(parseReference(input, 'en')).toBeNull();
    },
  );

  it('rejects input over 200 characters', () => {
    expect(parseReference('John 3'.padEnd(201), 'en')).toBeNull();
  });

  it.each(LANGUAGES)('resolves every name and abbreviation in %s to its book', (language) => {
    const unresolvedSpellings = BOOKS.flatMap((book) =>
      [book.names[language], ...book.abbreviations[language]].filter(
        (spelling) => parseReference(`${spelling} 1:2`, language)?.bookId !== book.id,
      ),
    );
    expect(unresolvedSpellings).toEqual([]);
  });

  it('round-trips any displayed reference with any usual separator', () => {
    const referenceArbitrary = fc.constantFrom(...BOOKS).chain((book) =>
      fc.record({
        bookId: fc.constant(book.id),
        chapter: fc.integer({ min: 1, max: book.chapterCount }),
        verse: fc.integer({ min: 1, max: 176 }),
      }),
    );
    const separatorArbitrary = fc.constantFrom(':', '.', ',', ', ', ' ');
    fc.assert(
      fc.property(
        referenceArbitrary,
        languageArbitrary,
        separatorArbitrary,
        (reference, language, separator) => {
          const name = getBookReferenceName(reference.bookId, language);
          const input = `${name} ${reference.chapter}${separator}${reference.verse}`;
          expect(parseReference(input, language)).toEqual(reference);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('returns null for any text without a digit', () => {
    const textArbitrary = fc.string({ unit: 'grapheme' }).filter((text) => !/\p{Nd}/u.test(text));
    fc.assert(
      fc.property(textArbitrary, languageArbitrary, (text, language) => {
        expect(parseReference(text, language)).toBeNull();
      }),
      PROPERTY_OPTIONS,
    );
  });
});
