import { defineLocalValue } from '@/database/documents';
import type { AuthenticationPrompt } from '@/platform/PlatformServices';

import type { Services } from './Services';

export const IS_APP_LOCK_ENABLED = defineLocalValue<boolean>('isAppLockEnabled', false);

/** A device whose passcode was removed cannot authenticate anyone, so it passes without a prompt. */
export async function authenticateReader(
  { platform }: Services,
  prompt: AuthenticationPrompt,
): Promise<boolean> {
  const { deviceAuthentication } = platform;
  return !(await deviceAuthentication.isAvailable()) || deviceAuthentication.authenticate(prompt);
}

/** Requires a successful prompt, which proves that the reader can unlock the app again. */
export async function enableAppLock(
  { platform, store }: Services,
  prompt: AuthenticationPrompt,
): Promise<void> {
  if (await platform.deviceAuthentication.authenticate(prompt))
    await store.putDocument(IS_APP_LOCK_ENABLED, true);
}

export function disableAppLock({ store }: Services): Promise<void> {
  return store.putDocument(IS_APP_LOCK_ENABLED, false);
}
