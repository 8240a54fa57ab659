import type { Language } from '@/domain/language';

import type en from './locales/en.json';

/** Metro evaluates every default import at once, and `require` only the language that is used. */
export const TRANSLATION_LOADERS: Record<Language, () => typeof en> = {
  en: () => require('./locales/en.json'),
  hr: () => require('./locales/hr.json'),
  ar: () => require('./locales/ar.json'),
  pt: () => require('./locales/pt.json'),
  fr: () => require('./locales/fr.json'),
  de: () => require('./locales/de.json'),
  es: () => require('./locales/es.json'),
};
