/** The members of `Intl` that Hermes implements. */
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;

beforeAll(() => {
  globalThis.Intl = { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales };
  jest.requireActual('./pluralRules');
});

it.each([
  ['ar', 2, 'two'],
  ['hr', 3, 'few'],
  ['fr', 0, 'one'],
  ['pt', 0, 'one'],
  ['de', 1, 'one'],
  ['es', 1, 'one'],
  ['en', 0, 'other'],
])('selects the plural form in %s with only the Intl of Hermes', (language, count, expected) => {
  expect(new Intl.PluralRules(language).select(count)).toBe(expected);
});
