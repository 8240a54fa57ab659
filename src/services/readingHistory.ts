import { whereDateBetween } from '@/database/queries';
import { addLocalDays, listLocalDates, type LocalDate } from '@/domain/localDate';
import { countDistinctChapters } from '@/domain/readChapters';

import type { ActiveEdition } from './activeEdition';
import type { Services } from './Services';

const HISTORY_DAY_COUNT = 30;

export interface ReadingDay {
  localDate: LocalDate;
  /** Distinct chapters. */
  chapterCount: number;
}

/** Returns the 30 dates that end with `today`, oldest first. */
export async function listReadingDays(
  { store }: Services,
  { edition, outline }: ActiveEdition,
  today: LocalDate,
): Promise<ReadingDay[]> {
  const firstDate = addLocalDays(today, 1 - HISTORY_DAY_COUNT);
  const reads = await store.records.listLive('chapterRead', whereDateBetween(firstDate, today));
  return listLocalDates(firstDate, HISTORY_DAY_COUNT).map((localDate) => {
    const dayReads = reads.filter((read) => read.localDate === localDate);
    return { localDate, chapterCount: countDistinctChapters(edition.id, outline, dayReads) };
  });
}
