import { screen } from '@testing-library/react-native';

import { addReflection, deleteRecord } from '../factories';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';
import { addVersion } from '../writing';

it('restores a reflection, and shows the days left until then', async () => {
  const device = await createDevice();
  await deleteRecord(device, await addReflection(device, '2027-03-09'));
  device.setTime('2027-03-20T09:00');
  await launchApp(device, 'settings/recently-deleted');
  expect(await screen.findByText('20 days left')).toBeVisible();

  await press('Restore: Reflection of Mar 9, 2027, John 3:16');

  expect(await screen.findByText('Nothing to restore')).toBeVisible();
  expect(await device.listRecords('reflection')).toHaveLength(1);
});

it('starts the retention period of a version without a record when it is discarded', async () => {
  const device = await createDevice();
  const reflection = await addReflection(device, '2027-03-09');
  await addVersion(device, reflection, { answer: 'From tablet' });
  await deleteRecord(device, reflection);
  device.setTime('2027-05-01T09:00');
  await launchApp(device, 'settings/recently-deleted');

  await press('Discard');

  expect(await screen.findByText('30 days left')).toBeVisible();
});
