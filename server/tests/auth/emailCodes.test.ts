import { describe, expect, it, vi } from 'vitest';
import { purgeCredentialsJob } from '../../src/modules/auth/purgeCredentialsJob.js';
import { emailCodes } from '../../src/modules/auth/tables.js';
import {
  createEmailAddress,
  createWrongCode,
  PASSWORD,
  postSignUp,
  readLatestCode,
  requestCode,
  signUpUser,
} from '../support/accounts.js';
import { createApiClient } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

const postLogin = (body) => server.anonymous.post('/auth/login', body);
const postCodeRequest = (email) => server.anonymous.post('/auth/code', { email });

async function createAccountWithCode() {
  const { email } = await signUpUser(server);
  return { email, code: await requestCode(server, email) };
}

function guessCode({ email, code }, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => postLogin({ email, code: createWrongCode(code) })));
}

async function exhaustHourlyAttempts(email) {
  for (let resendCount = 0; resendCount < 3; resendCount++) {
    await guessCode({ email, code: await requestCode(server, email) }, 5);
    server.clock.advance({ minutes: 1 });
  }
}

describe('sending a code', () => {
  it('responds alike for addresses with and without an account', async () => {
    const { email } = await signUpUser(server);

    const responses = [await postCodeRequest(email), await postCodeRequest(createEmailAddress())];

    expect(responses.map(({ status, text }) => [status, text])).toEqual([
      [202, ''],
      [202, ''],
    ]);
  });

  it('writes in the requested language', async () => {
    await server.anonymous.post('/auth/code', { email: createEmailAddress(), language: 'en' });

    expect(server.sentEmails[0].subject).toMatch(/^Your Minikent code: \d{6}$/);
  });

  it("writes in the account's language when none is requested", async () => {
    const { email } = await signUpUser(server, { language: 'en' });

    await postCodeRequest(email);

    expect(server.sentEmails.at(-1).subject).toMatch(/^Your Minikent code/);
  });

  it('refuses a resend for 60 seconds while the code is unused', async () => {
    const { email } = await createAccountWithCode();
    server.clock.advance({ seconds: 45 });

    const response = await postCodeRequest(email);

    expect(response.body).toMatchObject({ code: 'email_code_already_sent', details: { retryAfterSeconds: 15 } });
  });

  it('replaces the code on a resend', async () => {
    const { email } = await createAccountWithCode();
    server.clock.advance({ seconds: 60 });

    const code = await requestCode(server, email);

    expect((await postLogin({ email, code })).status).toBe(200);
  });

  it('sends at most 10 codes an hour to an address across instances', async () => {
    const email = createEmailAddress();
    for (let sentCount = 0; sentCount < 10; sentCount++) {
      await requestCode(server, email);
      server.clock.advance({ minutes: 1 });
    }
    const otherInstance = createApiClient((await server.startInstance()).url);

    expect((await otherInstance.post('/auth/code', { email })).body.code).toBe('rate_limited');
  });

  it('allows an immediate retry when the mail server was down', async () => {
    const email = createEmailAddress();
    vi.spyOn(server.dependencies.mailer, 'send').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    expect((await postCodeRequest(email)).status).toBe(503);
    expect((await postCodeRequest(email)).status).toBe(202);
  });

  it('stores neither the address nor the code', async () => {
    const { email, code } = await createAccountWithCode();

    const storedValues = (await server.database.select().from(emailCodes)).flatMap(Object.values);

    expect(storedValues.filter((value) => value === email || value === code)).toEqual([]);
  });
});

describe('using a code', () => {
  it('accepts it once', async () => {
    const login = await createAccountWithCode();

    expect((await postLogin(login)).status).toBe(200);
    expect((await postLogin(login)).body.code).toBe('email_code_expired');
  });

  it('ignores spaces and hyphens in the code', async () => {
    const { email, code } = await createAccountWithCode();

    expect((await postLogin({ email, code: ` ${code.slice(0, 3)} - ${code.slice(3)}` })).status).toBe(200);
  });

  it('rejects it after 10 minutes', async () => {
    const login = await createAccountWithCode();
    server.clock.advance({ minutes: 10 });

    expect((await postLogin(login)).body.code).toBe('email_code_expired');
  });

  it("rejects another address's code", async () => {
    const { email } = await signUpUser(server);
    const code = await requestCode(server, createEmailAddress());

    expect((await postLogin({ email, code })).status).toBe(422);
  });

  it('accepts it on the fifth attempt', async () => {
    const login = await createAccountWithCode();
    await guessCode(login, 4);

    expect((await postLogin(login)).status).toBe(200);
  });

  it('compares only 5 of many parallel guesses', async () => {
    const responses = await guessCode(await createAccountWithCode(), 12);

    expect(responses.filter((response) => response.body.code === 'email_code_incorrect')).toHaveLength(5);
  });

  it('keeps the hourly attempt limit across resends', async () => {
    const { email } = await signUpUser(server);
    await exhaustHourlyAttempts(email);

    expect((await postLogin({ email, code: await requestCode(server, email) })).body.code).toBe('rate_limited');
  });

  it('blocks neither the password nor a token when the attempts are exhausted', async () => {
    const user = await signUpUser(server);
    await exhaustHourlyAttempts(user.email);

    expect((await postLogin({ email: user.email, password: PASSWORD })).status).toBe(200);
    expect((await user.get('/me')).status).toBe(200);
  });

  it('stays usable for sign-up when the address has no account', async () => {
    const email = createEmailAddress();
    await postCodeRequest(email);
    const code = readLatestCode(server, email);

    expect((await postLogin({ email, code })).body.code).toBe('signup_required');
    expect((await postSignUp(server, { email, code })).status).toBe(201);
  });
});

it('purges expired codes and keeps the others', async () => {
  await requestCode(server, createEmailAddress());
  server.clock.advance({ days: 1 });
  await requestCode(server, createEmailAddress());

  await purgeCredentialsJob.run(server.dependencies);

  expect(await server.database.$count(emailCodes)).toBe(1);
});
