import { screen, waitFor } from '@testing-library/react-native';
import { NavigationBar } from 'expo-navigation-bar';

import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

async function openAppearanceSheet() {
  const device = await createDevice();
  await launchApp(device, 'read/JHN/3');
  await press('Appearance');
  return device;
}

it.each([
  ['Light', 'light'],
  ['Dark', 'dark'],
  ['Sepia', 'light'],
])('gives system dialogs of the %s theme the %s color scheme', async (themeLabel, expectedScheme) => {
  const device = await openAppearanceSheet();

  await press(themeLabel, 'radio');

  await waitFor(() => expect(device.colorScheme).toBe(expectedScheme));
});

it('returns the color scheme to the device for the System theme', async () => {
  const device = await openAppearanceSheet();
  await press('Dark', 'radio');
  await waitFor(() => expect(device.colorScheme).toBe('dark'));

  await press('System', 'radio');

  await waitFor(() => expect(device.colorScheme).toBe('unspecified'));
});

it('gives the navigation bar light buttons in the dark theme', async () => {
  await openAppearanceSheet();

  await press('Dark', 'radio');

  await waitFor(() => expect(screen.UNSAFE_getByType(NavigationBar).props.style).toBe('light'));
});
