import { Q } from '@nozbe/watermelondb';

import type { LocalDate } from '@/domain/localDate';
import { calculatePercent, countDistinctChapters, findReadChapters } from '@/domain/readChapters';
import { calculateStreaks, type Streaks } from '@/domain/streak';

import type { ActiveEdition } from './activeEdition';
import type { Services } from './Services';

export interface JournalStatistics extends Streaks {
  reflectionCount: number;
  hasReflectionToday: boolean;
}

export async function getJournalStatistics(
  { store }: Services,
  today: LocalDate,
): Promise<JournalStatistics> {
  const dates = await store.reflectionDates.listValues();
  return {
    ...calculateStreaks(dates, today),
    reflectionCount: dates.length,
    hasReflectionToday: dates.includes(today),
  };
}

export interface ReadingProgress {
  /** The `toChapterKey` of each printed chapter that is read. */
  readChapterKeys: ReadonlySet<string>;
  percentRead: number;
}

export async function getReadingProgress(
  { store }: Services,
  { edition, outline }: ActiveEdition,
): Promise<ReadingProgress> {
  const readChapterKeys = findReadChapters(edition.id, outline, await store.chapterReads.listValues());
  return { readChapterKeys, percentRead: calculatePercent(readChapterKeys.size, outline.chapters.length) };
}

export async function countChaptersReadOn(
  { store }: Services,
  { edition, outline }: ActiveEdition,
  localDate: LocalDate,
): Promise<number> {
  const reads = await store.records.listLive('chapterRead', Q.where('local_date', localDate));
  return countDistinctChapters(edition.id, outline, reads);
}
