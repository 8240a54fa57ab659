import * as v from 'valibot';

import { type ContentRecord, createKeyedId } from './records';
import { ContentRecordSchema, TimestampSchema } from './recordSchema';

export const MAX_BACKUP_BYTES = 100_000_000;

const BACKUP_FORMAT = 'daily-bible-journal-backup';
const BACKUP_VERSION = 1;
const MAX_ASCII_BYTE = 0x7f;
const DECODE_CHUNK_BYTES = 100_000;
const VALIDATION_BATCH_SIZE = 250;

type YieldControl = () => Promise<void>;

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

/** Decodes in chunks, because on a phone TextDecoder is implemented in JavaScript. */
async function decodeText(bytes: Uint8Array, yieldControl: YieldControl): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const chunks: string[] = [];
  for (let start = 0; start < bytes.length; start += DECODE_CHUNK_BYTES) {
    const end = start + DECODE_CHUNK_BYTES;
    try {
      chunks.push(decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }));
    } catch {
      // JSON ends in ASCII, so any other last byte means that the file was cut inside a character.
      throw new BackupError({ cause: bytes.at(-1)! > MAX_ASCII_BYTE ? 'malformed' : 'wrongEncoding' });
    }
    await yieldControl();
  }
  return chunks.join('');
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

async function parseRecords(
  values: readonly unknown[],
  yieldControl: YieldControl,
): Promise<ContentRecord[]> {
  const recordsById = new Map<string, ContentRecord>();
  for (const value of values) {
    const recordNumber = recordsById.size + 1;
    const result = v.safeParse(ContentRecordSchema, value, { abortEarly: true });
    if (!result.success) {
      const field = v.getDotPath(result.issues[0]) ?? 'type';
      throw new BackupError({ cause: 'invalidRecord', recordNumber, field });
    }
    const record = result.output;
    const field = recordsById.has(record.id) ? 'id' : findInconsistentField(record);
    if (field) throw new BackupError({ cause: 'invalidRecord', recordNumber, field });
    recordsById.set(record.id, record);
    if (recordNumber % VALIDATION_BATCH_SIZE === 0) await yieldControl();
  }
  return [...recordsById.values()];
}

/** Validates the whole file, awaiting `yieldControl` between steps. Rejects with the first BackupError. */
export async function parseBackup(bytes: Uint8Array, yieldControl: YieldControl): Promise<Backup> {
  const json = parseJson(await decodeText(bytes, yieldControl));
  if (!v.is(FormatSchema, json)) throw new BackupError({ cause: 'otherApp' });
  if (v.is(NewerVersionSchema, json)) throw new BackupError({ cause: 'newerVersion' });
  if (!v.is(EnvelopeSchema, json)) throw new BackupError({ cause: 'malformed' });
  return { createdAt: json.createdAt, records: await parseRecords(json.records, yieldControl) };
}
