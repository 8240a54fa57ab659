import { del, get, keys, set } from 'idb-keyval';

import type { PlatformServices, Unsubscribe } from '@/platform/PlatformServices';

import { version } from '../../package.json';
import { createFileStorage } from '../fakes/createFileStorage';
import { FakeDeviceAuthentication } from '../fakes/FakeDeviceAuthentication';
import { FakeReminders } from '../fakes/FakeReminders';
import { createBrowserAdapter, flushBrowserDatabase } from './browserDatabase';
import { browserSharing } from './browserSharing';
import { BrowserTimePicker } from './BrowserTimePicker';

export const WIDGET_SNAPSHOT_KEY = 'widgetSnapshot';
const DIRECTION_KEY = 'layoutDirection';
const DEFAULT_API_URL = 'http://127.0.0.1:8000';

function subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe {
  const notify = (): void => listener(navigator.onLine);
  const controller = new AbortController();
  window.addEventListener('online', notify, { signal: controller.signal });
  window.addEventListener('offline', notify, { signal: controller.signal });
  notify();
  return () => controller.abort();
}

async function computeSha256(bytes: Uint8Array<ArrayBuffer>): Promise<string> {
  const digest = new Uint8Array(await crypto.subtle.digest('SHA-256', bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

function createReminders(): FakeReminders {
  const reminders = new FakeReminders();
  // The fake forgets a granted prompt on reload, which the app would take for a revoked permission.
  reminders.permission = localStorage.getItem('reminderPermission') === 'denied' ? 'denied' : 'granted';
  return reminders;
}

/** The `apiUrl` and `reminderPermission` items of localStorage override the defaults. */
export const browserServices: PlatformServices = {
  apiUrl: localStorage.getItem('apiUrl') ?? DEFAULT_API_URL,
  appVersion: version,
  createDatabaseAdapter: createBrowserAdapter,
  getLanguageTags: () => [...navigator.languages],
  getFirstWeekday: () => null,
  computeSha256,
  // The preview shows no system dialog that follows a color scheme.
  setColorScheme: () => undefined,
  clock: { now: () => Date.now() },
  deviceAuthentication: new FakeDeviceAuthentication(({ message }) => window.confirm(message)),
  files: createFileStorage({ keys: () => keys<string>(), get, set, delete: del }),
  layoutDirection: {
    current: localStorage.getItem(DIRECTION_KEY) === 'rtl' ? 'rtl' : 'ltr',
    setForNextLaunch: (direction) => localStorage.setItem(DIRECTION_KEY, direction),
    async reloadApp() {
      await flushBrowserDatabase();
      location.reload();
    },
  },
  network: {
    fetch: (request) => fetch(request),
    createWebSocket: (url) => new WebSocket(url),
    subscribeToConnection,
  },
  reminders: createReminders(),
  secureStorage: {
    get: async (key) => localStorage.getItem(key),
    set: async (key, value) => localStorage.setItem(key, value),
    remove: async (key) => localStorage.removeItem(key),
  },
  sharing: browserSharing,
  widgetStorage: {
    write: async (snapshot) => localStorage.setItem(WIDGET_SNAPSHOT_KEY, JSON.stringify(snapshot)),
    clear: async () => localStorage.removeItem(WIDGET_SNAPSHOT_KEY),
  },
  TimePicker: BrowserTimePicker,
};
