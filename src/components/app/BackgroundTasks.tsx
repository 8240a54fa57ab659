import { type ReactNode, useEffect } from 'react';

import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useDownloadCleanup, useSyncedEditionDownload } from '@/hooks/useEditionDownloads';
import { useReminderSchedule } from '@/hooks/useReminder';
import { useServices } from '@/hooks/useServices';
import { useWidgetUpdates } from '@/hooks/useWidgetUpdates';
import { discardUnusedToken } from '@/services/auth/session';
import { purgeExpiredRecords } from '@/services/purge';

import { Deferred } from '../Deferred';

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

function useTokenCleanup(): void {
  const services = useServices();
  useEffect(() => {
    discardUnusedToken(services).catch(console.warn);
  }, [services]);
}

function MaintenanceTasks(): null {
  useReminderSchedule();
  useRecordPurge();
  useSyncedEditionDownload();
  useDownloadCleanup();
  useTokenCleanup();
  return null;
}

/** The work that goes on whichever screen is open. */
export function BackgroundTasks(): ReactNode {
  useWidgetUpdates();
  return (
    <Deferred>
      <MaintenanceTasks />
    </Deferred>
  );
}
