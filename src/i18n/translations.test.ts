import { LANGUAGES } from '@/domain/language';

import { createI18n } from './createI18n';
import { createFormatters } from './formatters';
import { resolveLocale } from './locale';
import { TRANSLATION_LOADERS } from './translations';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const COUNT = '{{count, number}}';

function flattenStrings(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flattenStrings(value, `${prefix}${key}.`),
  );
}

const listPlaceholders = (text) => (text.match(/{{.*?}}/g) ?? []).sort();
const english = new Map(flattenStrings(TRANSLATION_LOADERS.en()));
const getTranslator = (language) => createI18n(createFormatters(resolveLocale(language, [], null))).t;

describe.each(LANGUAGES)('%s', (language) => {
  const strings = flattenStrings(TRANSLATION_LOADERS[language]());

  it('has every key, in each of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = [...english.keys()].flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : key,
    );

    expect(new Set(strings.map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  it('keeps every placeholder', () => {
    const changedStrings = strings.filter(([key, text]) => {
      // Arabic writes "one" and "two" as forms of the noun.
      const isCountOptional = language === 'ar' && /_(one|two)$/.test(key);
      const describe = (value) =>
        listPlaceholders(value)
          .filter((placeholder) => !isCountOptional || placeholder !== COUNT)
          .join();
      return describe(text) !== describe(english.get(key.replace(PLURAL_SUFFIX, '_other')));
    });

    expect(changedStrings).toEqual([]);
  });

  it('has no empty string', () => {
    expect(strings.filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

it.each([
  ['hr', 21, 'one'],
  ['hr', 3, 'few'],
  ['hr', 12, 'other'],
  ['ar', 0, 'zero'],
  ['ar', 2, 'two'],
  ['ar', 7, 'few'],
  ['ar', 12, 'many'],
  ['ar', 100, 'other'],
])('selects the %s form for %d: %s', (language, count, category) => {
  const expected = TRANSLATION_LOADERS[language]().bible[`chapterCount_${category}`].replace(COUNT, count);

  expect(getTranslator(language)('bible.chapterCount', { count })).toBe(expected);
});
