import fc from 'fast-check';

import { createRead, loadOutline } from '../../test/outlines';
import { findChapterOutline, Outline } from './outline';
import {
  calculatePercent,
  countDistinctChapters,
  findReadChapters,
  getCanonicalRange,
  isReadOfChapter,
} from './readChapters';

const outlines = {};

/** Each chapter is a book id, a printed number, and its spans as `[chapter, firstVerse, lastVerse]`. */
function createSpanOutline(chapters) {
  return new Outline(
    chapters.map(([bookId, chapter, ...spans]) => ({
      bookId,
      chapter,
      characterCount: 1,
      spans: spans.map(([chapter, firstVerse, lastVerse]) => ({ bookId, chapter, firstVerse, lastVerse })),
    })),
  );
}

beforeAll(async () => {
  // The spans are those of the real Segond and Douay-Rheims packs.
  outlines.renumbered = createSpanOutline([
    ['LEV', 5, [5, 1, 19], [6, 1, 7]],
    ['LEV', 6, [6, 8, 30]],
    ['EST', 10, [10, 1, 13]],
    ['EST', 11, [11, 1, 12]],
    ['JOB', 40, [40, 6, 24], [41, 1, 9]],
    ['JOB', 41, [41, 10, 34]],
    ['PSA', 133, [133, 0, 3]],
  ]);
  for (const editionId of ['en-kjv', 'en-dra']) outlines[editionId] = await loadOutline(editionId);
});

const readChapter = (editionId, bookId, chapter) =>
  createRead(editionId, outlines[editionId], { bookId, chapter });
const readPsalm = (editionId, chapter) => readChapter(editionId, 'PSA', chapter);
const readEdition = (editionId) =>
  outlines[editionId].chapters.map(({ bookId, chapter }) => readChapter(editionId, bookId, chapter));
const listFilled = (editionId, reads) => [...findReadChapters(editionId, outlines[editionId], reads)];
const findPsalm = (editionId, chapter) => findChapterOutline(outlines[editionId], { bookId: 'PSA', chapter });

const editionIdArbitrary = fc.constantFrom('en-kjv', 'en-dra');
/** Favors the psalms that the two numberings merge or divide. */
const psalmArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 150 }),
  fc.constantFrom(9, 10, 113, 114, 115, 116, 146, 147),
);
const readArbitrary = fc
  .tuple(editionIdArbitrary, psalmArbitrary)
  .map(([editionId, chapter]) => readPsalm(editionId, chapter));

describe('getCanonicalRange', () => {
  it('runs across the canonical chapters of a merged psalm', () => {
    expect(getCanonicalRange(findPsalm('en-dra', 9))).toEqual({
      firstChapter: 9,
      firstVerse: 1,
      lastChapter: 10,
      lastVerse: 18,
    });
  });
});

describe('findReadChapters', () => {
  it('fills KJV Psalm 23 from DRA Psalm 22', () => {
    expect(listFilled('en-kjv', [readPsalm('en-dra', 22)])).toEqual(['PSA 23']);
  });

  it('does not fill DRA Psalm 115 from DRA Psalm 114', () => {
    expect(listFilled('en-dra', [readPsalm('en-dra', 114)])).toEqual(['PSA 114']);
  });

  it('fills both psalms that another edition merges', () => {
    expect(listFilled('en-kjv', [readPsalm('en-dra', 9)])).toEqual(['PSA 9', 'PSA 10']);
  });

  it.each([114, 115, 146, 147])('does not fill a psalm from its half in DRA Psalm %i', (chapter) => {
    expect(listFilled('en-kjv', [readPsalm('en-dra', chapter)])).toEqual([]);
  });

  it('does not fill a merged psalm from the longer of its two psalms', () => {
    expect(listFilled('en-dra', [readPsalm('en-kjv', 115)])).toEqual([]);
  });

  it('fills a psalm whose title only one edition numbers', () => {
    expect(listFilled('renumbered', [readPsalm('en-kjv', 133)])).toEqual(['PSA 133']);
  });

  it('fills a psalm from both of its halves', () => {
    expect(listFilled('en-kjv', [readPsalm('en-dra', 114), readPsalm('en-dra', 115)])).toEqual(['PSA 116']);
  });

  describe.each([
    ['LEV', 5],
    ['LEV', 6],
    ['JOB', 40],
    ['JOB', 41],
    ['EST', 10],
  ])('in %s %i, whose end differs between editions', (bookId, chapter) => {
    it.each([
      ['en-kjv', 'renumbered'],
      ['renumbered', 'en-kjv'],
    ])('fills only the same chapter from %s to %s', (sourceId, targetId) => {
      expect(listFilled(targetId, [readChapter(sourceId, bookId, chapter)])).toEqual([
        `${bookId} ${chapter}`,
      ]);
    });
  });

  it('keeps the KJV at 1,189 chapters after all of the DRA, with Tobit, is read', () => {
    expect(listFilled('en-kjv', readEdition('en-dra'))).toHaveLength(1189);
  });

  it('fills exactly one chapter of the edition that it was read in', () => {
    fc.assert(
      fc.property(readArbitrary, (read) => {
        expect(listFilled(read.editionId, [read])).toEqual([`PSA ${read.chapter}`]);
      }),
    );
  });

  it('never loses a chapter to a further read', () => {
    fc.assert(
      fc.property(editionIdArbitrary, fc.array(readArbitrary), readArbitrary, (editionId, reads, read) => {
        expect(listFilled(editionId, [...reads, read])).toEqual(
          expect.arrayContaining(listFilled(editionId, reads)),
        );
      }),
    );
  });

  it('ignores the order and repetition of reads', () => {
    fc.assert(
      fc.property(editionIdArbitrary, fc.array(readArbitrary), (editionId, reads) => {
        expect(listFilled(editionId, [...reads.toReversed(), ...reads])).toEqual(
          listFilled(editionId, reads),
        );
      }),
    );
  });
});

describe('isReadOfChapter', () => {
  it('does not match a chapter that holds only the first verses of the read', () => {
    const read = readChapter('en-kjv', 'JOB', 41);
    const matches = outlines.renumbered.chapters.filter((chapter) =>
      isReadOfChapter(read, 'renumbered', chapter),
    );

    expect(matches).toMatchObject([{ bookId: 'JOB', chapter: 41 }]);
  });

  it('matches by text, not by number, across editions', () => {
    const isMatch = (chapter) =>
      isReadOfChapter(readPsalm('en-dra', 22), 'en-kjv', findPsalm('en-kjv', chapter));

    expect([22, 23].filter(isMatch)).toEqual([23]);
  });

  it('does not match the same number in another book', () => {
    expect(isReadOfChapter(readChapter('en-kjv', 'GEN', 23), 'en-kjv', findPsalm('en-kjv', 23))).toBe(false);
  });

  it('selects the reads whose removal leaves the chapter unread', () => {
    const readsArbitrary = fc.array(readArbitrary, { size: 'medium' });
    fc.assert(
      fc.property(editionIdArbitrary, psalmArbitrary, readsArbitrary, (editionId, chapter, reads) => {
        const otherReads = reads.filter(
          (read) => !isReadOfChapter(read, editionId, findPsalm(editionId, chapter)),
        );

        expect(listFilled(editionId, otherReads)).not.toContain(`PSA ${chapter}`);
      }),
    );
  });
});

describe('countDistinctChapters', () => {
  const countInKjv = (reads) => countDistinctChapters('en-kjv', outlines['en-kjv'], reads);

  it('counts a chapter that is read twice once', () => {
    expect(countInKjv([readPsalm('en-kjv', 23), readPsalm('en-kjv', 23)])).toBe(1);
  });

  it('counts the same text in two editions once', () => {
    expect(countInKjv([readPsalm('en-kjv', 23), readPsalm('en-dra', 22)])).toBe(1);
  });

  it('counts a chapter that the active edition lacks', () => {
    expect(countInKjv([readChapter('en-dra', 'TOB', 1)])).toBe(1);
  });

  it('is zero only without reads', () => {
    fc.assert(
      fc.property(fc.array(readArbitrary), (reads) => (countInKjv(reads) === 0) === (reads.length === 0)),
    );
  });
});

describe('calculatePercent', () => {
  it.each([
    [1, 1189, 0.1],
    [148, 1189, 12.4],
    [1188, 1189, 99.9],
    [1189, 1189, 100],
    [0, 0, 0],
  ])('gives %i of %i as %d', (readCount, totalCount, expected) => {
    expect(calculatePercent(readCount, totalCount)).toBe(expected);
  });
});
