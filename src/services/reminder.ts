import type { ReminderContent, ReminderPermission } from '@/platform/PlatformServices';

import type { Services } from './Services';
import { getSettings, updateSettings } from './settings';

const DEFAULT_REMINDER_TIME = '08:00';

let lastReconciliation = Promise.resolve();

/**
 * Makes this device's schedule match the synced time and this device's permission. It never changes the
 * setting, which other devices share. Scheduling again also applies a new time zone.
 */
export function reconcileReminder(services: Services, content: ReminderContent): Promise<void> {
  const { reminders } = services.platform;
  async function applySchedule(): Promise<void> {
    const { reminderTime } = await getSettings(services);
    if (reminderTime !== null && (await reminders.getPermission()) === 'granted') {
      await reminders.schedule(reminderTime, content);
    } else {
      await reminders.cancel();
    }
  }
  // Calls run in order, so that a slow schedule cannot complete after a later cancel.
  lastReconciliation = lastReconciliation.then(applySchedule, applySchedule);
  return lastReconciliation;
}

/** Asks for permission and, once it is granted, schedules the reader's time or the default one. */
export async function enableReminder(
  services: Services,
  content: ReminderContent,
): Promise<ReminderPermission> {
  const permission = await services.platform.reminders.requestPermission(content.channelName);
  if (permission !== 'granted') return permission;
  const { reminderTime } = await getSettings(services);
  if (reminderTime === null) await updateSettings(services, { reminderTime: DEFAULT_REMINDER_TIME });
  await reconcileReminder(services, content);
  return permission;
}
