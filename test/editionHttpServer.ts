import { once } from 'node:events';
import { createServer } from 'node:http';

import { FakeEditionServer } from './fakeEditionServer';

/** Serves `packs` to `device` over real HTTP on loopback. The caller closes it. */
export async function startEditionHttpServer(device, packs) {
  const server = Object.assign(new FakeEditionServer(packs), {
    /** The connection closes in the middle of the response that holds this offset of a pack. */
    disconnectOffset: Infinity,
    close() {
      httpServer.closeAllConnections();
      return new Promise((resolve) => httpServer.close(resolve));
    },
  });

  const httpServer = createServer(({ url, headers }, response) => {
    const result = server.respond(url, headers.range, headers['if-range']);
    if (!result) return;
    response.writeHead(result.status, { 'Content-Length': result.body.length });
    const deliveredLength = headers.range
      ? server.disconnectOffset - Number(headers.range.match(/\d+/)[0])
      : Infinity;
    if (deliveredLength >= result.body.length) response.end(result.body);
    else response.write(result.body.slice(0, deliveredLength), () => response.destroy());
  });
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');

  device.apiUrl = `http://127.0.0.1:${httpServer.address().port}`;
  device.server = {
    ...device.server,
    fetch: ({ url, headers, signal }) => nodeFetch(url, { headers: Object.fromEntries(headers), signal }),
  };
  return server;
}
