import fc from 'fast-check';

import { loadOutline } from '../../test/outlines';
import {
  createChapterOutline,
  findChapterOutline,
  findPrintedChapter,
  findPrintedChapters,
  getCanonicalChapter,
  Outline,
} from './outline';
import { parseVerseKey, toChapterKey } from './scripture';

let kjv;
let dra;

beforeAll(async () => {
  [kjv, dra] = await Promise.all(['en-kjv', 'en-dra'].map(loadOutline));
});

const createVerse = (verse, ...canonicalRefs) => ({
  verse,
  text: 'Text',
  canonicalRefs: canonicalRefs.length > 0 ? canonicalRefs : undefined,
});

const psalm = (chapter) => ({ bookId: 'PSA', chapter });

function createDanielWithSong() {
  const verses = [createVerse(23), ...[1, 2, 3].map((verse) => createVerse(23 + verse, `S3Y 1:${verse}`))];
  return createChapterOutline({ bookId: 'DAN', chapter: 3, verses });
}

describe('createChapterOutline', () => {
  it('sums the characters of the verses', () => {
    const outline = createChapterOutline({ ...psalm(1), verses: [createVerse(1), createVerse(2)] });

    expect(outline.characterCount).toBe(8);
  });

  it('has one span for each canonical chapter', () => {
    const verses = [createVerse(1, 'PSA 9:19', 'PSA 9:20'), createVerse(2, 'PSA 10:1')];

    expect(createChapterOutline({ ...psalm(9), verses }).spans).toEqual([
      { ...psalm(9), firstVerse: 19, lastVerse: 20 },
      { ...psalm(10), firstVerse: 1, lastVerse: 1 },
    ]);
  });

  it('makes every canonical verse of the chapter findable, in any verse order', () => {
    const ref = fc.record({
      bookId: fc.constant('PSA'),
      chapter: fc.integer({ min: 1, max: 4 }),
      verse: fc.nat(176),
    });
    fc.assert(
      fc.property(fc.array(ref, { minLength: 1 }), (refs) => {
        const verses = refs.map(({ chapter, verse }, index) =>
          createVerse(index + 1, `PSA ${chapter}:${verse}`),
        );
        const outline = new Outline([createChapterOutline({ ...psalm(1), verses })]);

        expect(refs.filter((canonical) => findPrintedChapters(outline, canonical).length !== 1)).toEqual([]);
      }),
    );
  });
});

describe('Outline', () => {
  it('groups the chapters by book in reading order', () => {
    expect([...kjv.books.values()].flat()).toEqual(kjv.chapters);
  });
});

describe('findChapterOutline', () => {
  it.each([psalm(151), { bookId: 'TOB', chapter: 1 }])('finds no $bookId $chapter in the KJV', (printed) => {
    expect(findChapterOutline(kjv, printed)).toBeUndefined();
  });
});

describe('findPrintedChapters', () => {
  it.each([
    ['PSA 23:1', 'PSA 22'],
    ['PSA 116:9', 'PSA 114'],
    ['PSA 116:10', 'PSA 115'],
    ['PSA 51:0', 'PSA 50'],
  ])('finds %s in the DRA’s %s', (verseKey, expected) => {
    expect(findPrintedChapters(dra, parseVerseKey(verseKey)).map(toChapterKey)).toEqual([expected]);
  });

  it('finds both parts of a divided chapter', () => {
    const chapters = findPrintedChapters(dra, { ...psalm(116), verse: null });

    expect(chapters.map(toChapterKey)).toEqual(['PSA 114', 'PSA 115']);
  });

  it('finds nothing past the last verse', () => {
    expect(findPrintedChapters(kjv, parseVerseKey('PSA 23:7'))).toEqual([]);
  });

  it('finds the Song of the Three inside Daniel', () => {
    const outline = new Outline([createDanielWithSong()]);

    expect(findPrintedChapters(outline, parseVerseKey('S3Y 1:2')).map(toChapterKey)).toEqual(['DAN 3']);
  });
});

describe('getCanonicalChapter', () => {
  it('takes the larger of two merged psalms', () => {
    expect(getCanonicalChapter(findChapterOutline(dra, psalm(113)))).toEqual(psalm(115));
  });

  it('stays in the printed book when an addition is longer', () => {
    expect(getCanonicalChapter(createDanielWithSong())).toEqual({ bookId: 'DAN', chapter: 3 });
  });
});

describe('findPrintedChapter', () => {
  it('takes the larger part of a divided psalm', () => {
    expect(findPrintedChapter(dra, psalm(116))).toMatchObject(psalm(115));
  });

  it('finds nothing for a book that the edition lacks', () => {
    expect(findPrintedChapter(kjv, { bookId: 'TOB', chapter: 1 })).toBeUndefined();
  });

  it('inverts getCanonicalChapter throughout the KJV', () => {
    const roundTrips = kjv.chapters.map((chapter) => findPrintedChapter(kjv, getCanonicalChapter(chapter)));

    expect(roundTrips).toEqual(kjv.chapters);
  });
});
