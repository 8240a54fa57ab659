import { createContext, useContext } from 'react';

export type RunSystemDialog = <Result>(openDialog: () => Promise<Result>) => Promise<Result>;

/** The provider renders a view, so it is in `components/lock/AppLockGate`. */
export const IsAppLockedContext = createContext(false);
export const SystemDialogContext = createContext<RunSystemDialog>((openDialog) => openDialog());

/** True while the lock screen covers the app. The screens below it stay mounted. */
export function useIsAppLocked(): boolean {
  return useContext(IsAppLockedContext);
}

/**
 * Returns a wrapper for a share sheet, file picker or permission prompt. Android reports those as leaving
 * the app, which would otherwise ask the reader to unlock it again.
 */
export function useSystemDialog(): RunSystemDialog {
  return useContext(SystemDialogContext);
}
