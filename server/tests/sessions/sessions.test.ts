import { beforeEach, describe, expect, it } from 'vitest';
import { createSession, importTestCatalog } from '../support/catalog.js';
import { createBuyer, createPaidOrder } from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUser, createVenueClient } from '../support/users.js';

const server = setUpTestServer();
let venue;
let user;

beforeEach(async () => {
  venue = await createVenueClient(server);
  user = await createUser(server);
});

async function listItems(path) {
  return (await user.get(path)).body.items;
}

describe('reading sessions', () => {
  it('reports taken seats as sold', async () => {
    await createSession(server, { date: '2027-07-01', takenSeatCount: 58 });

    expect(await listItems('/sessions?date=2027-07-01')).toMatchObject([
      { capacity: 100, sold: 58, remainingSeatCount: 42 },
    ]);
  });

  it('omits a cancelled session', async () => {
    await createSession(server, { date: '2027-07-02', cancelledAt: server.clock.now() });

    expect(await listItems('/sessions?date=2027-07-02')).toEqual([]);
  });

  it.each([
    ['2027-07-03T09:59:59Z', true],
    ['2027-07-03T10:00:00Z', false],
  ])('at %s has isOnSale=%s for a session that ends at 11:00Z', async (instant, expectedIsOnSale) => {
    await createSession(server, { date: '2027-07-03' });
    server.clock.set(instant);

    expect((await listItems('/sessions?date=2027-07-03'))[0].isOnSale).toBe(expectedIsOnSale);
  });

  it('sums the remaining seats per day, within the month only', async () => {
    await createSession(server, { date: '2027-09-01', takenSeatCount: 100 });
    await createSession(server, { date: '2027-09-30', takenSeatCount: 10 });
    await createSession(server, { date: '2027-09-30' });
    await createSession(server, { date: '2027-10-01' });

    expect(await listItems('/availability?month=2027-09')).toEqual([
      { date: '2027-09-01', remainingSeatCount: 0 },
      { date: '2027-09-30', remainingSeatCount: 190 },
    ]);
  });

  it('omits a day whose sale has closed from the availability', async () => {
    await createSession(server, { date: '2027-05-30' });

    expect(await listItems('/availability?month=2027-05')).toEqual([]);
  });
});

describe('managing sessions', () => {
  const request = { date: '2027-11-06', startTime: '10:00', endTime: '14:00', capacity: 5 };

  it('ends a session on the next day when endTime is before startTime', async () => {
    const { body } = await venue.post('/venue/sessions', { ...request, startTime: '22:00', endTime: '01:00' });

    expect([body.startsAt, body.endsAt]).toEqual(['2027-11-06T19:00:00.000Z', '2027-11-06T22:00:00.000Z']);
  });

  it('refuses a session without duration', async () => {
    const { body } = await venue.post('/venue/sessions', { ...request, endTime: '10:00' });

    expect(body.details.fields[0].path).toBe('endTime');
  });

  it('returns the same session for a repeated request', async () => {
    const headers = { 'Idempotency-Key': 'repeated' };
    const first = await venue.post('/venue/sessions', request, headers);

    const second = await venue.post('/venue/sessions', request, headers);

    expect(second.body.id).toBe(first.body.id);
  });

  it('lowers the capacity to the seats sold', async () => {
    const { id } = await createSession(server, { takenSeatCount: 10 });

    expect((await venue.patch(`/venue/sessions/${id}`, { capacity: 10 })).body.remainingSeatCount).toBe(0);
  });

  it('refuses a capacity below the seats sold', async () => {
    const { id } = await createSession(server, { takenSeatCount: 10 });

    expect((await venue.patch(`/venue/sessions/${id}`, { capacity: 9 })).body.code).toBe('capacity_below_sold');
  });

  it('refuses a misspelt key', async () => {
    const { id } = await createSession(server);

    expect((await venue.patch(`/venue/sessions/${id}`, { capcity: 9 })).status).toBe(400);
  });

  it('tells ticket holders the new time of a rescheduled session', async () => {
    await importTestCatalog(server);
    const { id } = await createSession(server);
    const buyer = await createBuyer(server);
    await createPaidOrder(buyer, id);

    await venue.patch(`/venue/sessions/${id}`, { startTime: '11:00' });
    await server.runQueuedJobs();

    const { items } = (await buyer.get('/notifications')).body;
    expect(items.find(({ title }) => title === 'Your session has a new time').body).toContain(
      '12 June 2027, 11:00–14:00',
    );
  });
});
