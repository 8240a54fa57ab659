import { randomUUID } from 'node:crypto';

import { RECORD_TABLES, RECORD_TYPES } from '@/database/recordTables';
import { ACCOUNT_LINK } from '@/services/auth/session';
import { requestCode, startSession, verifyCode } from '@/services/auth/signIn';
import { runSync } from '@/services/sync/runSync';

import { saveRecord } from '../factories';
import { createDevice } from '../testDevice';

export const EMAIL = 'reader@example.com';

/** A device that reaches `server` and is signed out. The options are those of `createDevice`. */
export function createConnectedDevice(server, options = {}) {
  const { fetch, createWebSocket } = server;
  return createDevice({ server: { fetch, createWebSocket }, apiUrl: server.url, ...options });
}

export async function obtainCredentials(device, server, email = EMAIL) {
  await requestCode(device.services, email, 'en');
  return verifyCode(device.services, email, await server.readCode(email));
}

export async function signIn(device, server, email = EMAIL, choice = 'merge') {
  await startSession(device.services, await obtainCredentials(device, server, email), choice);
}

export async function createSignedInDevice(server, { email = EMAIL, ...options } = {}) {
  const device = await createConnectedDevice(server, options);
  await signIn(device, server, email);
  return device;
}

/** Runs one sync on each device, in the order given. */
export async function syncInOrder(...devices) {
  for (const device of devices) await runSync(device.services);
}

/** `handle(request, forward)` answers the next request to `pathname`; `forward` passes it to the server. */
export function interceptNextRequest(device, pathname, handle) {
  const { fetch } = device.server;
  device.server.fetch = (request) => {
    if (new URL(request.url).pathname !== pathname) return fetch(request);
    device.server.fetch = fetch;
    return handle(request, () => fetch(request));
  };
}

export function loseNextResponse(device, pathname) {
  interceptNextRequest(device, pathname, async (_request, forward) => {
    await forward();
    throw new TypeError('Network request failed');
  });
}

export function getAccountLink(device) {
  return device.services.store.getDocument(ACCOUNT_LINK);
}

/** Includes deleted and purged records, ordered by id. */
export async function listAllRecords(device, types = RECORD_TYPES) {
  const rows = await Promise.all(types.map((type) => device.services.store.records.listStored(type)));
  return rows
    .flat()
    .map(({ record }) => record)
    .sort((first, second) => (first.id < second.id ? -1 : 1));
}

export function editNote(device, { type, id, updatedAt, deletedAt, ...content }, text) {
  return saveRecord(device, type, id, { ...content, text });
}

export function addNotes(device, noteCount, text = 'A note') {
  const content = { bookId: 'JHN', chapter: 3, verse: 16, text, createdAt: device.time };
  return device.services.store.transact((transaction) =>
    Promise.all(
      Array.from({ length: noteCount }, () => transaction.saveRecord('note', randomUUID(), content)),
    ),
  );
}

/** Copies what a system backup holds of sync. The returned function restores it, and keeps secure storage. */
export async function createSystemBackup(device) {
  const { rows } = device.services.store;
  const tables = [...RECORD_TYPES.map((type) => RECORD_TABLES[type].name), 'local_values'];
  const savedRows = await Promise.all(tables.map((table) => rows.fetch(table)));
  return () =>
    rows.write(async (batch) => {
      for (const [index, table] of tables.entries()) {
        for (const id of await rows.fetchIds(table)) batch.delete(table, id);
        for (const { _status, _changed, ...row } of savedRows[index]) batch.put(table, row);
      }
    });
}
