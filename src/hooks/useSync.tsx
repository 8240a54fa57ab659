import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { ACCOUNT_LINK, type AccountLink } from '@/services/auth/session';
import { IDLE_ACTIVITY, type SyncActivity, SyncScheduler } from '@/services/sync/SyncScheduler';

import { createRequiredContext } from './createRequiredContext';
import { useAppStateChange } from './useAppStateChange';
import { useServices } from './useServices';
import { useDocument } from './useStoreQuery';
import { useToast } from './useToast';

interface Sync extends SyncActivity {
  syncNow: () => void;
}

const [SyncContext, useSync] = createRequiredContext<Sync>('Sync');
export { useSync };

/** The data is null on a device that holds no account's records. */
export function useAccountLink(): UseQueryResult<AccountLink | null> {
  return useDocument(ACCOUNT_LINK);
}

/** Tells the reader once, when the session ends while the app runs. Settings keeps a notice after that. */
function useExpiryNotice(status: AccountLink['status'] | undefined): void {
  const { t } = useTranslation();
  const showToast = useToast();
  const previousStatus = useRef(status);
  useEffect(() => {
    if (status === 'expired' && previousStatus.current === 'signedIn')
      showToast({ message: t('account.expiredNotice'), icon: 'cloud-off' });
    previousStatus.current = status;
  }, [status, showToast, t]);
}

/** Syncs for as long as the device is signed in. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const link = useAccountLink().data;
  const signedInDeviceId = link?.status === 'signedIn' ? link.deviceId : null;
  const schedulerRef = useRef<SyncScheduler | null>(null);
  const [activity, setActivity] = useState(IDLE_ACTIVITY);

  useEffect(() => {
    if (signedInDeviceId === null) return;
    const scheduler = new SyncScheduler(services, AppState.currentState !== 'background', setActivity);
    schedulerRef.current = scheduler;
    return () => {
      scheduler.stop();
      schedulerRef.current = null;
      setActivity(IDLE_ACTIVITY);
    };
  }, [services, signedInDeviceId]);

  useAppStateChange((status) => {
    if (status !== 'inactive') schedulerRef.current?.setForeground(status === 'active');
  });
  useExpiryNotice(link?.status);

  const sync = useMemo(() => ({ ...activity, syncNow: () => schedulerRef.current?.syncNow() }), [activity]);
  return <SyncContext value={sync}>{children}</SyncContext>;
}
