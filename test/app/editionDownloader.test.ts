import { waitFor } from '@testing-library/react-native';

import { CHAPTER_TABLE } from '@/database/schema';
import { REQUEST_TIMEOUT_MS } from '@/services/api/runWithTimeout';
import { CHUNK_SIZE_BYTES } from '@/services/editions/downloadPack';
import { deleteEdition } from '@/services/editions/editionChoice';
import { DOWNLOAD_STATES, EditionDownloader } from '@/services/editions/EditionDownloader';

import { startEditionHttpServer } from '../editionHttpServer';
import { createPack, getPack } from '../packs';
import { createDevice } from '../testDevice';

const KJV_CHAPTER_COUNT = 1189;

let device, server, downloader, stopDownloader, kjv;

function startDownloader() {
  downloader = new EditionDownloader(device.services);
  stopDownloader = downloader.start();
  void downloader.enqueueCleanup();
}

/** Stops the downloader as a kill would, and starts the next launch's. */
async function restartDownloader() {
  stopDownloader();
  await downloader.queue;
  startDownloader();
  await downloader.queue;
}

const createSmallPack = (metadata, text = 'Jesus wept.') =>
  createPack(
    { id: 'en-bbe', name: 'Basic English', abbreviation: 'BBE', ...metadata },
    { JHN: [{ chapter: 1, verses: [{ verse: 1, text }] }] },
  );
const listPackOffsets = () => server.requests.flatMap(({ range }) => (range ? parseInt(range.slice(6)) : []));
const listInstalledIds = async () =>
  (await device.services.store.scripture.listEditions()).map(({ id }) => id);
const countChapters = () => device.services.store.rows.count(CHAPTER_TABLE);
const waitForOffset = (offset) => waitFor(() => expect(listPackOffsets()).toContain(offset));

async function readFirstVerse() {
  const { edition } = await device.getActiveEdition();
  const [chapter] = await device.services.store.scripture.listChapters(edition, [
    { bookId: 'JHN', chapter: 1 },
  ]);
  return chapter.verses[0].text;
}

/** Calls `action` once, when the install has stored some books and not others. */
function runDuringInstall(action) {
  return new Promise((resolve) => {
    const unsubscribe = downloader.subscribe(() => {
      if (!(downloader.getDownload('en-kjv')?.progress > 0.8)) return;
      unsubscribe();
      resolve(action());
    });
  });
}

beforeEach(async () => {
  kjv = await getPack('en-kjv');
  device = await createDevice({ editionIds: [] });
  server = await startEditionHttpServer(device, [kjv, await createSmallPack()]);
  startDownloader();
});

afterEach(async () => {
  jest.useRealTimers();
  jest.restoreAllMocks();
  stopDownloader();
  await server.close();
});

describe('a download', () => {
  it('installs every chapter and leaves no file or state', async () => {
    await downloader.download('en-kjv');

    expect(await countChapters()).toBe(KJV_CHAPTER_COUNT);
    expect(await device.files.listNames()).toEqual([]);
    expect(await device.services.store.getDocument(DOWNLOAD_STATES)).toEqual({});
  });

  it('reports progress that only rises, up to 1', async () => {
    const progressValues = [];
    downloader.subscribe(() => progressValues.push(downloader.getDownload('en-kjv')?.progress ?? []));

    await downloader.download('en-kjv');

    expect(progressValues.flat()).toEqual(progressValues.flat().sort((first, second) => first - second));
    expect(progressValues.flat().at(-1)).toBe(1);
  });

  it('runs once when it is requested twice', async () => {
    await Promise.all([downloader.download('en-bbe'), downloader.download('en-bbe')]);

    expect(listPackOffsets()).toEqual([0]);
  });

  it('installs two editions that are requested together', async () => {
    await Promise.all([downloader.download('en-kjv'), downloader.download('en-bbe')]);

    expect(await countChapters()).toBe(KJV_CHAPTER_COUNT + 1);
  });

  it('discards its file when cancelled', async () => {
    server.stallOffset = CHUNK_SIZE_BYTES;
    void downloader.download('en-kjv');
    await waitForOffset(CHUNK_SIZE_BYTES);

    await downloader.cancel('en-kjv');

    expect(downloader.getDownload('en-kjv')).toBeUndefined();
    expect(await device.files.listNames()).toEqual([]);
  });

  it('leaves no chapters when cancelled during the install', async () => {
    void downloader.download('en-kjv');

    await runDuringInstall(() => downloader.cancel('en-kjv'));

    expect(await countChapters()).toBe(0);
  });
});

describe('a connection that closes at 40%', () => {
  beforeEach(async () => {
    server.disconnectOffset = Math.floor(kjv.bytes.length * 0.4);
    await downloader.download('en-kjv');
  });

  it('leaves the edition failed and invisible', async () => {
    expect(downloader.getDownload('en-kjv')).toMatchObject({ status: 'failed', failure: 'server' });
    expect(await listInstalledIds()).toEqual([]);
  });

  it('keeps its cause after a restart', async () => {
    await restartDownloader();

    expect(downloader.getDownload('en-kjv')).toMatchObject({ status: 'failed', failure: 'server' });
  });

  it('is resumed by a retry, which requests only the rest', async () => {
    const expectedOffset = server.disconnectOffset - (server.disconnectOffset % CHUNK_SIZE_BYTES);
    Object.assign(server, { disconnectOffset: Infinity, requests: [] });

    await downloader.download('en-kjv');

    expect(listPackOffsets()[0]).toBe(expectedOffset);
    expect(await listInstalledIds()).toEqual(['en-kjv']);
  });

  it('keeps its file when the next launch requests the cleanup before `start`', async () => {
    stopDownloader();
    downloader = new EditionDownloader(device.services);

    void downloader.enqueueCleanup();
    stopDownloader = downloader.start();
    await downloader.queue;

    expect(await device.files.listNames()).toHaveLength(1);
  });

  it('starts again when the server answers a range with the whole pack', async () => {
    const respond = server.respond.bind(server);
    Object.assign(server, { disconnectOffset: Infinity, respond: (path) => respond(path) });

    await downloader.download('en-kjv');

    expect(await listInstalledIds()).toEqual(['en-kjv']);
  });

  it('drops the partial file when the server has replaced the pack', async () => {
    server.packs = [await createSmallPack({ id: 'en-kjv', version: 2 }, 'Replaced.')];

    await downloader.download('en-kjv');

    expect(await readFirstVerse()).toBe('Replaced.');
    expect(await device.files.listNames()).toEqual([]);
  });
});

describe('a kill', () => {
  async function killDuringTransfer() {
    server.stallOffset = 2 * CHUNK_SIZE_BYTES;
    void downloader.download('en-kjv');
    await waitForOffset(server.stallOffset);
    await restartDownloader();
    Object.assign(server, { stallOffset: Infinity, requests: [] });
  }

  it('turns a running download into a failed one', async () => {
    await killDuringTransfer();

    expect(await device.services.store.getDocument(DOWNLOAD_STATES)).toEqual({
      'en-kjv': { status: 'failed', failure: 'interrupted' },
    });
  });

  it('keeps the bytes that had arrived', async () => {
    await killDuringTransfer();

    await downloader.download('en-kjv');

    expect(listPackOffsets()[0]).toBe(2 * CHUNK_SIZE_BYTES);
  });

  it('during the install leaves no partial chapters', async () => {
    void downloader.download('en-kjv');

    await runDuringInstall(restartDownloader);

    expect(await listInstalledIds()).toEqual([]);
    expect(await countChapters()).toBe(0);
  });

  it('during the install leaves no duplicate chapters after the retry', async () => {
    void downloader.download('en-kjv');
    await runDuringInstall(restartDownloader);

    await downloader.download('en-kjv');

    expect(await countChapters()).toBe(KJV_CHAPTER_COUNT);
  });

  it('just after the install does not mark the edition failed', async () => {
    await downloader.download('en-bbe');
    await device.services.store.putDocument(DOWNLOAD_STATES, { 'en-bbe': { status: 'downloading' } });

    await restartDownloader();

    expect(downloader.getDownload('en-bbe')).toBeUndefined();
  });
});

describe('the cause of a failure', () => {
  async function getFailure() {
    await downloader.download('en-bbe');
    return downloader.getDownload('en-bbe')?.failure;
  }

  it('is offline without a connection', async () => {
    device.setOnline(false);

    expect(await getFailure()).toBe('offline');
  });

  it('is the server when it refuses the connection', async () => {
    await server.close();

    expect(await getFailure()).toBe('server');
  });

  it.each([
    ['an error status', '/editions/en-bbe/pack', 503, 'Unavailable'],
    ['an empty range', '/editions/en-bbe/pack', 206, ''],
    ['a sign-in page in place of the catalog', '/editions', 200, '<html>Wi-Fi</html>'],
    ['a catalog that is not a list', '/editions', 200, '{}'],
  ])('is the server for %s', async (_case, faultyPath, status, body) => {
    const respond = server.respond.bind(server);
    server.respond = (path, ...headers) =>
      path === faultyPath ? { status, body: Buffer.from(body) } : respond(path, ...headers);

    expect(await getFailure()).toBe('server');
  });

  it('is the server when a chunk times out', async () => {
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    server.stallOffset = 0;
    const failure = getFailure();
    await waitForOffset(0);

    jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

    expect(await failure).toBe('server');
  });

  it('is unavailable for an edition that the catalog lacks', async () => {
    server.packs = [kjv];

    expect(await getFailure()).toBe('unavailable');
  });

  it('is unavailable for a catalog entry that is invalid', async () => {
    server.packs[1].entry.sha256 = '../journal.db';

    expect(await getFailure()).toBe('unavailable');
  });

  it('is corrupt for a wrong hash, and the file is discarded', async () => {
    server.packs[1].bytes[100] ^= 0xff;

    expect(await getFailure()).toBe('corrupt');
    expect(await device.files.listNames()).toEqual([]);
  });

  it("is corrupt for another edition's pack", async () => {
    server.packs = [{ bytes: kjv.bytes, entry: { ...kjv.entry, id: 'en-bbe' } }];

    expect(await getFailure()).toBe('corrupt');
  });

  it('is the format for an unknown formatVersion', async () => {
    server.packs = [await createSmallPack({ formatVersion: 2 })];

    expect(await getFailure()).toBe('unsupportedFormat');
  });

  it('is storage when the file cannot be written', async () => {
    jest.spyOn(device.files, 'append').mockRejectedValue(new Error('No space left on device'));

    expect(await getFailure()).toBe('storage');
  });

  it('is storage when no database write succeeds', async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    device.hasWriteFault = true;

    expect(await getFailure()).toBe('storage');
  });
});

describe('with version 1 installed', () => {
  beforeEach(() => downloader.download('en-bbe'));

  it('an update replaces its text and frees the old one', async () => {
    server.packs = [await createSmallPack({ version: 2 }, 'Revised.')];

    await downloader.download('en-bbe');

    expect(await readFirstVerse()).toBe('Revised.');
    expect(await countChapters()).toBe(1);
  });

  it('a truncated version 2 keeps it readable', async () => {
    const { bytes, entry } = await createSmallPack({ version: 2 }, 'Revised.');
    server.packs = [{ entry, bytes: bytes.slice(0, 200) }];

    await downloader.download('en-bbe');

    expect(downloader.getDownload('en-bbe').status).toBe('failed');
    expect(await readFirstVerse()).toBe('Jesus wept.');
  });

  it("a full disk during another edition's install keeps it readable", async () => {
    jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    void runDuringInstall(() => (device.hasWriteFault = true));

    await downloader.download('en-kjv');

    expect(await listInstalledIds()).toEqual(['en-bbe']);
    expect(await readFirstVerse()).toBe('Jesus wept.');
  });

  it('it cannot be deleted while it is read in place of the chosen edition', async () => {
    await expect(deleteEdition(device.services, downloader, 'en-bbe')).rejects.toThrow('is active');
  });

  it('deleting it frees its text once another edition is active', async () => {
    await downloader.download('en-kjv');

    await deleteEdition(device.services, downloader, 'en-bbe');

    await waitFor(async () => expect(await countChapters()).toBe(KJV_CHAPTER_COUNT));
  });
});
