import { getPrimaryRef, toVerseKey } from './scripture';

/** Returns the primary reference of the last verse. `refsByVerse` lists each verse's canonical `chapter:verse` keys. */
function getLastPrimaryKey(chapterNumber, refsByVerse) {
  const verses = refsByVerse.map((keys, index) => ({
    verse: index + 1,
    text: 'Text',
    canonicalRefs: keys.map((key) => `PSA ${key}`),
  }));
  return toVerseKey(getPrimaryRef({ bookId: 'PSA', chapter: chapterNumber, verses }, verses.at(-1)));
}

it('skips a canonical verse that began in the previous printed verse', () => {
  expect(getLastPrimaryKey(22, [['23:1'], ['23:1', '23:2']])).toBe('PSA 23:2');
});

it('skips a canonical verse that began in the previous chapter', () => {
  expect(getLastPrimaryKey(14, [['13:22', '14:1']])).toBe('PSA 14:1');
});

it('takes the first of the canonical verses that a printed verse merges', () => {
  expect(getLastPrimaryKey(22, [['23:1', '23:2']])).toBe('PSA 23:1');
});

it('gives both parts of a split verse the same reference', () => {
  expect(getLastPrimaryKey(22, [['23:1'], ['23:1']])).toBe('PSA 23:1');
});
