import type { DatabaseAdapter } from '@nozbe/watermelondb';
import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';

import type { DatabaseOptions } from '@/platform/PlatformServices';

export function createDatabaseAdapter(options: DatabaseOptions): DatabaseAdapter {
  // The JSI mode needs manual native set-up on Android, which autolinking does not do.
  return new SQLiteAdapter({ ...options, dbName: 'journal', jsi: false });
}
