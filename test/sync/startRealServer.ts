import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import path from 'node:path';

import WebSocket from 'ws';

import { findLastCode } from './signInLog';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await new Promise((resolve) => listener.close(resolve));
  return port;
}

/** Starts the development entry on a database of its own. The result is used like a FakeSyncServer. */
export async function startRealServer() {
  const port = await findFreePort();
  const child = spawn(
    '.venv/bin/python',
    ['-u', '-m', 'dev', '--temporary-database', '--port', String(port)],
    {
      cwd: SERVER_DIRECTORY,
    },
  );
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const closing = once(child, 'close');

  async function waitForOutput(find) {
    const failure = closing.then(() => new Error(`The server exited with this output:\n${output}`));
    while (!find(output)) {
      const error = await Promise.race([failure, new Promise((resolve) => setTimeout(resolve, 20))]);
      if (error) throw error;
    }
    return find(output);
  }

  await waitForOutput((text) => text.includes('Uvicorn running'));
  return {
    url: `http://127.0.0.1:${port}`,
    fetch: (request) => nodeFetch(request),
    createWebSocket: (url) => new WebSocket(url),
    /** Returns a code that no earlier call returned. */
    async readCode(email) {
      const code = await waitForOutput((text) => findLastCode(text, email));
      output = '';
      return code;
    },
    async stop() {
      child.kill('SIGTERM');
      await closing;
    },
  };
}
