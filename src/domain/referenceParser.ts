// bible-passage-reference-parser covers these languages, but its parser and seven grammars are about 550 KB
// of source. This parser reuses the names in books.json, so every name that the app displays can be typed.
import { MAX_QUERY_LENGTH } from '@/constants/limits';
import { BOOKS, type Book } from '@/domain/books';
import { type Language, LANGUAGES } from '@/domain/language';
import { normalizeSearchText } from '@/domain/searchText';

export type ParsedReference = { bookId: string; chapter: number; verse?: number };

type BookAlias = { book: Book; spelling: string; key: string };

const MIN_PREFIX_LENGTH = 2;
/** The length of Psalm 119, the longest chapter. */
const MAX_VERSE = 176;
/** Books that exceed `chapterCount` in the Hebrew numbering (Joel) or the Vulgate's (Esther, Daniel). */
const EXTENDED_CHAPTER_COUNTS: Partial<Record<string, number>> = { JOL: 4, EST: 16, DAN: 14 };

/** Matched before normalization, which would make the range "3-4" equal to the verse "3:4". */
const RANGE_END = /([\d٠-٩۰-۹][a-c]?)\s*[-\u2010-\u2015][\s\d٠-٩۰-۹:.,a-c]*$/;
/** Book, chapter and optional verse; then an ignored suffix ("16a", "16ff") or list of further verses. */
const REFERENCE = /^(\d?\D+?) ?(\d+)(?:(?: | ?v ?)(\d+)(?: ?(?:[a-c]|ff?|ss?))?(?: \d+)*)?$/;
const ORDINAL_PREFIXES = [
  [/^(?:i|first) /, '1'],
  [/^(?:ii|second) /, '2'],
  [/^(?:iii|third) /, '3'],
  [/^(\d)(?:st|nd|rd|er|re|[eaoªº]) /, '$1'],
] as const;

const aliasesByLanguage = new Map<Language, BookAlias[]>();
let fullNameAliases: BookAlias[] | undefined;

function createBookKey(normalizedName: string): string {
  return ORDINAL_PREFIXES.reduce(
    (name, [pattern, replacement]) => name.replace(pattern, replacement),
    normalizedName,
  ).replaceAll(' ', '');
}

function listNames({ names, referenceNames }: Book, language: Language): string[] {
  return referenceNames ? [names[language], referenceNames[language]] : [names[language]];
}

function createAliases(book: Book, spellings: readonly string[]): BookAlias[] {
  return spellings.map((spelling) => ({
    book,
    spelling: spelling.toLowerCase(),
    key: createBookKey(normalizeSearchText(spelling)),
  }));
}

function getAliases(language: Language): BookAlias[] {
  const aliases =
    aliasesByLanguage.get(language) ??
    BOOKS.flatMap((book) =>
      createAliases(book, [...listNames(book, language), ...book.abbreviations[language]]),
    );
  aliasesByLanguage.set(language, aliases);
  return aliases;
}

/** The names in every language. Abbreviations are omitted, because they conflict between languages. */
function getFullNameAliases(): BookAlias[] {
  fullNameAliases ??= BOOKS.flatMap((book) =>
    LANGUAGES.flatMap((language) => createAliases(book, listNames(book, language))),
  );
  return fullNameAliases;
}

/**
 * Returns the exact matches of `key`, or else its prefix matches; in each case `language` precedes English.
 * A full name in another language comes last, for a reader whose edition is not in the interface language.
 */
function findMatchingAliases(key: string, language: Language): BookAlias[] {
  const aliasLists = [getAliases(language), getAliases('en')];
  const exactMatches = aliasLists.map((aliases) => aliases.filter((alias) => alias.key === key));
  const prefixMatches = aliasLists.map((aliases) =>
    aliases.filter((alias) => key.length >= MIN_PREFIX_LENGTH && alias.key.startsWith(key)),
  );
  return (
    [...exactMatches, ...prefixMatches].find((matches) => matches.length > 0) ??
    getFullNameAliases().filter((alias) => alias.key === key)
  );
}

function findUniqueBook(aliases: BookAlias[]): Book | undefined {
  const [book, ...otherBooks] = new Set(aliases.map((alias) => alias.book));
  return otherBooks.length === 0 ? book : undefined;
}

function resolveBook(normalizedName: string, input: string, language: Language): Book | undefined {
  const aliases = findMatchingAliases(createBookKey(normalizedName), language);
  // Accents decide between aliases with the same key: in Portuguese, "Jó" is Job and "Jo" is John.
  const accentedInput = input.normalize('NFC').toLowerCase();
  return (
    findUniqueBook(aliases) ??
    findUniqueBook(aliases.filter((alias) => accentedInput.includes(alias.spelling)))
  );
}

function createReference(book: Book, chapter: number, verse?: number): ParsedReference | null {
  if (book.chapterCount === 1 && chapter > 1 && verse === undefined) return createReference(book, 1, chapter);
  if (chapter < 1 || chapter > (EXTENDED_CHAPTER_COUNTS[book.id] ?? book.chapterCount)) return null;
  if (verse === undefined) return { bookId: book.id, chapter };
  return verse >= 1 && verse <= MAX_VERSE ? { bookId: book.id, chapter, verse } : null;
}

/**
 * Parses a reference typed in `language` or English, or with a full book name in any language.
 * A range or list gives its first verse. The numbers are returned as typed: the caller checks that its
 * edition has the chapter and verse.
 */
export function parseReference(input: string, language: Language): ParsedReference | null {
  if (input.length > MAX_QUERY_LENGTH) return null;
  const [, name, chapter, verse] = REFERENCE.exec(normalizeSearchText(input.replace(RANGE_END, '$1'))) ?? [];
  if (!name) return null;
  const book = resolveBook(name, input, language);
  return book ? createReference(book, Number(chapter), verse ? Number(verse) : undefined) : null;
}
