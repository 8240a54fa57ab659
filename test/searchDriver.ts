import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from './launchApp';

export async function typeSearch(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

export async function searchOn(device, text, path = 'search') {
  await launchApp(device, path);
  await typeSearch(text);
}
