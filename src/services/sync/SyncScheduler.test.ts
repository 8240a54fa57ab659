import { addNote } from '../../../test/factories';
import { createErrorResponse, FakeSyncServer } from '../../../test/sync/FakeSyncServer';
import {
  createSignedInDevice,
  EMAIL,
  getAccountLink,
  interceptNextRequest,
  syncInOrder,
} from '../../../test/sync/syncDevices';
import { FIRST_RETRY_DELAY_MS, MAX_RETRY_DELAY_MS } from './RetryTimer';
import { CHANGE_DEBOUNCE_MS, SyncScheduler } from './SyncScheduler';

let server;
let phone;
let tablet;
let scheduler;
let activity;

beforeEach(async () => {
  server = new FakeSyncServer();
  phone = await createSignedInDevice(server);
  tablet = await createSignedInDevice(server);
  await syncInOrder(phone, tablet);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(Math, 'random').mockReturnValue(0);
  scheduler = new SyncScheduler(phone.services, true, (nextActivity) => (activity = nextActivity));
  await advanceTime(CHANGE_DEBOUNCE_MS);
  server.requests = [];
});

afterEach(() => {
  scheduler.stop();
  jest.mocked(Math.random).mockRestore();
  jest.useRealTimers();
});

const advanceTime = (duration) => jest.advanceTimersByTimeAsync(duration);
const countPulls = () => server.listRequestBodies('GET /sync/pull').length;

async function pushNoteFromTablet() {
  await addNote(tablet);
  await Promise.all([syncInOrder(tablet), advanceTime(100)]);
}

function startOutage() {
  phone.server.fetch = jest.fn(async () => createErrorResponse(503, 'unavailable'));
  scheduler.syncNow();
}

it('pushes a burst of changes in one request', async () => {
  await addNote(phone);
  await addNote(phone);

  await advanceTime(2 * CHANGE_DEBOUNCE_MS);

  expect(server.listRequestBodies('POST /sync/push')).toMatchObject([{ records: { length: 2 } }]);
});

it('starts no run for its own writes', async () => {
  await pushNoteFromTablet();
  await addNote(phone);
  await advanceTime(2 * CHANGE_DEBOUNCE_MS);
  server.requests = [];

  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(server.requests).toEqual([]);
});

it('pulls on the live signal', async () => {
  await pushNoteFromTablet();

  expect(await phone.listRecords('note')).toHaveLength(1);
});

it('reopens a socket that closed', async () => {
  server.listSockets()[0].close(1013);
  await pushNoteFromTablet();

  await advanceTime(FIRST_RETRY_DELAY_MS);

  expect(await phone.listRecords('note')).toHaveLength(1);
});

it('ends the session when the socket reports a revoked token', async () => {
  server.revokeAllTokens();

  await advanceTime(100);

  expect((await getAccountLink(phone)).status).toBe('expired');
});

it('pushes at once and closes the socket on background', async () => {
  await addNote(phone);

  scheduler.setForeground(false);
  await advanceTime(100);

  expect(server.listRecords(EMAIL, 'note')).toHaveLength(1);
  expect(server.listSockets()).toEqual([]);
});

it('pushes on reconnect what was written offline', async () => {
  phone.setOnline(false);
  await addNote(phone);
  await advanceTime(MAX_RETRY_DELAY_MS);
  expect(activity.failure).toBeNull();

  phone.setOnline(true);
  await advanceTime(100);

  expect(server.listRecords(EMAIL, 'note')).toHaveLength(1);
});

it('answers any number of requests during a run with one more run', async () => {
  interceptNextRequest(phone, '/sync/pull', (_request, forward) => {
    scheduler.syncNow();
    scheduler.syncNow();
    return forward();
  });

  scheduler.syncNow();
  await advanceTime(100);

  expect(countPulls()).toBe(2);
});

it('doubles the delay after each failure', async () => {
  startOutage();

  await advanceTime(FIRST_RETRY_DELAY_MS * (1 + 2 + 4) + 100);

  expect(phone.server.fetch).toHaveBeenCalledTimes(4);
  expect(activity.failure).toBe('server');
});

it('does not cut a backoff short for a change', async () => {
  startOutage();
  await addNote(phone);

  await advanceTime(FIRST_RETRY_DELAY_MS - 1);

  expect(phone.server.fetch).toHaveBeenCalledTimes(1);
});

it('recovers within the longest delay after a long outage', async () => {
  startOutage();
  await advanceTime(20 * MAX_RETRY_DELAY_MS);
  phone.server.fetch = server.fetch;

  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(activity).toEqual({ isSyncing: false, failure: null });
});

it('sends no request after it stops', async () => {
  startOutage();
  await addNote(phone);
  await advanceTime(100);

  scheduler.stop();
  await advanceTime(MAX_RETRY_DELAY_MS);

  expect(phone.server.fetch).toHaveBeenCalledTimes(1);
});
