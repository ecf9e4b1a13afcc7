import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { chargeSavedCard } from '../../src/modules/payments/chargeSavedCard.js';
import { lookUpCharge } from '../../src/modules/payments/lookUpCharge.js';
import { reconciliationJob } from '../../src/modules/payments/reconciliation.js';
import { paymentMethods } from '../../src/modules/payments/tables.js';
import { authorizePurchase } from '../../src/modules/purchases/authorizePurchase.js';
import { declineTimedOutPurchasesJob } from '../../src/modules/purchases/settlePurchase.js';
import { createPayingFamily, getPurchaseRow, getQrPayload, listProcessorPayments } from '../support/purchases.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult } from '../support/users.js';

const server = setUpTestServer();

async function saveOtherCard(user) {
  const card = server.processor.storeCard('Mastercard', '1111');
  await server.database.insert(paymentMethods).values({ userId: user.id, ...card, createdAt: server.clock.now() });
}

async function reconcile() {
  server.clock.advance({ minutes: 1 });
  await reconciliationJob.run(server.dependencies);
  await server.runQueuedJobs();
}

/** Leaves a purchase as an instance does that stops before it calls the processor. */
async function authorizeOnly(payer) {
  const purchaseId = randomUUID();
  const request = { qrPayload: await getQrPayload(payer), amountTRY: 50, merchantPoint: 'Square Café', items: [] };
  const { payment } = await runTransaction(server.database, (transaction) =>
    authorizePurchase(transaction, purchaseId, request, server.clock.now()),
  );
  return { purchaseId, ...payment };
}

describe('cards', () => {
  it("charges an adult's purchase to the account owner's card", async () => {
    const { adult, pointOfSale } = await createPayingFamily(server);
    await saveOtherCard(adult);

    const { body } = await pointOfSale.charge(adult, 19.99);

    expect(await listProcessorPayments(server, body.id)).toMatchObject([
      { amountKurus: 1999, status: 'succeeded', card: { last4: '4242' } },
    ]);
  });

  it("charges a second parent's purchase to their own card", async () => {
    const { owner, pointOfSale } = await createPayingFamily(server);
    const secondParent = await createAdult(server, owner.familyId, { role: 'owner' });
    await saveOtherCard(secondParent);

    expect((await pointOfSale.charge(secondParent, 10)).body.card.last4).toBe('1111');
  });

  it('declines without a card and tells the card holder', async () => {
    const { owner, pointOfSale } = await createPayingFamily(server, { hasCard: false });

    const { body } = await pointOfSale.charge(owner, 10);

    expect(body).toMatchObject({ status: 'declined', declineReason: 'no_payment_method', card: null });
    expect((await owner.get('/notifications')).body.unreadCount).toBe(1);
  });

  it('tells the account owner when their card needs authentication', async () => {
    const { owner, adult, pointOfSale } = await createPayingFamily(server);
    server.processor.scriptPayment({ outcome: 'failed', declineReason: 'card_authentication_required' });

    const { body } = await pointOfSale.charge(adult, 10);

    expect(body.declineReason).toBe('card_authentication_required');
    expect((await owner.get('/notifications')).body.items).toMatchObject([
      { title: 'Your card didn’t work in the venue' },
    ]);
  });
});

describe('requests', () => {
  it('charges once for concurrent requests with one idempotency key', async () => {
    const { owner, pointOfSale } = await createPayingFamily(server);
    const qrPayload = await getQrPayload(owner);

    const responses = await Promise.all(
      [1, 2, 3].map(() => pointOfSale.scan(qrPayload, 10, { 'Idempotency-Key': 'sale-1' })),
    );

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
    expect(await listProcessorPayments(server, responses[0].body.id)).toHaveLength(1);
  });

  it('replays a purchase after its code has expired', async () => {
    const { owner, pointOfSale } = await createPayingFamily(server);
    const qrPayload = await getQrPayload(owner);
    const first = await pointOfSale.scan(qrPayload, 10, { 'Idempotency-Key': 'sale-1' });
    server.clock.advance({ minutes: 5 });

    expect((await pointOfSale.scan(qrPayload, 10, { 'Idempotency-Key': 'sale-1' })).body).toEqual(first.body);
  });

  it.each([0, -5, 10.005, '10', 1_000_001])('refuses amountTRY=%j and leaves the code usable', async (amountTRY) => {
    const { owner, pointOfSale } = await createPayingFamily(server);
    const qrPayload = await getQrPayload(owner);

    const response = await pointOfSale.scan(qrPayload, amountTRY);

    expect(response.body.details.fields[0].path).toBe('amountTRY');
    expect((await pointOfSale.scan(qrPayload, 10)).body.status).toBe('captured');
  });
});

describe('processor faults', () => {
  it('declines while the processor is rate limiting', async () => {
    const { owner, pointOfSale } = await createPayingFamily(server);
    server.processor.scriptFault('charge-card', '429');

    expect((await pointOfSale.charge(owner, 10)).body.declineReason).toBe('processor_unavailable');
  });

  it('declines a charge whose answer is lost, and refunds it instead of resending it', async () => {
    const { owner, pointOfSale } = await createPayingFamily(server);
    server.processor.webhooks.mode = 'dropped';
    server.processor.scriptFault('charge-card', '502_after');
    const { body } = await pointOfSale.charge(owner, 10);

    await reconcile();

    expect(await getPurchaseRow(server, body.id)).toMatchObject({
      status: 'declined',
      declineReason: 'processor_timeout',
    });
    expect(await listProcessorPayments(server, body.id)).toMatchObject([{ status: 'succeeded', refundCount: 1 }]);
  });

  it('frees the limit of a purchase that a stopped instance left authorized', async () => {
    const { adult } = await createPayingFamily(server);
    await authorizeOnly(adult);
    const readSpending = async () => {
      await declineTimedOutPurchasesJob.run(server.dependencies);
      return (await adult.get('/me/payer-status')).body.spentTodayTRY;
    };

    server.clock.advance({ seconds: 9 });
    expect(await readSpending()).toBe(50);
    server.clock.advance({ seconds: 1 });
    expect(await readSpending()).toBe(0);
  });

  it('refunds a payment that succeeds after 10 seconds', async () => {
    const { owner } = await createPayingFamily(server);
    const { purchaseId, charge, card } = await authorizeOnly(owner);
    server.clock.advance({ seconds: 10 });

    await chargeSavedCard(server.dependencies, charge, card);
    await server.runQueuedJobs();

    expect(await listProcessorPayments(server, purchaseId)).toMatchObject([{ refundCount: 1 }]);
  });

  it('does not capture a payment that an instance with a later clock has refunded', async () => {
    const { owner } = await createPayingFamily(server);
    const { purchaseId, charge, card } = await authorizeOnly(owner);
    server.processor.webhooks.mode = 'dropped';
    server.clock.advance({ seconds: 10 });
    await chargeSavedCard(server.dependencies, charge, card);

    server.clock.advance({ seconds: -1 });
    await lookUpCharge(server.dependencies, charge);

    expect(await getPurchaseRow(server, purchaseId)).toMatchObject({ status: 'declined' });
  });
});

describe('refunds', () => {
  it('refunds once for concurrent requests', async () => {
    const { owner, pointOfSale } = await createPayingFamily(server);
    const { body: purchase } = await pointOfSale.charge(owner, 10);

    const responses = await Promise.all([pointOfSale.refund(purchase.id), pointOfSale.refund(purchase.id)]);
    await server.runQueuedJobs();

    expect(responses.map(({ body }) => body.status)).toEqual(['refunded', 'refunded']);
    expect(await listProcessorPayments(server, purchase.id)).toMatchObject([{ refundCount: 1 }]);
  });

  it('refunds the purchase of a member who has left', async () => {
    const { owner, adult, pointOfSale } = await createPayingFamily(server);
    const { body: purchase } = await pointOfSale.charge(adult, 10);
    await owner.delete(`/members/${adult.memberId}`);

    expect((await pointOfSale.refund(purchase.id)).body).toMatchObject({ status: 'refunded', memberId: null });
  });

  it('refuses to refund a declined purchase', async () => {
    const { owner, pointOfSale } = await createPayingFamily(server, { hasCard: false });
    const { body: purchase } = await pointOfSale.charge(owner, 10);

    expect((await pointOfSale.refund(purchase.id)).body.code).toBe('purchase_not_refundable');
  });

  it('answers 404 for an unknown purchase', async () => {
    const { pointOfSale } = await createPayingFamily(server);

    expect((await pointOfSale.refund(randomUUID())).status).toBe(404);
  });
});
