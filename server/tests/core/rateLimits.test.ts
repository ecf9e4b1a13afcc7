import { beforeAll, describe, expect, it } from 'vitest';
import { generateTypedCode, hashWithKey } from '../../src/common/secrets.js';
import { REQUESTS_PER_IP_ADDRESS } from '../../src/modules/auth/rateLimits.js';
import { createEmailAddress, PASSWORD, signUpUser } from '../support/accounts.js';
import { createApiClient } from '../support/apiClient.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import { createFamily } from '../support/families.js';
import { createBuyer, payWithSavedCard } from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createOwner, createUser, createVenueClient } from '../support/users.js';

const server = setUpTestServer({ TRUSTED_PROXY_COUNT: '1' });
let instanceUrls;

beforeAll(async () => {
  await importTestCatalog(server);
  instanceUrls = [server.url, (await server.startInstance()).url];
});

/** Alternates between two instances, each time from another client address behind the proxy. */
function createClient(token, attemptIndex) {
  const { send } = createApiClient(instanceUrls[attemptIndex % 2], token);
  const headers = { 'X-Forwarded-For': `192.0.2.${attemptIndex + 1}` };
  return {
    post: (path, body?) => send('post', path, body, headers),
    patch: (path, body) => send('patch', path, body, headers),
  };
}

/** `prepare` returns the caller's token, if any, and the function that makes one attempt. */
const LIMIT_CASES = [
  {
    name: 'emailed codes per address',
    maxCount: 10,
    async prepare() {
      const email = createEmailAddress();
      function attempt(client) {
        server.clock.advance({ seconds: 60 });
        return client.post('/auth/code', { email });
      }
      return { attempt };
    },
  },
  {
    name: 'wrong codes per address',
    maxCount: 15,
    async prepare() {
      const email = createEmailAddress();
      return { attempt: (client) => client.post('/auth/login', { email, code: '123456' }) };
    },
  },
  {
    name: 'new invites per account',
    maxCount: 20,
    async prepare() {
      const { token } = await createOwner(server);
      return { token, attempt: (client) => client.post('/invites', { role: 'owner' }) };
    },
  },
  {
    name: 'typed invite codes per account',
    maxCount: 10,
    async prepare() {
      const { token } = await createUser(server);
      return { token, attempt: (client) => client.post('/invites/accept', { code: generateTypedCode(8) }) };
    },
  },
  {
    name: 'wristband links per account',
    maxCount: 20,
    async prepare() {
      const { owner, children } = await createFamily(server);
      const attempt = (client) => client.patch(`/members/${children[0].id}`, { wristbandCode: generateTypedCode(12) });
      return { token: owner.token, attempt };
    },
  },
  {
    name: 'wrong ticket codes per API key',
    maxCount: 20,
    async prepare() {
      const { token } = await createVenueClient(server, ['gate']);
      return { token, attempt: (client) => client.post('/venue/check-ins', { ticketCode: generateTypedCode(10) }) };
    },
  },
  {
    name: 'card forms per account',
    maxCount: 15,
    async prepare() {
      const { token } = await createOwner(server);
      return { token, attempt: (client) => client.post('/payment-methods') };
    },
  },
  {
    name: 'saved-card declines per family',
    maxCount: 10,
    async prepare() {
      const { token, card } = await createBuyer(server);
      const session = await createSession(server);
      server.processor.defaultScript = { outcome: 'failed' };
      return { token, attempt: (client) => payWithSavedCard({ ...client, card }, session.id) };
    },
  },
];

it.each(LIMIT_CASES)('allows $maxCount $name across instances and addresses', async ({ maxCount, prepare }) => {
  const { token, attempt } = await prepare();

  const errorCodes = [];
  for (let index = 0; index <= maxCount; index++)
    errorCodes.push((await attempt(createClient(token, index))).body.code);

  expect(errorCodes.indexOf('rate_limited')).toBe(maxCount);
});

it('checks only 10 of 20 concurrent wrong passwords on two instances', async () => {
  const { email } = await signUpUser(server);
  const guessPassword = (index) =>
    createApiClient(instanceUrls[index % 2]).post('/auth/login', { email, password: `guess ${index}` });

  const responses = await Promise.all(Array.from({ length: 20 }, (_value, index) => guessPassword(index)));

  expect(responses.filter(({ body }) => body.code === 'invalid_credentials')).toHaveLength(10);
});

describe('the limit per IP address', () => {
  const EXHAUSTED_ADDRESS = '198.51.100.1';
  const checkPassword = (url, forwardedFor) =>
    createApiClient(url).post('/auth/password-check', { password: PASSWORD }, { 'X-Forwarded-For': forwardedFor });

  beforeAll(async () => {
    await server.dependencies.rateLimiter.consume(REQUESTS_PER_IP_ADDRESS, EXHAUSTED_ADDRESS);
    await server.database.$client.query(`UPDATE rate_limits SET points = $1 WHERE key LIKE '%' || $2`, [
      REQUESTS_PER_IP_ADDRESS.maxCount,
      hashWithKey(server.dependencies.configuration.HASH_SECRET, EXHAUSTED_ADDRESS),
    ]);
  });

  it('refuses the address on another instance, and says when to retry', async () => {
    const response = await checkPassword(instanceUrls[1], EXHAUSTED_ADDRESS);

    expect(response.status).toBe(429);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  it('admits another address behind the same proxy', async () => {
    expect((await checkPassword(server.url, '198.51.100.2')).status).toBe(204);
  });

  it('ignores X-Forwarded-For when no proxy is trusted', async () => {
    const { url } = await server.startInstance({ TRUSTED_PROXY_COUNT: '0' });

    expect((await checkPassword(url, EXHAUSTED_ADDRESS)).status).toBe(204);
  });
});
