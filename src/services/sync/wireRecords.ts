import type { StoredRecord } from '@/database/recordRows';
import { RECORD_TYPES } from '@/database/recordTables';
import type { RecordVersion } from '@/domain/mergeRecords';
import { getRecordType, type SyncRecord } from '@/domain/records';

import type { ApiSchemas } from '../api/client';

export type PushedRecord = ApiSchemas['PushRequest']['records'][number];

export interface RemoteVersion extends RecordVersion {
  sequence: number;
}

// These two functions have no cast, so the compiler checks the domain's types against the API's in both
// directions. A field or a record type that only one side has fails one of them.

export function toPushedRecord({ record, baseSequence }: StoredRecord): PushedRecord {
  return { ...record, baseSequence };
}

export function toRemoteVersion({
  sequence,
  deviceId,
  ...fields
}: ApiSchemas['StoredRecord']): RemoteVersion {
  const record: SyncRecord = fields;
  return { record, sequence, deviceId };
}

/** A newer version of the app can store a record type that this one has no table for. */
export function hasKnownType({ record }: RemoteVersion): boolean {
  return RECORD_TYPES.includes(getRecordType(record));
}
