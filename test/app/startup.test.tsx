import { screen, waitFor } from '@testing-library/react-native';

import { updateSettings } from '@/services/settings';

import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

it('opens on Today once an edition is installed', async () => {
  await launchApp(await createDevice());

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});

it('opens the screen that a deep link names', async () => {
  await launchApp(await createDevice(), 'journal');

  expect(await screen.findByRole('tab', { name: 'Journal' })).toBeSelected();
});

it('deletes a file that an abandoned download left', async () => {
  const device = await createDevice();
  await device.files.append('abandoned.part', new Uint8Array(1));

  await launchApp(device);

  await waitFor(async () => expect(await device.files.listNames()).toEqual([]));
});

it('recovers from a database that fails to open', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const device = await createDevice();
  jest.spyOn(device, 'createAdapter').mockImplementation(() => {
    throw new Error('unable to open database file');
  });
  await launchApp(device);
  device.createAdapter.mockRestore();

  await press('Try again');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  consoleError.mockRestore();
});

it('reloads once when the stored language needs the other direction', async () => {
  const device = await createDevice();
  await updateSettings(device.services, { uiLanguage: 'ar' });

  await launchApp(device);

  expect(device).toMatchObject({ reloadCount: 1, nextDirection: 'rtl' });
});

it('does not loop when the system ignores the direction', async () => {
  const device = await createDevice({ settings: { uiLanguage: 'ar' } });
  Object.defineProperty(device, 'nextDirection', { get: () => 'ltr', set: () => undefined });

  await launchApp(device);

  expect(device.reloadCount).toBe(1);
});
