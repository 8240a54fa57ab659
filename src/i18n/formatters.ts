import { type LocalDate, parseLocalDate } from '@/domain/localDate';
import type { ChapterRef } from '@/domain/scripture';

import type { Locale } from './locale';
import { formatChapters, formatReference, formatVerses, type Reference } from './references';

const DATE_STYLES = {
  full: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  dayMonthYear: { day: 'numeric', month: 'short', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  time: { hour: 'numeric', minute: '2-digit' },
  dateTime: { day: 'numeric', month: 'short', hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

const BYTES_PER_MEGABYTE = 1_000_000;

export interface Formatters extends Locale {
  formatNumber: (value: number) => string;
  /** `percent` runs from 0 to 100. */
  formatPercent: (percent: number, maxFractionDigits?: 0 | 1) => string;
  /** The number alone; the unit is the translation `app.megabytes`. */
  formatMegabytes: (sizeBytes: number) => string;
  formatDate: (localDate: LocalDate, style: DateStyle) => string;
  formatTimestamp: (timestamp: number, style: DateStyle) => string;
  formatReference: (reference: Reference) => string;
  formatVerses: (chapter: ChapterRef, verses: readonly number[]) => string;
  formatChapters: (bookId: string, chapters: readonly number[]) => string;
}

/** Intl formatters are slow to construct, so each is made on first use and kept. */
function memoize<Key, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const values = new Map<Key, Value>();
  return (key) => values.get(key) ?? values.set(key, create(key)).get(key)!;
}

const ARABIC_NUMBER_CHARACTERS = '٠١٢٣٤٥٦٧٨٩٪٫٬';
const ASCII_NUMBER_CHARACTERS = '0123456789%.,';

/** Hermes on iOS ignores the numbering system of a locale tag. */
function convertNumbersToAscii(text: string): string {
  return text.replace(/[\u0660-\u066c]/g, (character) =>
    ASCII_NUMBER_CHARACTERS.charAt(ARABIC_NUMBER_CHARACTERS.indexOf(character)),
  );
}

export function createFormatters(locale: Locale): Formatters {
  const { language, tag } = locale;
  let numberFormat: Intl.NumberFormat | undefined;
  const getPercentFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(tag, { style: 'percent', maximumFractionDigits }),
  );
  const getDateFormat = memoize(
    (style: DateStyle) => new Intl.DateTimeFormat(tag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  // A kept formatter would stay in the time zone that it was made in, so it is given the wall-clock time as UTC.
  const formatWallClock = (date: Date, style: DateStyle): string =>
    convertNumbersToAscii(getDateFormat(style).format(date.getTime() - date.getTimezoneOffset() * 60_000));
  function formatNumber(value: number): string {
    numberFormat ??= new Intl.NumberFormat(tag, { maximumFractionDigits: 1 });
    return convertNumbersToAscii(numberFormat.format(value));
  }

  return {
    ...locale,
    formatNumber,
    formatPercent: (percent, maxFractionDigits = 1) =>
      convertNumbersToAscii(getPercentFormat(maxFractionDigits).format(percent / 100)),
    formatMegabytes: (sizeBytes) => formatNumber(sizeBytes / BYTES_PER_MEGABYTE),
    formatDate: (localDate, style) => formatWallClock(parseLocalDate(localDate), style),
    formatTimestamp: (timestamp, style) => formatWallClock(new Date(timestamp), style),
    formatReference: (reference) => formatReference(reference, language),
    formatVerses: (chapter, verses) => formatVerses(chapter, verses, language),
    formatChapters: (bookId, chapters) => formatChapters(bookId, chapters, language),
  };
}
