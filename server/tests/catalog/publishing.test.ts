import { beforeEach, describe, expect, it } from 'vitest';
import { events, promotions } from '../../src/modules/catalog/tables.js';
import { createTestCatalog, importTestCatalog } from '../support/catalog.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUser, createVenueClient } from '../support/users.js';

const server = setUpTestServer();
const TEXTS = {
  title: { tr: 'Balon Şenliği', en: 'Balloon Party' },
  body: { tr: 'Herkes davetli.', en: 'All welcome.' },
};
const EVENT = { ...TEXTS, date: '2027-06-13', start: '15:00', end: '15:30', zoneId: 'media' };
const PROMOTION = { ...TEXTS, startDate: '2027-06-07', endDate: '2027-06-08' };
let venue;
let user;

beforeEach(async () => {
  venue = await createVenueClient(server);
  await server.runQueuedJobs();
  user = await createUser(server);
  await server.database.delete(events);
  await server.database.delete(promotions);
  await importTestCatalog(server);
});

async function listMessages(recipient) {
  await server.runQueuedJobs();
  return (await recipient.get('/notifications')).body.items;
}

describe('publishing an event', () => {
  it("puts it in every user's inbox with a link", async () => {
    const { body } = await venue.post('/venue/events', EVENT);

    expect(await listMessages(user)).toMatchObject([
      { kind: 'event', title: 'Balloon Party', link: `events/${body.id}` },
    ]);
  });

  it('locates it at its zone', async () => {
    const { body } = await venue.post('/venue/events', EVENT);

    expect(body).toMatchObject({ floor: 2, nodeId: 'f2-366-290', startsAt: '2027-06-13T12:00:00.000Z' });
  });

  it('creates one event for a repeated request', async () => {
    const headers = { 'Idempotency-Key': 'repeated' };
    await Promise.all([1, 2].map(() => venue.post('/venue/events', EVENT, headers)));

    expect((await user.get('/events?date=2027-06-13')).body.items).toHaveLength(1);
  });

  it('updates an id without a second message', async () => {
    await venue.post('/venue/events', { ...EVENT, id: 'party' });
    await venue.post('/venue/events', { ...EVENT, id: 'party', end: '16:00' });

    expect((await user.get('/events/party')).body.end).toBe('16:00');
    expect(await listMessages(user)).toHaveLength(1);
  });

  it.each([
    [{ zoneId: 'moon' }, 'zoneId'],
    [{ date: '2027-06-06' }, 'date'],
  ])('refuses %j', async (changes, expectedPath) => {
    const { body } = await venue.post('/venue/events', { ...EVENT, ...changes });

    expect(body.details.fields[0].path).toBe(expectedPath);
  });

  it('keeps it through an import, and follows its location', async () => {
    await venue.post('/venue/events', { ...EVENT, id: 'party', locationId: 'fire-station' });
    const catalog = createTestCatalog();
    catalog.activities[0].nodeId = 'door-theatre';

    await venue.put('/venue/catalog', catalog);

    expect((await user.get('/events/party')).body).toMatchObject({ nodeId: 'door-theatre', floor: 2 });
  });

  it('refuses an import that removes its location', async () => {
    await venue.post('/venue/events', { ...EVENT, id: 'party', locationId: 'fire-station' });

    const { body } = await venue.put('/venue/catalog', createTestCatalog({ activities: [], events: [] }));

    expect(body.details.fields[0].message).toContain('published event id=party');
  });

  it('hides it once withdrawn', async () => {
    await venue.post('/venue/events', { ...EVENT, id: 'party' });

    await venue.delete('/venue/events/party');

    expect((await user.get('/events/party')).status).toBe(404);
  });
});

describe('publishing a promotion', () => {
  it('messages only the users who consented to marketing', async () => {
    const subscriber = await createUser(server, { marketingConsent: true });

    await venue.post('/venue/promotions', PROMOTION);

    expect([(await listMessages(subscriber)).length, (await listMessages(user)).length]).toEqual([1, 0]);
  });

  it('lists it first for everyone, also after another import', async () => {
    server.clock.advance({ minutes: 1 });
    await venue.post('/venue/promotions', { ...PROMOTION, id: 'balloons' });
    server.clock.advance({ minutes: 1 });
    await importTestCatalog(server);

    expect((await user.get('/promotions')).body.items.map(({ id }) => id)).toEqual(['balloons', 'double-minos']);
  });

  it.each([
    ['2027-06-08T20:59:59Z', 200],
    ['2027-06-08T21:00:00Z', 404],
  ])('at %s answers %d for one that ends on 8 June', async (instant, expectedStatus) => {
    await venue.post('/venue/promotions', { ...PROMOTION, id: 'balloons' });
    server.clock.set(instant);

    expect((await user.get('/promotions/balloons')).status).toBe(expectedStatus);
  });
});

describe('station signs', () => {
  it('has one for each station and amenity', async () => {
    const { text } = await venue.get('/venue/signs');

    expect(text.match(/<svg/g)).toHaveLength(24 + 17);
  });

  it('keeps a name as text', async () => {
    const catalog = createTestCatalog();
    catalog.activities[0].name.en = '<b>Fire & Rescue</b>';
    await venue.put('/venue/catalog', catalog);

    expect((await venue.get('/venue/signs')).text).toContain('&lt;b&gt;Fire &amp; Rescue&lt;/b&gt;');
  });
});
