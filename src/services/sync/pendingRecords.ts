import { Q } from '@nozbe/watermelondb';

import type { StoredRecord } from '@/database/recordRows';
import { RECORD_TYPES } from '@/database/recordTables';
import type { RecordType, SyncRecord } from '@/domain/records';

import type { Services } from '../Services';
import { toPushedRecord } from './wireRecords';

export const MAX_PUSH_RECORDS = 500;
/** A quarter of the server's limit, so that a push finishes within the timeout on a slow connection. */
export const MAX_PUSH_BYTES = 1_000_000;

/** TextVersions go first, so that the server never replaces a text before it holds the copy. */
const PUSH_ORDER: RecordType[] = ['textVersion', ...RECORD_TYPES.filter((type) => type !== 'textVersion')];

const NEEDS_PUSH = Q.where('needs_push', true);
const IS_WAITING = Q.and(NEEDS_PUSH, Q.where('push_error', null));
const IS_REFUSED = Q.and(NEEDS_PUSH, Q.where('push_error', Q.notEq(null)));

async function countRows({ store }: Services, clause: Q.Clause): Promise<number> {
  const counts = await Promise.all(RECORD_TYPES.map((type) => store.records.countStored(type, clause)));
  return counts.reduce((total, count) => total + count, 0);
}

/** Counts the records that the next run will push. */
export function countWaitingRecords(services: Services): Promise<number> {
  return countRows(services, IS_WAITING);
}

/** Counts the records whose only copy is on this device, refused ones included. */
export function countUnsyncedRecords(services: Services): Promise<number> {
  return countRows(services, NEEDS_PUSH);
}

async function listRows({ store }: Services, clause: Q.Clause, limit: number): Promise<StoredRecord[]> {
  const rows: StoredRecord[] = [];
  for (const type of PUSH_ORDER) {
    if (rows.length === limit) break;
    rows.push(...(await store.records.listStored(type, clause, Q.take(limit - rows.length))));
  }
  return rows;
}

export async function listRefusedRecords(services: Services, limit: number): Promise<SyncRecord[]> {
  return (await listRows(services, IS_REFUSED, limit)).map(({ record }) => record);
}

/** Returns the next rows to push. Only a batch of one row can exceed `MAX_PUSH_BYTES`. */
export async function listPushBatch(services: Services): Promise<StoredRecord[]> {
  const rows = await listRows(services, IS_WAITING, MAX_PUSH_RECORDS);
  const encoder = new TextEncoder();
  let byteCount = 0;
  const overflowIndex = rows.findIndex((row) => {
    byteCount += encoder.encode(`${JSON.stringify(toPushedRecord(row))},`).length;
    return byteCount > MAX_PUSH_BYTES;
  });
  return overflowIndex === -1 ? rows : rows.slice(0, Math.max(overflowIndex, 1));
}
