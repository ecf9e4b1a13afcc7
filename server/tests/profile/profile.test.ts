import { desc, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { consentRecords } from '../../src/modules/auth/tables.js';
import { createEmailAddress, PASSWORD, requestCode, signUpUser } from '../support/accounts.js';
import { createApiClient } from '../support/apiClient.js';
import { setUpTestServer } from '../support/testServer.js';
import { openUpdateStream } from '../support/updateStream.js';
import { createAdult, createOwner, createUser } from '../support/users.js';

const server = setUpTestServer();

const postLogin = (email, password) => server.anonymous.post('/auth/login', { email, password });

describe('PATCH /me', () => {
  it('changes only the given fields', async () => {
    const user = await createUser(server, { phone: '+905321234567' });

    const response = await user.patch('/me', { displayName: '  Elif   Yılmaz ', avatarId: 'adult-2' });

    expect(response.body).toMatchObject({ displayName: 'Elif Yılmaz', avatarId: 'adult-2', phone: '+905321234567' });
  });

  it('does not change the email', async () => {
    const user = await createUser(server);

    expect((await user.patch('/me', { email: createEmailAddress() })).body.email).toBe(user.email);
  });

  it.each([
    ['0532 123 45 67', '+905321234567'],
    ['(532) 123-45-67', '+905321234567'],
    ['+90 (0532) 123 45 67', '+905321234567'],
    ['905321234567', '+905321234567'],
    ['\u202a+90 532 123 45 67\u202c', '+905321234567'],
    ['0044 20 7946 0958', '+442079460958'],
    [null, null],
  ])('stores the phone %j as %j', async (phone, expectedPhone) => {
    const user = await createUser(server, { phone: '+905000000000' });

    expect((await user.patch('/me', { phone })).body.phone).toBe(expectedPhone);
  });

  it.each(['12345', '0532 123 45', '+90 532 123 45', 'call me'])('rejects the phone %j', async (phone) => {
    const user = await createUser(server);

    expect((await user.patch('/me', { phone })).body.details.fields[0].path).toBe('phone');
  });

  it('logs a consent only when its value changes', async () => {
    const user = await createUser(server, { marketingConsent: true });

    await user.patch('/me', { trackingConsent: true, marketingConsent: true });
    await user.patch('/me', { trackingConsent: false });

    const records = await server.database
      .select({ purpose: consentRecords.purpose, isGranted: consentRecords.isGranted })
      .from(consentRecords)
      .where(eq(consentRecords.userId, user.id))
      .orderBy(desc(consentRecords.sequenceNumber));
    expect(records).toEqual([
      { purpose: 'trackingConsent', isGranted: false },
      { purpose: 'trackingConsent', isGranted: true },
    ]);
  });

  it('tells the family about a new name', async () => {
    const owner = await createOwner(server);
    const stream = await openUpdateStream(server.url, (await createAdult(server, owner.familyId)).token);

    await owner.patch('/me', { displayName: 'Elif' });

    await expect.poll(() => stream.topics).toContain('members');
  });
});

describe('PUT /me/email', () => {
  async function putEmail(user, email, password = PASSWORD) {
    return user.put('/me/email', { email, code: await requestCode(server, email), password });
  }

  it('moves the login to the new address', async () => {
    const user = await signUpUser(server);
    const email = createEmailAddress();

    await putEmail(user, email);

    expect((await postLogin(email, PASSWORD)).status).toBe(200);
    expect((await postLogin(user.email, PASSWORD)).status).toBe(401);
  });

  it('tells the previous address', async () => {
    const user = await signUpUser(server);

    await putEmail(user, createEmailAddress());

    expect(server.sentEmails.at(-1)).toMatchObject({
      to: user.email,
      subject: 'Your Minikent email address was changed',
    });
  });

  it('refuses a wrong password with 403', async () => {
    const response = await putEmail(await signUpUser(server), createEmailAddress(), 'wrong password');

    expect([response.status, response.body.code]).toEqual([403, 'incorrect_password']);
  });

  it("refuses another account's address", async () => {
    const otherUser = await signUpUser(server);

    expect((await putEmail(await signUpUser(server), otherUser.email)).body.code).toBe('email_taken');
  });

  it('does not reveal that an address is taken without its code', async () => {
    const { email } = await signUpUser(server);
    const user = await signUpUser(server);

    const response = await user.put('/me/email', { email, code: '123456', password: PASSWORD });

    expect(response.body.code).toBe('email_code_expired');
  });
});

describe('PUT /me/password', () => {
  const change = { currentPassword: PASSWORD, newPassword: 'a new passphrase' };

  it('replaces the password', async () => {
    const user = await signUpUser(server);

    await user.put('/me/password', change);

    expect((await postLogin(user.email, change.newPassword)).status).toBe(200);
  });

  it('signs out the other devices only', async () => {
    const user = await signUpUser(server);
    const otherDevice = createApiClient(server.url, (await postLogin(user.email, PASSWORD)).body.token);

    await user.put('/me/password', change);

    expect([(await user.get('/me')).status, (await otherDevice.get('/me')).status]).toEqual([200, 401]);
  });

  it('tells the user by email', async () => {
    const user = await signUpUser(server);

    await user.put('/me/password', change);
    await server.runQueuedJobs();

    expect(server.sentEmails).toContainEqual(
      expect.objectContaining({ to: user.email, subject: 'Your Minikent password was changed' }),
    );
  });

  it('refuses a wrong current password with 403', async () => {
    const user = await signUpUser(server);

    expect((await user.put('/me/password', { ...change, currentPassword: 'wrong password' })).status).toBe(403);
  });

  it('refuses a common password', async () => {
    const user = await signUpUser(server);

    const response = await user.put('/me/password', { ...change, newPassword: 'password1' });

    expect(response.body.code).toBe('password_too_common');
  });
});
