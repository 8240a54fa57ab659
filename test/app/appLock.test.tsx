import { act, screen, waitFor } from '@testing-library/react-native';
import { millisecondsInHour } from 'date-fns/constants';
import { Modal } from 'react-native';

import { IS_APP_LOCK_ENABLED } from '@/services/appLock';

import { launchApp, press, setAppState, user } from '../launchApp';
import { createDevice } from '../testDevice';

const APP_LOCK = /^App lock/;

const findLockScreen = () => screen.findByRole('heading', { name: 'Your journal is locked' });
const findSwitch = (checked) => screen.findByRole('switch', { name: APP_LOCK, checked });
const waitUntilUnlocked = () =>
  waitFor(() => expect(screen.queryByText('Your journal is locked')).toBeNull());

async function createLockedDevice(authenticationState = {}) {
  const device = await createDevice();
  await device.services.store.putDocument(IS_APP_LOCK_ENABLED, true);
  Object.assign(device.deviceAuthentication, authenticationState);
  return device;
}

async function launchUnlocked(path) {
  const device = await createLockedDevice();
  await launchApp(device, path);
  await waitUntilUnlocked();
  device.deviceAuthentication.promptCount = 0;
  return device;
}

/** Returns a promise that the test resolves, for a system dialog that stays open. */
function createOpenDialog() {
  let close;
  const result = new Promise((resolve) => (close = resolve));
  return { result, close: (value) => act(async () => close(value)) };
}

describe('the setting', () => {
  it('turns on after a successful prompt and protects the app switcher', async () => {
    const device = await createDevice();
    await launchApp(device, 'settings');

    await press(APP_LOCK, 'switch');

    await findSwitch(true);
    expect(device.deviceAuthentication).toMatchObject({ promptCount: 1, isAppSwitcherProtected: true });
  });

  it('stays off after a cancelled prompt', async () => {
    const device = await createDevice();
    const respondToPrompt = jest.fn(() => false);
    device.deviceAuthentication.respondToPrompt = respondToPrompt;
    await launchApp(device, 'settings');

    await press(APP_LOCK, 'switch');

    expect(respondToPrompt).toHaveBeenCalledWith({
      message: 'Confirm to turn on the app lock',
      cancelLabel: 'Cancel',
    });
    expect(await device.services.store.getDocument(IS_APP_LOCK_ENABLED)).toBe(false);
  });

  it('explains that it needs a passcode', async () => {
    const device = await createDevice();
    device.deviceAuthentication.hasPasscode = false;
    await launchApp(device, 'settings');

    await press(APP_LOCK, 'switch');

    expect(await screen.findByText(/needs a screen lock/)).toBeOnTheScreen();
    expect(await findSwitch(false)).toBeOnTheScreen();
  });

  it('ends the protection and the locking when turned off', async () => {
    const device = await launchUnlocked('settings');

    await press(APP_LOCK, 'switch');
    await findSwitch(false);
    await setAppState('background');

    expect(await findSwitch(false)).toBeOnTheScreen();
    expect(device.deviceAuthentication.isAppSwitcherProtected).toBe(false);
  });
});

it('is locked when the splash screen ends, with the screens hidden from screen readers', async () => {
  await launchApp(await createLockedDevice({ respondToPrompt: () => false }));

  expect(screen.getByText('Your journal is locked')).toBeOnTheScreen();
  expect(await screen.findByText('Today’s question', { includeHiddenElements: true })).not.toBeVisible();
});

it('unlocks from the button after a cancelled prompt', async () => {
  const respondToPrompt = jest.fn(() => true).mockReturnValueOnce(false);
  await launchApp(await createLockedDevice({ respondToPrompt }));

  await press('Unlock');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeVisible();
});

it('opens on a device whose passcode was removed', async () => {
  await launchApp(await createLockedDevice({ hasPasscode: false }));

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeVisible();
});

it('locks in the background and prompts once on return', async () => {
  const device = await launchUnlocked();

  await setAppState('background');
  await findLockScreen();
  await setAppState('active');

  await waitUntilUnlocked();
  expect(device.deviceAuthentication.promptCount).toBe(1);
});

it('keeps the text of an open editor while locked', async () => {
  await launchUnlocked('reflect/2027-03-10');
  await user.paste(await screen.findByLabelText('Your answer'), 'Half a thought');

  await setAppState('background');
  await setAppState('active');

  expect(await screen.findByDisplayValue('Half a thought')).toBeOnTheScreen();
});

it('does not focus an editor that a link opens below the lock screen', async () => {
  const device = await createLockedDevice();
  jest.spyOn(device.deviceAuthentication, 'authenticate').mockResolvedValue(false);

  await launchApp(device, 'reflect/2027-03-10');

  const field = await screen.findByLabelText('Your answer', { includeHiddenElements: true });
  expect(field).toHaveProp('autoFocus', false);
});

it('takes an open sheet down while locked', async () => {
  await launchUnlocked('settings/about');
  await press(/^Fonts/);
  const countOpenModals = () => screen.UNSAFE_getAllByType(Modal).filter(({ props }) => props.visible).length;

  await setAppState('background');
  expect(countOpenModals()).toBe(0);
  await setAppState('active');

  await waitFor(() => expect(countOpenModals()).toBe(1));
});

describe.each([
  ['iOS', 'inactive'],
  ['Android', 'background'],
])('the system prompt on %s', (_, statusDuringPrompt) => {
  it.each([true, false])('is not shown again after it returns %s', async (isAuthenticated) => {
    const prompt = createOpenDialog();
    const device = await createLockedDevice({ respondToPrompt: () => prompt.result });
    await launchApp(device);
    await setAppState(statusDuringPrompt);

    await prompt.close(isAuthenticated);
    await setAppState('active');

    expect(device.deviceAuthentication.promptCount).toBe(1);
    expect(screen.queryByRole('button', { name: 'Unlock' }) === null).toBe(isAuthenticated);
  });
});

describe.each([
  ['file picker', 'pickFile', 'Choose a file'],
  ['share sheet', 'shareFile', 'Create backup'],
])('Android’s %s', (_, method, buttonName) => {
  it.each([
    ['a moment', 1000, 0],
    ['an hour', millisecondsInHour, 1],
  ])('prompts only if it was left open: %s', async (_label, durationMs, expectedPromptCount) => {
    const device = await launchUnlocked('settings/backup');
    const dialog = createOpenDialog();
    device.sharing[method].mockReturnValue(dialog.result);
    await press(buttonName);
    await waitFor(() => expect(device.sharing[method]).toHaveBeenCalled());
    await setAppState('background');
    device.time += durationMs;

    await dialog.close(null);
    await setAppState('active');

    await screen.findByRole('button', { name: buttonName, busy: false });
    expect(device.deviceAuthentication.promptCount).toBe(expectedPromptCount);
  });
});
