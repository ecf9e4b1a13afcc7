import { once } from 'node:events';
import { createServer } from 'node:net';
import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { isDatabaseUnavailable } from '../../src/db/isDatabaseUnavailable.js';
import { createApiClient } from '../support/apiClient.js';
import { listBlockedProcessIds } from '../support/locks.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const server = setUpTestServer({ LOG_LEVEL: 'silent' });

async function findClosedPort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

it.each([
  ['get', '/me'],
  ['post', '/auth/code'],
])('answers %s %s with 503 while the database refuses connections', async (method, path) => {
  const { url } = await server.startInstance({
    DATABASE_URL: `postgres://127.0.0.1:${await findClosedPort()}/minikent`,
  });

  const response = await createApiClient(url, 'token').send(method, path);

  expect([response.status, response.body.code]).toEqual([503, 'service_unavailable']);
});

it('answers 503 when the connection is terminated during a write', async () => {
  const user = await createUser(server);

  const response = await runTransaction(server.database, async (transaction) => {
    await transaction.execute(sql`SELECT FROM users WHERE id = ${user.id} FOR UPDATE`);
    const responsePromise = user.patch('/me', { displayName: 'New Name' });
    await expect.poll(() => listBlockedProcessIds(server)).toHaveLength(1);
    const [processId] = await listBlockedProcessIds(server);
    await transaction.execute(sql`SELECT pg_terminate_backend(${processId})`);
    return responsePromise;
  });

  expect(response.status).toBe(503);
});

it('counts a query on a lost connection as an outage', async () => {
  const error = await runTransaction(server.database, async (transaction) => {
    await transaction.execute(sql`SELECT pg_terminate_backend(pg_backend_pid())`).catch(() => undefined);
    await transaction.execute(sql`SELECT 1`);
  }).catch((reason) => reason);

  expect(isDatabaseUnavailable(error)).toBe(true);
});

it('does not count a failed statement as an outage', async () => {
  const error = await server.database.execute(sql`SELECT 1 / 0`).catch((reason) => reason);

  expect(isDatabaseUnavailable(error)).toBe(false);
});
