import { randomUUID } from 'node:crypto';
import { createApiKey } from '../../src/modules/api-keys/manageApiKeys.js';
import { API_KEY_SCOPES } from '../../src/modules/api-keys/tables.js';
import { issueAccessToken } from '../../src/modules/auth/issueAccessToken.js';
import { users } from '../../src/modules/auth/tables.js';
import { families, members } from '../../src/modules/family/tables.js';
import { createApiClient } from './apiClient.js';
import type { TestServer } from './testServer.js';

/** Inserts a signed-in user without a usable password, and returns an API client with the user's `id` and `email`. */
export async function createUser(server: TestServer, values = {}) {
  const [user] = await server.database
    .insert(users)
    .values({
      email: `${randomUUID()}@example.com`,
      passwordHash: 'unusable',
      displayName: 'Test Parent',
      language: 'en',
      createdAt: server.clock.now(),
      ...values,
    })
    .returning();
  const token = await issueAccessToken(server.database, user.id, server.clock.now());
  return { ...createApiClient(server.url, token), id: user.id, email: user.email };
}

/** Inserts a signed-in member of the family. `values` overrides the columns of the `members` row. */
export async function createAdult(server: TestServer, familyId: string, values = {}) {
  const user = await createUser(server, { displayName: 'Test Adult' });
  const [member] = await server.database
    .insert(members)
    .values({ familyId, userId: user.id, role: 'adult', createdAt: server.clock.now(), ...values })
    .returning();
  return { ...user, familyId, memberId: member.id };
}

/** Inserts a signed-in user who owns a family without children. `values` overrides the columns of the `users` row. */
export async function createOwner(server: TestServer, values = {}) {
  const user = await createUser(server, values);
  const createdAt = server.clock.now();
  const [family] = await server.database.insert(families).values({ ownerUserId: user.id, createdAt }).returning();
  const [member] = await server.database
    .insert(members)
    .values({ familyId: family.id, userId: user.id, role: 'owner', createdAt })
    .returning();
  return { ...user, familyId: family.id, memberId: member.id };
}

export async function createVenueClient(server: TestServer, scopes = [...API_KEY_SCOPES]) {
  const { id, apiKey } = await createApiKey(server.dependencies, { name: 'Test device', scopes });
  return { ...createApiClient(server.url, apiKey), id };
}
