import { screen } from '@testing-library/react-native';

import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

beforeEach(async () => launchApp(await createDevice(), 'settings/about'));

it.each([
  ['the version', 'Version 1.0.0'],
  ['the edition’s attribution', /King James Version \(1769 text\)/],
  ['who wrote the questions and translations', /written by an AI model and have not been reviewed/],
])('shows %s', async (_, text) => {
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

it.each([
  [/^Fonts/, /The Literata Project Authors/, /^SIL OPEN FONT LICENSE/],
  [/^Libraries/, /Nozbe/, /Permission is hereby granted/],
])('opens the notices and the license of %s', async (rowName, notice, licenseText) => {
  await press(rowName);

  expect(await screen.findByText(notice)).toBeOnTheScreen();
  expect(screen.getByText(licenseText)).toBeOnTheScreen();
});
