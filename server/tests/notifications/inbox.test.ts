import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { accessTokens } from '../../src/modules/auth/tables.js';
import { broadcastJob } from '../../src/modules/notifications/broadcastJob.js';
import { emailJob } from '../../src/modules/notifications/emailJob.js';
import { notifyFamily, notifyUser } from '../../src/modules/notifications/notifyUsers.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createOwner, createUser } from '../support/users.js';

const server = setUpTestServer();

function createMessage(deduplicationKey, kind = 'ticket') {
  const title = { tr: `Başlık ${deduplicationKey}`, en: `Title ${deduplicationKey}` };
  return { kind, title, body: { tr: 'Metin', en: 'Body' }, link: null, deduplicationKey };
}

async function createUserWithMessages(keys, values = {}) {
  const user = await createUser(server, values);
  for (const key of keys) await notifyUser(server.database, user.id, createMessage(key), server.clock.now());
  return user;
}

async function listTitles(user, query = '') {
  const response = await user.get(`/notifications${query}`);
  return response.body.items.map((item) => item.title);
}

async function broadcast(message) {
  await broadcastJob.enqueue(server.database, message);
  await server.runQueuedJobs();
}

describe('inbox', () => {
  it("lists messages newest first in the user's language", async () => {
    const user = await createUserWithMessages(['a', 'b'], { language: 'tr' });

    expect(await listTitles(user)).toEqual(['Başlık b', 'Başlık a']);
  });

  it('continues after the cursor', async () => {
    const user = await createUserWithMessages(['a', 'b', 'c']);

    const { nextCursor } = (await user.get('/notifications?limit=2')).body;

    expect(await listTitles(user, `?limit=2&cursor=${nextCursor}`)).toEqual(['Title a']);
  });

  it('has no cursor on a last page that is exactly full', async () => {
    const user = await createUserWithMessages(['a', 'b']);

    expect((await user.get('/notifications?limit=2')).body.nextCursor).toBeNull();
  });

  it('lowers the unread count when one message is read', async () => {
    const user = await createUserWithMessages(['a', 'b']);
    const [notification] = (await user.get('/notifications')).body.items;

    await user.post(`/notifications/${notification.id}/read`);

    expect((await user.get('/notifications')).body.unreadCount).toBe(1);
  });

  it('marks all messages as read', async () => {
    const user = await createUserWithMessages(['a', 'b']);

    await user.post('/notifications/read-all');

    expect((await user.get('/notifications')).body.unreadCount).toBe(0);
  });

  it('sends a family message to its adults', async () => {
    const owner = await createOwner(server);
    const adult = await createAdult(server, owner.familyId);

    await notifyFamily(server.database, owner.familyId, createMessage('family'), server.clock.now());

    expect(await listTitles(adult)).toEqual(['Title family']);
  });
});

describe('broadcast', () => {
  it('delivers an event to a user whose alerts are off', async () => {
    const user = await createUser(server, { eventAlertsEnabled: false });

    await broadcast(createMessage('parade', 'event'));

    expect(await listTitles(user)).toEqual(['Title parade']);
  });

  it('delivers once when the job runs twice', async () => {
    const user = await createUser(server);

    await broadcast(createMessage('show', 'event'));
    await broadcast(createMessage('show', 'event'));

    expect(await listTitles(user)).toEqual(['Title show']);
  });

  it.each([
    [true, ['Title offer']],
    [false, []],
  ])('with marketingConsent=%s, delivers promotions %j', async (marketingConsent, expectedTitles) => {
    const user = await createUser(server, { marketingConsent });

    await broadcast(createMessage('offer', 'promo'));

    expect(await listTitles(user)).toEqual(expectedTitles);
  });
});

it("sends a queued email in the user's language", async () => {
  const user = await createUser(server, { language: 'tr' });
  const content = { tr: { subject: 'Merhaba', paragraphs: [] }, en: { subject: 'Hello', paragraphs: [] } };

  await emailJob.enqueue(server.database, { userId: user.id, content });
  await server.runQueuedJobs();

  expect(server.sentEmails).toEqual([{ to: user.email, subject: 'Merhaba', paragraphs: [] }]);
});

it('moves a push token to the account that registered it last', async () => {
  const [firstUser, secondUser] = [await createUser(server), await createUser(server)];

  await firstUser.put('/me/push-token', { token: 'device-token' });
  await secondUser.put('/me/push-token', { token: 'device-token' });

  const rows = await server.database.select().from(accessTokens).where(eq(accessTokens.pushToken, 'device-token'));
  expect(rows.map((row) => row.userId)).toEqual([secondUser.id]);
});
