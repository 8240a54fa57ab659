import LokiJSAdapter from '@nozbe/watermelondb/adapters/lokijs';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';

import { CHAPTER_SEARCH_TABLE } from '@/database/schema';
import type { DatabaseOptions } from '@/platform/PlatformServices';

import { supportSelectStatements } from './selectStatements';

export const DATABASE_NAME = 'daily-bible-journal';

let currentAdapter: LokiJSAdapter | undefined;

/** The tables that the app needs in order to start. */
const STARTUP_TABLES = ['settings', 'editions', 'outlines', 'local_values'];

type Read<Value> = (query: SerializedQuery, callback: ResultCallback<Value>) => void;

function wrapWithFault<Value>(read: Read<Value>): Read<Value> {
  return (query, callback) => {
    const fault = localStorage.getItem('readFault');
    if (!fault || (fault !== 'launch' && STARTUP_TABLES.includes(query.table))) read(query, callback);
    else if (fault !== 'loading') callback({ error: new Error(`Injected fault in table ${query.table}`) });
  };
}

/** The localStorage item `readFault` makes reads hang (`loading`), fail (`error`), or fail at startup (`launch`). */
function injectReadFault(adapter: LokiJSAdapter): void {
  adapter.unsafeQueryRaw = wrapWithFault(adapter.unsafeQueryRaw.bind(adapter));
  adapter.queryIds = wrapWithFault(adapter.queryIds.bind(adapter));
  adapter.count = wrapWithFault(adapter.count.bind(adapter));
}

export function createBrowserAdapter(options: DatabaseOptions): LokiJSAdapter {
  currentAdapter = new LokiJSAdapter({
    ...options,
    dbName: DATABASE_NAME,
    useWebWorker: false,
    useIncrementalIndexedDB: true,
    // The browser may drop a save that starts while the page unloads, so little must be left for that one.
    extraLokiOptions: { autosaveInterval: 50 },
    // LokiJS otherwise parses every table at launch, where SQLite reads only the rows of a query.
    extraIncrementalIDBOptions: { lazyCollections: [CHAPTER_SEARCH_TABLE] },
  });
  supportSelectStatements(currentAdapter);
  injectReadFault(currentAdapter);
  return currentAdapter;
}

/** LokiJS saves on a timer, so a page that is about to unload must save now. */
export function flushBrowserDatabase(): Promise<void> {
  return new Promise((resolve, reject) => {
    if (!currentAdapter) return resolve();
    currentAdapter.unsafeExecute(
      { loki: (loki) => loki.saveDatabase((error?: Error) => (error ? reject(error) : resolve())) },
      (result) => {
        if ('error' in result) reject(result.error);
      },
    );
  });
}
