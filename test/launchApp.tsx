import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { useLayoutEffect, useState } from 'react';
import { AppState, Linking } from 'react-native';

import { App } from '@/App';
import { DURATION } from '@/constants/design';

// A toast expires in real time, so on a loaded machine it could close before a test has pressed its action.
Object.assign(DURATION, { toast: millisecondsInHour, toastWithAction: millisecondsInHour });

const appStateListeners = new Set();

beforeEach(() => {
  // The whole app updates from its own timers and database reads, so these tests wait for what they expect
  // instead of wrapping each update in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export const user = userEvent.setup();

/** A reload sets state, because `rerender` would start an act() scope inside that of the press which caused it. */
function ReloadableApp({ device, onReady }) {
  const [launch, setLaunch] = useState(() => ({ id: 0, platform: device.createPlatform() }));
  useLayoutEffect(
    () => device.setReloadHandler(() => setLaunch({ id: launch.id + 1, platform: device.createPlatform() })),
    [device, launch],
  );
  return <App key={launch.id} services={launch.platform} onReady={onReady} />;
}

/** Renders the whole app on `device`. `path` is a deep link such as `read/JHN/3`. */
export async function launchApp(device, path?) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `dailybiblejournal://${path}` : null);
  AppState.currentState = 'active';
  const onReady = jest.fn();
  render(<ReloadableApp device={device} onReady={onReady} />);
  await waitFor(() => expect(onReady).toHaveBeenCalled());
}

/** Ends the app as the system does: nothing that it writes from now on is stored. */
async function killApp(device) {
  device.hasWriteFault = true;
  screen.unmount();
  await act(() => new Promise((resolve) => setImmediate(resolve)));
  device.hasWriteFault = false;
}

export async function relaunchApp(device, path?) {
  await killApp(device);
  await launchApp(device, path);
}

/** `status` is `active`, `inactive` or `background`. */
export function setAppState(status) {
  AppState.currentState = status;
  return act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

export async function press(name, role = 'button') {
  await user.press(await screen.findByRole(role, { name }));
}
