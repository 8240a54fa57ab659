import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { encodeText, FROZEN_BACKUP } from '../../test/backups';
import { parseBackup, serializeBackup } from './backupFile';

const frozen = JSON.parse(FROZEN_BACKUP);
const findRecord = (type) => frozen.records.find((record) => record.type === type);
const encodeRecords = (records) => encodeText(JSON.stringify({ ...frozen, records }));

const parseBytes = (bytes) => parseBackup(bytes, async () => undefined);
const createNotes = (count, fields = {}) =>
  Array.from({ length: count }, () => ({ ...findRecord('note'), id: randomUUID(), ...fields }));

const findProblem = (bytes) =>
  parseBytes(bytes).then(
    () => null,
    (error) => error.problem,
  );

it.each([
  ['a byte order mark', `\uFEFF${FROZEN_BACKUP}`],
  ['CRLF line ends', FROZEN_BACKUP.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(frozen, null, '\t')],
  ['no indentation', JSON.stringify(frozen)],
])('reads the same records from a file with %s', async (_, text) => {
  expect((await parseBytes(encodeText(text))).records).toEqual(frozen.records);
});

it('keeps any text', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary', minLength: 1 }), async (text) => {
      const backup = { createdAt: 1, records: [{ ...findRecord('note'), text }] };
      expect(await parseBytes(encodeText(serializeBackup(backup)))).toEqual(backup);
    }),
  );
});

it('reports a file cut at any byte as malformed', async () => {
  const bytes = encodeRecords([findRecord('reflection')]);

  const problems = await Promise.all(Array.from(bytes, (_, length) => findProblem(bytes.slice(0, length))));

  expect(new Set(problems.map((problem) => problem?.cause))).toEqual(new Set(['malformed']));
});

it.each([
  ['otherApp', 'the JSON of another app', encodeText('{"version":1,"records":[]}')],
  ['otherApp', 'a JSON array', encodeText('[]')],
  ['otherApp', 'JSON null', encodeText('null')],
  ['malformed', 'plain text', encodeText('Daily Bible Journal\n3 reflections')],
  ['malformed', 'a backup without records', encodeText(JSON.stringify({ ...frozen, records: undefined }))],
  ['newerVersion', 'version 2', encodeText(JSON.stringify({ format: frozen.format, version: 2 }))],
  ['wrongEncoding', 'UTF-16', new Uint8Array(Buffer.from(`\uFEFF${FROZEN_BACKUP}`, 'utf16le'))],
  ['wrongEncoding', 'Latin-1', new Uint8Array(Buffer.from(FROZEN_BACKUP, 'latin1'))],
])('reports %s for %s', async (cause, _, bytes) => {
  expect(await findProblem(bytes)).toEqual({ cause });
});

it.each([
  ['a date that does not exist', 'chapterRead', 'localDate', '2027-02-29'],
  ['a date that its id does not derive from', 'reflection', 'localDate', '2026-03-10'],
  ['empty text', 'note', 'text', ''],
  ['5,001 characters', 'note', 'text', 'a'.repeat(5001)],
  ['a lone surrogate', 'note', 'text', 'a\uD83D'],
  ['a missing field', 'note', 'verse', undefined],
  ['an unknown field', 'note', 'sequence', 1],
  ['an unknown type', 'note', 'type', 'prayer'],
  ['a number as text', 'favorite', 'chapter', '3'],
  ['a time that cannot be displayed', 'favorite', 'createdAt', Number.MAX_SAFE_INTEGER],
  ['a time in seconds', 'favorite', 'createdAt', 1_773_041_400],
  ['an unknown color', 'highlight', 'color', 'red'],
  ['a goal over the limit', 'settings', 'dailyGoal', 11],
  ['an impossible reminder time', 'settings', 'reminderTime', '24:00'],
  ['a reflection’s version without a date', 'textVersion', 'localDate', null],
])('names the record and field that has %s', async (_, type, field, value) => {
  const bytes = encodeRecords([findRecord('milestone'), { ...findRecord(type), [field]: value }]);

  expect(await findProblem(bytes)).toEqual({ cause: 'invalidRecord', recordNumber: 2, field });
});

it('refuses a repeated id', async () => {
  const bytes = encodeRecords([findRecord('note'), findRecord('note')]);

  expect(await findProblem(bytes)).toEqual({ cause: 'invalidRecord', recordNumber: 2, field: 'id' });
});

it('counts text length in code points', async () => {
  expect(await findProblem(encodeRecords([{ ...findRecord('note'), text: '🙏'.repeat(5000) }]))).toBeNull();
});

it('accepts the time of a phone whose clock was reset', async () => {
  expect(await findProblem(encodeRecords(createNotes(1, { createdAt: 60_000 })))).toBeNull();
});

it('keeps the characters that cross a decoding chunk', async () => {
  const records = createNotes(50, { text: 'a🙏س'.repeat(1600) });

  expect((await parseBytes(encodeRecords(records))).records).toEqual(records);
});

it('yields control at least once for each 250 records', async () => {
  const yieldControl = jest.fn(async () => undefined);

  await parseBackup(encodeRecords(createNotes(2500)), yieldControl);

  expect(yieldControl.mock.calls.length).toBeGreaterThan(10);
});
