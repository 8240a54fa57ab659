import { copyFileSync } from 'node:fs';

import { addNote, addReflection } from '../../../test/factories';
import { createErrorResponse, FakeSyncServer } from '../../../test/sync/FakeSyncServer';
import {
  createConnectedDevice,
  createSignedInDevice,
  editNote,
  EMAIL,
  getAccountLink,
  interceptNextRequest,
  listAllRecords,
  obtainCredentials,
  signIn,
  syncInOrder,
} from '../../../test/sync/syncDevices';
import { RECENT_SEARCHES } from '../search/recentSearches';
import { getSettings, updateSettings } from '../settings';
import { countUnsyncedRecords } from '../sync/pendingRecords';
import { discardUnusedToken, TOKEN_KEY } from './session';
import { findOtherOwner } from './signIn';
import { deleteAccount, signOut } from './signOut';

const OTHER_EMAIL = 'other@example.com';

let server;
let phone;
let note;

beforeEach(async () => {
  server = new FakeSyncServer();
  phone = await createSignedInDevice(server);
  note = await addNote(phone);
  await syncInOrder(phone);
});

async function listTexts(device) {
  const records = await listAllRecords(device, ['reflection', 'note', 'textVersion']);
  return records.map((record) => record.answer ?? record.text).sort();
}

describe('a 401', () => {
  it('signs out and keeps the records', async () => {
    server.revokeAllTokens();

    await syncInOrder(phone);

    expect((await getAccountLink(phone)).status).toBe('expired');
    expect(phone.secrets.has(TOKEN_KEY)).toBe(false);
    expect(await phone.listRecords('note')).toHaveLength(1);
  });

  it('does not end a session that began after the request', async () => {
    interceptNextRequest(phone, '/sync/pull', async () => {
      await signIn(phone, server);
      return createErrorResponse(401, 'unauthorized');
    });

    await syncInOrder(phone);

    expect((await getAccountLink(phone)).status).toBe('signedIn');
  });
});

describe('sign-out', () => {
  it('works offline', async () => {
    phone.setOnline(false);

    await signOut(phone.services, 'keep');

    expect((await getAccountLink(phone)).status).toBe('signedOut');
    expect(phone.secrets.has(TOKEN_KEY)).toBe(false);
  });

  it('continues with the same account without conflicts', async () => {
    await signOut(phone.services, 'keep');
    await editNote(phone, note, 'Edited while signed out');

    await signIn(phone, server);
    await syncInOrder(phone);

    expect(await listTexts(phone)).toEqual(['Edited while signed out']);
  });

  it('removes records, drafts, recent searches and the widget snapshot', async () => {
    const { store } = phone.services;
    await store.putDocument({ table: 'drafts', id: 'draft' }, { text: 'Unfinished' });
    await store.putDocument(RECENT_SEARCHES, ['grief']);
    const clearWidget = jest.spyOn(phone.widgetStorage, 'clear');

    await signOut(phone.services, 'remove');

    expect(await listAllRecords(phone)).toMatchObject([{ type: 'settings' }]);
    expect(await store.listDocuments('drafts')).toEqual([]);
    expect(await store.getDocument(RECENT_SEARCHES)).toEqual([]);
    expect(clearWidget).toHaveBeenCalled();
  });

  it('keeps the language and the edition after a removal', async () => {
    await updateSettings(phone.services, { uiLanguage: 'de', dailyGoal: 4 });

    await signOut(phone.services, 'remove');

    expect(await getSettings(phone.services)).toMatchObject({
      uiLanguage: 'de',
      editionId: 'en-kjv',
      dailyGoal: 1,
    });
  });

  it('does not let text written after a removal replace the backed-up text', async () => {
    await addReflection(phone, '2027-03-10', { answer: 'Before' });
    await syncInOrder(phone);
    await signOut(phone.services, 'remove');
    phone.time += 1;
    await addReflection(phone, '2027-03-10', { answer: 'Later' });

    await signIn(phone, server);
    await syncInOrder(phone);

    expect(await listTexts(phone)).toEqual(['A note', 'Before', 'Later']);
  });
});

describe('another account', () => {
  beforeEach(() => signOut(phone.services, 'keep'));

  it('is told whose records the device holds', async () => {
    const credentials = await obtainCredentials(phone, server, OTHER_EMAIL);

    expect(await findOtherOwner(phone.services, credentials)).toBe(EMAIL);
  });

  it('receives the acknowledged records too on a merge', async () => {
    await signIn(phone, server, OTHER_EMAIL, 'merge');
    await syncInOrder(phone);

    expect(server.listRecords(OTHER_EMAIL, 'note')).toEqual([note]);
  });

  it('is pulled from its first record', async () => {
    const tablet = await createSignedInDevice(server, { email: OTHER_EMAIL, settings: { dailyGoal: 7 } });
    await syncInOrder(tablet);

    await signIn(phone, server, OTHER_EMAIL, 'merge');
    await syncInOrder(phone);

    expect((await getSettings(phone.services)).dailyGoal).toBe(7);
  });
});

describe('a deleted account', () => {
  it('leaves every record on the device as not backed up', async () => {
    await deleteAccount(phone.services);

    expect(await countUnsyncedRecords(phone.services)).toBe((await listAllRecords(phone)).length);
    expect(await phone.listRecords('note')).toEqual([note]);
  });

  it("takes another device's records, without a question, when its address signs up again", async () => {
    const tablet = await createSignedInDevice(server);
    await syncInOrder(tablet);
    await deleteAccount(phone.services);
    await syncInOrder(tablet);
    expect(await findOtherOwner(tablet.services, await obtainCredentials(tablet, server))).toBeNull();

    await signIn(tablet, server);
    await syncInOrder(tablet);

    expect(server.listRecords(EMAIL, 'note')).toEqual([note]);
  });
});

it('discards the token that the keychain kept across a reinstall', async () => {
  const reinstalled = await createConnectedDevice(server, { secrets: phone.secrets });

  await discardUnusedToken(reinstalled.services);

  expect(reinstalled.secrets.has(TOKEN_KEY)).toBe(false);
});

describe('a database cloned to a second phone', () => {
  let clone;
  beforeEach(async () => {
    clone = await createConnectedDevice(server, { editionIds: [], time: '2027-03-10T10:00' });
    copyFileSync(phone.databasePath, clone.databasePath);
  });

  it('asks to sign in again', async () => {
    await syncInOrder(clone);

    expect((await getAccountLink(clone)).status).toBe('expired');
  });

  it('conflicts with the first phone like any other device', async () => {
    await signIn(clone, server);
    await editNote(phone, note, 'From phone');
    await editNote(clone, note, 'From clone');

    await syncInOrder(phone, clone);

    expect(await listTexts(clone)).toEqual(['From clone', 'From phone']);
  });
});
