import { sql } from 'drizzle-orm';
import type { TestServer } from './testServer.js';

/** Lists the PostgreSQL processes of the test's database that wait for a lock. */
export async function listBlockedProcessIds(server: TestServer) {
  const { rows } = await server.database.execute(
    sql`SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.map(({ pid }) => pid);
}
