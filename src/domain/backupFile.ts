import * as v from 'valibot';

import { type ContentRecord, createKeyedId } from './records';
import { ContentRecordSchema, TimestampSchema } from './recordSchema';

export const MAX_BACKUP_BYTES = 100_000_000;

const BACKUP_FORMAT = 'daily-bible-journal-backup';
const BACKUP_VERSION = 1;
const MAX_ASCII_BYTE = 0x7f;

export interface Backup {
  createdAt: number;
  records: ContentRecord[];
}

export type BackupProblem =
  | { cause: 'tooLarge' | 'wrongEncoding' | 'malformed' | 'otherApp' | 'newerVersion' }
  /** `recordNumber` starts at 1. */
  | { cause: 'invalidRecord'; recordNumber: number; field: string };

export class BackupError extends Error {
  constructor(readonly problem: BackupProblem) {
    super(`The backup cannot be restored: ${JSON.stringify(problem)}`);
  }
}

const FormatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const NewerVersionSchema = v.object({ version: v.pipe(v.number(), v.gtValue(BACKUP_VERSION)) });
const EnvelopeSchema = v.object({
  version: v.literal(BACKUP_VERSION),
  createdAt: TimestampSchema,
  records: v.array(v.unknown()),
});

export function serializeBackup(backup: Backup): string {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...backup });
}

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    // JSON ends in ASCII, so any other last byte means that the file was cut inside a character.
    throw new BackupError({ cause: bytes.at(-1)! > MAX_ASCII_BYTE ? 'malformed' : 'wrongEncoding' });
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({ cause: 'malformed' });
  }
}

function findInconsistentField(record: ContentRecord): string | undefined {
  // Any other id would give the date a second reflection.
  if (record.type === 'reflection' && record.id !== createKeyedId('reflection', record.localDate))
    return 'localDate';
  if (record.type === 'textVersion' && record.recordType === 'reflection') {
    return (['verse', 'localDate', 'question'] as const).find((field) => record[field] === null);
  }
  return undefined;
}

function parseRecords(values: readonly unknown[]): ContentRecord[] {
  const ids = new Set<string>();
  return values.map((value, index) => {
    const createError = (field: string): BackupError =>
      new BackupError({ cause: 'invalidRecord', recordNumber: index + 1, field });
    const result = v.safeParse(ContentRecordSchema, value, { abortEarly: true });
    if (!result.success) throw createError(v.getDotPath(result.issues[0]) ?? 'type');
    const record = result.output;
    const field = ids.has(record.id) ? 'id' : findInconsistentField(record);
    if (field) throw createError(field);
    ids.add(record.id);
    return record;
  });
}

/** Validates the whole file. Throws a BackupError with the first problem. */
export function parseBackup(bytes: Uint8Array): Backup {
  const json = parseJson(decodeText(bytes));
  if (!v.is(FormatSchema, json)) throw new BackupError({ cause: 'otherApp' });
  if (v.is(NewerVersionSchema, json)) throw new BackupError({ cause: 'newerVersion' });
  if (!v.is(EnvelopeSchema, json)) throw new BackupError({ cause: 'malformed' });
  return { createdAt: json.createdAt, records: parseRecords(json.records) };
}
