import { beforeAll, describe, expect, it } from 'vitest';
import { createSession, importTestCatalog } from '../support/catalog.js';
import { createChild, getBalances } from '../support/families.js';
import { createBuyer, createPaidOrder, GUEST_CHILD, listOrderTickets } from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVenueClient } from '../support/users.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

/** The clock stands at the start of the session, 10:00 on 12 June. */
async function setUpGate() {
  const session = await createSession(server);
  const buyer = await createBuyer(server);
  const child = await createChild(server, buyer.familyId);
  const order = await createPaidOrder(buyer, session.id, { holders: [{ memberId: child.id }, GUEST_CHILD] });
  const venue = await createVenueClient(server);
  const [ticket, guestTicket] = order.tickets;
  const scan = (fields = {}, headers?) =>
    venue.post('/venue/check-ins', { qrPayload: ticket.qrPayload, ...fields }, headers);
  server.clock.set(session.startsAt);
  return { session, buyer, child, order, venue, ticket, guestTicket, scan };
}

describe('admission', () => {
  it('marks the scanned ticket, and no other, as used', async () => {
    const { buyer, order, scan } = await setUpGate();

    await scan();

    expect(await listOrderTickets(buyer, order.id)).toMatchObject([
      { status: 'used', usedAt: '2027-06-12T07:00:00.000Z' },
      { status: 'valid', usedAt: null },
    ]);
  });

  it('accepts the typed code in lower case and with spaces', async () => {
    const { venue, ticket } = await setUpGate();

    const response = await venue.post('/venue/check-ins', {
      ticketCode: ` ${ticket.ticketCode.toLowerCase().replace('-', ' ')} `,
    });

    expect(response.body.ticketId).toBe(ticket.id);
  });

  it('admits one of two gates that scan at once, with one entry grant', async () => {
    const { buyer, child, scan } = await setUpGate();

    const responses = await Promise.all([scan(), scan()]);

    expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual(['already_used', 'used']);
    expect(await getBalances(buyer, [child])).toEqual([50]);
  });

  it('answers a replay like the first request', async () => {
    const { scan } = await setUpGate();
    const firstResponse = await scan({}, { 'Idempotency-Key': 'scan' });
    server.clock.advance({ seconds: 5 });

    const replayResponse = await scan({}, { 'Idempotency-Key': 'scan' });

    expect([replayResponse.status, replayResponse.body]).toEqual([201, firstResponse.body]);
  });

  it('admits a guest without an entry grant', async () => {
    const { buyer, child, guestTicket, scan } = await setUpGate();

    const { body } = await scan({ qrPayload: guestTicket.qrPayload, wristbandCode: 'GUEST1' });

    expect(body).toMatchObject({ status: 'used', hasChildProfile: false });
    expect(await getBalances(buyer, [child])).toEqual([0]);
  });

  it("moves the wristband from another family's child to the ticket's child", async () => {
    const { buyer, child, scan } = await setUpGate();
    const { wristbandCode } = await createChild(server, (await createBuyer(server)).familyId);

    await scan({ wristbandCode });

    const { body } = await buyer.get('/members');
    expect(body.items.find(({ id }) => id === child.id).wristbandCode).toBe(wristbandCode);
  });
});

describe('refusal', () => {
  it.each([
    ['2027-06-12T06:29:59Z', 'too_early'],
    ['2027-06-12T06:30:00Z', 'used'],
    ['2027-06-12T10:59:59Z', 'used'],
    ['2027-06-12T11:00:00Z', 'ticket_expired'],
  ])('a scan at %s gives %s', async (instant, result) => {
    const { scan } = await setUpGate();
    server.clock.set(instant);

    const { body } = await scan();

    expect(body.code ?? body.status).toBe(result);
  });

  it('names an unknown QR', async () => {
    const { scan } = await setUpGate();

    expect((await scan({ qrPayload: 'https://example.com' })).body.code).toBe('ticket_not_found');
  });

  it('names a refunded ticket', async () => {
    const { order, venue, scan } = await setUpGate();
    await venue.post(`/venue/orders/${order.id}/refund`, { reason: 'Illness' });

    expect((await scan()).body.code).toBe('ticket_refunded');
  });

  it('names a cancelled session', async () => {
    const { session, venue, scan } = await setUpGate();
    await venue.post(`/venue/sessions/${session.id}/cancel`);

    expect((await scan()).body.code).toBe('session_cancelled');
  });

  it('leaves the wristband as it was', async () => {
    const { buyer, child, scan } = await setUpGate();
    await scan();

    await scan({ wristbandCode: 'SECOND1' });

    const { body } = await buyer.get('/members');
    expect(body.items.find(({ id }) => id === child.id).wristbandCode).toBe(child.wristbandCode);
  });

  it('stops typed codes, but not scans, after 20 wrong codes in a minute', async () => {
    const { venue, ticket, scan } = await setUpGate();
    for (let count = 0; count < 20; count += 1) await venue.post('/venue/check-ins', { ticketCode: 'AAAAA-AAAAA' });

    const typedResponse = await venue.post('/venue/check-ins', { ticketCode: ticket.ticketCode });
    const scanResponse = await scan();

    expect([typedResponse.status, scanResponse.status]).toEqual([429, 201]);
  });
});
