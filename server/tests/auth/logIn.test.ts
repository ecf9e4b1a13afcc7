import argon2 from 'argon2';
import { eq } from 'drizzle-orm';
import { describe, expect, it, vi } from 'vitest';
import { purgeCredentialsJob } from '../../src/modules/auth/purgeCredentialsJob.js';
import { accessTokens } from '../../src/modules/auth/tables.js';
import { createEmailAddress, PASSWORD, requestCode, signUpUser } from '../support/accounts.js';
import { createApiClient } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer({ TRUSTED_PROXY_COUNT: '1' });

function postLogin(body, forwardedFor = '192.0.2.1', client = server.anonymous) {
  return client.post('/auth/login', body, { 'X-Forwarded-For': forwardedFor });
}

async function createAccountAtFailureLimit(ipAddress?) {
  const { email } = await signUpUser(server);
  await Promise.all(Array.from({ length: 10 }, () => postLogin({ email, password: 'wrong password' }, ipAddress)));
  return { email, password: PASSWORD };
}

describe('login by password', () => {
  it('ignores case and surrounding spaces in the email, and a Turkish capital İ', async () => {
    await signUpUser(server, { email: 'irem.isik@example.com' });

    expect((await postLogin({ email: ' İrem.ISIK@Example.com ', password: PASSWORD })).status).toBe(200);
  });

  it('accepts the password in either Unicode normalization form', async () => {
    const { email } = await signUpUser(server, { password: 'güneşli çarşamba' });

    expect((await postLogin({ email, password: 'güneşli çarşamba'.normalize('NFD') })).status).toBe(200);
  });

  it('responds alike to a wrong password and an unknown address', async () => {
    const { email } = await signUpUser(server);

    const wrongPassword = await postLogin({ email, password: 'wrong password' });
    const unknownAddress = await postLogin({ email: createEmailAddress(), password: 'wrong password' });

    expect(wrongPassword.body.code).toBe('invalid_credentials');
    expect([unknownAddress.status, unknownAddress.body]).toEqual([wrongPassword.status, wrongPassword.body]);
  });

  it('spends one password hash on an unknown address', async () => {
    const hashSpy = vi.spyOn(argon2, 'hash');

    await postLogin({ email: createEmailAddress(), password: 'wrong password' });

    expect(hashSpy).toHaveBeenCalledOnce();
  });

  it.each([{}, { password: PASSWORD, code: '123456' }])('requires exactly one credential: %j', async (credentials) => {
    expect((await postLogin({ email: createEmailAddress(), ...credentials })).body.code).toBe('validation_failed');
  });

  it('refuses an IP address after 10 failures, on every instance', async () => {
    const login = await createAccountAtFailureLimit();
    const otherInstance = createApiClient((await server.startInstance()).url);

    expect((await postLogin(login, '192.0.2.1', otherInstance)).body.code).toBe('rate_limited');
  });

  it('still admits the owner from another IP address', async () => {
    expect((await postLogin(await createAccountAtFailureLimit(), '192.0.2.2')).status).toBe(200);
  });

  it('still admits another account from the same IP address', async () => {
    await createAccountAtFailureLimit();
    const { email } = await signUpUser(server);

    expect((await postLogin({ email, password: PASSWORD })).status).toBe(200);
  });

  it('ignores an X-Forwarded-For entry that the client added before the proxy', async () => {
    const login = await createAccountAtFailureLimit();

    expect((await postLogin(login, '192.0.2.99, 192.0.2.1')).body.code).toBe('rate_limited');
  });

  it.each([
    ['2001:db8::1', '2001:db8:0:0:a:b:c:d', 429],
    ['2001:db8::1', '2001:db8:0:1::1', 200],
    ['::ffff:192.0.2.1', '::ffff:192.0.2.2', 200],
  ])('after failures from %s, answers a login from %s with %i', async (failingAddress, address, expectedStatus) => {
    const login = await createAccountAtFailureLimit(failingAddress);

    expect((await postLogin(login, address)).status).toBe(expectedStatus);
  });

  it('does not count successful logins', async () => {
    const { email } = await signUpUser(server);
    for (let loginCount = 0; loginCount < 10; loginCount++) await postLogin({ email, password: PASSWORD });

    expect((await postLogin({ email, password: PASSWORD })).status).toBe(200);
  });
});

describe('password reset', () => {
  async function postReset(email) {
    const code = await requestCode(server, email);
    return server.anonymous.post('/auth/password-reset', { email, code, password: 'a new passphrase' });
  }

  it('replaces the password', async () => {
    const { email } = await signUpUser(server);

    await postReset(email);

    expect((await postLogin({ email, password: PASSWORD })).status).toBe(401);
    expect((await postLogin({ email, password: 'a new passphrase' })).status).toBe(200);
  });

  it('revokes every token except the one it returns', async () => {
    const user = await signUpUser(server);

    const { token } = (await postReset(user.email)).body;

    expect((await user.get('/me')).status).toBe(401);
    expect((await createApiClient(server.url, token).get('/me')).status).toBe(200);
  });

  it('returns signup_required for an address without an account', async () => {
    expect((await postReset(createEmailAddress())).body.code).toBe('signup_required');
  });
});

describe('tokens', () => {
  it('revokes only the token that signs out', async () => {
    const user = await signUpUser(server);
    const { token } = (await postLogin({ email: user.email, password: PASSWORD })).body;

    await user.post('/auth/logout');

    expect((await user.get('/me')).status).toBe(401);
    expect((await createApiClient(server.url, token).get('/me')).status).toBe(200);
  });

  it('expires a token 90 days after its last use', async () => {
    const user = await signUpUser(server);

    server.clock.advance({ days: 91 });

    expect((await user.get('/me')).status).toBe(401);
  });

  it('extends a token with each use', async () => {
    const user = await signUpUser(server);
    server.clock.advance({ days: 89 });
    await user.get('/me');

    server.clock.advance({ days: 89 });

    expect((await user.get('/me')).status).toBe(200);
  });

  it('purges expired tokens and keeps the others', async () => {
    const expiredUser = await signUpUser(server);
    server.clock.advance({ days: 91 });
    const activeUser = await signUpUser(server);

    await purgeCredentialsJob.run(server.dependencies);

    expect(await server.database.$count(accessTokens, eq(accessTokens.userId, expiredUser.id))).toBe(0);
    expect((await activeUser.get('/me')).status).toBe(200);
  });
});
