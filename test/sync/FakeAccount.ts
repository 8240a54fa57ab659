import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { millisecondsInDay } from 'date-fns/constants';
import * as v from 'valibot';

import { RETENTION_DAYS } from '@/constants/limits';
import { ContentRecordSchema } from '@/domain/recordSchema';

const MAX_PAGE_RECORDS = 500;

function toStoredRecord({ record, sequence, deviceId }) {
  return { ...record, sequence, deviceId };
}

/** The records of one account in the fake server. */
export class FakeAccount {
  userId = randomUUID();
  sequence = 0;
  /** In sequence order. */
  private versionsById = new Map();

  constructor(readonly email) {}

  listRecords() {
    return [...this.versionsById.values()].map(({ record }) => record);
  }

  storeRecord({ baseSequence = 0, ...record }, deviceId, now) {
    const { id } = record;
    if (record.type !== 'purged' && !v.is(ContentRecordSchema, record))
      return { id, status: 'invalid', reason: 'record: invalid' };
    const stored = this.versionsById.get(id);
    if (stored) {
      if (isDeepStrictEqual(stored.record, record))
        return { id, status: 'accepted', sequence: stored.sequence };
      const isOwnNewerEdit = stored.deviceId === deviceId && record.updatedAt > stored.record.updatedAt;
      if (baseSequence !== stored.sequence && !isOwnNewerEdit)
        return { id, status: 'stale', storedRecord: toStoredRecord(stored) };
    }
    this.sequence += 1;
    this.versionsById.delete(id);
    this.versionsById.set(id, { record, sequence: this.sequence, deviceId, receivedAt: now });
    return { id, status: 'accepted', sequence: this.sequence };
  }

  loadPage(since) {
    const versions = [...this.versionsById.values()].filter(({ sequence }) => sequence > since);
    const records = versions.slice(0, MAX_PAGE_RECORDS).map(toStoredRecord);
    return {
      records,
      nextCursor: records.at(-1)?.sequence ?? since,
      hasMore: versions.length > records.length,
    };
  }

  purgeDeletedRecords(now) {
    for (const version of this.versionsById.values()) {
      const { type, id, updatedAt, deletedAt } = version.record;
      const isExpired = now - version.receivedAt >= RETENTION_DAYS * millisecondsInDay;
      if (deletedAt !== null && type !== 'purged' && isExpired)
        version.record = { type: 'purged', recordType: type, id, updatedAt, deletedAt };
    }
  }
}
