export const LANGUAGES = ['en', 'hr', 'ar', 'pt', 'fr', 'de', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];
export type Direction = 'ltr' | 'rtl';

/** Endonyms, so that readers find their language under any interface language. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  hr: 'Hrvatski',
  ar: 'العربية',
  pt: 'Português',
  fr: 'Français',
  de: 'Deutsch',
  es: 'Español',
};

export const DEFAULT_EDITION_IDS: Record<Language, string> = {
  en: 'en-kjv',
  hr: 'hr-kok',
  ar: 'ar-svd',
  pt: 'pt-blivre',
  fr: 'fr-lsg1910',
  de: 'de-luther1912',
  es: 'es-rv1909',
};

export function getLanguageDirection(language: Language): Direction {
  return language === 'ar' ? 'rtl' : 'ltr';
}

/** Returns the language of the first supported BCP 47 tag in `languageTags`, or English. */
export function resolveLanguage(languageTags: string[]): Language {
  for (const languageTag of languageTags) {
    const [primarySubtag] = languageTag.toLowerCase().split(/[-_]/);
    const language = LANGUAGES.find((candidate) => candidate === primarySubtag);
    if (language) return language;
  }
  return 'en';
}
