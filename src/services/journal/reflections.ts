import { Q } from '@nozbe/watermelondb';

import { PAGE_SIZE } from '@/constants/limits';
import { whereDateBetween } from '@/database/queries';
import { getMonthEnd, getMonthStart, getYearStart } from '@/domain/calendar';
import type { LocalDate } from '@/domain/localDate';
import type { Page } from '@/domain/page';
import { createKeyedId, type Reflection } from '@/domain/records';

import type { ActiveEdition } from '../activeEdition';
import { locateAnchors, type Located } from '../passages';
import type { Services } from '../Services';
import { listOtherVersions } from './textRecords';

const NEWEST_FIRST = Q.sortBy('local_date', Q.desc);

export interface JournalEntry {
  reflection: Located<Reflection>;
  hasOtherVersion: boolean;
  /** The number of reflections in the month, on the month's newest entry only. */
  monthCount?: number;
}

export function getReflectionId(localDate: LocalDate): string {
  return createKeyedId('reflection', localDate);
}

function whereInMonth(localDate: LocalDate): Q.Clause {
  return whereDateBetween(getMonthStart(localDate), getMonthEnd(localDate));
}

async function listEntries(
  services: Services,
  { installedEditions }: ActiveEdition,
  ...clauses: Q.Clause[]
): Promise<JournalEntry[]> {
  const reflections = await services.store.records.listLive('reflection', NEWEST_FIRST, ...clauses);
  const [located, versions] = await Promise.all([
    locateAnchors(services, installedEditions, reflections),
    listOtherVersions(services, reflections),
  ]);
  return located.map((reflection) => ({
    reflection,
    hasOtherVersion: versions.some(({ recordId }) => recordId === reflection.item.id),
  }));
}

/** `cursor` is the date of the previous page's last entry. */
export async function getJournalPage(
  services: Services,
  active: ActiveEdition,
  cursor: LocalDate | null,
): Promise<Page<JournalEntry, LocalDate>> {
  const cursorClauses = cursor === null ? [] : [Q.where('local_date', Q.lt(cursor))];
  const entries = await listEntries(services, active, ...cursorClauses, Q.take(PAGE_SIZE));
  const dates = entries.map(({ reflection }) => reflection.item.localDate);
  const items = await Promise.all(
    entries.map(async (entry, index) => {
      const date = dates[index]!;
      const previousDate = dates[index - 1] ?? cursor;
      if (previousDate !== null && getMonthStart(previousDate) === getMonthStart(date)) return entry;
      return {
        ...entry,
        monthCount: await services.store.records.countLive('reflection', whereInMonth(date)),
      };
    }),
  );
  return { items, nextCursor: entries.length === PAGE_SIZE ? dates.at(-1)! : null };
}

export function listMonthEntries(
  services: Services,
  active: ActiveEdition,
  monthStart: LocalDate,
): Promise<JournalEntry[]> {
  return listEntries(services, active, whereInMonth(monthStart));
}

export async function findReflection(
  services: Services,
  { installedEditions }: ActiveEdition,
  localDate: LocalDate,
): Promise<Located<Reflection> | null> {
  const reflection = await services.store.records.findLive('reflection', getReflectionId(localDate));
  return reflection && (await locateAnchors(services, installedEditions, [reflection]))[0]!;
}

/** Returns the first and the last month among the reflections and `today`. */
export async function getJournalMonthRange(
  { store }: Services,
  today: LocalDate,
): Promise<{ firstMonth: LocalDate; lastMonth: LocalDate }> {
  const extremes = await Promise.all(
    [Q.asc, Q.desc].map((order) =>
      store.records.listLive('reflection', Q.sortBy('local_date', order), Q.take(1)),
    ),
  );
  const months = [today, ...extremes.flat().map(({ localDate }) => localDate)].map(getMonthStart).sort();
  return { firstMonth: months[0]!, lastMonth: months.at(-1)! };
}

/** Returns the reflections on the same verse from the years before that of `reflection`, newest first. */
export function listEarlierReflections({ store }: Services, reflection: Reflection): Promise<Reflection[]> {
  return store.records.listLive(
    'reflection',
    Q.where('book_id', reflection.bookId),
    Q.where('chapter', reflection.chapter),
    Q.where('verse', reflection.verse),
    Q.where('local_date', Q.lt(getYearStart(reflection.localDate))),
    NEWEST_FIRST,
  );
}
