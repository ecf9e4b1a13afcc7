import { beforeAll, describe, expect, it, vi } from 'vitest';
import { reconciliationJob } from '../../src/modules/payments/reconciliation.js';
import { createApiClient } from '../support/apiClient.js';
import { createSession, createTestCatalog, importTestCatalog } from '../support/catalog.js';
import {
  createBuyer,
  createDraftOrder,
  createPaidOrder,
  getTakenSeatCount,
  listOrderTickets,
  payWithSavedCard,
} from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { openUpdateStream } from '../support/updateStream.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

async function setUpDraft(sessionValues = {}) {
  const session = await createSession(server, sessionValues);
  const buyer = await createBuyer(server);
  const order = await createDraftOrder(buyer, session.id, { adultCount: 1 });
  const pay = (headers?) => buyer.post(`/orders/${order.id}/pay`, { paymentMethodId: buyer.card.id }, headers);
  return { session, buyer, order, pay };
}

describe('a successful payment', () => {
  it('marks the order paid with the card that paid it', async () => {
    const { pay } = await setUpDraft();

    const { body } = await pay();

    expect(body).toMatchObject({ status: 'paid', card: { brand: 'Visa', last4: '4242' }, paymentUrl: null });
  });

  it('charges the total of the order', async () => {
    const { pay } = await setUpDraft();

    const { body } = await pay();

    expect(server.processor.listPayments(body.paymentRef)).toMatchObject([{ amountKurus: 125_000 }]);
  });

  it('issues one ticket per seat', async () => {
    const { session, buyer, order, pay } = await setUpDraft();

    await pay();

    expect(await listOrderTickets(buyer, order.id)).toMatchObject([{ kind: 'child' }, { kind: 'adult' }]);
    expect(await getTakenSeatCount(server, session.id)).toBe(2);
  });

  it("emails the receipt in the buyer's language", async () => {
    const buyer = await createBuyer(server, { language: 'tr' });
    const order = await createPaidOrder(buyer, (await createSession(server)).id, { adultCount: 2 });

    await server.runQueuedJobs();

    const [email] = server.sentEmails.filter(({ to }) => to === buyer.email);
    expect(email.subject).toBe(`Biletleriniz hazır · ${order.orderNumber}`);
    expect(email.paragraphs[0]).toBe('12 Haziran 2027 Cumartesi, 10:00–14:00 seansında görüşmek üzere!');
    expect(email.paragraphs[1]).toContain('Toplam (KDV dahil): ₺1.650,00');
  });

  it('adds an inbox message that links to the tickets', async () => {
    const { buyer, order, pay } = await setUpDraft();

    await pay();

    const { body } = await buyer.get('/notifications');
    expect(body.items).toMatchObject([
      { kind: 'ticket', title: 'Your tickets are ready', link: `tickets/${order.id}` },
    ]);
  });

  it('holds no database connection while it waits for the processor', async () => {
    const { pay } = await setUpDraft();
    const pool = server.database.$client;
    const { paymentProcessor } = server.dependencies;
    const { chargeStoredCard } = paymentProcessor;
    let busyConnectionCount;
    vi.spyOn(paymentProcessor, 'chargeStoredCard').mockImplementationOnce((request) => {
      busyConnectionCount = pool.totalCount - pool.idleCount;
      return chargeStoredCard(request);
    });

    await pay();

    expect(busyConnectionCount).toBe(0);
  });

  it('publishes a live update', async () => {
    const { buyer, pay } = await setUpDraft();
    const stream = await openUpdateStream(server.url, buyer.token);

    await pay();

    await expect.poll(() => stream.topics).toEqual(expect.arrayContaining(['tickets', 'orders', 'notifications']));
  });

  it('issues the tickets of a free order without a charge', async () => {
    const ticketTypes = createTestCatalog().ticketTypes.map((ticketType) => ({ ...ticketType, priceTRY: 0 }));
    await importTestCatalog(server, { ticketTypes });
    const { buyer, order, pay } = await setUpDraft();
    await importTestCatalog(server);

    const { body } = await pay();

    expect(body).toMatchObject({ status: 'paid', totalTRY: 0, paymentRef: null });
    expect(await listOrderTickets(buyer, order.id)).toHaveLength(2);
  });
});

describe('a decline', () => {
  it('fails the order with the reason and releases its seats', async () => {
    const { session, pay } = await setUpDraft();
    server.processor.scriptPayment({ outcome: 'failed', declineReason: 'insufficient_funds' });

    const { body } = await pay();

    expect(body).toMatchObject({ status: 'failed', failureReason: 'insufficient_funds' });
    expect(await getTakenSeatCount(server, session.id)).toBe(0);
  });

  it('is final', async () => {
    const { pay } = await setUpDraft();
    server.processor.scriptPayment({ outcome: 'failed' });
    await pay();

    const { body } = await pay();

    expect(body.status).toBe('failed');
    expect(server.processor.listPayments(body.paymentRef)).toHaveLength(1);
  });

  it('is limited to 10 per family and hour', async () => {
    const { session, buyer, pay } = await setUpDraft();
    server.processor.defaultScript = { outcome: 'failed' };
    for (let attempt = 0; attempt < 10; attempt += 1) await payWithSavedCard(buyer, session.id);

    const response = await pay();

    expect(response.body.code).toBe('rate_limited');
  });
});

describe('a refusal at payment time', () => {
  it.each([
    { code: 'order_expired', sessionValues: {}, minutes: 30 },
    { code: 'sale_closed', sessionValues: { date: '2027-06-07', startTime: '08:00', endTime: '10:10' }, minutes: 10 },
  ])('fails the order with $code', async ({ code, sessionValues, minutes }) => {
    const { buyer, order, pay } = await setUpDraft(sessionValues);
    server.clock.advance({ minutes });

    const response = await pay();

    expect(response.body.code).toBe(code);
    expect((await buyer.get(`/orders/${order.id}`)).body).toMatchObject({ status: 'failed', failureReason: code });
  });

  it("keeps the draft when the card is another user's", async () => {
    const { buyer, order } = await setUpDraft();
    const stranger = await createBuyer(server);

    const response = await buyer.post(`/orders/${order.id}/pay`, { paymentMethodId: stranger.card.id });

    expect(response.body.code).toBe('payment_method_not_found');
    expect((await buyer.get(`/orders/${order.id}`)).body.status).toBe('draft');
  });

  it('rejects an Idempotency-Key that is reused with another body', async () => {
    const { buyer, order, pay } = await setUpDraft();
    await pay({ 'Idempotency-Key': 'payment' });

    const response = await buyer.post(`/orders/${order.id}/pay`, {}, { 'Idempotency-Key': 'payment' });

    expect(response.body.code).toBe('idempotency_key_reused');
  });
});

describe('an unavailable processor', () => {
  it.each(['429', '503'] as const)('gives 503 and reserves no seats when it answers %s', async (fault) => {
    const { session, pay } = await setUpDraft();
    server.processor.scriptFault('charge-card', fault);

    const response = await pay();

    expect([response.status, response.body.code]).toEqual([503, 'processor_unavailable']);
    expect(await getTakenSeatCount(server, session.id)).toBe(0);
  });

  it('lets the same request succeed once it is back', async () => {
    const { pay } = await setUpDraft();
    server.processor.scriptFault('charge-card', '429');
    await pay({ 'Idempotency-Key': 'payment' });

    const { body } = await pay({ 'Idempotency-Key': 'payment' });

    expect(body.status).toBe('paid');
  });
});

describe('an unknown result', () => {
  it('charges once when a slow payment times out and is retried twice', async () => {
    const { buyer, order } = await setUpDraft();
    const { url } = await server.startInstance({ PROCESSOR_TIMEOUT_MS: '100' });
    const pay = () =>
      createApiClient(url, buyer.token).post(`/orders/${order.id}/pay`, { paymentMethodId: buyer.card.id });
    server.processor.scriptPayment({ outcome: 'review' });
    server.processor.scriptFault('charge-card', 'timeout');

    const attempts = [await pay(), await pay(), await pay()];
    const { paymentRef } = attempts[0].body;
    await expect.poll(() => server.processor.listPayments(paymentRef)).toHaveLength(1);
    await server.processor.completeReview(paymentRef, 'paid');

    expect(attempts.map(({ body }) => body.status)).toEqual(['pending', 'pending', 'pending']);
    expect(server.processor.listPayments(paymentRef)).toHaveLength(1);
    expect((await buyer.get(`/orders/${order.id}`)).body.status).toBe('paid');
    expect(await listOrderTickets(buyer, order.id)).toHaveLength(2);
  });

  it('charges once when the same order is paid by concurrent requests', async () => {
    const { session, pay } = await setUpDraft();
    const previousPaymentCount = server.processor.listPayments().length;

    const responses = await Promise.all(Array.from({ length: 8 }, () => pay()));

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(server.processor.listPayments()).toHaveLength(previousPaymentCount + 1);
    expect(await getTakenSeatCount(server, session.id)).toBe(2);
  });

  it('is resolved by reading the order', async () => {
    const { buyer, order, pay } = await setUpDraft();
    server.processor.scriptFault('charge-card', '502_after');
    expect((await pay()).body.status).toBe('pending');

    const { body } = await buyer.get(`/orders/${order.id}`);

    expect(body.status).toBe('paid');
  });

  it('is reconciled, with one set of tickets, when the success was never committed', async () => {
    const { buyer, order, pay } = await setUpDraft();
    server.processor.scriptFault('charge-card', '502_after');
    await pay();
    server.clock.advance({ minutes: 1 });

    await Promise.all([reconciliationJob.run(server.dependencies), reconciliationJob.run(server.dependencies)]);

    expect(await listOrderTickets(buyer, order.id)).toHaveLength(2);
  });

  it('fails the order once the processor has not seen the charge for 3 minutes', async () => {
    const { session, buyer, order, pay } = await setUpDraft();
    server.processor.scriptFault('charge-card', '502_before');
    await pay();
    server.clock.advance({ minutes: 3 });

    await reconciliationJob.run(server.dependencies);

    expect(await getTakenSeatCount(server, session.id)).toBe(0);
    expect((await buyer.get(`/orders/${order.id}`)).body.failureReason).toBe('processor_unavailable');
  });

  it('cannot be cancelled', async () => {
    const { buyer, order, pay } = await setUpDraft();
    server.processor.scriptPayment({ outcome: 'review' });
    await pay();

    const { body } = await buyer.post(`/orders/${order.id}/cancel`);

    expect(body.status).toBe('pending');
  });

  it('is never replaced by a new payment', async () => {
    const { session, buyer, order, pay } = await setUpDraft();
    server.processor.scriptPayment({ outcome: 'review' });
    await pay();

    const { body } = await payWithSavedCard(buyer, session.id);

    expect(body).toMatchObject({ code: 'order_pending', details: { orderId: order.id } });
  });
});
