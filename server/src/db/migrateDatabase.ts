import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { PooledDatabase } from './database.js';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATION_LOCK_ID = 1;

/** The advisory lock lets several instances start at once. */
export async function migrateDatabase(database: PooledDatabase): Promise<void> {
  const lockClient = await database.$client.connect();
  try {
    await lockClient.query('SELECT pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await runMigrations({ pgPool: database.$client });
    await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Closing the connection releases its advisory lock.
    lockClient.release(true);
  }
}
