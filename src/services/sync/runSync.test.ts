import { addFavorite, addNote } from '../../../test/factories';
import { createErrorResponse, FakeSyncServer } from '../../../test/sync/FakeSyncServer';
import {
  addNotes,
  createSignedInDevice,
  editNote,
  EMAIL,
  getAccountLink,
  interceptNextRequest,
  syncInOrder,
} from '../../../test/sync/syncDevices';
import { REQUEST_TIMEOUT_MS } from '../api/runWithTimeout';
import { signOut } from '../auth/signOut';
import { countUnsyncedRecords, listRefusedRecords, MAX_PUSH_BYTES } from './pendingRecords';
import { runSync } from './runSync';

let server;
let phone;

beforeEach(async () => {
  server = new FakeSyncServer();
  phone = await createSignedInDevice(server);
  await runSync(phone.services);
  server.requests = [];
});
afterEach(() => jest.useRealTimers());

const listPushedRecords = () => server.listRequestBodies('POST /sync/push').map(({ records }) => records);

describe('push', () => {
  it('splits by record count', async () => {
    await addNotes(phone, 1001);

    await runSync(phone.services);

    expect(listPushedRecords().map(({ length }) => length)).toEqual([500, 500, 1]);
  });

  it('splits by UTF-8 bytes', async () => {
    await addNotes(phone, 120, '🙏'.repeat(5000));

    await runSync(phone.services);

    const byteCounts = listPushedRecords().map((records) => Buffer.byteLength(JSON.stringify(records)));
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(MAX_PUSH_BYTES);
    expect(server.listRecords(EMAIL, 'note')).toHaveLength(120);
  });

  it('does not pull its own records back', async () => {
    await addNotes(phone, 3);

    await runSync(phone.services);

    expect((await getAccountLink(phone)).cursor).toBe(server.accountsByEmail.get(EMAIL).sequence);
  });

  it.each([
    ['of 5,001 characters', 5001],
    ['that exceeds the body limit', 5_000_000],
  ])('flags a note %s and stores the other records', async (_title, length) => {
    const note = await addNote(phone, { text: 'a'.repeat(length) });
    await addFavorite(phone, 'JHN 3:16');

    await runSync(phone.services);

    expect(server.listRecords(EMAIL, 'favorite')).toHaveLength(1);
    expect((await listRefusedRecords(phone.services, 10)).map(({ id }) => id)).toEqual([note.id]);
  });

  it('skips an invalid record until it is edited', async () => {
    const note = await addNote(phone, { text: 'a'.repeat(5001) });
    await syncInOrder(phone, phone);
    expect(listPushedRecords()).toHaveLength(1);

    await editNote(phone, note, 'Shorter');
    await runSync(phone.services);

    expect(server.listRecords(EMAIL, 'note')).toMatchObject([{ text: 'Shorter' }]);
    expect(await listRefusedRecords(phone.services, 10)).toEqual([]);
  });

  it.each([
    ['an outage', () => createErrorResponse(503, 'unavailable'), 'unavailable'],
    ['a full account', () => createErrorResponse(409, 'account_full'), 'account_full'],
    ["a captive portal's page", () => new Response('<html>'), 'unreachable'],
    ['a response without a body', () => new Response(''), 'unreachable'],
    ['a response without results', () => Response.json({ results: [] }), 'unavailable'],
  ])('keeps the queue after %s', async (_title, createResponse, code) => {
    await addNote(phone);
    interceptNextRequest(phone, '/sync/push', async () => createResponse());

    await expect(runSync(phone.services)).rejects.toMatchObject({ code });

    expect(await countUnsyncedRecords(phone.services)).toBe(1);
  });
});

describe('pull', () => {
  async function createSecondDevice(noteCount) {
    await addNotes(phone, noteCount);
    await runSync(phone.services);
    return createSignedInDevice(server);
  }

  it('looks up each record type once per page', async () => {
    const tablet = await createSecondDevice(1400);
    const listStored = jest.spyOn(tablet.services.store.records, 'listStored');

    await runSync(tablet.services);

    // Three pages, and the search for rows to push.
    expect(listStored.mock.calls.filter(([type]) => type === 'note')).toHaveLength(4);
    expect(await tablet.services.store.records.countLive('note')).toBe(1400);
  });

  it('resumes after the last committed page', async () => {
    const tablet = await createSecondDevice(600);
    interceptNextRequest(tablet, '/sync/pull', (_request, forward) =>
      forward().finally(() => tablet.setOnline(false)),
    );
    await expect(runSync(tablet.services)).rejects.toMatchObject({ code: 'unreachable' });
    expect(await getAccountLink(tablet)).toMatchObject({ cursor: 500, lastSyncedAt: null });
    tablet.setOnline(true);

    await runSync(tablet.services);

    expect(await tablet.services.store.records.countLive('note')).toBe(600);
  });

  it('keeps the cursor when a page cannot be written', async () => {
    const tablet = await createSecondDevice(1);
    tablet.hasWriteFault = true;

    await expect(runSync(tablet.services)).rejects.toThrow('disk is full');

    expect((await getAccountLink(tablet)).cursor).toBe(0);
  });

  it('passes over a record type from a newer app version', async () => {
    const records = [
      { type: 'prayer', id: 'id', updatedAt: 1, deletedAt: null, sequence: 9, deviceId: 'tablet' },
    ];
    interceptNextRequest(phone, '/sync/pull', async () =>
      Response.json({ records, nextCursor: 9, hasMore: false }),
    );

    await runSync(phone.services);

    expect((await getAccountLink(phone)).cursor).toBe(9);
  });

  it('writes nothing that arrives after the journal was removed from the device', async () => {
    const tablet = await createSecondDevice(1);
    interceptNextRequest(tablet, '/sync/pull', (_request, forward) =>
      forward().finally(() => signOut(tablet.services, 'remove')),
    );

    await runSync(tablet.services);

    expect(await tablet.listRecords('note')).toEqual([]);
    expect(await getAccountLink(tablet)).toBeNull();
  });

  it('gives up on a request that never answers', async () => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    interceptNextRequest(phone, '/sync/pull', ({ signal }) => {
      const aborting = new Promise((_resolve, reject) =>
        signal.addEventListener('abort', () => reject(signal.reason)),
      );
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
      return aborting;
    });

    await expect(runSync(phone.services)).rejects.toMatchObject({ code: 'unreachable' });
  });
});
