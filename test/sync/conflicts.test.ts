import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { addLocalDays, listLocalDates, parseLocalDate } from '@/domain/localDate';
import { purgeExpiredRecords } from '@/services/purge';
import { recordStreakMilestones } from '@/services/milestones';
import { getSettings } from '@/services/settings';
import { countUnsyncedRecords } from '@/services/sync/pendingRecords';

import {
  addFavorite,
  addHighlight,
  addNote,
  addReflection,
  addReflections,
  deleteRecord,
} from '../factories';
import { FakeSyncServer } from './FakeSyncServer';
import {
  createSignedInDevice,
  createSystemBackup,
  editNote,
  interceptNextRequest,
  listAllRecords,
  loseNextResponse,
  syncInOrder,
} from './syncDevices';

const TODAY = '2027-03-10';

let server;
let phone;
let tablet;

beforeEach(async () => {
  server = new FakeSyncServer();
  phone = await createSignedInDevice(server);
  tablet = await createSignedInDevice(server, { time: `${TODAY}T10:00` });
});

async function addSharedNote() {
  const note = await addNote(phone, { text: 'Shared' });
  await syncInOrder(phone, tablet);
  return note;
}

function advanceDays(dayCount) {
  for (const clockOwner of [server, phone, tablet]) clockOwner.time += dayCount * millisecondsInDay;
}

it.each(['phone', 'tablet'])('keeps both texts of one date when the %s syncs first', async (firstName) => {
  await addReflection(phone, TODAY, { answer: 'From phone' });
  await addReflection(tablet, TODAY, { answer: 'From tablet' });

  await syncInOrder(...(firstName === 'phone' ? [phone, tablet, phone] : [tablet, phone, tablet]));

  for (const device of [phone, tablet]) {
    expect(await device.listRecords('reflection')).toMatchObject([{ answer: 'From tablet' }]);
    expect(await device.listRecords('textVersion')).toMatchObject([{ text: 'From phone', localDate: TODAY }]);
  }
});

it('keeps both texts when the other edit arrives between the pull and the push', async () => {
  const note = await addSharedNote();
  await editNote(phone, note, 'From phone');
  await editNote(tablet, note, 'From tablet');
  interceptNextRequest(tablet, '/sync/push', (_request, forward) => syncInOrder(phone).then(forward));

  await syncInOrder(tablet, phone);

  expect(await phone.listRecords('note')).toMatchObject([{ text: 'From tablet' }]);
  expect(await phone.listRecords('textVersion')).toMatchObject([{ text: 'From phone' }]);
});

it('pushes the losing text before the record that replaces it', async () => {
  await addReflection(phone, TODAY, { answer: 'From phone' });
  await addReflection(tablet, TODAY, { answer: 'From tablet' });

  await syncInOrder(phone, tablet);

  const { records } = server.listRequestBodies('POST /sync/push').at(-1);
  expect(records).toMatchObject([{ type: 'textVersion' }, { type: 'reflection' }]);
});

it('keeps text that loses to a delete for 30 days', async () => {
  const note = await addSharedNote();
  await editNote(phone, note, 'Edited');
  await deleteRecord(tablet, note);
  await syncInOrder(tablet, phone);

  advanceDays(29);
  await purgeExpiredRecords(phone.services);

  expect(await phone.listRecords('note')).toEqual([]);
  expect(await listAllRecords(phone, ['textVersion'])).toMatchObject([
    { text: 'Edited', deletedAt: expect.any(Number) },
  ]);
});

it('shows a discarded text again when it loses a second conflict', async () => {
  const note = await addSharedNote();
  const createConflict = async (winningText) => {
    await editNote(phone, note, 'From phone');
    advanceDays(1);
    await editNote(tablet, note, winningText);
    await syncInOrder(phone, tablet, phone);
  };
  await createConflict('First');
  await deleteRecord(phone, (await phone.listRecords('textVersion'))[0]);

  await createConflict('Second');

  expect(await phone.listRecords('textVersion')).toMatchObject([{ text: 'From phone' }]);
});

it('makes one favorite and one highlight, in the later color, of the same verse', async () => {
  for (const device of [phone, tablet]) await addFavorite(device, 'JHN 3:16');
  await addHighlight(phone, 'JHN 3:16', 'yellow');
  await addHighlight(tablet, 'JHN 3:16', 'blue');

  await syncInOrder(tablet, phone);

  expect(await phone.listRecords('favorite')).toHaveLength(1);
  expect(await phone.listRecords('highlight')).toMatchObject([{ color: 'blue' }]);
});

it('removes a purged note from a device that connects on day 45', async () => {
  const note = await addSharedNote();
  await deleteRecord(phone, note);
  await syncInOrder(phone);
  advanceDays(45);
  server.purgeDeletedRecords();
  await purgeExpiredRecords(phone.services);

  await syncInOrder(tablet, phone);

  for (const device of [phone, tablet])
    expect(await listAllRecords(device, ['note', 'textVersion'])).toMatchObject([
      { type: 'purged', id: note.id },
    ]);
});

it('delivers a delete that was purged on the device before it could be pushed', async () => {
  await deleteRecord(phone, await addSharedNote());
  advanceDays(45);
  await purgeExpiredRecords(phone.services);

  await syncInOrder(phone, tablet);

  expect(await tablet.listRecords('note')).toEqual([]);
});

it("delivers a record that was saved before the other device's last pull", async () => {
  await addNote(phone);
  await syncInOrder(tablet);
  phone.time += 2 * millisecondsInHour;

  await syncInOrder(phone, tablet);

  expect(await tablet.listRecords('note')).toHaveLength(1);
});

it('lets a later edit replace one from a clock that is a year ahead', async () => {
  phone.time += 365 * millisecondsInDay;
  const note = await addSharedNote();

  await editNote(tablet, note, 'Later');
  await syncInOrder(tablet, phone);

  expect(await listAllRecords(phone, ['note', 'textVersion'])).toMatchObject([{ text: 'Later' }]);
});

it('makes no other version from edits after a lost push response', async () => {
  const note = await addNote(phone, { text: 'First' });
  loseNextResponse(phone, '/sync/push');
  await expect(syncInOrder(phone)).rejects.toMatchObject({ code: 'unreachable' });

  await editNote(phone, note, 'Second');
  await syncInOrder(phone, tablet);

  expect(await listAllRecords(tablet, ['note', 'textVersion'])).toMatchObject([{ text: 'Second' }]);
});

it('keeps the text written after a system backup when the restored phone edits the record offline', async () => {
  const note = await addSharedNote();
  const restoreBackup = await createSystemBackup(phone);
  await editNote(phone, note, 'After the backup');
  await syncInOrder(phone);
  await restoreBackup();
  advanceDays(1);

  await editNote(phone, note, 'After the restore');
  await syncInOrder(phone);

  expect(await phone.listRecords('note')).toMatchObject([{ text: 'After the restore' }]);
  expect(await phone.listRecords('textVersion')).toMatchObject([{ text: 'After the backup' }]);
});

it('pushes an edit that was made while its record was in flight', async () => {
  const note = await addNote(phone, { text: 'First' });
  interceptNextRequest(phone, '/sync/push', (_request, forward) =>
    editNote(phone, note, 'Second').then(forward),
  );

  await syncInOrder(phone, tablet);

  expect(await listAllRecords(tablet, ['note', 'textVersion'])).toMatchObject([{ text: 'Second' }]);
});

it('records streak_7 once when a merge takes the streak from 6 to 9', async () => {
  await addReflections(phone, listLocalDates(addLocalDays(TODAY, -5), 6));
  await addReflections(tablet, listLocalDates(addLocalDays(TODAY, -8), 3));

  await syncInOrder(phone, tablet, phone, tablet, phone, tablet);

  expect(await phone.listRecords('milestone')).toMatchObject([
    { milestoneId: 'streak_7', achievedAt: parseLocalDate(addLocalDays(TODAY, -2)).getTime() },
  ]);
  expect(await tablet.listRecords('milestone')).toEqual(await phone.listRecords('milestone'));
  expect(await recordStreakMilestones(phone.services)).toEqual([]);
});

it("takes the account's settings on first sign-in", async () => {
  await syncInOrder(phone);
  const laptop = await createSignedInDevice(server, { time: '2027-03-11T09:00', settings: { dailyGoal: 5 } });

  await syncInOrder(laptop);

  expect(await getSettings(laptop.services)).toEqual(await getSettings(phone.services));
  expect(await countUnsyncedRecords(laptop.services)).toBe(0);
});
