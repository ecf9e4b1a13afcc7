import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { users } from '../../src/modules/auth/tables.js';
import { closeFamilyOrders } from '../../src/modules/orders/familyOrders.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import {
  createBuyer,
  createDraftOrder,
  createHostedFormOrder,
  createPaidOrder,
  getTakenSeatCount,
  listOrderTickets,
  submitHostedForm,
} from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createVenueClient } from '../support/users.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

async function setUpPaidOrder() {
  const session = await createSession(server);
  const buyer = await createBuyer(server);
  const venue = await createVenueClient(server);
  const order = await createPaidOrder(buyer, session.id, { adultCount: 1 });
  const refund = () => venue.post(`/venue/orders/${order.id}/refund`, { reason: 'Illness' });
  return { session, buyer, venue, order, refund };
}

async function listRefundCounts(order) {
  await server.runQueuedJobs();
  return server.processor.listPayments(order.paymentRef).map(({ refundCount }) => refundCount);
}

describe('a refund', () => {
  it('returns the money once, also for concurrent requests', async () => {
    const { order, refund } = await setUpPaidOrder();

    const responses = await Promise.all([refund(), refund()]);

    expect(responses.map(({ body }) => body.status)).toEqual(['refunded', 'refunded']);
    expect(await listRefundCounts(order)).toEqual([1]);
  });

  it('frees the seats', async () => {
    const { session, refund } = await setUpPaidOrder();

    await refund();

    expect(await getTakenSeatCount(server, session.id)).toBe(0);
  });

  it('lists the tickets as refunded, without their secrets', async () => {
    const { buyer, order, refund } = await setUpPaidOrder();

    await refund();

    const expectedTicket = { status: 'refunded', qrPayload: null, ticketCode: null };
    expect(await listOrderTickets(buyer, order.id)).toMatchObject([expectedTicket, expectedTicket]);
  });

  it('emails the payer and tells the whole family', async () => {
    const { buyer, order, refund } = await setUpPaidOrder();
    const adult = await createAdult(server, buyer.familyId);

    await refund();
    await server.runQueuedJobs();

    expect(server.sentEmails).toContainEqual(
      expect.objectContaining({ to: buyer.email, subject: `Your tickets have been refunded · ${order.orderNumber}` }),
    );
    expect((await adult.get('/notifications')).body.items).toMatchObject([
      { title: 'Your tickets have been refunded' },
    ]);
  });

  it('is refused for an unpaid order', async () => {
    const { session, buyer, venue } = await setUpPaidOrder();
    const draft = await createDraftOrder(buyer, session.id);

    const { body } = await venue.post(`/venue/orders/${draft.id}/refund`, { reason: 'Illness' });

    expect(body.code).toBe('order_not_refundable');
  });

  it('finds its order by the number as a customer types it', async () => {
    const { venue, order } = await setUpPaidOrder();

    const { body } = await venue.get(`/venue/orders?orderNumber=${order.orderNumber.replace('MK-', 'mk%20')}`);

    expect(body.id).toBe(order.id);
  });
});

describe('cancelling a session', () => {
  it('refunds and notifies its buyers', async () => {
    const { session, buyer, venue, order } = await setUpPaidOrder();

    const { body } = await venue.post(`/venue/sessions/${session.id}/cancel`);

    expect(body.refundedOrderCount).toBe(1);
    expect(await listRefundCounts(order)).toEqual([1]);
    expect((await buyer.get('/notifications')).body.items[0].title).toBe('Your session has been cancelled');
  });

  it('fails its pending orders and refunds their late payments', async () => {
    const { session, buyer, venue } = await setUpPaidOrder();
    const pendingOrder = await createHostedFormOrder(buyer, session.id);

    await venue.post(`/venue/sessions/${session.id}/cancel`);
    await submitHostedForm(pendingOrder.paymentUrl);

    expect((await buyer.get(`/orders/${pendingOrder.id}`)).body.failureReason).toBe('session_cancelled');
    expect(await listRefundCounts(pendingOrder)).toEqual([1]);
    expect(await getTakenSeatCount(server, session.id)).toBe(0);
  });

  it('refuses the payment of its drafts', async () => {
    const { session, buyer, venue } = await setUpPaidOrder();
    const draft = await createDraftOrder(buyer, session.id);
    await venue.post(`/venue/sessions/${session.id}/cancel`);

    const { body } = await buyer.post(`/orders/${draft.id}/pay`, { paymentMethodId: buyer.card.id });

    expect(body.code).toBe('session_cancelled');
  });
});

describe('deleting a family', () => {
  function deleteFamily(owner) {
    return runTransaction(server.database, async (transaction) => {
      await closeFamilyOrders(transaction, { familyId: owner.familyId, ownerUserId: owner.id }, server.clock.now());
      await transaction.delete(users).where(eq(users.id, owner.id));
    });
  }

  it("frees the seats of the owner's unused tickets without a refund", async () => {
    const { session, buyer, order } = await setUpPaidOrder();

    await deleteFamily(buyer);

    expect(await getTakenSeatCount(server, session.id)).toBe(0);
    expect(await listRefundCounts(order)).toEqual([0]);
  });

  it('voids those tickets at the gate', async () => {
    const { session, buyer, venue, order } = await setUpPaidOrder();
    await deleteFamily(buyer);
    server.clock.set(session.startsAt);

    const { body } = await venue.post('/venue/check-ins', { qrPayload: order.tickets[0].qrPayload });

    expect(body.code).toBe('ticket_void');
  });

  it('lets the back office refund them later without freeing the seats twice', async () => {
    const { session, buyer, order, refund } = await setUpPaidOrder();
    await createPaidOrder(await createBuyer(server), session.id);
    await deleteFamily(buyer);

    await refund();

    expect(await listRefundCounts(order)).toEqual([1]);
    expect(await getTakenSeatCount(server, session.id)).toBe(1);
  });

  it('refunds an unused order that another parent paid for', async () => {
    const { session, buyer } = await setUpPaidOrder();
    const secondParent = await createAdult(server, buyer.familyId, { role: 'owner' });
    const order = await createPaidOrder(secondParent, session.id);

    await deleteFamily(buyer);

    expect(await listRefundCounts(order)).toEqual([1]);
  });

  it('refunds a payment that arrives afterwards', async () => {
    const { session, buyer } = await setUpPaidOrder();
    const pendingOrder = await createHostedFormOrder(buyer, session.id);
    await deleteFamily(buyer);

    await submitHostedForm(pendingOrder.paymentUrl, { saveCard: 'on' });

    expect(await listRefundCounts(pendingOrder)).toEqual([1]);
  });
});
