import { findBook } from './books';
import { DAILY_ENTRIES, getDayIndex, getQuestion, iterateCandidateEntries } from './dailyEntry';
import { LANGUAGES } from './language';
import { toVerseKey } from './scripture';

it.each([
  ['2027-01-01', 0],
  ['2027-12-31', 364],
  ['2028-02-29', 59],
  ['2028-12-31', 0],
])('gives %s the index %d', (localDate, dayIndex) => {
  expect(getDayIndex(localDate)).toBe(dayIndex);
});

it('keeps the index west of Greenwich', () => {
  setTimeZone('America/Sao_Paulo');

  expect(getDayIndex('2027-01-01')).toBe(0);
});

it('wraps the search for a substitute at the end of the year', () => {
  const [first, second] = iterateCandidateEntries('2027-12-31', () => true);

  expect([first.dayIndex, second.dayIndex]).toEqual([364, 0]);
});

it('starts half a year later when the edition lacks the book', () => {
  const [first] = iterateCandidateEntries('2027-01-02', () => false);

  expect(first.dayIndex).toBe(183);
});

it('falls back to the English question', () => {
  expect(getQuestion({ question: { en: 'Why?' } }, 'hr')).toBe('Why?');
});

describe('the curated entries', () => {
  it('are in index order', () => {
    expect(DAILY_ENTRIES.map(({ dayIndex }) => dayIndex)).toEqual([...Array(365).keys()]);
  });

  it('have 365 different verses', () => {
    expect(new Set(DAILY_ENTRIES.map(toVerseKey)).size).toBe(365);
  });

  it('alternate between the testaments', () => {
    const testaments = DAILY_ENTRIES.map(({ bookId }) => findBook(bookId).testament);

    expect(testaments).toEqual(DAILY_ENTRIES.map((_, index) => (index % 2 === 0 ? 'NT' : 'OT')));
  });

  it.each(LANGUAGES)('have 365 different questions in %s', (language) => {
    const questions = DAILY_ENTRIES.map(({ question }) => question[language]).filter((text) =>
      /[?؟]/.test(text),
    );

    expect(new Set(questions).size).toBe(365);
  });
});
