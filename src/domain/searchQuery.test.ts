import fc from 'fast-check';

import {
  createExcerpt,
  findMatchRanges,
  MATCH_RANKS,
  padSearchLines,
  padSearchText,
  parseSearchQuery,
  rankText,
} from './searchQuery';
import { normalizeSearchText, splitSearchWords } from './searchText';

const getRank = (input, text) => rankText(padSearchText(normalizeSearchText(text)), parseSearchQuery(input));
const isMatch = (input, text) => getRank(input, text) !== MATCH_RANKS.none;
const sliceRanges = ({ text, ranges }) => ranges.map(({ start, end }) => text.slice(start, end));
const listMarks = (input, text) =>
  sliceRanges({ text, ranges: findMatchRanges(text, parseSearchQuery(input)) });

const PSALM = 'The LORD is my shepherd; I shall not want.';
const textArbitrary = fc.string({
  unit: fc.constantFrom(...'abÉß ,\'"-\n\u0301\u00adـٱلوَ🙏'),
  maxLength: 30,
  size: 'max',
});

describe('rankText', () => {
  it.each([
    ['words in any order', 'shepherd lord', PSALM],
    ['words between commas', 'shepherd,lord', PSALM],
    ['the start of a word', 'shep', PSALM],
    ['a phrase across punctuation', '"shepherd I shall"', PSALM],
    ['a phrase beside a word', 'want "my shepherd"', PSALM],
    ['words after an unclosed quotation mark', '"shepherd lord', PSALM],
    ['words in brackets', '[lord] (want', PSALM],
    ['a word with some of its accents', 'coraçao', 'de todo o teu coração'],
    ['ss for ß', 'gross', 'Groß ist der HERR'],
    ['vocalized Arabic', 'اله السلام', 'إِلَهُ ٱلسَّلَامِ مَعَكُمْ'],
    ['an emoji', '🙏', 'Amen 🙏'],
  ])('matches %s', (_behavior, input, text) => {
    expect(isMatch(input, text)).toBe(true);
  });

  it.each([
    ['only some of the words', 'lord goat'],
    ['the inside of a word', 'herd'],
    ['the start of a quoted word', '"shep"'],
    ['% as a wildcard', 's%d'],
    ['_ as a wildcard', 'l_rd'],
    ['a regular expression', 'l[aeiou]rd'],
    ['punctuation alone', '%'],
    ['an empty phrase', '""'],
  ])('does not match %s', (_behavior, input) => {
    expect(isMatch(input, PSALM)).toBe(false);
  });

  it.each(['"…"', '“…”', '„…“', '« … »', '»…«', '‹…›'])('reads %s as a phrase', (quotes) => {
    const matches = ['my shepherd', 'shepherd my'].map((words) => isMatch(quotes.replace('…', words), PSALM));
    expect(matches).toEqual([true, false]);
  });

  it('ranks a whole word above a prefix', () => {
    expect(getRank('amor', 'Deus é amor.')).toBeLessThan(getRank('amor', 'os amorreus'));
  });

  it('ranks words in their typed order first', () => {
    expect(getRank('God is love', 'for God is love.')).toBeLessThan(getRank('God is love', 'love is of God'));
  });

  it.each([
    ['سلام', 'وَسَلَامٌ'],
    ['سلام', 'بِسَلَامٍ'],
    ['سلام', 'فَٱلسَّلَامُ'],
    ['سلام', 'لِلسَّلَامِ'],
    ['الرب', 'وَلِلرَّبِّ'],
    ['الله', 'لِلهِ'],
    ['"اله السلام"', 'وَإِلَهُ ٱلسَّلَامِ'],
  ])('finds %s with the proclitics of %s', (input, text) => {
    expect(getRank(input, text)).toBe(MATCH_RANKS.wordsWithProclitics);
  });

  it('keeps the first rank for ordered words after a proclitic', () => {
    expect(getRank('اله السلام', 'وَإِلَهُ ٱلسَّلَامِ')).toBe(MATCH_RANKS.wordsInOrder);
  });

  it('does not take another Arabic letter for a proclitic', () => {
    expect(isMatch('رب', 'حَرْبٌ')).toBe(false);
  });

  it('matches any text by its own words in any order', () => {
    const wordsArbitrary = textArbitrary.chain((text) =>
      fc.tuple(
        fc.constant(text),
        fc.shuffledSubarray(normalizeSearchText(text).split(' '), { minLength: 1 }),
      ),
    );
    fc.assert(
      fc.property(wordsArbitrary, ([text, words]) => {
        fc.pre(words[0] !== '');
        expect(getRank(words.join(' '), text)).toBeLessThanOrEqual(MATCH_RANKS.wholeWords);
      }),
    );
  });
});

describe('findMatchRanges', () => {
  it.each([
    ['each word', 'shepherd lord', PSALM, ['LORD', 'shepherd']],
    ['the whole word of a prefix', 'shep', PSALM, ['shepherd']],
    ['a phrase but not its words elsewhere', '"my God"', 'My son, my God is God.', ['my God']],
    ['words after a letter that folds to two', 'herr', 'Groß, groß ist der HERR', ['HERR']],
    ['decomposed accents', 'cafe', 'um cafe\u0301 quente', ['cafe\u0301']],
    ['Arabic with its vowels and proclitics', 'سلام', 'إِلَهُ ٱلسَّلَامِ مَعَكُمْ', ['ٱلسَّلَامِ']],
    ['an elided word as one term', "l'amour", 'le don de l’amour', ['l’amour']],
  ])('marks %s', (_behavior, input, text, expected) => {
    expect(listMarks(input, text)).toEqual(expected);
  });

  it('marks something in every text that matches', () => {
    fc.assert(
      fc.property(textArbitrary, fc.nat(), fc.nat(8), (text, start, length) => {
        const input = [...text].slice(start % 10, (start % 10) + length).join('');
        fc.pre(isMatch(input, text));
        expect(listMarks(input, text)).not.toEqual([]);
      }),
    );
  });

  it('sees the same words as the stored search text', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const words = splitSearchWords(text).map(({ normalizedText }) => normalizedText);
        expect(words.join(' ')).toBe(normalizeSearchText(text));
      }),
    );
  });
});

describe('createExcerpt', () => {
  it('starts shortly before a late match', () => {
    const excerpt = createExcerpt(
      `${'Earlier words. '.repeat(40)}\n\nThen frost came.`,
      parseSearchQuery('frost'),
    );

    expect(excerpt.text).toBe('…words. Earlier words. Then frost came.');
    expect(sliceRanges(excerpt)).toEqual(['frost']);
  });

  it('keeps the start of a text with an early match', () => {
    expect(createExcerpt('The frost came.', parseSearchQuery('frost')).text).toBe('The frost came.');
  });
});

it('pads each line, also an empty one', () => {
  expect(padSearchLines('in the\n\nbeginning')).toEqual([' in the ', '  ', ' beginning ']);
});
