import { PAGE_SIZE } from '@/constants/limits';
import { type ActivityRecord, listActivityRecords } from '@/database/libraryQueries';
import { type LocalDate, toLocalDate } from '@/domain/localDate';
import type { Page } from '@/domain/page';
import { isReadOfChapter } from '@/domain/readChapters';
import type { ChapterRead } from '@/domain/records';
import type { Anchor } from '@/domain/scripture';

import type { ActiveEdition } from './activeEdition';
import { type Located, locateAnchors } from './passages';
import type { Services } from './Services';

export interface ActivityEntry {
  record: ActivityRecord;
  localDate: LocalDate;
  timestamp: number;
  /** Printed numbers. */
  reference: Located<unknown>['reference'];
  /** What the entry opens: canonical numbers, or the printed ones of `editionId`. */
  target: Anchor & { editionId?: string };
}

export interface ActivityDay {
  localDate: LocalDate;
  /** Newest first. */
  entries: ActivityEntry[];
}

function getActivityDate(record: ActivityRecord): LocalDate {
  return record.type === 'note' ? toLocalDate(record.createdAt) : record.localDate;
}

function getCanonicalAnchor(record: ActivityRecord): Anchor {
  return record.type === 'chapterRead'
    ? { bookId: record.bookId, chapter: record.firstChapter, verse: null }
    : { bookId: record.bookId, chapter: record.chapter, verse: record.verse };
}

/** Returns the first chapter of the active edition that `read` covers. */
function findReadChapter({ edition, outline }: ActiveEdition, read: ChapterRead): Anchor | undefined {
  const printed = outline.books
    .get(read.bookId)
    ?.find((chapter) => isReadOfChapter(read, edition.id, chapter));
  return printed && { bookId: printed.bookId, chapter: printed.chapter, verse: null };
}

async function createEntries(
  services: Services,
  active: ActiveEdition,
  records: ActivityRecord[],
): Promise<ActivityEntry[]> {
  const anchors = records.map((record) => ({ ...getCanonicalAnchor(record), record }));
  const locatedAnchors = await locateAnchors(services, active.installedEditions, anchors);
  return locatedAnchors.map(({ item: { record, ...anchor }, reference }) => {
    const readChapter = record.type === 'chapterRead' ? findReadChapter(active, record) : undefined;
    return {
      record,
      localDate: getActivityDate(record),
      timestamp: record.type === 'chapterRead' ? record.readAt : record.createdAt,
      reference: readChapter ?? reference,
      target: readChapter ? { ...readChapter, editionId: active.edition.id } : anchor,
    };
  });
}

/** Returns whole days before `endDate`, newest first, until they hold a page of entries. */
export async function listActivityDays(
  services: Services,
  active: ActiveEdition,
  endDate: LocalDate | null,
): Promise<Page<ActivityDay, LocalDate>> {
  const { records } = services.store;
  const newestRecords = await listActivityRecords(records, { endDate, limitPerType: PAGE_SIZE });
  const firstDate = newestRecords.map(getActivityDate).sort().at(-PAGE_SIZE);
  // The limit can cut the oldest day of the page, so the page's days are read again without it.
  const pageRecords = firstDate ? await listActivityRecords(records, { firstDate, endDate }) : newestRecords;
  const entries = await createEntries(services, active, pageRecords);
  entries.sort((first, second) => second.timestamp - first.timestamp);
  const dates = [...new Set(entries.map(({ localDate }) => localDate))].sort().reverse();
  return {
    items: dates.map((date) => ({
      localDate: date,
      entries: entries.filter((entry) => entry.localDate === date),
    })),
    nextCursor: firstDate ?? null,
  };
}
