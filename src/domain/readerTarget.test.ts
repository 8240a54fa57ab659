import fc from 'fast-check';

import { createChapterOutline, Outline } from './outline';
import { findReaderTarget, findTargetVerse, parseAnchor } from './readerTarget';

function createChapter(chapter, canonicalKeys) {
  const verses = canonicalKeys.map((key, index) => ({
    verse: index + 1,
    text: key,
    canonicalRefs: [`JOB ${key}`],
  }));
  return { bookId: 'JOB', chapter, verses };
}

// Canonical 1:3 is absent, and 2:2 is printed before 2:1.
const CHAPTERS = [createChapter(1, ['1:1', '1:2', '1:4', '2:2']), createChapter(2, ['2:1', '2:3', '2:4'])];
const OUTLINE = new Outline(CHAPTERS.map(createChapterOutline));

function openVerse(params, isPrinted = false) {
  const target = findReaderTarget(OUTLINE, parseAnchor({ bookId: 'JOB', ...params }), isPrinted);
  const chapter = CHAPTERS[target.chapter.chapter - 1];
  const { index, isExact } = findTargetVerse(chapter, target);
  return { canonicalKey: chapter.verses[index].text, isExact };
}

it.each(['1:1', '1:4', '2:1', '2:2', '2:3'])(
  'finds canonical verse %s where it is printed',
  (canonicalKey) => {
    const [chapter, verse] = canonicalKey.split(':').map(Number);

    expect(openVerse({ chapter, verse })).toEqual({ canonicalKey, isExact: true });
  },
);

it('takes printed numbers as they are', () => {
  expect(openVerse({ chapter: 1, verse: 4 }, true)).toEqual({ canonicalKey: '2:2', isExact: true });
});

it('substitutes a neighbor for an absent verse', () => {
  expect(openVerse({ chapter: 1, verse: 3 })).toEqual({ canonicalKey: '1:2', isExact: false });
});

it('opens the start of the chapter for a title that is not numbered', () => {
  expect(openVerse({ chapter: 1, verse: 0 })).toEqual({ canonicalKey: '1:1', isExact: true });
});

it('opens a verse for any chapter and verse parameters', () => {
  const value = fc.oneof(fc.anything(), fc.integer({ min: -2, max: 6 }));
  fc.assert(
    fc.property(value, value, fc.boolean(), (chapter, verse, isPrinted) => {
      expect(openVerse({ chapter, verse }, isPrinted).canonicalKey).toMatch(/^\d:\d$/);
    }),
  );
});

it.each([
  ['GEN', 'missingBook'],
  ['S3Y', 'missingBook'],
  ['XYZ', 'unknownBook'],
  [undefined, 'unknownBook'],
])('reports book %s as %s', (bookId, status) => {
  expect(findReaderTarget(OUTLINE, parseAnchor({ bookId }), false).status).toBe(status);
});
