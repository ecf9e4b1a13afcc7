import { sql } from 'drizzle-orm';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { orderExpiryJob } from '../../src/modules/orders/expiryJob.js';
import { reconciliationJob } from '../../src/modules/payments/reconciliation.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import {
  createDraftOrder,
  createHostedFormOrder,
  followCallback,
  getTakenSeatCount,
  listOrderTickets,
  submitHostedForm,
} from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createOwner } from '../support/users.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

async function setUpPendingOrder(sessionValues = {}) {
  const session = await createSession(server, sessionValues);
  const buyer = await createOwner(server);
  const order = await createHostedFormOrder(buyer, session.id, { adultCount: 1 });
  return {
    session,
    buyer,
    order,
    // The list does not poll the processor, so it shows only what the test's own action did.
    readOrder: async () => (await buyer.get('/orders')).body.items.find(({ id }) => id === order.id),
    listRefundCounts: () => server.processor.listPayments(order.paymentRef).map(({ refundCount }) => refundCount),
    deliverWebhook: () => server.processor.webhooks.deliver(`${server.url}/payments/webhook`, order.paymentRef),
  };
}

describe('an open form', () => {
  it('reserves the seats', async () => {
    const { session } = await setUpPendingOrder();

    expect(await getTakenSeatCount(server, session.id)).toBe(2);
  });

  it('is given to the payer only', async () => {
    const { buyer, order } = await setUpPendingOrder();
    const secondParent = await createAdult(server, buyer.familyId, { role: 'owner' });

    expect((await buyer.get(`/orders/${order.id}`)).body.paymentUrl).toBe(order.paymentUrl);
    expect((await secondParent.get(`/orders/${order.id}`)).body.paymentUrl).toBeNull();
  });

  it('is looked up at most once in 3 seconds, however often the app polls', async () => {
    const { buyer, order } = await setUpPendingOrder();
    const listPayments = vi.spyOn(server.dependencies.paymentProcessor, 'listPayments');

    await Promise.all([1, 2, 3].map(() => buyer.get(`/orders/${order.id}`)));

    expect(listPayments).toHaveBeenCalledTimes(1);
    listPayments.mockRestore();
  });

  it('leaves a draft without seats when the processor cannot create it', async () => {
    const session = await createSession(server);
    const buyer = await createOwner(server);
    const order = await createDraftOrder(buyer, session.id);
    server.processor.scriptFault('create-form', '502_before');

    const response = await buyer.post(`/orders/${order.id}/pay`);

    expect(response.status).toBe(503);
    expect((await buyer.get(`/orders/${order.id}`)).body.status).toBe('draft');
    expect(await getTakenSeatCount(server, session.id)).toBe(0);
  });
});

describe('a success', () => {
  it('is applied by the webhook', async () => {
    const { order, readOrder } = await setUpPendingOrder();

    await submitHostedForm(order.paymentUrl);

    expect(await readOrder()).toMatchObject({ status: 'paid', card: { brand: 'Visa', last4: '4242' } });
  });

  it('is applied by the callback, which returns the browser to the app', async () => {
    const { order, readOrder } = await setUpPendingOrder();
    server.processor.webhooks.mode = 'dropped';

    const response = await followCallback(await submitHostedForm(order.paymentUrl));

    expect(response.headers.get('Location')).toBe('minikent://payment-result');
    expect((await readOrder()).status).toBe('paid');
  });

  it('issues the tickets once, and refunds nothing, when webhooks arrive concurrently', async () => {
    const { buyer, order, listRefundCounts } = await setUpPendingOrder();
    server.processor.webhooks.mode = 'duplicated';

    await submitHostedForm(order.paymentUrl);
    await server.runQueuedJobs();

    expect(await listOrderTickets(buyer, order.id)).toHaveLength(2);
    expect(listRefundCounts()).toEqual([0]);
  });

  it('is applied by the second webhook when the first fails inside its transaction', async () => {
    const { buyer, order, deliverWebhook } = await setUpPendingOrder();
    server.processor.webhooks.mode = 'dropped';
    await submitHostedForm(order.paymentUrl);
    await server.database.execute(sql`ALTER TABLE tickets ADD CONSTRAINT injected_fault CHECK (false) NOT VALID`);
    const firstStatus = await deliverWebhook();
    await server.database.execute(sql`ALTER TABLE tickets DROP CONSTRAINT injected_fault`);

    const secondStatus = await deliverWebhook();
    const tickets = await listOrderTickets(buyer, order.id);
    const thirdStatus = await deliverWebhook();

    expect([firstStatus, secondStatus, thirdStatus]).toEqual([500, 204, 204]);
    expect(tickets).toHaveLength(2);
    expect(await listOrderTickets(buyer, order.id)).toEqual(tickets);
  });

  it.each([{ amountKurus: 100 }, { currency: 'USD' }, { reference: 'another' }])(
    'issues no tickets when the payment has %o',
    async (overrides) => {
      const { order, readOrder } = await setUpPendingOrder();
      server.processor.scriptPayment({ overrides });

      await submitHostedForm(order.paymentUrl);

      expect((await readOrder()).status).toBe('pending');
    },
  );

  it('is refunded when it is the second on the same form, even without a webhook', async () => {
    const { order, readOrder, listRefundCounts } = await setUpPendingOrder();
    await submitHostedForm(order.paymentUrl);
    server.processor.webhooks.mode = 'dropped';
    await submitHostedForm(order.paymentUrl);
    server.clock.advance({ minutes: 1 });

    await reconciliationJob.run(server.dependencies);

    expect(listRefundCounts()).toEqual([0, 1]);
    expect((await readOrder()).status).toBe('paid');
  });
});

describe('a decline', () => {
  it('leaves the order pending, so the customer can succeed on the same form', async () => {
    const { order, readOrder } = await setUpPendingOrder();
    server.processor.scriptPayment({ outcome: 'failed' });
    await submitHostedForm(order.paymentUrl);
    expect((await readOrder()).status).toBe('pending');

    await submitHostedForm(order.paymentUrl);

    expect((await readOrder()).status).toBe('paid');
  });

  it('fails the order once the browser returns', async () => {
    const { order, readOrder } = await setUpPendingOrder();
    server.processor.scriptPayment({ outcome: 'failed', declineReason: 'stolen_card' });

    await followCallback(await submitHostedForm(order.paymentUrl));

    expect(await readOrder()).toMatchObject({ status: 'failed', failureReason: 'contact_bank' });
  });
});

describe('expiry', () => {
  it('puts the seats of an abandoned form back on sale after 30 minutes', async () => {
    const { session } = await setUpPendingOrder({ capacity: 2 });
    server.clock.advance({ minutes: 29 });
    await orderExpiryJob.run(server.dependencies);
    expect(await getTakenSeatCount(server, session.id)).toBe(2);
    server.clock.advance({ minutes: 1 });

    await orderExpiryJob.run(server.dependencies);

    expect(await getTakenSeatCount(server, session.id)).toBe(0);
  });

  it('releases the seats while the processor is down', async () => {
    const { session } = await setUpPendingOrder();
    server.processor.defaultFault = '503';
    server.clock.advance({ minutes: 30 });

    await orderExpiryJob.run(server.dependencies);

    expect(await getTakenSeatCount(server, session.id)).toBe(0);
  });

  it('looks the payment up first', async () => {
    const { order, readOrder } = await setUpPendingOrder();
    server.processor.webhooks.mode = 'dropped';
    await submitHostedForm(order.paymentUrl);
    server.clock.advance({ minutes: 30 });

    await orderExpiryJob.run(server.dependencies);

    expect((await readOrder()).status).toBe('paid');
  });

  it('refunds a later success once, tells the user and keeps the order failed', async () => {
    const { buyer, order, readOrder, listRefundCounts, deliverWebhook } = await setUpPendingOrder();
    server.clock.advance({ minutes: 30 });
    await orderExpiryJob.run(server.dependencies);
    server.clock.advance({ minutes: 1 });

    await submitHostedForm(order.paymentUrl);
    await deliverWebhook();
    await server.runQueuedJobs();

    expect(await readOrder()).toMatchObject({ status: 'failed', failureReason: 'payment_expired' });
    expect(listRefundCounts()).toEqual([1]);
    expect((await buyer.get('/notifications')).body.items).toMatchObject([{ title: 'We are refunding your payment' }]);
    expect(server.sentEmails.filter(({ to }) => to === buyer.email)).toHaveLength(1);
  });
});

describe('cancellation', () => {
  it('releases the seats', async () => {
    const { session, buyer, order } = await setUpPendingOrder();

    const { body } = await buyer.post(`/orders/${order.id}/cancel`);

    expect(body).toMatchObject({ status: 'failed', failureReason: 'cancelled', paymentUrl: null });
    expect(await getTakenSeatCount(server, session.id)).toBe(0);
  });

  it('looks the payment up first', async () => {
    const { buyer, order } = await setUpPendingOrder();
    server.processor.webhooks.mode = 'dropped';
    await submitHostedForm(order.paymentUrl);

    const { body } = await buyer.post(`/orders/${order.id}/cancel`);

    expect(body.status).toBe('paid');
  });

  it('asks the processor at most 10 times a minute about a payment under review', async () => {
    const { buyer, order } = await setUpPendingOrder();
    server.processor.scriptPayment({ outcome: 'review' });
    await submitHostedForm(order.paymentUrl);
    for (let count = 0; count < 10; count += 1) await buyer.post(`/orders/${order.id}/cancel`);

    const { body } = await buyer.post(`/orders/${order.id}/cancel`);

    expect(body.code).toBe('rate_limited');
  });

  it('is allowed five times per day', async () => {
    const session = await createSession(server);
    const buyer = await createOwner(server);
    const openForm = async () => buyer.post(`/orders/${(await createDraftOrder(buyer, session.id)).id}/pay`);
    for (let count = 0; count < 5; count += 1) await buyer.post(`/orders/${(await openForm()).body.id}/cancel`);

    const refusal = await openForm();
    server.clock.set('2027-06-07T21:00:00Z');
    const nextDayResponse = await openForm();

    expect(refusal.body.code).toBe('too_many_abandoned_orders');
    expect(nextDayResponse.body.status).toBe('pending');
  });
});

describe('a new payment', () => {
  it('replaces the open form and takes over its seats', async () => {
    const { session, buyer, readOrder } = await setUpPendingOrder({ capacity: 2 });

    await createHostedFormOrder(buyer, session.id, { adultCount: 1 });

    expect((await readOrder()).status).toBe('failed');
    expect(await getTakenSeatCount(server, session.id)).toBe(2);
  });

  it('stops when the open form turns out to be paid', async () => {
    const { session, buyer, order } = await setUpPendingOrder();
    server.processor.webhooks.mode = 'dropped';
    await submitHostedForm(order.paymentUrl);

    const { body } = await buyer.post(`/orders/${(await createDraftOrder(buyer, session.id)).id}/pay`);

    expect(body).toMatchObject({ code: 'order_pending', details: { orderId: order.id } });
  });
});

describe('a forged', () => {
  it('callback does not make a decline final', async () => {
    const { order, readOrder } = await setUpPendingOrder();
    server.processor.scriptPayment({ outcome: 'failed' });
    await submitHostedForm(order.paymentUrl);

    const { body } = await server.anonymous.get(`/payments/callback?reference=${order.paymentRef}&signature=forged`);

    expect(body.code).toBe('invalid_signature');
    expect((await readOrder()).status).toBe('pending');
  });

  it.each([null, 'forged', '00'.repeat(32)])('webhook with signature %s is refused', async (signature) => {
    const { order, readOrder } = await setUpPendingOrder();
    const webhook = { reference: order.paymentRef, status: 'succeeded' };

    const { body } = await server.anonymous.post('/payments/webhook', webhook, { 'Processor-Signature': signature });

    expect(body.code).toBe('invalid_signature');
    expect((await readOrder()).status).toBe('pending');
  });

  it('webhook with a valid signature pays nothing that the lookup does not confirm', async () => {
    const { readOrder, deliverWebhook } = await setUpPendingOrder();

    await deliverWebhook();

    expect((await readOrder()).status).toBe('pending');
  });
});
