import { schemaMigrations } from '@nozbe/watermelondb/Schema/migrations';

/**
 * WatermelonDB erases a database that it cannot migrate, so every schema version needs its steps here.
 * A migration that adds a record type must also reset the sync cursor.
 */
export const migrations = schemaMigrations({ migrations: [] });
