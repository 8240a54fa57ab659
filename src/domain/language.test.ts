import { getLanguageDirection, LANGUAGES, resolveLanguage } from '@/domain/language';

describe('resolveLanguage', () => {
  it.each([
    ['pt-PT', 'pt'],
    ['ar-EG', 'ar'],
    ['de-CH', 'de'],
    ['HR_ba', 'hr'],
  ])('maps the regional tag %s to %s', (languageTag, expected) => {
    expect(resolveLanguage([languageTag])).toBe(expected);
  });

  it('selects the first supported tag', () => {
    expect(resolveLanguage(['ja-JP', 'fr-CA', 'es'])).toBe('fr');
  });

  it('falls back to English when no tag is supported', () => {
    expect(resolveLanguage(['ja-JP', 'arn-CL'])).toBe('en');
  });
});

describe('getLanguageDirection', () => {
  it('is right-to-left for Arabic only', () => {
    expect(LANGUAGES.filter((language) => getLanguageDirection(language) === 'rtl')).toEqual(['ar']);
  });
});
