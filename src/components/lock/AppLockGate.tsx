import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsAppLockedContext, SystemDialogContext } from '@/hooks/useAppLock';
import { useLockState } from '@/hooks/useLockState';

import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so an open editor keeps its text. */
export function AppLockGate({ children }: { children: ReactNode }): ReactNode {
  const { isLocked, requestUnlock, runSystemDialog } = useLockState();
  return (
    <IsAppLockedContext value={isLocked}>
      <SystemDialogContext value={runSystemDialog}>
        <View aria-hidden={isLocked} collapsable={false} style={[styles.content, isLocked && styles.hidden]}>
          {children}
        </View>
      </SystemDialogContext>
      {isLocked && <LockScreen onUnlock={requestUnlock} />}
    </IsAppLockedContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
