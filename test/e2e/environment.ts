import { execSync } from 'node:child_process';
import path from 'node:path';

/** The preview takes this port and the API the next. */
const FIRST_PORT = Number(process.env.E2E_PORT ?? 8190);

export const PREVIEW_URL = `http://127.0.0.1:${FIRST_PORT}`;
export const API_URL = `http://127.0.0.1:${FIRST_PORT + 1}`;
export const API_LOG_PATH = path.resolve(__dirname, '../../.cache/e2e-api.log');

export function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execSync('command -v chromium || command -v chromium-browser || command -v google-chrome')
      .toString()
      .trim()
  );
}
