import { expect, it } from 'vitest';
import { runServerCli } from '../../../dev/serverProcess';
import { createApiClient } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createKey(scope) {
  const output = await runServerCli(server.databaseUrl, ['create-api-key', '--name', 'Office', '--scopes', scope]);
  const { id, apiKey } = JSON.parse(output);
  return { id, ...createApiClient(server.url, apiKey) };
}

const SESSION = { date: '2027-06-12', startTime: '10:00', endTime: '13:00', capacity: 10 };

it('creates a key that the venue API accepts', async () => {
  const venue = await createKey('back-office');

  expect((await venue.post('/venue/sessions', SESSION)).status).toBe(201);
});

it('revokes a key', async () => {
  const venue = await createKey('back-office');

  await runServerCli(server.databaseUrl, ['revoke-api-key', venue.id]);

  expect((await venue.post('/venue/sessions', SESSION)).status).toBe(401);
});

it('names the allowed scopes when one is unknown', async () => {
  await expect(createKey('admin')).rejects.toThrow('gate, station, point-of-sale, back-office');
});
