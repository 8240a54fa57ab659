import { type DailyEntry, iterateCandidateEntries } from '@/domain/dailyEntry';
import type { LocalDate } from '@/domain/localDate';
import type { InstalledEdition, Passage } from '@/domain/scripture';

import { resolvePassages } from './passages';
import type { Services } from './Services';

export interface DailyVerse {
  localDate: LocalDate;
  entry: DailyEntry;
  passage: Passage;
}

/** Returns the date's entry, or the next one whose verse `edition` has. */
export async function getDailyVerse(
  services: Services,
  edition: InstalledEdition,
  localDate: LocalDate,
): Promise<DailyVerse> {
  const { books } = await services.store.scripture.getOutline(edition);
  for (const entry of iterateCandidateEntries(localDate, (bookId) => books.has(bookId))) {
    if (!books.has(entry.bookId)) continue;
    const [passage] = await resolvePassages(services, edition, [entry]);
    if (passage) return { localDate, entry, passage };
  }
  throw new Error(`Edition ${edition.id} has none of the daily verses`);
}
