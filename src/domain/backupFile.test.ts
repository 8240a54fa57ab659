import fc from 'fast-check';

import { encodeText, FROZEN_BACKUP } from '../../test/backups';
import { parseBackup, serializeBackup } from './backupFile';

const frozen = JSON.parse(FROZEN_BACKUP);
const findRecord = (type) => frozen.records.find((record) => record.type === type);
const encodeRecords = (records) => encodeText(JSON.stringify({ ...frozen, records }));

function findProblem(bytes) {
  try {
    parseBackup(bytes);
    return null;
  } catch (error) {
    return error.problem;
  }
}

it.each([
  ['a byte order mark', `\uFEFF${FROZEN_BACKUP}`],
  ['CRLF line ends', FROZEN_BACKUP.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(frozen, null, '\t')],
  ['no indentation', JSON.stringify(frozen)],
])('reads the same records from a file with %s', (_, text) => {
  expect(parseBackup(encodeText(text)).records).toEqual(frozen.records);
});

it('keeps any text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', minLength: 1 }), (text) => {
      const backup = { createdAt: 1, records: [{ ...findRecord('note'), text }] };
      expect(parseBackup(encodeText(serializeBackup(backup)))).toEqual(backup);
    }),
  );
});

it('reports a file cut at any byte as malformed', () => {
  const bytes = encodeRecords([findRecord('reflection')]);

  const causes = Array.from(bytes, (_, length) => findProblem(bytes.slice(0, length))?.cause);

  expect(new Set(causes)).toEqual(new Set(['malformed']));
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
])('reports %s for %s', (cause, _, bytes) => {
  expect(findProblem(bytes)).toEqual({ cause });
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
  ['an unknown color', 'highlight', 'color', 'red'],
  ['a goal over the limit', 'settings', 'dailyGoal', 11],
  ['an impossible reminder time', 'settings', 'reminderTime', '24:00'],
  ['a reflection’s version without a date', 'textVersion', 'localDate', null],
])('names the record and field that has %s', (_, type, field, value) => {
  const bytes = encodeRecords([findRecord('milestone'), { ...findRecord(type), [field]: value }]);

  expect(findProblem(bytes)).toEqual({ cause: 'invalidRecord', recordNumber: 2, field });
});

it('refuses a repeated id', () => {
  const bytes = encodeRecords([findRecord('note'), findRecord('note')]);

  expect(findProblem(bytes)).toEqual({ cause: 'invalidRecord', recordNumber: 2, field: 'id' });
});

it('counts text length in code points', () => {
  expect(findProblem(encodeRecords([{ ...findRecord('note'), text: '🙏'.repeat(5000) }]))).toBeNull();
});
