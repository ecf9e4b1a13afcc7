import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { consentRecords, users } from '../../src/modules/auth/tables.js';
import { LEGAL_TEXT_VERSION } from '../../src/modules/privacy/legal/legalTextVersion.js';
import { createEmailAddress, createWrongCode, postSignUp, requestCode, signUpUser } from '../support/accounts.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

async function createProvenAddress() {
  const email = createEmailAddress();
  return { email, code: await requestCode(server, email) };
}

describe('sign-up', () => {
  it('returns a token of the new user', async () => {
    const user = await signUpUser(server, { displayName: 'Elif Yılmaz' });

    expect((await user.get('/me')).body).toMatchObject({ displayName: 'Elif Yılmaz', email: user.email });
  });

  it('starts every optional consent off', async () => {
    const user = await signUpUser(server);

    expect((await user.get('/me')).body).toMatchObject({
      reminderAlertsEnabled: false,
      eventAlertsEnabled: false,
      marketingConsent: false,
      trackingConsent: false,
    });
  });

  it('logs each consent with its text version and time', async () => {
    const user = await signUpUser(server, { marketingConsent: true });

    const records = await server.database.select().from(consentRecords).where(eq(consentRecords.userId, user.id));

    expect(Object.fromEntries(records.map((record) => [record.purpose, record.isGranted]))).toEqual({
      termsAccepted: true,
      reminderAlertsEnabled: false,
      eventAlertsEnabled: false,
      marketingConsent: true,
      trackingConsent: false,
    });
    expect(records[0]).toMatchObject({ textVersion: LEGAL_TEXT_VERSION, recordedAt: server.clock.now() });
  });

  it('stores the password as an argon2id hash', async () => {
    const user = await signUpUser(server);

    const [row] = await server.database.select().from(users).where(eq(users.id, user.id));

    expect(row.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,/);
  });

  it.each([
    ['termsAccepted', { termsAccepted: false }],
    ['password', { password: 'short12' }],
    ['password', { password: 'x'.repeat(129) }],
    ['displayName', { displayName: '   ' }],
    ['email', { email: 'elif@example.com\r\nBcc: other@example.com' }],
    ['code', { code: '12345' }],
  ])('names the invalid field %s', async (path, values) => {
    const response = await postSignUp(server, { ...(await createProvenAddress()), ...values });

    expect(response.body.details.fields.map((field) => field.path)).toEqual([path]);
  });

  it.each(['password', '12345678', 'Qwerty123', 'galatasaray'])('rejects the common password %s', async (password) => {
    const response = await postSignUp(server, { ...(await createProvenAddress()), password });

    expect(response.body.code).toBe('password_too_common');
  });

  it('reports a common password before a code is requested', async () => {
    const response = await server.anonymous.post('/auth/password-check', { password: 'iloveyou' });

    expect(response.body.code).toBe('password_too_common');
  });

  it('creates no account with a wrong code', async () => {
    const { email, code } = await createProvenAddress();

    await postSignUp(server, { email, code: createWrongCode(code) });

    expect(await server.database.$count(users, eq(users.email, email))).toBe(0);
  });

  it('leaves the code usable for login when the address has an account', async () => {
    const { email } = await signUpUser(server);
    const code = await requestCode(server, email);

    expect((await postSignUp(server, { email, code })).body.code).toBe('account_exists');
    expect((await server.anonymous.post('/auth/login', { email, code })).status).toBe(200);
  });

  it('creates one account from concurrent requests with one code', async () => {
    const address = await createProvenAddress();

    const responses = await Promise.all([1, 2, 3].map(() => postSignUp(server, address)));

    expect(responses.map((response) => response.status).sort()).toEqual([201, 422, 422]);
  });
});
