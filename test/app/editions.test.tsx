import { act, screen, waitFor } from '@testing-library/react-native';

import { CHUNK_SIZE_BYTES } from '@/services/editions/downloadPack';
import { getSettings, updateSettings } from '@/services/settings';

import { createEditionServer } from '../fakeEditionServer';
import { launchApp, press, relaunchApp } from '../launchApp';
import { createPack } from '../packs';
import { createDevice } from '../testDevice';

const PROMPT = 'Download this edition to read offline';

async function openPicker(properties = {}) {
  const device = await createDevice({ server: await createEditionServer(), ...properties });
  await launchApp(device, 'settings/editions');
  return device;
}

const findOption = (name) => screen.findByRole('radio', { name });
const createInstalledPattern = (name) => new RegExp(`^${name}[^…]*$`);
const waitForInstall = (name) => findOption(createInstalledPattern(name));

/** A row is replaced when it moves to the downloaded editions, so it is found and checked in one step. */
function expectInstalledAndChosen(name) {
  return waitFor(() =>
    expect(screen.getByRole('radio', { name: createInstalledPattern(name) })).toBeChecked(),
  );
}

async function waitForActiveEdition(device, editionId) {
  await waitFor(async () => expect((await device.getActiveEdition()).edition.id).toBe(editionId));
}

describe('the picker', () => {
  it("lists an edition's size, language and download button", async () => {
    await openPicker();

    expect(await findOption(/^Louis Segond 1910, [\d.]+ MB · Français$/)).not.toBeChecked();
    expect(screen.getByRole('button', { name: 'Download Louis Segond 1910' })).toBeOnTheScreen();
  });

  it('lists the cached catalog after an offline launch', async () => {
    const device = await openPicker();
    await findOption(/^Louis Segond/);
    device.isOnline = false;

    await relaunchApp(device, 'settings/editions');

    expect(await findOption(/^Louis Segond/)).toBeOnTheScreen();
  });

  it('loads the catalog on retry after the server was unreachable', async () => {
    const device = await createDevice();
    await launchApp(device, 'settings/editions');
    await screen.findByText(/server could not be reached/);
    device.server = await createEditionServer();

    await press('Try again');

    expect(await findOption(/^Louis Segond/)).toBeOnTheScreen();
  });

  it('switches to an installed edition and closes', async () => {
    const device = await openPicker({ editionIds: ['en-kjv', 'en-dra'] });

    await press(/^Douay-Rheims/, 'radio');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
    await waitForActiveEdition(device, 'en-dra');
  });

  it('downloads a chosen edition and makes it active', async () => {
    const device = await openPicker();

    await press(/^Knjiga/, 'radio');

    await waitForActiveEdition(device, 'hr-kok');
    await expectInstalledAndChosen('Knjiga');
  });

  it('downloads without switching from the download button', async () => {
    const device = await openPicker();

    await press(/^Download Knjiga/);

    await waitFor(async () => expect((await device.getActiveEdition()).installedEditions).toHaveLength(2));
    await waitForInstall('Knjiga');
    expect(await findOption(/^King James/)).toBeChecked();
  });

  it('returns to the edition being read when the download of the chosen one is cancelled', async () => {
    const device = await openPicker();
    device.server.stallOffset = CHUNK_SIZE_BYTES;
    await press(/^Douay-Rheims/, 'radio');
    await findOption(/^Douay-Rheims.*Downloading… [1-9]/);

    await press(/^Stop downloading Douay-Rheims/);

    await screen.findByRole('radio', { name: /^King James/, checked: true });
    expect((await getSettings(device.services)).editionId).toBe('en-kjv');
  });

  it('names the cause of a failed download and retries it', async () => {
    const device = await openPicker();
    await findOption(/^Knjiga/);
    act(() => device.setOnline(false));
    await press(/^Knjiga/, 'radio');
    await findOption(/^Knjiga.*need an internet connection/);
    act(() => device.setOnline(true));

    await press(/^Try downloading Knjiga/);

    await waitForActiveEdition(device, 'hr-kok');
    await expectInstalledAndChosen('Knjiga');
  });

  it("keeps an interrupted download's file through the next launch's cleanup", async () => {
    const device = await openPicker();
    device.server.stallOffset = CHUNK_SIZE_BYTES;
    await press(/^Download Douay-Rheims/);
    await findOption(/^Douay-Rheims.*Downloading… [1-9]/);
    const [partialFileName] = await device.files.listNames();
    await device.files.append('obsolete.part', new Uint8Array(1));

    await relaunchApp(device, 'settings/editions');

    await waitFor(async () => expect(await device.files.listNames()).toEqual([partialFileName]));
  });

  it('updates an edition to a newer version', async () => {
    const server = await createEditionServer([]);
    const metadata = { id: 'en-dra', name: 'Douay-Rheims, revised', abbreviation: 'DRA', version: 2 };
    server.packs = [
      await createPack(metadata, { JHN: [{ chapter: 1, verses: [{ verse: 1, text: 'New.' }] }] }),
    ];
    await openPicker({ server, editionIds: ['en-kjv', 'en-dra'] });

    await press('Update Douay-Rheims 1899');

    expect(await waitForInstall('Douay-Rheims, revised')).toBeOnTheScreen();
    expect(screen.queryByText('Update available')).toBeNull();
  });

  it("shows an edition's license and attribution", async () => {
    await openPicker({ server: await createEditionServer(['en-kjv']) });

    await press('Licenses and sources');

    expect(await screen.findByText('Public domain')).toBeOnTheScreen();
    expect(screen.getByText(/^King James Version \(1769 text\)/)).toBeOnTheScreen();
  });
});

describe('an edition that is chosen offline', () => {
  async function chooseSegondOffline() {
    const device = await openPicker({ editionIds: ['hr-kok', 'en-kjv'] });
    await findOption(/^Louis Segond/);
    act(() => device.setOnline(false));
    await press(/^Louis Segond/, 'radio');
    await findOption(/^Louis Segond.*need an internet connection/);
    return device;
  }

  it('leaves Today on the last ready edition', async () => {
    await chooseSegondOffline();

    await press('Back');

    expect(await screen.findByText(/^Redak /)).toBeOnTheScreen();
  });

  it('is downloaded from the prompt in the Reader', async () => {
    const device = await chooseSegondOffline();
    device.isOnline = true;
    await relaunchApp(device, 'read/JHN/3');
    await screen.findByText(PROMPT);

    await press('Try again');

    expect(await screen.findByText(/Verset JHN 3:16/)).toBeOnTheScreen();
  });

  it('is given up from the prompt in the Reader', async () => {
    await relaunchApp(await chooseSegondOffline(), 'read/JHN/3');

    await press('Keep reading in KOK');

    expect(await screen.findByText(/Redak JHN 3:16/)).toBeOnTheScreen();
  });
});

describe('an edition that arrives by sync', () => {
  async function launchOffline() {
    const device = await createDevice({ server: await createEditionServer(), isOnline: false });
    await updateSettings(device.services, { editionId: 'hr-kok' });
    await launchApp(device, 'read/JHN/3');
    await screen.findByText(/For God so loved/);
    return device;
  }

  it('shows no prompt in the Reader', async () => {
    await launchOffline();

    expect(screen.queryByText(PROMPT)).toBeNull();
  });

  it('is downloaded and becomes active once the device is online', async () => {
    const device = await launchOffline();

    act(() => device.setOnline(true));

    expect(await screen.findByText(/Redak JHN 3:16/)).toBeOnTheScreen();
  });
});
