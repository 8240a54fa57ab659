import fc from 'fast-check';

import { normalizeSearchLines, normalizeSearchText } from '@/domain/searchText';

const PROPERTY_OPTIONS = { seed: 23, numRuns: 500 };
const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom(...'aÉßİΣ ,.\n\t\u0301\u05b0\u05b4ـٱأىَ٣한🙏') }),
);

describe('normalizeSearchText', () => {
  it.each([
    ['lowers the case', 'The LORD', 'the lord'],
    ['removes accents', 'Coração Ésaïe čašćenje', 'coracao esaie cascenje'],
    ['folds letters that have no decomposition', 'Groß Đavao Cœur Cæsar', 'gross davao coeur caesar'],
    ['removes Arabic diacritics', 'إِلَهُ ٱلسَّلَامِ', 'اله السلام'],
    ['removes tatweel', 'سـلـام', 'سلام'],
    ['folds alef forms', 'أ إ آ ٱ', 'ا ا ا ا'],
    ['folds alef maqsura', 'موسى', 'موسي'],
    ['converts Arabic-Indic digits', '٠٣٩ ۰۳۹', '039 039'],
    ['replaces punctuation with one space', '«l’amour» — ¿qué? [100%_a]', 'l amour que 100 a'],
    ['replaces Arabic punctuation', 'نعم، لا؛ لم؟', 'نعم لا لم'],
    ['collapses and trims whitespace', ' \ta\u00a0\r\n b\n', 'a b'],
    ['removes invisible formatting characters', '\u200fLie\u00adbe', 'liebe'],
    ['keeps letters of other scripts', 'Мир 平安 평화 ありがとう', 'мир 平安 평화 ありがとう'],
    ['keeps emoji', 'Amen 🙏 ❤️ 👨‍👩‍👧', 'amen 🙏 ❤️ 👨‍👩‍👧'],
  ])('%s', (_behavior, text, expected) => {
    expect(normalizeSearchText(text)).toBe(expected);
  });

  it('is idempotent', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        const normalizedText = normalizeSearchText(text);
        expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('gives composed and decomposed text the same result', () => {
    fc.assert(
      fc.property(textArbitrary, (text) => {
        expect(normalizeSearchText(text.normalize('NFD'))).toBe(normalizeSearchText(text.normalize('NFC')));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('normalizeSearchLines', () => {
  it('keeps empty lines, so that line indexes stay aligned with verses', () => {
    expect(normalizeSearchLines(['', 'Amen.', '…', ' Selah', ''])).toBe('\namen\n\nselah\n');
  });

  it('equals the normalization of each line', () => {
    const linesArbitrary = fc.array(textArbitrary.map((text) => text.replaceAll('\n', '')));
    fc.assert(
      fc.property(linesArbitrary, (lines) => {
        expect(normalizeSearchLines(lines)).toBe(lines.map(normalizeSearchText).join('\n'));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
