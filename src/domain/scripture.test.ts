import { getOwnRefs, getPrimaryRef, toVerseKey } from './scripture';

/** `keysByVerse` lists the canonical `chapter:verse` keys of each printed verse. */
function createPsalm(chapter, keysByVerse) {
  const verses = keysByVerse.map((keys, index) => ({
    verse: index + 1,
    text: 'Text',
    canonicalRefs: keys.map((key) => `PSA ${key}`),
  }));
  return { bookId: 'PSA', chapter, verses };
}

describe('getPrimaryRef', () => {
  const getLastPrimaryKey = (psalm) => toVerseKey(getPrimaryRef(psalm, psalm.verses.at(-1)));

  it('skips a canonical verse that began in the previous printed verse', () => {
    expect(getLastPrimaryKey(createPsalm(22, [['23:1'], ['23:1', '23:2']]))).toBe('PSA 23:2');
  });

  it('skips a canonical verse that began in the previous chapter', () => {
    expect(getLastPrimaryKey(createPsalm(14, [['13:22', '14:1']]))).toBe('PSA 14:1');
  });

  it('takes the first of the canonical verses that a printed verse merges', () => {
    expect(getLastPrimaryKey(createPsalm(22, [['23:1', '23:2']]))).toBe('PSA 23:1');
  });

  it('takes an earlier canonical verse that begins here over the one with the printed number', () => {
    expect(getLastPrimaryKey(createPsalm(4, [['4:0'], ['4:1', '4:2']]))).toBe('PSA 4:1');
  });

  it('takes the canonical verse with the printed number, although it began in the previous verse', () => {
    expect(
      getLastPrimaryKey(
        createPsalm(4, [
          ['4:1', '4:2'],
          ['4:2', '4:3'],
        ]),
      ),
    ).toBe('PSA 4:2');
  });

  it('gives both parts of a split verse the same reference', () => {
    expect(getLastPrimaryKey(createPsalm(22, [['23:1'], ['23:1']]))).toBe('PSA 23:1');
  });
});

describe('getOwnRefs', () => {
  const listOwnKeys = (psalm) => psalm.verses.map((verse) => getOwnRefs(psalm, verse).map(toVerseKey));

  it.each([
    ['previous', [['23:1'], ['23:1', '23:2']]],
    ['next', [['23:1', '23:2'], ['23:2']]],
  ])('omits a clause of the %s verse', (_, keysByVerse) => {
    expect(listOwnKeys(createPsalm(22, keysByVerse))).toEqual([['PSA 23:1'], ['PSA 23:2']]);
  });

  it("omits a clause of the previous chapter's last verse", () => {
    expect(listOwnKeys(createPsalm(14, [['13:22', '14:1']]))).toEqual([['PSA 14:1']]);
  });

  it('keeps the verses of the next chapter that a printed verse merges', () => {
    expect(listOwnKeys(createPsalm(13, [['13:1', '14:1']]))).toEqual([['PSA 13:1', 'PSA 14:1']]);
  });

  it('keeps every canonical verse that a printed verse merges', () => {
    expect(listOwnKeys(createPsalm(22, [['23:1', '23:2'], ['23:3']]))).toEqual([
      ['PSA 23:1', 'PSA 23:2'],
      ['PSA 23:3'],
    ]);
  });
});
