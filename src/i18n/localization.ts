import type { TFunction } from 'i18next';

import type { Formatters } from './formatters';

/** What a service needs to produce text that is shown outside the app's screens. */
export interface Localization {
  t: TFunction;
  formatters: Formatters;
}
