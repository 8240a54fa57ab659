import { Q } from '@nozbe/watermelondb';

import type { Transaction } from '@/database/Transaction';
import type { Draft } from '@/domain/draft';
import type { TextVersion } from '@/domain/records';
import {
  describeTextVersion,
  findTextProblem,
  getRecordText,
  isTextRecord,
  type TextRecord,
} from '@/domain/text';
import { getTextSubject, type TextSubject } from '@/domain/textSubject';

import type { Services } from '../Services';
import { getDraftKey } from './drafts';

/** Returns the record whether it is live or deleted, and null when it is purged or absent. */
export async function findTextRecord(
  { store }: Services,
  type: TextRecord['type'],
  id: string,
): Promise<TextRecord | null> {
  const record = (await store.records.findStored(type, id))?.record;
  return record && isTextRecord(record) ? record : null;
}

/** The text of a live record becomes an "Other version"; that of a deleted one stays in Recently deleted. */
async function retainText(transaction: Transaction, record: TextRecord): Promise<void> {
  const { id, content } = describeTextVersion(record);
  await transaction.saveRecord('textVersion', id, content, { isDeleted: record.deletedAt !== null });
}

async function putText(
  transaction: Transaction,
  { recordId, subject, text }: { recordId: string; subject: TextSubject; text: string },
  createdAt: number,
): Promise<void> {
  if (subject.type === 'note')
    await transaction.saveRecord('note', recordId, { ...subject, text, createdAt });
  else await transaction.saveRecord('reflection', recordId, { ...subject, answer: text, createdAt });
}

/** A delete also advances `updatedAt`, so it counts as a change. */
function hasChangedSince(record: TextRecord, { base }: Draft): boolean {
  return record.updatedAt !== base?.updatedAt || getRecordText(record) !== base.text;
}

/** Stores the draft as its record and removes it, in one transaction. `isNew` means that no record was live. */
export async function saveDraft(services: Services, draft: Draft): Promise<{ isNew: boolean }> {
  const problem = findTextProblem(draft.text);
  if (problem) throw new RangeError(`The text of draft ${draft.id} is invalid: ${problem}`);
  const text = draft.text.trim();

  return services.store.transact(async (transaction) => {
    transaction.deleteDocument(getDraftKey(draft.id));
    const previous = await findTextRecord(services, draft.subject.type, draft.recordId);
    const isLive = previous?.deletedAt === null;
    const isSameText = previous !== null && getRecordText(previous) === text;
    if (isLive && isSameText) return { isNew: false };

    if (previous && !isSameText && hasChangedSince(previous, draft)) await retainText(transaction, previous);
    await putText(transaction, { ...draft, text }, isLive ? previous.createdAt : transaction.now);
    return { isNew: !isLive };
  });
}

/** Makes `version` the live text of its record, and retains the text that it replaces. */
export async function promoteVersion(
  services: Services,
  transaction: Transaction,
  version: TextVersion,
): Promise<void> {
  const previous = await findTextRecord(services, version.recordType, version.recordId);
  if (previous && getRecordText(previous) !== version.text) await retainText(transaction, previous);
  await putText(
    transaction,
    { ...version, subject: getTextSubject(version) },
    previous?.createdAt ?? version.createdAt,
  );
  await transaction.deleteRecord('textVersion', version.id);
}

export function keepVersion(services: Services, version: TextVersion): Promise<void> {
  return services.store.transact((transaction) => promoteVersion(services, transaction, version));
}

/** Returns the live versions of `records`, newest first, without any that repeats its record's text. */
export async function listOtherVersions(
  { store }: Services,
  records: readonly TextRecord[],
): Promise<TextVersion[]> {
  const textsById = new Map(records.map((record) => [record.id, getRecordText(record)]));
  const versions = await store.records.listLive(
    'textVersion',
    Q.where('record_id', Q.oneOf([...textsById.keys()])),
    Q.sortBy('created_at', Q.desc),
  );
  return versions.filter(({ recordId, text }) => text !== textsById.get(recordId));
}
