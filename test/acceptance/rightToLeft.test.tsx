import { screen, waitFor } from '@testing-library/react-native';

import { createEditionServer } from '../fakeEditionServer';
import { launchApp, press, relaunchApp } from '../launchApp';
import { createDevice } from '../testDevice';

it('check 10: switching to Arabic mirrors the layout and aligns Van Dyck right', async () => {
  const device = await createDevice({ server: await createEditionServer() });
  await launchApp(device, 'settings');

  await press('Language, English');
  await press('العربية', 'radio');
  await waitFor(async () => expect((await device.getActiveEdition()).edition.id).toBe('ar-svd'));

  expect(device).toMatchObject({ reloadCount: 1, nextDirection: 'rtl' });
  await relaunchApp(device, 'read/JHN/3');
  expect(await screen.findByText(/آية JHN 3:16/)).toHaveStyle({
    writingDirection: 'rtl',
    textAlign: 'right',
  });
});

it.each([
  ['ar', 'en-kjv', /For God so loved/, { writingDirection: 'ltr', textAlign: 'left' }],
  ['en', 'ar-svd', /آية JHN 3:16/, { writingDirection: 'rtl', textAlign: 'right' }],
])(
  'under the %s interface, verses of %s keep their own direction',
  async (uiLanguage, editionId, text, style) => {
    await launchApp(await createDevice({ editionIds: [editionId], settings: { uiLanguage } }), 'read/JHN/3');

    expect(await screen.findByText(text)).toHaveStyle(style);
  },
);
