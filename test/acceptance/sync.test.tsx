import { screen, waitFor } from '@testing-library/react-native';

import { addFavorite } from '../factories';
import { launchApp, press, setAppState } from '../launchApp';
import { FakeSyncServer } from '../sync/FakeSyncServer';
import { createSignedInDevice, EMAIL, getAccountLink, syncInOrder } from '../sync/syncDevices';

// Jest renders one app at a time, so each half of the check has the other device sync without a screen.

it('check 11: a favorite saved on device A reaches device B', async () => {
  const server = new FakeSyncServer();
  const [deviceA, deviceB] = [await createSignedInDevice(server), await createSignedInDevice(server)];
  await launchApp(deviceA);

  await press('Save verse');

  await waitFor(() => expect(server.listRecords(EMAIL, 'favorite')).toHaveLength(1));
  await syncInOrder(deviceB);
  expect(await deviceB.listRecords('favorite')).toEqual(await deviceA.listRecords('favorite'));
});

it('check 11: device B shows the favorite after it comes to the foreground', async () => {
  const server = Object.assign(new FakeSyncServer(), { hasLiveSignal: false });
  const [deviceA, deviceB] = [await createSignedInDevice(server), await createSignedInDevice(server)];
  await launchApp(deviceB, 'library');
  await waitFor(async () => expect((await getAccountLink(deviceB)).lastSyncedAt).not.toBeNull());
  await setAppState('background');
  await addFavorite(deviceA, 'JHN 3:16');
  await syncInOrder(deviceA);

  await setAppState('active');

  expect(await screen.findByRole('button', { name: /^John 3:16/ })).toBeOnTheScreen();
});
