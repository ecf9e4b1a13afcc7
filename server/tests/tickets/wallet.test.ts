import { beforeAll, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { rotateTicketSecrets } from '../../src/modules/tickets/familyTickets.js';
import { visitReminderJob } from '../../src/modules/tickets/visitReminderJob.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import { createChild } from '../support/families.js';
import {
  createBuyer,
  createHostedFormOrder,
  createPaidOrder,
  listOrderTickets,
  payWithSavedCard,
  submitHostedForm,
} from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createUser, createVenueClient } from '../support/users.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

async function setUpTicket() {
  const session = await createSession(server);
  const buyer = await createBuyer(server);
  const child = await createChild(server, buyer.familyId, { name: 'Defne' });
  const order = await createPaidOrder(buyer, session.id, { holders: [{ memberId: child.id }] });
  return { session, buyer, child, order, ticket: order.tickets[0] };
}

describe('a ticket', () => {
  it('has all that the offline wallet shows', async () => {
    const { child, order, ticket } = await setUpTicket();

    expect(ticket).toMatchObject({
      status: 'valid',
      orderNumber: order.orderNumber,
      kind: 'child',
      minAge: 4,
      maxAge: 14,
      memberId: child.id,
      holderName: 'Defne',
      holderAvatarId: 'child-1',
      qrPayload: expect.stringMatching(/^MKT1\.[\w-]{32}$/),
      ticketCode: expect.stringMatching(/^[2-9A-Z]{5}-[2-9A-Z]{5}$/),
    });
  });

  it("gives the session's times both venue-local and as instants", async () => {
    const { ticket } = await setUpTicket();

    expect(ticket).toMatchObject({
      date: '2027-06-12',
      startTime: '10:00',
      endTime: '14:00',
      startsAt: '2027-06-12T07:00:00.000Z',
      endsAt: '2027-06-12T11:00:00.000Z',
    });
  });

  it.each([
    ['2027-06-12T10:59:00Z', 'valid'],
    ['2027-06-12T11:01:00Z', 'expired'],
  ])('at %s is %s', async (instant, status) => {
    const { buyer, order } = await setUpTicket();

    server.clock.set(instant);

    expect(await listOrderTickets(buyer, order.id)).toMatchObject([{ status }]);
  });

  it('names the adult member who holds it', async () => {
    const { session, buyer, child } = await setUpTicket();
    const lines = [
      { ticketTypeId: 'child', qty: 1, holders: [{ memberId: child.id }] },
      { ticketTypeId: 'adult', qty: 2, holders: [{ memberId: buyer.memberId }] },
    ];
    const { body: order } = await buyer.post('/orders', { sessionId: session.id, lines });

    await buyer.post(`/orders/${order.id}/pay`, { paymentMethodId: buyer.card.id });

    const tickets = await listOrderTickets(buyer, order.id);
    expect(tickets.map(({ holderName }) => holderName)).toEqual(['Defne', 'Test Parent', null]);
  });

  it('is issued without a holder when the child is removed during the payment', async () => {
    const { session, buyer, child } = await setUpTicket();
    const order = await createHostedFormOrder(buyer, session.id, { holders: [{ memberId: child.id }] });
    await buyer.delete(`/members/${child.id}`);

    await submitHostedForm(order.paymentUrl);

    expect(await listOrderTickets(buyer, order.id)).toMatchObject([{ status: 'valid', memberId: null }]);
  });

  it('stops admitting with its old secrets after a rotation', async () => {
    const { session, buyer, order, ticket } = await setUpTicket();
    const gate = await createVenueClient(server);
    await runTransaction(server.database, (transaction) =>
      rotateTicketSecrets(transaction, buyer.familyId, server.clock.now()),
    );
    const [rotatedTicket] = await listOrderTickets(buyer, order.id);
    server.clock.set(session.startsAt);

    const oldQrResponse = await gate.post('/venue/check-ins', { qrPayload: ticket.qrPayload });
    const oldCodeResponse = await gate.post('/venue/check-ins', { ticketCode: ticket.ticketCode });
    const newQrResponse = await gate.post('/venue/check-ins', { qrPayload: rotatedTicket.qrPayload });

    expect([oldQrResponse.status, oldCodeResponse.status, newQrResponse.status]).toEqual([404, 404, 201]);
  });
});

describe('the list', () => {
  it('is empty for a user without a family', async () => {
    await setUpTicket();

    expect((await (await createUser(server)).get('/tickets')).body.items).toEqual([]);
  });

  it('shows an adult the ticket of a hidden child without the holder', async () => {
    const { buyer, order, ticket } = await setUpTicket();
    const adult = await createAdult(server, buyer.familyId);

    expect(await listOrderTickets(adult, order.id)).toEqual([
      { ...ticket, memberId: null, holderName: null, holderAvatarId: null },
    ]);
  });

  it('shows an adult the name of a visible child', async () => {
    const { buyer, child, order } = await setUpTicket();
    const adult = await createAdult(server, buyer.familyId, { canViewChildIds: [child.id] });

    expect(await listOrderTickets(adult, order.id)).toMatchObject([{ holderName: 'Defne' }]);
  });

  it('keeps an upcoming visit when newer orders fill the limit of 50', async () => {
    const { buyer, order } = await setUpTicket();
    const earlierSession = await createSession(server, { date: '2027-06-08' });
    for (let count = 0; count < 50; count += 1) await payWithSavedCard(buyer, earlierSession.id);
    server.clock.set('2027-06-09T06:00:00Z');

    const { body } = await buyer.get('/tickets');

    expect(body.items).toHaveLength(50);
    expect(body.items.at(-1).orderId).toBe(order.id);
  });
});

describe('the visit reminder', () => {
  async function listRemindersAfterRuns(instants: string[]) {
    const { buyer, order } = await setUpTicket();
    const adult = await createAdult(server, buyer.familyId);
    for (const instant of instants) {
      server.clock.set(instant);
      await visitReminderJob.run(server.dependencies);
    }
    return { order, reminders: (await adult.get('/notifications')).body.items };
  }

  it('is not sent before 08:00 on the day', async () => {
    const { reminders } = await listRemindersAfterRuns(['2027-06-11T09:00:00Z', '2027-06-12T04:00:00Z']);

    expect(reminders).toEqual([]);
  });

  it('is sent again on the date that the session was moved to', async () => {
    const { buyer, session } = await setUpTicket();
    server.clock.set('2027-06-12T05:00:00Z');
    await visitReminderJob.run(server.dependencies);
    await (await createVenueClient(server)).patch(`/venue/sessions/${session.id}`, { date: '2027-06-13' });

    server.clock.set('2027-06-13T05:00:00Z');
    await visitReminderJob.run(server.dependencies);

    const { body } = await buyer.get('/notifications');
    expect(body.items.filter(({ title }) => title === 'Today is Minikent day!')).toHaveLength(2);
  });

  it('reaches the family once on the morning', async () => {
    const { order, reminders } = await listRemindersAfterRuns(['2027-06-12T05:00:00Z', '2027-06-12T06:00:00Z']);

    expect(reminders).toMatchObject([{ title: 'Today is Minikent day!', link: `tickets/${order.id}` }]);
  });
});
