import { screen, waitFor } from '@testing-library/react-native';

import { getSettings } from '@/services/settings';

import { getTranslator, pickDailyGoal } from '../editionActions';
import { cacheCatalog, createEditionServer } from '../fakeEditionServer';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

const findButton = (name) => screen.findByRole('button', { name });

async function openScreen(path, properties = {}) {
  const device = await createDevice({ server: await createEditionServer(), ...properties });
  await launchApp(device, path);
  return device;
}

describe('Settings', () => {
  it('changes the daily goal', async () => {
    const device = await openScreen('settings');

    await pickDailyGoal(4);

    await findButton('Daily goal, 4 chapters a day');
    expect((await getSettings(device.services)).dailyGoal).toBe(4);
  });

  it('keeps the goal and says so when it cannot be stored', async () => {
    const device = await openScreen('settings');
    await findButton(/^Daily goal/);
    device.hasWriteFault = true;

    await pickDailyGoal(4);

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(await findButton('Daily goal, 1 chapter a day')).toBeOnTheScreen();
  });

  it('shows the size of a downloaded edition', async () => {
    await openScreen('settings');

    expect(await screen.findByText('1.4 MB · English')).toBeOnTheScreen();
  });

  it('deletes an edition after a confirmation', async () => {
    const device = await openScreen('settings', { editionIds: ['en-kjv', 'en-dra'] });
    await press('Delete Douay-Rheims 1899');

    await press('Delete');

    await waitFor(() => expect(screen.queryByText('Douay-Rheims 1899')).toBeNull());
    expect((await device.getActiveEdition()).installedEditions).toHaveLength(1);
  });

  it('offers no delete for the active edition', async () => {
    await openScreen('settings');

    await screen.findByText('In use');

    expect(screen.queryByRole('button', { name: 'Delete King James Version' })).toBeNull();
  });
});

describe('changing the language', () => {
  const openLanguages = (properties?) => openScreen('settings/language', properties);

  it('translates the interface without a reload', async () => {
    const device = await openLanguages({ editionIds: ['en-kjv', 'hr-kok'] });

    await press('Hrvatski', 'radio');

    await findButton(new RegExp(`^${getTranslator('hr')('editions.edition')}, Knjiga`));
    expect(device.reloadCount).toBe(0);
  });

  it("downloads the language's edition", async () => {
    const device = await openLanguages();

    await press('Français', 'radio');

    await findButton(/, Louis Segond 1910$/);
    await waitFor(async () => expect((await device.getActiveEdition()).edition.id).toBe('fr-lsg1910'));
  });

  it('prefers an installed edition of the language to its default', async () => {
    await openLanguages({ editionIds: ['hr-kok', 'en-dra'], settings: { uiLanguage: 'hr' } });

    await press('English', 'radio');

    expect(await findButton('Bible edition, Douay-Rheims 1899')).toBeOnTheScreen();
  });

  it('keeps the edition when the server has none in the language', async () => {
    const device = await createDevice({ isOnline: false });
    await cacheCatalog(device, ['en-kjv']);
    await launchApp(device, 'settings/language');

    await press('Deutsch', 'radio');

    await screen.findByRole('radio', { name: 'Deutsch', checked: true });
    expect((await getSettings(device.services)).editionId).toBe('en-kjv');
  });

  it('carries on with the download after the reload into Arabic', async () => {
    const device = await openLanguages();

    await press('العربية', 'radio');

    await waitFor(async () => expect((await device.getActiveEdition()).edition.id).toBe('ar-svd'));
    await findButton(/فان دايك$/);
    expect(device.reloadCount).toBe(1);
  });

  it('reloads into left-to-right when leaving Arabic', async () => {
    const device = await openLanguages({ editionIds: ['ar-svd', 'en-kjv'], settings: { uiLanguage: 'ar' } });

    await press('English', 'radio');

    await waitFor(() => expect(device).toMatchObject({ reloadCount: 1, nextDirection: 'ltr' }));
    expect(await findButton('Bible edition, King James Version')).toBeOnTheScreen();
  });
});
