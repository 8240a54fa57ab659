import './pluralRules';

import { createInstance, type i18n as I18n } from 'i18next';

import type { Formatters } from './formatters';
import { TRANSLATION_LOADERS } from './translations';

export function createI18n({ language, formatNumber }: Formatters): I18n {
  const i18n = createInstance();
  void i18n.init({
    lng: language,
    fallbackLng: false,
    resources: { [language]: { translation: TRANSLATION_LOADERS[language]() } },
    initAsync: false,
    // React renders text as text. Escaping would corrupt apostrophes and quotes.
    interpolation: { escapeValue: false },
  });
  i18n.services.formatter?.add('number', formatNumber);
  return i18n;
}
