import { getDayOfYear } from 'date-fns/getDayOfYear';

import dailyEntries from '@/data/dailyEntries.json';

import type { Language } from './language';
import { type LocalDate, parseLocalDate } from './localDate';
import type { VerseRef } from './scripture';

export interface DailyEntry extends VerseRef {
  dayIndex: number;
  question: Partial<Record<Language, string>> & { en: string };
}

export const DAILY_ENTRIES: readonly DailyEntry[] = dailyEntries;

const ENTRY_COUNT = 365;
/** Half a year away, so that a substitute is never a neighboring day's own verse. */
const MISSING_BOOK_OFFSET = 182;

export function getDayIndex(localDate: LocalDate): number {
  return (getDayOfYear(parseLocalDate(localDate)) - 1) % ENTRY_COUNT;
}

/** Yields the entries to try for a date, in order, until an edition has one's verse. */
export function* iterateCandidateEntries(
  localDate: LocalDate,
  hasBook: (bookId: string) => boolean,
): Generator<DailyEntry> {
  const dayIndex = getDayIndex(localDate);
  const firstIndex = hasBook(DAILY_ENTRIES[dayIndex]!.bookId) ? dayIndex : dayIndex + MISSING_BOOK_OFFSET;
  for (let offset = 0; offset < ENTRY_COUNT; offset += 1) {
    yield DAILY_ENTRIES[(firstIndex + offset) % ENTRY_COUNT]!;
  }
}

export function getQuestion(entry: DailyEntry, language: Language): string {
  return entry.question[language] ?? entry.question.en;
}
