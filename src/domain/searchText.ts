// Character classes are explicit BMP ranges: Unicode property escapes and the `u` flag take the slow path
// of an interpreted regular expression engine, and these patterns run over a whole Bible at install.

/** Latin combining accents, Arabic diacritics and tatweel, soft hyphen, and bidirectional controls. */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u00ad\u0610-\u061a\u061c\u0640\u064b-\u065f\u0670\u06d6-\u06ed\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]+/g;

/** Whitespace and punctuation, except space and line feed. U+200C and U+200D join emoji and are kept. */
const SEPARATORS =
  /[^\n 0-9a-z\u00aa\u00b5\u00ba\u00c0-\u02bb\u02bd-\u060b\u060e-\u061a\u0620-\u0669\u066e-\u06d3\u06d5-\u1fff\u200c\u200d\u2070-\u2dff\u2e80-\u2fff\u3004-\u3007\u3020-\ufd3d\ufd40-\uff00\uff10-\uff19\uff21-\uffff]/g;

/** Letters that NFD leaves whole. */
const LETTER_FOLDS = [
  ['ß', 'ss'],
  ['đ', 'd'],
  ['œ', 'oe'],
  ['æ', 'ae'],
  ['ς', 'σ'],
  ['ٱ', 'ا'],
  ['ى', 'ي'],
] as const;

const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Both Arabic-Indic digit blocks start at a multiple of 16. */
function convertDigitToAscii(digit: string): string {
  return String(digit.charCodeAt(0) % 16);
}

/** Normalizes every line of `text`, and keeps the line feeds. */
function normalizeMultilineText(text: string): string {
  // The added line feeds let the first and last lines be trimmed like the others, without another scan.
  let folded = `\n${text}\n`.normalize('NFD').toLowerCase().replace(IGNORED_CHARACTERS, '');
  for (const [letter, replacement] of LETTER_FOLDS) {
    folded = folded.replaceAll(letter, replacement);
  }
  // NFC restores the letters of other scripts that NFD splits, such as Hangul syllables.
  return folded
    .replace(ARABIC_INDIC_DIGITS, convertDigitToAscii)
    .replace(SEPARATORS, ' ')
    .replace(/ {2,}/g, ' ')
    .replaceAll(' \n', '\n')
    .replaceAll('\n ', '\n')
    .slice(1, -1)
    .normalize('NFC');
}

/** Returns the words of `text` in lower case, without accents or punctuation, joined by single spaces. */
export function normalizeSearchText(text: string): string {
  return normalizeMultilineText(text.replaceAll('\n', ' '));
}

/** Equals `lines.map(normalizeSearchText).join('\n')`, in one pass. `lines` must contain no line feed. */
export function normalizeSearchLines(lines: string[]): string {
  return normalizeMultilineText(lines.join('\n'));
}

/** UTF-16 offsets; `end` is excluded. */
export interface TextRange {
  start: number;
  end: number;
}

export interface SearchWord extends TextRange {
  normalizedText: string;
}

/** Returns the words that `normalizeSearchText` gives, each with its range in `text`. */
export function splitSearchWords(text: string): SearchWord[] {
  // The mask keeps every offset. SEPARATORS expects text in lower case and without ignored characters.
  const mask = text
    .replace(IGNORED_CHARACTERS, (characters) => 'x'.repeat(characters.length))
    .replace(/[A-Z]/g, 'x')
    .replace(SEPARATORS, ' ');
  const ranges = Array.from(mask.matchAll(/[^ \n]+/g), ({ index, 0: word }) => ({
    start: index,
    end: index + word.length,
  }));
  const normalizedWords = normalizeSearchLines(ranges.map(({ start, end }) => text.slice(start, end))).split(
    '\n',
  );
  return ranges
    .map((range, index) => ({ ...range, normalizedText: normalizedWords[index]! }))
    .filter(({ normalizedText }) => normalizedText !== '');
}
