import { ApiError, createAuthorizationHeaders, hasErrorCode, sendRequest } from '../api/sendRequest';
import type { Services } from '../Services';
import { eraseLocalRecords, resetSyncState } from './localRecords';
import { discardUnusedToken, expireSession, loadSession, TOKEN_KEY, updateAccountLink } from './session';

export type SignOutChoice = 'keep' | 'remove';

/** Works offline: it does not wait for the server to revoke the token. */
export async function signOut(services: Services, choice: SignOutChoice): Promise<void> {
  if (choice === 'remove') await eraseLocalRecords(services);
  else await updateAccountLink(services, { status: 'signedOut' });
  await discardUnusedToken(services);
}

/** Erases the account on the server. The device keeps its records, which are then its only copy. */
export async function deleteAccount(services: Services): Promise<void> {
  const session = await loadSession(services);
  if (!session) throw new ApiError('unauthorized');
  const headers = createAuthorizationHeaders(session.token);
  try {
    await sendRequest((signal) => services.api.DELETE('/account', { headers, signal }));
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) await expireSession(services, session);
    throw error;
  }
  await updateAccountLink(services, { status: 'signedOut' });
  await services.platform.secureStorage.remove(TOKEN_KEY);
  await resetSyncState(services);
}
