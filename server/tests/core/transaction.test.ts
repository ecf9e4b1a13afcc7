import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

it('runs the victim of a deadlock again', async () => {
  const heldLockIds = new Set();
  const lockBoth = (firstLockId, secondLockId) =>
    runTransaction(server.database, async (transaction) => {
      await transaction.execute(sql`SELECT pg_advisory_xact_lock(${firstLockId})`);
      heldLockIds.add(firstLockId);
      await expect.poll(() => heldLockIds.size).toBe(2);
      await transaction.execute(sql`SELECT pg_advisory_xact_lock(${secondLockId})`);
      return 'committed';
    });

  expect(await Promise.all([lockBoth(11, 12), lockBoth(12, 11)])).toEqual(['committed', 'committed']);
});

it('keeps serving after a connection is terminated inside a transaction', async () => {
  await runTransaction(server.database, (transaction) =>
    transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`),
  ).catch(() => undefined);

  expect((await server.anonymous.get('/health')).status).toBe(204);
});
