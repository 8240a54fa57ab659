import { v4 as createRandomUuid } from 'uuid';

import type { Language } from '@/domain/language';

import { sendRequest } from '../api/sendRequest';
import type { Services } from '../Services';
import { eraseLocalRecords, resetSyncState } from './localRecords';
import { ACCOUNT_LINK, type AccountLink, DEVICE_ID_KEY, TOKEN_KEY } from './session';

/** A verified sign-in that is not stored yet. */
export interface Credentials {
  token: string;
  userId: string;
  email: string;
}

/** What to do with the records that the device holds. */
export type LocalRecordsChoice = 'merge' | 'remove';

export async function requestCode({ api }: Services, email: string, language: Language): Promise<void> {
  await sendRequest((signal) => api.POST('/auth/code', { body: { email, language }, signal }));
}

export async function verifyCode({ api }: Services, email: string, code: string): Promise<Credentials> {
  const { token, userId } = await sendRequest((signal) =>
    api.POST('/auth/session', { body: { email, code }, signal }),
  );
  return { token, userId, email };
}

/**
 * Returns the address of the other account whose records the device holds, if there is one. A new account
 * under the same address belongs to the same reader.
 */
export async function findOtherOwner(
  { store }: Services,
  { userId, email }: Credentials,
): Promise<string | null> {
  const link = await store.getDocument(ACCOUNT_LINK);
  return link && link.userId !== userId && link.email !== email ? link.email : null;
}

async function prepareLink(services: Services, { userId, email }: Credentials): Promise<AccountLink> {
  const link = await services.store.getDocument(ACCOUNT_LINK);
  if (link?.userId !== userId) {
    await resetSyncState(services);
    const deviceId = createRandomUuid();
    return { status: 'signedIn', userId, email, deviceId, cursor: 0, sentVersions: {}, lastSyncedAt: null };
  }
  const isClone = (await services.platform.secureStorage.get(DEVICE_ID_KEY)) !== link.deviceId;
  return { ...link, status: 'signedIn', email, deviceId: isClone ? createRandomUuid() : link.deviceId };
}

/** The link is written last, so sync cannot start before the records are ready for this account. */
export async function startSession(
  services: Services,
  credentials: Credentials,
  choice: LocalRecordsChoice,
): Promise<void> {
  const { secureStorage } = services.platform;
  if (choice === 'remove') await eraseLocalRecords(services);
  const link = await prepareLink(services, credentials);
  await secureStorage.set(DEVICE_ID_KEY, link.deviceId);
  await secureStorage.set(TOKEN_KEY, credentials.token);
  await services.store.putDocument(ACCOUNT_LINK, link);
}
