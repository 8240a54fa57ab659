import { Q } from '@nozbe/watermelondb';
import { startOfDay } from 'date-fns/startOfDay';

import { type LocalDate, parseLocalDate } from '@/domain/localDate';
import type { ChapterRead, Note, Reflection } from '@/domain/records';

import type { RecordRepository } from './RecordRepository';

/** The last record of a page. The id orders the records that share a timestamp. */
export interface CreationCursor {
  createdAt: number;
  id: string;
}

/** Selects a page, newest first, through the index on `(created_at, id)`. */
export function selectPageAfter(cursor: CreationCursor | null, pageSize: number): Q.Clause[] {
  const order = [Q.sortBy('created_at', Q.desc), Q.sortBy('id', Q.desc), Q.take(pageSize)];
  if (!cursor) return order;
  return [
    Q.where('created_at', Q.lte(cursor.createdAt)),
    Q.or(Q.where('created_at', Q.lt(cursor.createdAt)), Q.where('id', Q.lt(cursor.id))),
    ...order,
  ];
}

export type ActivityRecord = ChapterRead | Reflection | Note;

interface ActivityRange {
  /** Included. */
  firstDate?: LocalDate;
  /** Excluded. Null leaves the range open. */
  endDate: LocalDate | null;
  /** Keeps only this many of the newest records of each type. */
  limitPerType?: number;
}

export async function listActivityRecords(
  records: RecordRepository,
  { firstDate, endDate, limitPerType }: ActivityRange,
): Promise<ActivityRecord[]> {
  const selectRange = (column: string, toValue: (date: LocalDate) => string | number): Q.Clause[] => [
    ...(firstDate ? [Q.where(column, Q.gte(toValue(firstDate)))] : []),
    ...(endDate ? [Q.where(column, Q.lt(toValue(endDate)))] : []),
    ...(limitPerType ? [Q.sortBy(column, Q.desc), Q.take(limitPerType)] : []),
  ];
  const byLocalDate = selectRange('local_date', (date) => date);
  const byCreationTime = selectRange('created_at', (date) => startOfDay(parseLocalDate(date)).getTime());
  const recordLists = await Promise.all([
    records.listLive('chapterRead', ...byLocalDate),
    records.listLive('reflection', ...byLocalDate),
    records.listLive('note', ...byCreationTime),
  ]);
  return recordLists.flat();
}
