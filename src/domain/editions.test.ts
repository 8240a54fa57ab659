import fc from 'fast-check';

import { findEditionForLanguage, proposeEdition, sortByLanguage } from './editions';
import { DEFAULT_EDITION_IDS, LANGUAGES } from './language';

const createEditions = (...ids) => ids.map((id) => ({ id, language: id.slice(0, 2) }));
const catalogs = fc.shuffledSubarray(
  createEditions(...Object.values(DEFAULT_EDITION_IDS), 'en-dra', 'de-elberfelder1905'),
);
const languages = fc.constantFrom(...LANGUAGES);

it("prefers a language's default edition to its others", () => {
  expect(findEditionForLanguage(createEditions('en-bbe', 'en-kjv'), 'en').id).toBe('en-kjv');
});

it.each([
  ['the chosen edition', ['en-kjv', 'de-elberfelder1905', 'de-luther1912'], 'de-luther1912'],
  ['another edition of the language', ['en-kjv', 'de-elberfelder1905'], 'de-elberfelder1905'],
  ['English when the language has no edition', ['ar-svd', 'en-kjv'], 'en-kjv'],
  ['the first edition when there is no English one', ['ar-svd', 'hr-kok'], 'ar-svd'],
])('proposes %s', (_case, ids, expectedId) => {
  expect(proposeEdition(createEditions(...ids), 'de-luther1912', 'de').id).toBe(expectedId);
});

it('proposes an edition of any catalog that is not empty', () => {
  fc.assert(
    fc.property(catalogs, fc.string(), languages, (catalog, chosenId, language) => {
      expect(catalog.includes(proposeEdition(catalog, chosenId, language))).toBe(catalog.length > 0);
    }),
  );
});

it("lists the language's editions first and keeps the order otherwise", () => {
  const sorted = sortByLanguage(createEditions('en-kjv', 'de-luther1912', 'ar-svd', 'de-elb'), 'de');

  expect(sorted.map(({ id }) => id)).toEqual(['de-luther1912', 'de-elb', 'en-kjv', 'ar-svd']);
});
