import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { parseTimeOfDay } from '@/domain/timeOfDay';
import type { ReminderPermission, Reminders } from '@/platform/PlatformServices';

/** Both systems replace a scheduled notification that has the same identifier, so at most one exists. */
const NOTIFICATION_ID = 'daily-reflection';
const CHANNEL_ID = 'reminders';

/** Renames an existing channel, and keeps the importance that the reader chose for it. */
async function createChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function isChannelBlocked(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === Notifications.AndroidImportance.NONE;
}

async function getPermission(): Promise<ReminderPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === Notifications.PermissionStatus.GRANTED)
    return (await isChannelBlocked()) ? 'denied' : 'granted';
  // Android 13 and later report the status "denied" before the first prompt too.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

export const reminders: Reminders = {
  getPermission,

  async requestPermission(channelName) {
    await createChannel(channelName);
    await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    return (await getPermission()) === 'granted' ? 'granted' : 'denied';
  },

  async schedule(time, { title, body, channelName }) {
    await createChannel(channelName);
    await Notifications.scheduleNotificationAsync({
      identifier: NOTIFICATION_ID,
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: CHANNEL_ID,
        ...parseTimeOfDay(time),
      },
    });
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID),

  openSystemSettings: () => Linking.openSettings(),

  // A tap that launches the app needs no event, because Today is the first screen.
  subscribeToOpen(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(() => listener());
    return () => subscription.remove();
  },
};
