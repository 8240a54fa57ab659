import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReminderContent, ReminderPermission } from '@/platform/PlatformServices';
import { enableReminder, reconcileReminder } from '@/services/reminder';
import { updateSettings } from '@/services/settings';

import { useSystemDialog } from './useAppLock';
import { useAppStateChange } from './useAppStateChange';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';
import { useSystemQuery } from './useSystemQuery';
import { useWrite } from './useWrite';

function useReminderContent(): ReminderContent {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      title: t('device.reminder.notificationTitle'),
      body: t('device.reminder.notificationBody'),
      channelName: t('device.reminder.title'),
    }),
    [t],
  );
}

/** Reconciles the schedule at launch, on foreground, and when the time or the language changes. */
export function useReminderSchedule(): void {
  const services = useServices();
  const { reminderTime } = usePreferences().settings;
  const content = useReminderContent();

  useEffect(() => {
    reconcileReminder(services, content).catch(console.warn);
  }, [services, content, reminderTime]);

  useAppStateChange((status) => {
    if (status === 'active') reconcileReminder(services, content).catch(console.warn);
  });
}

export interface Reminder {
  /** Local `HH:MM`, or null when this device does not remind. */
  time: string | null;
  /** Set when the reader asked for a reminder, here or on another device, and this device may not show it. */
  missingPermission: Exclude<ReminderPermission, 'granted'> | null;
  enableReminder: () => void;
  /** Null switches the reminder off. */
  setTime: (time: string | null) => void;
}

export function useReminder(): Reminder {
  const { reminderTime } = usePreferences().settings;
  const { data: permission, refetch } = useSystemQuery('reminderPermission', ({ reminders }) =>
    reminders.getPermission(),
  );
  const [wasRefused, setWasRefused] = useState(false);
  const runWrite = useWrite();
  const runSystemDialog = useSystemDialog();
  const content = useReminderContent();
  const isRequested = reminderTime !== null || wasRefused;

  return {
    time: permission === 'granted' ? reminderTime : null,
    missingPermission: isRequested && permission && permission !== 'granted' ? permission : null,
    enableReminder: () =>
      void runWrite(async (services) => {
        const response = await runSystemDialog(() => enableReminder(services, content));
        await refetch();
        setWasRefused(response !== 'granted');
      }),
    setTime: (time) => void runWrite((services) => updateSettings(services, { reminderTime: time })),
  };
}
