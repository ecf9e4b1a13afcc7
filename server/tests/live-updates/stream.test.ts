import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { accessTokens } from '../../src/modules/auth/tables.js';
import { members } from '../../src/modules/family/tables.js';
import { publishUpdate } from '../../src/modules/live-updates/liveUpdate.js';
import { setUpTestServer } from '../support/testServer.js';
import { openUpdateStream } from '../support/updateStream.js';
import { createAdult, createOwner } from '../support/users.js';

const server = setUpTestServer();

async function openAdultStream() {
  const { familyId } = await createOwner(server);
  const adult = await createAdult(server, familyId);
  return { adult, familyId, stream: await openUpdateStream(server.url, adult.token) };
}

it.each([
  ['a hidden child', (familyId) => ({ type: 'childViewers', familyId, childIds: [randomUUID()] })],
  ['the parents', (familyId) => ({ type: 'parents', familyId })],
  ['another family', () => ({ type: 'family', familyId: randomUUID() })],
])('withholds from an adult an update for %s', async (_name, createAudience) => {
  const { familyId, stream } = await openAdultStream();

  await publishUpdate(server.database, createAudience(familyId), ['wallets']);
  await publishUpdate(server.database, { type: 'family', familyId }, ['plan']);

  await expect.poll(() => stream.topics).toEqual(['plan']);
});

it('ends when the token is revoked', async () => {
  const { adult, stream } = await openAdultStream();

  await server.database.delete(accessTokens).where(eq(accessTokens.userId, adult.id));

  await expect.poll(() => stream.isEnded).toBe(true);
});

it('ends when the member is removed', async () => {
  const { adult, stream } = await openAdultStream();

  await server.database.delete(members).where(eq(members.id, adult.memberId));

  await expect.poll(() => stream.isEnded).toBe(true);
});

it('ends when the visible children change', async () => {
  const { adult, stream } = await openAdultStream();

  await server.database
    .update(members)
    .set({ canViewChildIds: [randomUUID()] })
    .where(eq(members.id, adult.memberId));

  await expect.poll(() => stream.isEnded).toBe(true);
});

it('ends the oldest stream when a user opens a sixth', async () => {
  const { adult, stream } = await openAdultStream();

  for (let count = 0; count < 5; count++) await openUpdateStream(server.url, adult.token);

  await expect.poll(() => stream.isEnded).toBe(true);
});

it('delivers to a reconnected stream after the database connection was lost', async () => {
  const { adult, familyId, stream } = await openAdultStream();
  await server.database.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN live_updates%'`);
  await expect.poll(() => stream.isEnded).toBe(true);

  const reconnectedStream = await openUpdateStream(server.url, adult.token);
  await publishUpdate(server.database, { type: 'family', familyId }, ['plan']);

  await expect.poll(() => reconnectedStream.topics).toEqual(['plan']);
});
