import { useEffect } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useReminderSchedule } from '@/hooks/useReminder';
import { useServices } from '@/hooks/useServices';
import { useWidgetUpdates } from '@/hooks/useWidgetUpdates';
import { purgeExpiredRecords } from '@/services/purge';

/** A failed purge is repeated on the next foreground. */
function useRecordPurge(): void {
  const services = useServices();
  useEffect(() => {
    purgeExpiredRecords(services).catch(console.warn);
  }, [services]);
  useAppStateChange((status) => {
    if (status === 'active') purgeExpiredRecords(services).catch(console.warn);
  });
}

/** The work that goes on whichever screen is open. */
export function BackgroundTasks(): null {
  useWidgetUpdates();
  useReminderSchedule();
  useRecordPurge();
  return null;
}
