import { annotateChapter, listCanonicalRefs, listVerseNotes } from './annotatedChapter';
import { parseVerseKey, toVerseKey } from './scripture';

// Printed verse 1 merges two canonical verses; printed verses 2 and 3 split one.
const CHAPTER = {
  bookId: 'PSA',
  chapter: 12,
  verses: [
    { verse: 1, text: 'Merged', canonicalRefs: ['PSA 13:1', 'PSA 13:2'] },
    { verse: 2, text: 'First half', canonicalRefs: ['PSA 13:3'] },
    { verse: 3, text: 'Second half', canonicalRefs: ['PSA 13:3'] },
  ],
};

const annotate = (records) =>
  annotateChapter(CHAPTER, { highlights: [], favorites: [], notes: [], ...records });

it('shows an annotation of any canonical verse that a printed verse merges', () => {
  const ref = parseVerseKey('PSA 13:2');

  const { verses } = annotate({ highlights: [{ ...ref, color: 'blue' }], favorites: [ref] });

  expect(verses.map(({ color, isSaved }) => [color, isSaved])).toEqual([
    ['blue', true],
    [null, false],
    [null, false],
  ]);
});

it('lists each canonical verse of a selection once', () => {
  expect(listCanonicalRefs(CHAPTER, CHAPTER.verses).map(toVerseKey)).toEqual([
    'PSA 13:1',
    'PSA 13:2',
    'PSA 13:3',
  ]);
});

it('lists the note of a split verse once', () => {
  const note = { id: 'note', ...parseVerseKey('PSA 13:3') };

  expect(listVerseNotes(annotate({ notes: [note] }).verses)).toEqual([note]);
});
