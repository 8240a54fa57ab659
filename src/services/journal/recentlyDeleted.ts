import { Q } from '@nozbe/watermelondb';
import { millisecondsInDay } from 'date-fns/constants';

import { RETENTION_DAYS } from '@/constants/limits';
import type { TextVersion } from '@/domain/records';
import { getRecordText, type TextRecord } from '@/domain/text';

import type { ActiveEdition } from '../activeEdition';
import { locateAnchors, type Located } from '../passages';
import type { Services } from '../Services';
import { findTextRecord, promoteVersion } from './textRecords';

export type RestorableRecord = TextRecord | TextVersion;

export interface DeletedItem extends Located<RestorableRecord> {
  /** Null for a live version without a live record, which does not expire. */
  daysLeft: number | null;
}

interface Candidate {
  record: RestorableRecord;
  deleteReceivedAt: number | null;
}

const RETENTION_MS = RETENTION_DAYS * millisecondsInDay;

async function listUnexpiredDeletes({ store }: Services, now: number): Promise<Candidate[]> {
  const isUnexpired = Q.where('delete_received_at', Q.gt(now - RETENTION_MS));
  const types = ['reflection', 'note', 'textVersion'] as const;
  const stored = await Promise.all(types.map((type) => store.records.listStored(type, isUnexpired)));
  // A purged record has no `deleteReceivedAt`, so each of these has its content.
  return stored
    .flat()
    .map(({ record, deleteReceivedAt }) => ({ record: record as RestorableRecord, deleteReceivedAt }));
}

/** A version is listed unless its record, live or among `deletes`, already leads to its text. */
async function shouldListVersion(
  services: Services,
  version: TextVersion,
  deletes: readonly Candidate[],
): Promise<boolean> {
  const parent = await findTextRecord(services, version.recordType, version.recordId);
  if (!parent) return true;
  const isSameText = getRecordText(parent) === version.text;
  if (parent.deletedAt === null) return version.deletedAt !== null && !isSameText;
  return !(isSameText && deletes.some(({ record }) => record.id === parent.id));
}

function countDaysLeft(deleteReceivedAt: number, now: number): number {
  return Math.min(RETENTION_DAYS, Math.ceil((deleteReceivedAt + RETENTION_MS - now) / millisecondsInDay));
}

/** Returns the texts that can be restored, most recently deleted first. */
export async function listDeletedItems(
  services: Services,
  { installedEditions }: ActiveEdition,
): Promise<DeletedItem[]> {
  const now = services.platform.clock.now();
  const deletes = await listUnexpiredDeletes(services, now);
  const liveVersions = await services.store.records.listLive('textVersion');

  const listed: Candidate[] = [];
  for (const candidate of [
    ...deletes,
    ...liveVersions.map((record) => ({ record, deleteReceivedAt: null })),
  ]) {
    const { record } = candidate;
    if (record.type !== 'textVersion' || (await shouldListVersion(services, record, deletes))) {
      listed.push(candidate);
    }
  }
  listed.sort((first, second) => (second.deleteReceivedAt ?? 0) - (first.deleteReceivedAt ?? 0));

  const records = listed.map(({ record }) => record);
  const located = await locateAnchors(services, installedEditions, records);
  return listed.map(({ deleteReceivedAt }, index) => ({
    ...located[index]!,
    daysLeft: deleteReceivedAt === null ? null : countDaysLeft(deleteReceivedAt, now),
  }));
}

/** Returns where the text is now: the record itself, or an "Other version" of a record that was already live. */
export function restoreItem(services: Services, item: RestorableRecord): Promise<'record' | 'otherVersion'> {
  const { store } = services;
  return store.transact(async (transaction) => {
    if (item.type !== 'textVersion') {
      await transaction.restoreRecord(item.type, item.id);
      return 'record';
    }
    if (await store.records.findLive(item.recordType, item.recordId)) {
      await transaction.restoreRecord('textVersion', item.id);
      return 'otherVersion';
    }
    await promoteVersion(services, transaction, item);
    return 'record';
  });
}
