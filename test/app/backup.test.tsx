import { screen, waitFor } from '@testing-library/react-native';

import { getSettings, updateSettings } from '@/services/settings';
import { createBackupFile } from '@/services/backup/createBackup';

import { createPickedFile, FROZEN_BACKUP, listAllStored, SPECIAL_TEXT } from '../backups';
import { addNote, addReflection, deleteRecord } from '../factories';
import { createEditionServer } from '../fakeEditionServer';
import { launchApp, press, relaunchApp } from '../launchApp';
import { createDevice } from '../testDevice';

async function chooseFile(device, file) {
  device.sharing.pickFile.mockResolvedValue(file);
  await launchApp(device, 'settings/backup');
  await press('Choose a file');
}

async function confirmRestore() {
  await press('Restore');
  await screen.findByText('Backup restored');
}

const createOwnFile = async (device) => createPickedFile((await createBackupFile(device.services)).content);

it('shares a dated JSON file', async () => {
  const device = await createDevice();
  await addReflection(device, '2027-03-09', { answer: SPECIAL_TEXT });
  await launchApp(device, 'settings/backup');
  await screen.findByLabelText('Reflections, 1');

  await press('Create backup');

  await waitFor(() =>
    expect(device.sharing.shareFile).toHaveBeenCalledWith({
      name: 'daily-bible-journal-backup-2027-03-10.json',
      mimeType: 'application/json',
      content: expect.stringContaining(JSON.stringify(SPECIAL_TEXT)),
    }),
  );
});

it('says so when the file cannot be written', async () => {
  const device = await createDevice();
  device.sharing.shareFile.mockRejectedValue(new Error('No space left on device'));
  await launchApp(device, 'settings/backup');

  await press('Create backup');

  expect(await screen.findByText(/The file could not be created/)).toBeOnTheScreen();
});

it('shows what a backup adds before changing anything', async () => {
  const device = await createDevice();

  await chooseFile(device, createPickedFile(FROZEN_BACKUP));

  expect(await screen.findByRole('heading', { name: 'Backup of Mar 9, 2026' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Notes, 1')).toBeOnTheScreen();
  expect(await device.listRecords('note')).toEqual([]);
});

it('restores on confirmation and shows the new counts', async () => {
  await chooseFile(await createDevice(), createPickedFile(FROZEN_BACKUP));

  await confirmRestore();

  expect(await screen.findByRole('button', { name: 'Create backup' })).toBeOnTheScreen();
  expect(await screen.findByLabelText('Reflections, 1')).toBeOnTheScreen();
});

it('says when the phone already has everything', async () => {
  const device = await createDevice();

  await chooseFile(device, await createOwnFile(device));

  expect(await screen.findByText('This phone already has everything in this backup.')).toBeOnTheScreen();
});

it('offers to bring back what was deleted since the backup', async () => {
  const device = await createDevice();
  const note = await addNote(device);
  const file = await createOwnFile(device);
  await deleteRecord(device, note);
  await chooseFile(device, file);

  await press('Bring back 1 item', 'switch');
  await confirmRestore();

  expect(await device.listRecords('note')).toMatchObject([{ id: note.id }]);
});

it('allows another attempt after a failed restore', async () => {
  const device = await createDevice();
  await chooseFile(device, createPickedFile(FROZEN_BACKUP));
  await screen.findByRole('button', { name: 'Restore' });
  device.hasWriteFault = true;
  await press('Restore');
  await screen.findByText(/The restore did not finish/);
  device.hasWriteFault = false;
  await screen.findByRole('button', { name: 'Restore', busy: false });

  await confirmRestore();

  expect(await device.listRecords('note')).toHaveLength(1);
});

it('keeps running on the installed edition when the backup has another language', async () => {
  const device = await createDevice();
  const source = await createDevice({
    time: '2027-03-11T09:00',
    settings: { uiLanguage: 'ar', editionId: 'ar-svd' },
  });
  await chooseFile(device, await createOwnFile(source));

  await confirmRestore();

  expect(await getSettings(device.services)).toMatchObject({ uiLanguage: 'ar', editionId: 'ar-svd' });
  expect((await device.getActiveEdition()).edition.id).toBe('en-kjv');
  expect(device.reloadCount).toBe(0);
});

describe('on a new phone', () => {
  const OLD_SETTINGS = { uiLanguage: 'fr', editionId: 'fr-lsg1910', dailyGoal: 3, reminderTime: '07:15' };

  async function chooseOldPhoneFile(settings, deviceOptions = {}) {
    const device = await createDevice(deviceOptions);
    await chooseFile(device, await createOwnFile(await createDevice({ time: '2026-05-01T09:00', settings })));
    return device;
  }

  it('lists the settings that will come back', async () => {
    await chooseOldPhoneFile(OLD_SETTINGS);

    expect(await screen.findByLabelText('Language, Français')).toBeOnTheScreen();
    expect(screen.getByLabelText('Daily goal, 3 chapters a day')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Daily reminder, 7:15/)).toBeOnTheScreen();
  });

  it('brings back the language, edition, goal and reminder time', async () => {
    const device = await chooseOldPhoneFile(OLD_SETTINGS);

    await press('Restore');

    await waitFor(async () => expect(await getSettings(device.services)).toMatchObject(OLD_SETTINGS));
  });

  it('asks for permission and schedules the reminder', async () => {
    const device = await chooseOldPhoneFile({ reminderTime: '07:15' });

    await confirmRestore();

    await waitFor(() => expect(device.reminders.scheduled?.time).toBe('07:15'));
  });

  it('downloads the edition', async () => {
    const server = await createEditionServer(['en-kjv', 'fr-lsg1910']);
    const device = await chooseOldPhoneFile({ editionId: 'fr-lsg1910' }, { server });

    await confirmRestore();

    await waitFor(async () => expect((await device.getActiveEdition()).edition.id).toBe('fr-lsg1910'));
  });

  it('leaves a change of direction to the next launch', async () => {
    const device = await chooseOldPhoneFile({ uiLanguage: 'ar' });

    await confirmRestore();
    expect(device).toMatchObject({ reloadCount: 0, nextDirection: 'ltr' });

    await relaunchApp(device);
    expect(device).toMatchObject({ reloadCount: 1, nextDirection: 'rtl' });
  });

  it('keeps the phone’s settings when the reader switches the offer off', async () => {
    const device = await chooseOldPhoneFile(OLD_SETTINGS);
    await press('Use the backup’s settings', 'switch');

    await confirmRestore();

    expect(await getSettings(device.services)).toMatchObject({ uiLanguage: 'en', dailyGoal: 1 });
  });
});

it('offers settings that were changed since the backup, switched off', async () => {
  const device = await createDevice();
  const file = await createOwnFile(device);
  await updateSettings(device.services, { dailyGoal: 4 });

  await chooseFile(device, file);

  expect(await screen.findByRole('switch', { name: 'Use the backup’s settings' })).not.toBeChecked();
});

it.each([
  ['truncated', createPickedFile(FROZEN_BACKUP.slice(0, -100)), /cut off/],
  ['of another app', createPickedFile('{"entries":[]}'), /another app/],
  [
    'of a newer version',
    createPickedFile(FROZEN_BACKUP.replace('"version": 1', '"version": 2')),
    /newer version/,
  ],
  [
    'invalid in its last record',
    createPickedFile(FROZEN_BACKUP.replace('gospels_30', 'x')),
    /Record 11 .*planId/,
  ],
  ['over 100 MB', { sizeBytes: 100_000_001 }, /larger than 100 MB/],
  ['unreadable', { sizeBytes: 1, readBytes: () => Promise.reject(new Error('EACCES')) }, /could not be read/],
])('names the cause and changes nothing when the file is %s', async (_, file, expectedMessage) => {
  const device = await createDevice();
  const storedBefore = await listAllStored(device);

  await chooseFile(device, file);

  expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
  expect(await listAllStored(device)).toEqual(storedBefore);
});

it('shows no error when the picker is cancelled', async () => {
  await chooseFile(await createDevice(), null);

  await screen.findByRole('button', { name: 'Choose a file', busy: false });

  expect(screen.queryByRole('alert')).toBeNull();
});
