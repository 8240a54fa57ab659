// Matching uses `includes` on text that has a space at each end. Hermes interprets regular expressions,
// which is many times slower over a whole Bible.
import { normalizeSearchText, splitSearchWords, type TextRange } from './searchText';

/** Lower is better. */
export const MATCH_RANKS = {
  wordsInOrder: 0,
  wholeWords: 1,
  wordsWithProclitics: 2,
  prefixes: 3,
  none: 4,
} as const;

/** One spelling of a term, with the spaces that bound it. */
interface Spelling {
  prefix: string;
  whole: string;
  wholeRank: number;
}

/** A word or a phrase that the text must have. */
interface SearchTerm {
  /** Part of every spelling, so that one test rejects most text. A leading space would stop the scan at every word. */
  stem: string;
  spellings: Spelling[];
  wordCount: number;
  isQuoted: boolean;
}

export interface SearchQuery {
  terms: SearchTerm[];
  /** The words in their typed order, with no leading space so that a proclitic may precede. Null for one term. */
  orderedWords: string | null;
}

const QUOTED_PHRASE = /["“”„‟«»‹›]([^"“”„‟«»‹›]*)["“”„‟«»‹›]/;
/** Other punctuation, such as an apostrophe or a hyphen, keeps its neighbors together: "l'amour". */
const TERM_SEPARATORS = /[\s,;.:!?،؛؟]+/;

const ARABIC_WORD = /^[\u0621-\u064a]{2}/;
const ARABIC_ARTICLE = 'ال';
const ARABIC_CONJUNCTIONS = ['', 'و', 'ف'];
const ARABIC_PREPOSITIONS_AND_ARTICLES = ['', 'ب', 'ل', 'ال', 'بال', 'لل'];

/** Arabic writes "and", "so", "in", "to" and "the" as part of the next word. The first spelling is `text`. */
function listArabicSpellings(text: string): { stem: string; spellings: string[] } {
  const forms = ARABIC_PREPOSITIONS_AND_ARTICLES.map((proclitic) => proclitic + text);
  const hasArticle = text.startsWith(ARABIC_ARTICLE);
  const stem = hasArticle ? text.slice(1) : text;
  // The article loses its alef after ل, and its lam too before another lam: للرب, لله.
  if (hasArticle) forms.push(stem.startsWith('لل') ? stem : `ل${stem}`);
  return {
    stem,
    spellings: ARABIC_CONJUNCTIONS.flatMap((conjunction) => forms.map((form) => conjunction + form)),
  };
}

function createTerm(text: string, isQuoted: boolean): SearchTerm {
  const takesProclitics = ARABIC_WORD.test(text) && text !== ARABIC_ARTICLE;
  const { stem, spellings } = takesProclitics ? listArabicSpellings(text) : { stem: text, spellings: [text] };
  return {
    stem,
    spellings: spellings.map((spelling) => ({
      prefix: ` ${spelling}`,
      whole: ` ${spelling} `,
      wholeRank: spelling === text ? MATCH_RANKS.wholeWords : MATCH_RANKS.wordsWithProclitics,
    })),
    wordCount: text.split(' ').length,
    isQuoted,
  };
}

/** A quotation mark without a partner is punctuation. A query without a word matches nothing. */
export function parseSearchQuery(input: string): SearchQuery {
  // Splitting on a pattern with one group puts the quoted parts at the odd indexes.
  const terms = input.split(QUOTED_PHRASE).flatMap((part, index) => {
    const isQuoted = index % 2 === 1;
    const texts = (isQuoted ? [part] : part.split(TERM_SEPARATORS)).map(normalizeSearchText);
    return [...new Set(texts)].filter((text) => text !== '').map((text) => createTerm(text, isQuoted));
  });
  return {
    // The longest stem is usually the rarest.
    terms: terms.sort((first, second) => second.stem.length - first.stem.length),
    orderedWords: terms.length > 1 ? `${normalizeSearchText(input)} ` : null,
  };
}

/** Converts normalized text to the form that `rankText` takes. */
export function padSearchText(normalizedText: string): string {
  return ` ${normalizedText} `;
}

/** Pads each line of `normalizedText`. One split leaves the lines adjacent in memory, which speeds up a scan. */
export function padSearchLines(normalizedText: string): string[] {
  return padSearchText(normalizedText.replaceAll('\n', ' \n ')).split('\n');
}

function rankTerm(paddedText: string, { stem, spellings, isQuoted }: SearchTerm): number {
  let rank: number = MATCH_RANKS.none;
  if (!paddedText.includes(stem)) return rank;
  for (const { prefix, whole, wholeRank } of spellings) {
    if (!paddedText.includes(prefix)) continue;
    if (paddedText.includes(whole)) return wholeRank;
    if (!isQuoted) rank = MATCH_RANKS.prefixes;
  }
  return rank;
}

/** Returns one of MATCH_RANKS: that of the term which matches worst. */
export function rankText(paddedText: string, { terms, orderedWords }: SearchQuery): number {
  if (terms.length === 0) return MATCH_RANKS.none;
  let rank: number = MATCH_RANKS.wholeWords;
  for (let index = 0; index < terms.length && rank !== MATCH_RANKS.none; index += 1) {
    rank = Math.max(rank, rankTerm(paddedText, terms[index]!));
  }
  const isInOrder = rank < MATCH_RANKS.prefixes && orderedWords !== null && paddedText.includes(orderedWords);
  return isInOrder ? MATCH_RANKS.wordsInOrder : rank;
}

/**
 * Returns the ordered, disjoint ranges of the original `text` that match a term. They are whole words,
 * because a mark inside an Arabic word would break its joins.
 */
export function findMatchRanges(text: string, { terms }: SearchQuery): TextRange[] {
  const words = splitSearchWords(text);
  const normalizedWords = words.map(({ normalizedText }) => normalizedText);
  const ranges: TextRange[] = [];
  words.forEach(({ start }, index) => {
    for (const term of terms) {
      const candidate = padSearchText(normalizedWords.slice(index, index + term.wordCount).join(' '));
      const lastWord = words[index + term.wordCount - 1];
      if (!lastWord || rankTerm(candidate, term) === MATCH_RANKS.none) continue;
      const previous = ranges.at(-1);
      if (previous && start <= previous.end + 1) previous.end = Math.max(previous.end, lastWord.end);
      else ranges.push({ start, end: lastWord.end });
    }
  });
  return ranges;
}

export interface MarkedText {
  text: string;
  ranges: TextRange[];
}

const EXCERPT_LEAD_LENGTH = 30;

/** Returns `text` on one line, starting at a word shortly before the first match. */
export function createExcerpt(text: string, query: SearchQuery): MarkedText {
  const line = text.replace(/\s+/g, ' ');
  const ranges = findMatchRanges(line, query);
  const matchStart = ranges[0]?.start ?? 0;
  if (matchStart <= EXCERPT_LEAD_LENGTH) return { text: line, ranges };
  const spaceIndex = line.indexOf(' ', matchStart - EXCERPT_LEAD_LENGTH);
  const excerptStart = spaceIndex === -1 ? matchStart : Math.min(spaceIndex + 1, matchStart);
  const shift = '…'.length - excerptStart;
  return {
    text: `…${line.slice(excerptStart)}`,
    ranges: ranges.map(({ start, end }) => ({ start: start + shift, end: end + shift })),
  };
}
