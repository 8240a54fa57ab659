import type { Day } from 'date-fns';

import type { Language } from '@/domain/language';

export interface Locale {
  language: Language;
  /** A BCP 47 tag for Intl. */
  tag: string;
  firstWeekday: Day;
}

const DEFAULT_REGIONS: Record<Language, { region: string; firstWeekday: Day }> = {
  en: { region: 'US', firstWeekday: 0 },
  hr: { region: 'HR', firstWeekday: 1 },
  ar: { region: 'EG', firstWeekday: 6 },
  pt: { region: 'BR', firstWeekday: 0 },
  fr: { region: 'FR', firstWeekday: 1 },
  de: { region: 'DE', firstWeekday: 1 },
  es: { region: 'ES', firstWeekday: 1 },
};

/** Journal dates are Gregorian and verse numbers use ASCII digits, so every other date and number does too. */
const UNICODE_EXTENSION = 'u-ca-gregory-nu-latn';

/** Uses the device's region and week when the device is set to `language`, and the language's usual ones otherwise. */
export function resolveLocale(
  language: Language,
  deviceTags: readonly string[],
  deviceFirstWeekday: number | null,
): Locale {
  const defaults = DEFAULT_REGIONS[language];
  const deviceTag = deviceTags.find((tag) => tag.split('-')[0] === language);
  const region = deviceTag?.match(/-([A-Z]{2}|\d{3})(-|$)/)?.[1] ?? defaults.region;
  const firstWeekday =
    deviceTag && deviceFirstWeekday !== null ? (deviceFirstWeekday as Day) : defaults.firstWeekday;
  return { language, tag: `${language}-${region}-${UNICODE_EXTENSION}`, firstWeekday };
}
