import type { Language } from '@/domain/language';

import ar from './locales/ar.json';
import de from './locales/de.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import hr from './locales/hr.json';
import pt from './locales/pt.json';

/** With Metro's inline requires, a language's file is evaluated only when its function is called. */
export const TRANSLATION_LOADERS: Record<Language, () => typeof en> = {
  en: () => en,
  hr: () => hr,
  ar: () => ar,
  pt: () => pt,
  fr: () => fr,
  de: () => de,
  es: () => es,
};
