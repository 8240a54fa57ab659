import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { reminders } from './reminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  PermissionStatus: { GRANTED: 'granted' },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  cancelScheduledNotificationAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const CONTENT = { title: 'Today’s verse', body: 'Take a minute to reflect.', channelName: 'Reminders' };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const DENIED_ONCE = { status: 'denied', granted: false, canAskAgain: true };

/** Stores requests by identifier, as both systems do. */
function createSchedule() {
  const schedule = new Map();
  notifications.scheduleNotificationAsync.mockImplementation(async (request) => {
    schedule.set(request.identifier ?? schedule.size, request);
  });
  notifications.cancelScheduledNotificationAsync.mockImplementation(async (identifier) => {
    schedule.delete(identifier);
  });
  return schedule;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
});

describe('permission', () => {
  it.each([
    ['granted', 'when notifications are allowed', GRANTED],
    ['undetermined', 'before the first prompt on Android 13', DENIED_ONCE],
    ['denied', 'when the system no longer prompts', { ...DENIED_ONCE, canAskAgain: false }],
    ['denied', 'when Android has the permission but notifications are off', { ...GRANTED, status: 'denied' }],
  ])('is %s %s', async (expectedPermission, _condition, response) => {
    notifications.getPermissionsAsync.mockResolvedValue(response);

    expect(await reminders.getPermission()).toBe(expectedPermission);
  });

  it('is denied when the reader blocked the Android channel', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(GRANTED);
    notifications.getNotificationChannelAsync.mockResolvedValue({
      importance: Notifications.AndroidImportance.NONE,
    });

    expect(await reminders.getPermission()).toBe('denied');
  });

  it('is denied after a declined prompt that Android would show again', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(DENIED_ONCE);

    expect(await reminders.requestPermission('Reminders')).toBe('denied');
  });

  it('is requested after the Android channel exists', async () => {
    notifications.getPermissionsAsync.mockResolvedValue(GRANTED);

    await reminders.requestPermission('Reminders');

    expect(notifications.setNotificationChannelAsync.mock.invocationCallOrder[0]).toBeLessThan(
      notifications.requestPermissionsAsync.mock.invocationCallOrder[0],
    );
  });
});

describe('schedule', () => {
  it('holds exactly one daily notification, at the latest time', async () => {
    const schedule = createSchedule();

    await reminders.schedule('07:30', CONTENT);
    await reminders.schedule('21:05', CONTENT);

    expect([...schedule.values()]).toMatchObject([{ trigger: { type: 'daily', hour: 21, minute: 5 } }]);
  });

  it('is empty after cancel', async () => {
    const schedule = createSchedule();
    await reminders.schedule('07:30', CONTENT);

    await reminders.cancel();

    expect(schedule.size).toBe(0);
  });

  it('posts to a channel with the localized name on Android', async () => {
    const schedule = createSchedule();

    await reminders.schedule('07:30', { ...CONTENT, channelName: 'Podsjetnici' });

    const [{ trigger }] = schedule.values();
    expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
      trigger.channelId,
      expect.objectContaining({ name: 'Podsjetnici' }),
    );
  });

  it('creates no channel on iOS', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await reminders.schedule('07:30', CONTENT);

    expect(notifications.setNotificationChannelAsync).not.toHaveBeenCalled();
  });
});
