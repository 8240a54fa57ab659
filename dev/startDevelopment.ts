import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';

import concurrently from 'concurrently';

const PREVIEW_PORT = 8082;
/** Loopback by default. A phone on the same network needs `API_HOST=0.0.0.0`. */
const apiHost = process.env.API_HOST ?? '127.0.0.1';

if (!existsSync('server/.venv')) {
  console.error('server/.venv is missing. Install the server packages first, as the README describes.');
  process.exit(1);
}
execSync('npm run --silent build:packs', { stdio: 'inherit' });

console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}/preview
  API              http://${apiHost}:8000
  Metro (phone)    http://localhost:8081
`);

const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' };
concurrently(
  [
    { name: 'api', command: `.venv/bin/python -u -m dev --host ${apiHost}`, cwd: 'server' },
    { name: 'phone', command: 'expo start --dev-client --port 8081', env },
    { name: 'preview', command: `expo start dev --web --port ${PREVIEW_PORT}`, env },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
).result.catch(() => {
  process.exitCode = 1;
});
