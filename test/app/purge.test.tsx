import { waitFor } from '@testing-library/react-native';
import { millisecondsInDay } from 'date-fns/constants';

import { purgeExpiredRecords } from '@/services/purge';

import { markSynced } from '../backups';
import { addNote, deleteRecord } from '../factories';
import { launchApp, setAppState } from '../launchApp';
import { createDevice } from '../testDevice';

const RETENTION_MS = 30 * millisecondsInDay;

async function createDeviceWithDeletedNote() {
  const device = await createDevice();
  const note = await addNote(device, { text: 'Private' });
  await markSynced(device, note, 7);
  await deleteRecord(device, note);
  return { device, findNote: () => device.services.store.records.findStored('note', note.id) };
}

it('keeps deleted text until 30 days have passed', async () => {
  const { device, findNote } = await createDeviceWithDeletedNote();
  device.time += RETENTION_MS - 1;

  await purgeExpiredRecords(device.services);

  expect((await findNote()).record.text).toBe('Private');
});

it('erases the content and keeps the id, timestamps and sync state', async () => {
  const { device, findNote } = await createDeviceWithDeletedNote();
  const { id, updatedAt, deletedAt } = (await findNote()).record;
  device.time += RETENTION_MS;

  await purgeExpiredRecords(device.services);

  expect(await findNote()).toMatchObject({
    record: { type: 'purged', recordType: 'note', id, updatedAt, deletedAt },
    needsPush: true,
    baseSequence: 7,
  });
  expect(JSON.stringify(await device.services.store.rows.fetch('notes'))).not.toMatch(/private/i);
});

it('leaves live records alone', async () => {
  const device = await createDevice();
  const note = await addNote(device);
  device.time += RETENTION_MS;

  await purgeExpiredRecords(device.services);

  expect(await device.listRecords('note')).toEqual([note]);
});

it('purges at launch while signed out', async () => {
  const { device, findNote } = await createDeviceWithDeletedNote();
  device.time += RETENTION_MS;

  await launchApp(device);

  await waitFor(async () => expect((await findNote()).record.type).toBe('purged'));
});

it('purges on foreground', async () => {
  const { device, findNote } = await createDeviceWithDeletedNote();
  await launchApp(device);
  await setAppState('background');
  device.time += RETENTION_MS;

  await setAppState('active');

  await waitFor(async () => expect((await findNote()).record.type).toBe('purged'));
});
