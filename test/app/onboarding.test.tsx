import { act, screen, waitFor } from '@testing-library/react-native';

import { CHUNK_SIZE_BYTES } from '@/services/editions/downloadPack';
import { getSettings } from '@/services/settings';

import { getTranslator, pickDailyGoal } from '../editionActions';
import { createEditionServer } from '../fakeEditionServer';
import { launchApp, press, relaunchApp } from '../launchApp';
import { createDevice } from '../testDevice';

async function launchFreshInstall(properties = {}, editionIds?) {
  const server = await createEditionServer(editionIds);
  const device = await createDevice({ editionIds: [], server, ...properties });
  await launchApp(device);
  return device;
}

async function startStalledDownload() {
  const device = await launchFreshInstall();
  device.server.stallOffset = 2 * CHUNK_SIZE_BYTES;
  await press('Continue');
  await screen.findByText('13%');
  return device;
}

const findButton = (name) => screen.findByRole('button', { name });
const findTodayTab = () => screen.findByRole('tab', { name: 'Today' });

it('proposes English, the KJV and one chapter a day', async () => {
  await launchFreshInstall();

  expect(await findButton('Bible edition, King James Version')).toBeOnTheScreen();
  expect(await findButton('Language, English')).toBeOnTheScreen();
  expect(await findButton('Daily goal, 1 chapter a day')).toBeOnTheScreen();
});

it.each([
  ['fr-CA', /Louis Segond/],
  ['ar-EG', /فان دايك/],
  ['ja-JP', /King James/],
])('proposes the edition for a device set to %s', async (languageTag, expectedName) => {
  await launchFreshInstall({ languageTags: [languageTag] });

  expect(await findButton(expectedName)).toBeOnTheScreen();
});

it("installs the KJV when the server lacks the language's edition", async () => {
  const device = await launchFreshInstall({ languageTags: ['de-CH'] }, ['en-kjv']);
  await findButton(/King James/);

  await press(getTranslator('de')('editions.onboarding.continue'));

  await screen.findAllByRole('tab');
  expect(await getSettings(device.services)).toMatchObject({ uiLanguage: 'de', editionId: 'en-kjv' });
});

it('opens Today with the chosen edition and goal', async () => {
  const device = await launchFreshInstall();
  await press(/^Bible edition/);
  await press(/^Douay-Rheims/, 'radio');
  await pickDailyGoal(10);
  await findButton('Daily goal, 10 chapters a day');

  await press('Continue');

  expect(await findTodayTab()).toBeSelected();
  expect(await getSettings(device.services)).toMatchObject({ editionId: 'en-dra', dailyGoal: 10 });
});

it('keeps the choices through the reload into Arabic', async () => {
  const device = await launchFreshInstall();
  await pickDailyGoal(3);
  await press(/^Language/);

  await press('العربية', 'radio');

  await waitFor(() => expect(device).toMatchObject({ reloadCount: 1, nextDirection: 'rtl' }));
  expect(await findButton(/فان دايك/)).toBeOnTheScreen();
  expect(screen.getByText(getTranslator('ar')('editions.goal.chapters', { count: 3 }))).toBeOnTheScreen();
});

it('downloads nothing before Continue', async () => {
  const device = await launchFreshInstall();
  await press(/^Language/);

  await press('Français', 'radio');

  await findButton(/Louis Segond/);
  expect(device.server.requests.filter(({ range }) => range)).toEqual([]);
});

it('says that an edition is only a New Testament', async () => {
  await launchFreshInstall();

  await press(/^Bible edition/);

  expect(await screen.findByRole('radio', { name: /^Knjiga.*New Testament only/ })).toBeOnTheScreen();
});

it('shows the progress of the download', async () => {
  await startStalledDownload();

  expect(screen.getByLabelText('Download progress')).toHaveAccessibilityValue({ now: 13 });
});

it('returns to the choices when the download is cancelled', async () => {
  await startStalledDownload();

  await press('Cancel');

  expect(await findButton('Continue')).toBeOnTheScreen();
});

it('offers to continue a download that a kill interrupted', async () => {
  const device = await startStalledDownload();
  await relaunchApp(device);
  device.server.stallOffset = Infinity;
  await screen.findByText(/was interrupted/);

  await press('Try again');

  expect(await findTodayTab()).toBeSelected();
});

it('explains an unreachable server and succeeds on retry', async () => {
  const device = await createDevice({ editionIds: [] });
  await launchApp(device);
  await press('Continue');
  await findButton('Try again');
  expect(screen.getByRole('alert')).toHaveTextContent(/server could not be reached/);
  device.server = await createEditionServer(['en-kjv']);

  await press('Try again');

  expect(await findTodayTab()).toBeSelected();
});

it('explains a corrupt pack', async () => {
  const device = await launchFreshInstall();
  device.server.packs = device.server.packs.map(({ entry, bytes }) => ({ entry, bytes: bytes.map(() => 0) }));

  await press('Continue');

  expect(await screen.findByRole('alert')).toHaveTextContent(/arrived damaged/);
});

it('loads the editions when the connection returns', async () => {
  const device = await launchFreshInstall({ isOnline: false });
  await screen.findByText('Downloads need an internet connection.');

  act(() => device.setOnline(true));

  expect(await findButton('Bible edition, King James Version')).toBeOnTheScreen();
});
