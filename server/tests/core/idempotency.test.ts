import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { claimIdempotencyKey } from '../../src/common/idempotency.js';
import { runTransaction } from '../../src/db/database.js';
import { purgeRequestRecordsJob } from '../../src/modules/maintenance/purgeRequestRecordsJob.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

function createRequest() {
  return { callerId: randomUUID(), keyHash: 'key', requestHash: 'request', createdAt: server.clock.now() };
}

function claimKey(request, resourceId = randomUUID()) {
  return runTransaction(server.database, (transaction) => claimIdempotencyKey(transaction, request, resourceId));
}

it('lets exactly one of several concurrent duplicates write', async () => {
  const request = createRequest();

  const results = await Promise.all([claimKey(request), claimKey(request), claimKey(request)]);

  expect(results.filter((resourceId) => resourceId === null)).toHaveLength(1);
});

it('refuses the same key with another request', async () => {
  const request = createRequest();
  await claimKey(request);

  await expect(claimKey({ ...request, requestHash: 'other' })).rejects.toMatchObject({
    code: 'idempotency_key_reused',
  });
});

it('keeps a key for 7 days', async () => {
  const [request, resourceId] = [createRequest(), randomUUID()];
  await claimKey(request, resourceId);

  server.clock.advance({ days: 7 });
  await purgeRequestRecordsJob.run(server.dependencies);

  expect(await claimKey(request)).toBe(resourceId);
});

it('purges a key after 7 days', async () => {
  const request = createRequest();
  await claimKey(request);

  server.clock.advance({ days: 7, seconds: 1 });
  await purgeRequestRecordsJob.run(server.dependencies);

  expect(await claimKey(request)).toBeNull();
});
