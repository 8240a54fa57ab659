import { createOutline } from '../../test/outlines';
import { groupProgress } from './bookProgress';
import { BOOKS, SECTIONS } from './books';

/** The Douay-Rheims has all 73 books, with the additions to Esther and Daniel. */
const DOUAY_RHEIMS = createOutline({
  ...Object.fromEntries(BOOKS.map(({ id, chapterCount }) => [id, chapterCount])),
  EST: 16,
  DAN: 14,
});

const listSections = (outline, readKeys = []) =>
  groupProgress(outline, new Set(readKeys)).flatMap(({ sections }) => sections);

it('sums the DRA’s sections to 1,334 chapters', () => {
  expect(listSections(DOUAY_RHEIMS).reduce((sum, { chapterCount }) => sum + chapterCount, 0)).toBe(1334);
});

it.each([
  ['history', ['TOB', 'JDT', '1MA', '2MA']],
  ['wisdom', ['WIS', 'SIR']],
  ['prophets', ['BAR']],
])('puts deuterocanonical books in %s', (name, bookIds) => {
  const { books } = listSections(DOUAY_RHEIMS).find(({ section }) => section === name);

  expect(books.map(({ bookId }) => bookId)).toEqual(expect.arrayContaining(bookIds));
});

it('lists all eight sections in order, whatever the edition lacks', () => {
  expect(listSections(createOutline({ MAT: 28 })).map(({ section }) => section)).toEqual(SECTIONS);
});

it('adds the read chapters of each testament', () => {
  const testaments = groupProgress(
    createOutline({ GEN: 50, PSA: 150, MAT: 28 }),
    new Set(['GEN 1', 'PSA 23']),
  );

  expect(testaments).toMatchObject([
    { testament: 'OT', readCount: 2, chapterCount: 200 },
    { testament: 'NT', readCount: 0, chapterCount: 28 },
  ]);
});
