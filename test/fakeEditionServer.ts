import { CACHED_CATALOG } from '@/services/editions/catalog';

import { getPack, TEST_EDITION_IDS } from './packs';

/** The edition routes in memory. Assign it to `device.server`. */
export class FakeEditionServer {
  /** `{ path, range }` of each request. */
  requests = [];
  /** Each request for pack bytes at or past this offset waits until it is aborted. */
  stallOffset = Infinity;

  /** `packs` are results of `getPack` or `createPack`. */
  constructor(public packs) {}

  getCatalog() {
    return this.packs.map(({ entry }) => entry);
  }

  /** Returns `{ status, body }`, or null for a stalled request. */
  respond(path, range, ifRange) {
    this.requests.push({ path, range });
    if (path === '/editions') return { status: 200, body: Buffer.from(JSON.stringify(this.getCatalog())) };
    const pack = this.packs.find(({ entry }) => path === `/editions/${entry.id}/pack`);
    if (!pack) return { status: 404, body: Buffer.from('{"code":"not_found"}') };
    if (!range || ifRange !== `"${pack.entry.sha256}"`) return { status: 200, body: pack.bytes };
    const [firstIndex, lastIndex] = range.match(/\d+/g).map(Number);
    if (firstIndex >= this.stallOffset) return null;
    return { status: 206, body: pack.bytes.slice(firstIndex, lastIndex + 1) };
  }

  fetch = async ({ url, headers, signal }) => {
    const response = this.respond(new URL(url).pathname, headers.get('Range'), headers.get('If-Range'));
    if (response) return new Response(response.body, { status: response.status });
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(signal.reason)));
  };

  createWebSocket = () => {
    throw new TypeError('The edition server has no WebSocket route');
  };
}

export async function createEditionServer(editionIds = TEST_EDITION_IDS) {
  return new FakeEditionServer(await Promise.all(editionIds.map(getPack)));
}

/** Stores the catalog as an earlier visit would have, so that the picker lists it offline. */
export async function cacheCatalog(device, editionIds = TEST_EDITION_IDS) {
  const server = await createEditionServer(editionIds);
  await device.services.store.putDocument(CACHED_CATALOG, server.getCatalog());
}
