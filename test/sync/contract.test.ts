import { randomUUID } from 'node:crypto';

import { createKeyedId } from '@/domain/records';
import { LiveSignal } from '@/services/sync/LiveSignal';
import { countUnsyncedRecords } from '@/services/sync/pendingRecords';

import { addChapterRead, addFavorite, addHighlight, addNote, addReflection, saveRecord } from '../factories';
import { FakeSyncServer } from './FakeSyncServer';
import { startRealServer } from './startRealServer';
import { addNotes, createSignedInDevice, listAllRecords, syncInOrder } from './syncDevices';

const SERVER_START_TIMEOUT_MS = 120_000;

const createEmail = () => `${randomUUID()}@example.com`;

function createNote(fields = {}) {
  const anchor = { bookId: 'JHN', chapter: 3, verse: 16 };
  return {
    type: 'note',
    id: randomUUID(),
    updatedAt: 1,
    deletedAt: null,
    createdAt: 1,
    text: 'A',
    ...anchor,
    ...fields,
  };
}

describe.each([
  ['fake', async () => new FakeSyncServer()],
  ['real', startRealServer],
])('the %s server', (_name, startServer) => {
  let server;
  beforeAll(async () => (server = await startServer()), SERVER_START_TIMEOUT_MS);
  afterAll(() => server?.stop?.());

  async function callRoute(method, path, { token, body } = {}) {
    const headers = {
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    };
    const response = await server.fetch(
      new Request(server.url + path, { method, headers, body: JSON.stringify(body) }),
    );
    const isJson = response.headers.get('Content-Type')?.includes('json') && response.status !== 204;
    return { status: response.status, body: isJson ? await response.json() : null };
  }

  async function requestCode(email) {
    await callRoute('POST', '/auth/code', { body: { email, language: 'en' } });
    return server.readCode(email);
  }

  const submitCode = (email, code) => callRoute('POST', '/auth/session', { body: { email, code } });
  const createSession = async (email = createEmail()) =>
    (await submitCode(email, await requestCode(email))).body;
  const sendPush = ({ token }, records, deviceId = 'phone') =>
    callRoute('POST', '/sync/push', { token, body: { deviceId, records } });
  const pushRecords = async (...parameters) => (await sendPush(...parameters)).body.results;
  const sendPull = ({ token }, since = 0) => callRoute('GET', `/sync/pull?since=${since}`, { token });

  /** `readEvent` resolves to the next message, or to `{ code }` when the socket closes. */
  function openSocket({ token }) {
    const socket = server.createWebSocket(`${server.url.replace('http', 'ws')}/sync/live`);
    const events = new TransformStream();
    const [writer, reader] = [events.writable.getWriter(), events.readable.getReader()];
    socket.onopen = () => socket.send(JSON.stringify({ token }));
    socket.onmessage = ({ data }) => writer.write(JSON.parse(data));
    socket.onclose = ({ code }) => writer.write({ code });
    return { socket, readEvent: async () => (await reader.read()).value };
  }

  describe('accounts', () => {
    it('gives one address the same account each time', async () => {
      const email = createEmail();

      expect((await createSession(email)).userId).toBe((await createSession(email)).userId);
    });

    it.each(['reader', 'reader@example.test'])('refuses the address %s', async (email) => {
      const response = await callRoute('POST', '/auth/code', { body: { email, language: 'en' } });

      expect(response).toEqual({ status: 422, body: { code: 'invalid_request' } });
    });

    it('accepts a code once', async () => {
      const email = createEmail();
      const code = await requestCode(email);
      await submitCode(email, code);

      expect(await submitCode(email, code)).toEqual({ status: 400, body: { code: 'invalid_code' } });
    });

    it('refuses the right code after five wrong ones', async () => {
      const email = createEmail();
      const code = await requestCode(email);
      for (let attempt = 0; attempt < 5; attempt++)
        await submitCode(email, code === '000000' ? '111111' : '000000');

      expect((await submitCode(email, code)).status).toBe(400);
    });

    it('revokes only the token that signs out', async () => {
      const email = createEmail();
      const [first, second] = [await createSession(email), await createSession(email)];

      expect((await callRoute('DELETE', '/auth/session', first)).status).toBe(204);
      expect(await sendPull(first)).toEqual({ status: 401, body: { code: 'unauthorized' } });
      expect((await sendPull(second)).status).toBe(200);
    });

    it('revokes every token of a deleted account', async () => {
      const email = createEmail();
      const [first, second] = [await createSession(email), await createSession(email)];

      expect((await callRoute('DELETE', '/account', first)).status).toBe(204);
      expect((await sendPush(second, [createNote()])).status).toBe(401);
    });

    it('creates a new, empty account after a deletion', async () => {
      const email = createEmail();
      const deleted = await createSession(email);
      await pushRecords(deleted, [createNote()]);
      await callRoute('DELETE', '/account', deleted);

      const recreated = await createSession(email);

      expect(recreated.userId).not.toBe(deleted.userId);
      expect((await sendPull(recreated)).body).toEqual({ records: [], nextCursor: 0, hasMore: false });
    });

    it('keeps the records of two accounts apart under one id', async () => {
      const [first, second] = [await createSession(), await createSession()];
      const note = createNote({ text: 'First' });
      await pushRecords(first, [note]);
      await pushRecords(second, [{ ...note, text: 'Second', updatedAt: 2 }]);

      expect((await sendPull(first)).body.records).toMatchObject([{ text: 'First' }]);
    });
  });

  describe('push and pull', () => {
    let session;
    let note;
    beforeEach(async () => {
      session = await createSession();
      note = createNote();
      await pushRecords(session, [note]);
    });

    it('returns a record with its sequence and device', async () => {
      const records = [{ ...note, sequence: 1, deviceId: 'phone' }];

      expect((await sendPull(session)).body).toEqual({ records, nextCursor: 1, hasMore: false });
    });

    it.each([
      ['an identical record, without a new sequence', {}, 'tablet', 1],
      ['an edit of the stored version, whatever its time', { updatedAt: 0, baseSequence: 1 }, 'tablet', 2],
      ['a newer edit by the device that wrote the stored version', { updatedAt: 2 }, 'phone', 2],
    ])('accepts %s', async (_title, changes, deviceId, sequence) => {
      const results = await pushRecords(session, [{ ...note, ...changes }], deviceId);

      expect(results).toEqual([{ id: note.id, status: 'accepted', sequence }]);
    });

    it.each([
      ['a newer concurrent edit', 2, 'tablet'],
      ['an edit by the same device that is not newer', 1, 'phone'],
    ])('returns the stored record for %s', async (_title, updatedAt, deviceId) => {
      const results = await pushRecords(session, [{ ...note, text: 'B', updatedAt }], deviceId);

      expect(results).toEqual([
        { id: note.id, status: 'stale', storedRecord: { ...note, sequence: 1, deviceId: 'phone' } },
      ]);
    });

    it('returns only the latest version of a record', async () => {
      const other = createNote();
      await pushRecords(session, [other, { ...note, updatedAt: 2 }]);

      expect((await sendPull(session)).body.records).toMatchObject([
        { id: other.id },
        { id: note.id, sequence: 3 },
      ]);
    });

    it('stores a purged record', async () => {
      const purged = { type: 'purged', recordType: 'note', id: note.id, updatedAt: 2, deletedAt: 2 };
      await pushRecords(session, [purged]);

      expect((await sendPull(session)).body.records).toEqual([{ ...purged, sequence: 2, deviceId: 'phone' }]);
    });

    it('pages by 500 records', async () => {
      await pushRecords(
        session,
        Array.from({ length: 500 }, () => createNote()),
      );

      expect((await sendPull(session)).body).toMatchObject({ nextCursor: 500, hasMore: true });
      expect((await sendPull(session, 500)).body).toMatchObject({
        records: [{ sequence: 501 }],
        hasMore: false,
      });
    });

    it.each([
      ['an oversized text', { text: 'a'.repeat(5001) }],
      ['a lone surrogate', { text: '\ud83d' }],
      ['an unknown field', { mood: 'calm' }],
      [
        'an impossible date',
        { type: 'reflection', text: undefined, answer: 'A', question: '', localDate: '2027-02-30' },
      ],
    ])('refuses a record with %s alone', async (_title, fields) => {
      const results = await pushRecords(session, [
        createNote(fields),
        createNote({ text: '🙏'.repeat(5000) }),
      ]);

      expect(results).toMatchObject([
        { status: 'invalid', reason: expect.any(String) },
        { status: 'accepted' },
      ]);
    });

    it('refuses more than 500 records', async () => {
      const response = await sendPush(session, Array(501).fill(note));

      expect(response).toEqual({ status: 422, body: { code: 'invalid_request' } });
    });

    it('refuses a body over 4 MiB', async () => {
      const response = await sendPush(session, [createNote({ text: 'a'.repeat(4 * 1024 * 1024) })]);

      expect(response.status).toBe(413);
    });

    it('signals the sequence on connection and after a change', async () => {
      const { socket, readEvent } = openSocket(session);
      expect(await readEvent()).toEqual({ sequence: 1 });

      await pushRecords(session, [createNote()]);

      expect(await readEvent()).toEqual({ sequence: 2 });
      socket.close();
    });

    it('closes the socket of a revoked token with 4401', async () => {
      const { readEvent } = openSocket(session);
      await readEvent();

      await callRoute('DELETE', '/auth/session', session);

      expect(await readEvent()).toEqual({ code: 4401 });
    });
  });

  describe("with the app's sync code", () => {
    let phone;
    let tablet;
    beforeEach(async () => {
      const email = createEmail();
      phone = await createSignedInDevice(server, { email });
      tablet = await createSignedInDevice(server, { email });
    });

    it('carries every record type unchanged', async () => {
      await addReflection(tablet, '2027-03-10', { answer: 'From tablet' });
      await addReflection(phone, '2027-03-10', { answer: 'One, "two"\n\nسلام 🙏' });
      await addNote(phone, { verse: null });
      await addFavorite(phone, 'PSA 23:0');
      await addHighlight(phone, 'JHN 3:16');
      await addChapterRead(phone, 'GEN', 1);
      const otherContents = {
        readingPosition: { bookId: 'GEN', chapter: 1, verse: 3, editionId: 'en-kjv' },
        milestone: { milestoneId: 'streak_7', achievedAt: 1 },
        readingPlan: { planId: 'gospels_30', startDate: '2027-03-10', startedAt: 1 },
      };
      for (const [type, content] of Object.entries(otherContents))
        await saveRecord(phone, type, createKeyedId(type, 'key'), content);

      await syncInOrder(phone, tablet, phone);

      expect(await listAllRecords(tablet)).toEqual(await listAllRecords(phone));
      expect(new Set((await listAllRecords(tablet)).map(({ type }) => type)).size).toBe(10);
    });

    it('carries more long notes than one request can hold', async () => {
      await addNotes(phone, 250, '🙏'.repeat(5000));

      await syncInOrder(phone, tablet);

      expect(await countUnsyncedRecords(phone.services)).toBe(0);
      expect(await listAllRecords(tablet)).toEqual(await listAllRecords(phone));
    });

    it("delivers the live signal for another device's push", async () => {
      let liveSignal;
      const signalling = new Promise(
        (resolve) => (liveSignal = new LiveSignal(tablet.services, () => resolve(true))),
      );

      await syncInOrder(phone);

      await expect(signalling).resolves.toBe(true);
      liveSignal.close();
    });
  });
});
