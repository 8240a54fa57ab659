import { getBookReferenceName } from '@/domain/books';
import { getLanguageDirection, type Language } from '@/domain/language';
import type { ChapterRef } from '@/domain/scripture';

export interface Reference extends ChapterRef {
  verse?: number | null;
  lastVerse?: number;
  /** The second of two printed chapters that divide one canonical chapter. */
  lastChapter?: number;
}

/** These write "Johannes 3,16.18" where the others write "John 3:16,18". */
const COMMA_LANGUAGES: readonly Language[] = ['de', 'hr'];

function groupIntoRanges(numbers: readonly number[]): string[] {
  const sorted = [...new Set(numbers)].sort((first, second) => first - second);
  const firsts = sorted.filter((number, index) => sorted[index - 1] !== number - 1);
  const lasts = sorted.filter((number, index) => sorted[index + 1] !== number + 1);
  return firsts.map((first, index) => (first === lasts[index] ? `${first}` : `${first}–${lasts[index]}`));
}

/** In right-to-left text a range's dash would put "3:16" and "18" in the opposite order. */
function joinBookAndNumbers(bookId: string, numbers: string, language: Language): string {
  const needsIsolate = getLanguageDirection(language) === 'rtl' && /[–,]/.test(numbers);
  return `${getBookReferenceName(bookId, language)} ${needsIsolate ? `\u2066${numbers}\u2069` : numbers}`;
}

/** "John 3:16–18,21" */
export function formatVerses(
  { bookId, chapter }: ChapterRef,
  verses: readonly number[],
  language: Language,
): string {
  const [verseSeparator, listSeparator] = COMMA_LANGUAGES.includes(language) ? [',', '.'] : [':', ','];
  const numbers = `${chapter}${verseSeparator}${groupIntoRanges(verses).join(listSeparator)}`;
  return joinBookAndNumbers(bookId, numbers, language);
}

/** "Genesis 1–3" */
export function formatChapters(bookId: string, chapters: readonly number[], language: Language): string {
  return joinBookAndNumbers(bookId, groupIntoRanges(chapters).join(', '), language);
}

/** "John 3" or "John 3:16". A psalm's title, which is verse 0, is cited as the psalm. */
export function formatReference(
  { verse, lastVerse, lastChapter, ...chapter }: Reference,
  language: Language,
): string {
  if (!verse)
    return formatChapters(chapter.bookId, [chapter.chapter, lastChapter ?? chapter.chapter], language);
  const verses = Array.from({ length: (lastVerse ?? verse) - verse + 1 }, (_, offset) => verse + offset);
  return formatVerses(chapter, verses, language);
}
