import { millisecondsInMinute } from 'date-fns/constants';
import { useCallback, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';

import { authenticateReader } from '@/services/appLock';

import type { RunSystemDialog } from './useAppLock';
import { useAppStateChange } from './useAppStateChange';
import { usePreferences } from './usePreferences';
import { useServices } from './useServices';

/** After this long in a system dialog, the reader may have left the phone, so returning needs a prompt. */
const SYSTEM_DIALOG_TIMEOUT_MS = 2 * millisecondsInMinute;

interface LockState {
  isLocked: boolean;
  requestUnlock: () => void;
  runSystemDialog: RunSystemDialog;
}

/** Locks at launch and in the background, and prompts once each time that the reader returns. */
export function useLockState(): LockState {
  const services = useServices();
  const { clock, deviceAuthentication } = services.platform;
  const { isAppLockEnabled } = usePreferences();
  const { t } = useTranslation();
  const [needsUnlock, setNeedsUnlock] = useState(isAppLockEnabled);
  const isPrompting = useRef(false);
  const openDialogCount = useRef(0);
  /** Set from locking until the next foreground. `dialogOpenedAt` is null unless a system dialog caused it. */
  const backgroundPeriod = useRef<{ dialogOpenedAt: number | null } | null>(
    isAppLockEnabled ? { dialogOpenedAt: null } : null,
  );
  const isLocked = isAppLockEnabled && needsUnlock;

  function requestUnlock(): void {
    if (isPrompting.current) return;
    isPrompting.current = true;
    authenticateReader(services, { message: t('device.lock.prompt'), cancelLabel: t('common.cancel') })
      .then((isAuthenticated) => setNeedsUnlock(!isAuthenticated), console.warn)
      .finally(() => (isPrompting.current = false));
  }

  function handleBackground(): void {
    // Android's passcode prompt is another activity. Prompting again after it would never end.
    if (!isAppLockEnabled || isPrompting.current || backgroundPeriod.current) return;
    backgroundPeriod.current = {
      dialogOpenedAt: openDialogCount.current > 0 && !isLocked ? clock.now() : null,
    };
    setNeedsUnlock(true);
  }

  function handleForeground(): void {
    if (!backgroundPeriod.current) return;
    const { dialogOpenedAt } = backgroundPeriod.current;
    backgroundPeriod.current = null;
    const isWithinTimeout =
      dialogOpenedAt !== null && Math.abs(clock.now() - dialogOpenedAt) < SYSTEM_DIALOG_TIMEOUT_MS;
    if (isWithinTimeout) setNeedsUnlock(false);
    else requestUnlock();
  }

  // `inactive` is ignored: iOS reports it for its own prompt, and the app switcher has its own protection.
  useAppStateChange((status) => {
    if (status === 'background') handleBackground();
    if (status === 'active') handleForeground();
  });

  const handleLaunch = useEffectEvent(handleForeground);
  useEffect(() => {
    if (AppState.currentState === 'active') handleLaunch();
  }, []);

  useEffect(() => {
    if (!isAppLockEnabled) return undefined;
    deviceAuthentication.setAppSwitcherProtection(true).catch(console.warn);
    return () => void deviceAuthentication.setAppSwitcherProtection(false).catch(console.warn);
  }, [deviceAuthentication, isAppLockEnabled]);

  const runSystemDialog = useCallback<RunSystemDialog>(async (openDialog) => {
    openDialogCount.current += 1;
    try {
      return await openDialog();
    } finally {
      openDialogCount.current -= 1;
    }
  }, []);

  return { isLocked, requestUnlock, runSystemDialog };
}
