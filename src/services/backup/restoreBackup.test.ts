import { millisecondsInDay } from 'date-fns/constants';

import { RECORD_TYPES } from '@/database/recordTables';
import { listLocalDates } from '@/domain/localDate';

import {
  createPickedFile,
  FROZEN_BACKUP,
  listAllStored,
  markSynced,
  SPECIAL_TEXT,
  takeBackup,
} from '../../../test/backups';
import {
  addFavorite,
  addNote,
  addReflection,
  addReflections,
  deleteRecord,
  saveRecord,
} from '../../../test/factories';
import { createDevice } from '../../../test/testDevice';
import { listDeletedItems } from '../journal/recentlyDeleted';
import { purgeExpiredRecords } from '../purge';
import { getSettings } from '../settings';
import { createBackupFile } from './createBackup';
import { readBackup, restoreBackup, summarizeRestore } from './restoreBackup';

const restore = (device, backup, shouldUndelete = false) =>
  restoreBackup(device.services, backup, { shouldUndelete });
const readFrozenBackup = () => readBackup(createPickedFile(FROZEN_BACKUP));
const editNote = (device, note, text) => saveRecord(device, 'note', note.id, { ...note, text });
const listNoteTexts = async (device) => (await device.listRecords('note')).map(({ text }) => text);

it('restores every record of a version-1 file', async () => {
  const device = await createDevice({ editionIds: [] });

  await restore(device, await readFrozenBackup());

  const records = (await listAllStored(device)).map(({ record }) => record);
  expect(new Set(records)).toEqual(new Set(JSON.parse(FROZEN_BACKUP).records));
});

it('backs up every record type, deleted records included, without sync state', async () => {
  const device = await createDevice({ editionIds: [] });
  await restore(device, await readFrozenBackup());

  const { records } = JSON.parse((await createBackupFile(device.services)).content);

  expect(new Set(records)).toEqual(new Set(JSON.parse(FROZEN_BACKUP).records));
  expect(new Set(records.map(({ type }) => type))).toEqual(new Set(RECORD_TYPES));
});

it.each([
  ['quotes, blank lines and Arabic', SPECIAL_TEXT],
  ['5,000 emoji', '🙏'.repeat(5000)],
])('keeps %s through backup and restore', async (_, answer) => {
  const [source, target] = [await createDevice(), await createDevice()];
  await addReflection(source, '2027-03-10', { answer });

  await restore(target, await takeBackup(source));

  expect(await target.listRecords('reflection')).toMatchObject([{ answer }]);
});

it('changes nothing when restoring twice', async () => {
  const device = await createDevice();
  await restore(device, await readFrozenBackup());
  const storedBefore = await listAllStored(device);
  device.time += 1000;

  await restore(device, await readFrozenBackup(), true);

  expect(await listAllStored(device)).toEqual(storedBefore);
});

it('keeps a newer local note', async () => {
  const device = await createDevice();
  const note = await addNote(device, { text: 'Older' });
  const backup = await takeBackup(device);
  await editNote(device, note, 'Newer');

  await restore(device, backup);

  expect(await listNoteTexts(device)).toEqual(['Newer']);
});

describe('with a newer note in the backup', () => {
  async function restoreNewerNote() {
    const device = await createDevice();
    const note = await addNote(device, { text: 'Older' });
    await markSynced(device, note, 7);
    await restore(device, { records: [{ ...note, text: 'Newer', updatedAt: note.updatedAt + 1 }] });
    return device;
  }

  it('replaces the note and queues it from the same base sequence', async () => {
    const { services } = await restoreNewerNote();

    expect(await services.store.records.listStored('note')).toMatchObject([
      { record: { text: 'Newer' }, needsPush: true, baseSequence: 7 },
    ]);
  });

  it('keeps the replaced text as deleted, not as an Other version', async () => {
    const { services } = await restoreNewerNote();

    expect(await services.store.records.listStored('textVersion')).toMatchObject([
      { record: { text: 'Older', deletedAt: expect.any(Number) } },
    ]);
  });
});

describe('with a date that was answered again on a new phone', () => {
  async function restoreOverNewAnswer() {
    const [source, device] = [await createDevice(), await createDevice({ time: '2027-03-10T20:00' })];
    await addReflection(source, '2027-03-10', { answer: 'Old phone', createdAt: source.time });
    await addReflection(device, '2027-03-10', { answer: 'New phone', createdAt: device.time });
    const backup = await takeBackup(source);
    await restore(device, backup);
    return { device, backup };
  }

  it('keeps the newer answer', async () => {
    const { device } = await restoreOverNewAnswer();

    expect(await device.listRecords('reflection')).toMatchObject([{ answer: 'New phone' }]);
  });

  it('lists the backup’s answer in Recently deleted', async () => {
    const { device } = await restoreOverNewAnswer();

    expect(await listDeletedItems(device.services, await device.getActiveEdition())).toMatchObject([
      { item: { text: 'Old phone' }, daysLeft: 30 },
    ]);
  });

  it('changes nothing the second time', async () => {
    const { device, backup } = await restoreOverNewAnswer();
    const storedBefore = await listAllStored(device);
    device.time += 1000;

    await restore(device, backup);

    expect(await listAllStored(device)).toEqual(storedBefore);
  });
});

it('keeps no copy of an answer that was edited since the backup', async () => {
  const device = await createDevice();
  const reflection = await addReflection(device, '2027-03-10', { answer: 'First' });
  const backup = await takeBackup(device);
  await saveRecord(device, 'reflection', reflection.id, { ...reflection, answer: 'Edited' });

  await restore(device, backup);

  expect(await device.services.store.records.listStored('textVersion')).toEqual([]);
});

describe('with a note deleted and purged since the backup', () => {
  async function createPurgedDevice() {
    const device = await createDevice();
    const note = await addNote(device, { text: 'Gone' });
    const backup = await takeBackup(device);
    await deleteRecord(device, note);
    device.time += 31 * millisecondsInDay;
    await purgeExpiredRecords(device.services);
    return { device, backup };
  }

  it.each([
    [false, []],
    [true, ['Gone']],
  ])('follows shouldUndelete=%s', async (shouldUndelete, expectedTexts) => {
    const { device, backup } = await createPurgedDevice();

    await restore(device, backup, shouldUndelete);

    expect(await listNoteTexts(device)).toEqual(expectedTexts);
  });

  it('leaves the purged record out of the next backup', async () => {
    const { device } = await createPurgedDevice();

    expect((await takeBackup(device)).records).toMatchObject([{ type: 'settings' }]);
  });
});

it('summarizes the changes by action and type without making them', async () => {
  const device = await createDevice();
  const [edited, removed, deletedSince] = [
    await addNote(device),
    await addNote(device),
    await addNote(device),
  ];
  await deleteRecord(device, deletedSince);
  const other = await createDevice();
  await addFavorite(other, 'JHN 3:16');
  const later = device.time + 1;
  const records = [
    ...(await other.listRecords('favorite')),
    { ...edited, updatedAt: later },
    { ...removed, updatedAt: later, deletedAt: later },
    deletedSince,
  ];
  const storedBefore = await listAllStored(device);

  const summary = await summarizeRestore(device.services, { records });

  expect(summary).toEqual({
    add: { favorite: 1 },
    update: { note: 1 },
    remove: { note: 1 },
    addDeleted: {},
    undelete: { note: 1 },
  });
  expect(await listAllStored(device)).toEqual(storedBefore);
});

it('adds the goals of earlier days to the newer settings of a new phone', async () => {
  const device = await createDevice({ settings: { dailyGoal: 5 } });

  await restore(device, await readFrozenBackup());

  expect(await getSettings(device.services)).toMatchObject({
    dailyGoal: 5,
    goalHistory: [
      { localDate: '2026-03-01', dailyGoal: 2 },
      { localDate: '2027-03-10', dailyGoal: 5 },
    ],
  });
});

it('keeps the goals of earlier days when it applies the backup’s goal', async () => {
  const device = await createDevice({ time: '2027-03-08T09:00', settings: { dailyGoal: 5 } });
  device.setTime('2027-03-10T09:00');

  await restoreBackup(device.services, await readFrozenBackup(), { settingsChanges: { dailyGoal: 2 } });

  expect((await getSettings(device.services)).goalHistory).toEqual([
    { localDate: '2026-03-01', dailyGoal: 2 },
    { localDate: '2027-03-08', dailyGoal: 5 },
    { localDate: '2027-03-10', dailyGoal: 2 },
  ]);
});

it('records the milestones that the restored reflections reach', async () => {
  const [source, target] = [await createDevice(), await createDevice()];
  await addReflections(source, listLocalDates('2027-03-04', 7));

  await restore(target, await takeBackup(source));

  expect(await target.listRecords('milestone')).toMatchObject([{ milestoneId: 'streak_7' }]);
});

it('completes an interrupted restore when it is repeated', async () => {
  const device = await createDevice();
  const note = await addNote(await createDevice());
  const records = Array.from({ length: 1200 }, (_, index) => ({ ...note, id: `note-${index}` }));
  const onProgress = () => (device.hasWriteFault = true);
  await expect(
    restoreBackup(device.services, { records }, { shouldUndelete: false, onProgress }),
  ).rejects.toThrow();
  device.hasWriteFault = false;

  await restore(device, { records });

  expect(await device.services.store.records.countLive('note')).toBe(1200);
});

it('refuses a file over 100 MB without reading it', async () => {
  const file = { sizeBytes: 100_000_001, readBytes: jest.fn() };

  await expect(readBackup(file)).rejects.toMatchObject({ problem: { cause: 'tooLarge' } });

  expect(file.readBytes).not.toHaveBeenCalled();
});
