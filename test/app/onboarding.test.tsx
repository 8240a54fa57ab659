import { screen } from '@testing-library/react-native';

import { createEditionServer } from '../fakeEditionServer';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

it('downloads', async () => {
  await launchApp(await createDevice({ editionIds: [], server: await createEditionServer(['en-kjv']) }));
  await press('Continue');
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});
