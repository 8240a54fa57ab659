import { screen, waitFor } from '@testing-library/react-native';

import { addReflection } from '../factories';
import { launchApp, press, setAppState } from '../launchApp';
import { createDevice } from '../testDevice';

// Timers stop in the background, so here a debounced call runs only when it is flushed.
jest.mock('lodash.debounce', () => (callback) => {
  let pendingCall = null;
  return Object.assign((...values) => (pendingCall = () => callback(...values)), {
    cancel: () => (pendingCall = null),
    flush() {
      pendingCall?.();
      pendingCall = null;
    },
  });
});

const waitForSnapshot = (device, expected) =>
  waitFor(() => expect(device.widgetStorage.snapshot).toMatchObject(expected));

it.each(['inactive', 'background'])('writes the pending snapshot when the app becomes %s', async (status) => {
  const device = await createDevice();
  await addReflection(device, '2027-03-10');
  await launchApp(device);
  await screen.findByText('1-day streak');
  expect(device.widgetStorage.snapshot).toBeNull();

  await setAppState(status);

  await waitForSnapshot(device, { streakLabel: '1-day streak' });
});

it('writes a change that commits in the background', async () => {
  const device = await createDevice();
  await launchApp(device, 'read/GEN/1');
  await screen.findByRole('button', { name: 'Mark as read' });
  await setAppState('background');
  await waitForSnapshot(device, { percentageLabel: '0% read' });

  await press('Mark as read');

  await waitForSnapshot(device, { percentageLabel: '0.1% read' });
});
