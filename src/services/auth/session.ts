import { defineLocalValue } from '@/database/documents';

import { createAuthorizationHeaders, sendRequest } from '../api/sendRequest';
import type { Services } from '../Services';

/** The account whose records this database holds. It outlasts a sign-out that keeps them. */
export interface AccountLink {
  /** `expired` is a session that ended without the reader signing out. */
  status: 'signedIn' | 'signedOut' | 'expired';
  userId: string;
  email: string;
  /** Names this database to the server. No other database may ever push under it. */
  deviceId: string;
  /** Every change of the account up to this sequence is applied. */
  cursor: number;
  /** The `updatedAt` by record id of the last push, from before it is sent until a run completes. */
  sentVersions: Record<string, number>;
  lastSyncedAt: number | null;
}

export const ACCOUNT_LINK = defineLocalValue<AccountLink | null>('accountLink', null);

export const TOKEN_KEY = 'sessionToken';
/** A backup does not carry secure storage to another phone, so this copy tells a cloned database apart. */
export const DEVICE_ID_KEY = 'deviceId';

export interface Session {
  token: string;
  deviceId: string;
}

/** Does nothing when the database holds no account's records. */
export function updateAccountLink({ store }: Services, changes: Partial<AccountLink>): Promise<void> {
  return store.transact(async (transaction) => {
    const link = await store.getDocument(ACCOUNT_LINK);
    if (link) transaction.putDocument(ACCOUNT_LINK, { ...link, ...changes });
  });
}

/** Returns null unless signed in. A signed-in database that was cloned from another phone becomes expired. */
export async function loadSession(services: Services): Promise<Session | null> {
  const { secureStorage } = services.platform;
  const link = await services.store.getDocument(ACCOUNT_LINK);
  if (link?.status !== 'signedIn') return null;
  const [token, deviceId] = await Promise.all([
    secureStorage.get(TOKEN_KEY),
    secureStorage.get(DEVICE_ID_KEY),
  ]);
  if (token !== null && deviceId === link.deviceId) return { token, deviceId };
  await markExpired(services, link.deviceId);
  return null;
}

function markExpired({ store }: Services, deviceId: string): Promise<void> {
  return store.transact(async (transaction) => {
    const link = await store.getDocument(ACCOUNT_LINK);
    if (link?.status === 'signedIn' && link.deviceId === deviceId)
      transaction.putDocument(ACCOUNT_LINK, { ...link, status: 'expired' });
  });
}

/** Signs out after a 401 and keeps the records. A late 401 for an earlier token changes nothing. */
export async function expireSession(services: Services, { token, deviceId }: Session): Promise<void> {
  const { secureStorage } = services.platform;
  if ((await secureStorage.get(TOKEN_KEY)) !== token) return;
  await markExpired(services, deviceId);
  await secureStorage.remove(TOKEN_KEY);
}

/** Resolves to whether the server confirmed. A token that no device holds expires unused, so none is retried. */
export function revokeToken({ api }: Services, token: string): Promise<boolean> {
  const headers = createAuthorizationHeaders(token);
  return sendRequest((signal) => api.DELETE('/auth/session', { headers, signal })).then(
    () => true,
    () => false,
  );
}

/** Removes a token that no signed-in database owns, such as the one that iOS keeps across a reinstall. */
export async function discardUnusedToken(services: Services): Promise<void> {
  const { secureStorage } = services.platform;
  const token = await secureStorage.get(TOKEN_KEY);
  if (token === null || (await services.store.getDocument(ACCOUNT_LINK))?.status === 'signedIn') return;
  await secureStorage.remove(TOKEN_KEY);
  void revokeToken(services, token);
}
