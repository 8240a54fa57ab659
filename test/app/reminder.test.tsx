import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getSettings } from '@/services/settings';

import { launchApp, press, setAppState } from '../launchApp';
import { createDevice } from '../testDevice';

const REMINDER = /^Daily reminder/;
const EXPLANATION = /notifications are not allowed/;

const findSwitch = (checked) => screen.findByRole('switch', { name: REMINDER, checked });
const waitForSchedule = (device, time) => waitFor(() => expect(device.reminders.scheduled?.time).toBe(time));

async function openSettings({ reminderTime = null, ...reminderState } = {}) {
  const device = await createDevice({ settings: { reminderTime } });
  Object.assign(device.reminders, reminderState);
  await launchApp(device, 'settings');
  return device;
}

async function openWithReminder() {
  const device = await openSettings({ reminderTime: '07:15', permission: 'granted' });
  await findSwitch(true);
  await waitForSchedule(device, '07:15');
  return device;
}

async function returnToApp() {
  await setAppState('background');
  await setAppState('active');
}

it('is off by default and asks for no permission', async () => {
  const device = await openSettings();

  expect(await findSwitch(false)).toBeOnTheScreen();
  expect(device.reminders).toMatchObject({ scheduled: null, permission: 'undetermined' });
});

it('schedules a notification once the reader allows it', async () => {
  const device = await openSettings();

  await press(REMINDER, 'switch');

  await findSwitch(true);
  await waitForSchedule(device, '08:00');
  expect(device.reminders.scheduled).toMatchObject({
    title: 'Today’s verse is ready',
    channelName: 'Daily reminder',
  });
});

it('follows the time picker', async () => {
  const device = await openWithReminder();

  fireEvent.changeText(screen.getByLabelText('Reminder time'), '21:30');

  await waitForSchedule(device, '21:30');
});

it('cancels the notification when switched off', async () => {
  const device = await openWithReminder();

  await press(REMINDER, 'switch');

  await waitFor(() => expect(device.reminders.scheduled).toBeNull());
});

it('stays off and links to the system settings when permission is denied', async () => {
  const device = await openSettings({ promptResponse: 'denied' });

  await press(REMINDER, 'switch');
  await press('Open system settings');

  expect(await findSwitch(false)).toBeOnTheScreen();
  expect(device.reminders.calls).toContainEqual({ method: 'openSystemSettings' });
  expect((await getSettings(device.services)).reminderTime).toBeNull();
});

it('schedules again on each foreground, which applies a new time zone', async () => {
  const device = await openWithReminder();
  device.reminders.calls.length = 0;

  await returnToApp();
  await returnToApp();

  const call = { method: 'schedule', time: '07:15' };
  await waitFor(() => expect(device.reminders.calls).toEqual([call, call]));
});

it('turns off with the explanation when permission is revoked, and keeps the synced time', async () => {
  const device = await openWithReminder();
  device.reminders.permission = 'denied';

  await returnToApp();

  expect(await screen.findByText(EXPLANATION)).toBeOnTheScreen();
  expect(await findSwitch(false)).toBeOnTheScreen();
  await waitFor(() => expect(device.reminders.scheduled).toBeNull());
  expect((await getSettings(device.services)).reminderTime).toBe('07:15');
});

it('resumes when permission is granted in the system settings', async () => {
  const device = await openSettings({ reminderTime: '07:15', permission: 'denied' });
  await screen.findByText(EXPLANATION);
  device.reminders.permission = 'granted';

  await returnToApp();

  await findSwitch(true);
  await waitForSchedule(device, '07:15');
});

it('schedules another device’s time only after the reader allows notifications here', async () => {
  const device = await openSettings({ reminderTime: '07:15' });
  await screen.findByText(EXPLANATION);
  expect(device.reminders.scheduled).toBeNull();

  await press('Allow notifications');

  await findSwitch(true);
  await waitForSchedule(device, '07:15');
});

it('opens Today from the notification', async () => {
  const device = await openWithReminder();

  act(() => device.reminders.openNotification());

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
});
