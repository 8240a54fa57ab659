import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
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

/** Renders the whole app on `device`. `path` is a deep link such as `read/JHN/3`. */
export async function launchApp(device, path?) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `dailybiblejournal://${path}` : null);
  AppState.currentState = 'active';
  const onReady = jest.fn();
  let launchCount = 0;
  const createApp = () => <App key={launchCount++} services={device.createPlatform()} onReady={onReady} />;
  // Queries are bound to the root, which must outlast the App that a reload replaces.
  const { rerender } = render(createApp(), { wrapper: ({ children }) => children });
  device.onReload = () => rerender(createApp());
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
