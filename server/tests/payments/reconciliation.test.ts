import { beforeAll, describe, expect, it } from 'vitest';
import { findCharge } from '../../src/modules/payments/charges.js';
import { reconciliationJob } from '../../src/modules/payments/reconciliation.js';
import { listPaymentReviews, retryPaymentReview } from '../../src/modules/payments/reviews.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import {
  createBuyer,
  createHostedFormOrder,
  createPaidOrder,
  payWithSavedCard,
  submitHostedForm,
} from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVenueClient } from '../support/users.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

async function reconcileAfter(duration) {
  server.clock.advance(duration);
  await reconciliationJob.run(server.dependencies);
}

const listRefundCounts = (order) =>
  server.processor.listPayments(order.paymentRef).map(({ refundCount }) => refundCount);

async function listReviews(order) {
  const reviews = await listPaymentReviews(server.dependencies);
  return reviews.filter(({ reference }) => reference === order.paymentRef);
}

async function refundWithFault(fault) {
  const order = await createPaidOrder(await createBuyer(server), (await createSession(server)).id);
  await (await createVenueClient(server)).post(`/venue/orders/${order.id}/refund`, { reason: 'Illness' });
  server.processor.defaultFault = fault;
  await server.runQueuedJobs();
  server.processor.defaultFault = null;
  return order;
}

describe('a refund', () => {
  it('is resent when the lookup shows that it did not happen', async () => {
    const order = await refundWithFault('502_before');
    expect(listRefundCounts(order)).toEqual([0]);

    await reconcileAfter({ minutes: 5 });

    expect(listRefundCounts(order)).toEqual([1]);
  });

  it('is not resent when only its response was lost', async () => {
    const order = await refundWithFault('502_after');

    await reconcileAfter({ minutes: 5 });

    expect(listRefundCounts(order)).toEqual([1]);
  });

  it('needs review when it is unsettled after 24 hours', async () => {
    const order = await refundWithFault('503');
    server.processor.defaultFault = '503';

    await reconcileAfter({ hours: 24 });

    expect(await listReviews(order)).toMatchObject([{ type: 'refund', amountTRY: 850 }]);
  });

  it('is settled by a retry of its review', async () => {
    const order = await refundWithFault('503');
    server.processor.defaultFault = '503';
    await reconcileAfter({ hours: 24 });
    server.processor.defaultFault = null;

    await retryPaymentReview(server.dependencies, (await listReviews(order))[0].id);
    await reconcileAfter({ minutes: 5 });

    expect(listRefundCounts(order)).toEqual([1]);
    expect(await listReviews(order)).toEqual([]);
  });
});

describe('a charge', () => {
  it('of a cancelled order is refunded when its webhook is lost', async () => {
    const buyer = await createBuyer(server);
    const order = await createHostedFormOrder(buyer, (await createSession(server)).id);
    await buyer.post(`/orders/${order.id}/cancel`);
    server.processor.webhooks.mode = 'dropped';
    await submitHostedForm(order.paymentUrl);

    await reconcileAfter({ minutes: 1 });

    expect(listRefundCounts(order)).toEqual([1]);
  });

  it('is no longer looked up 10 minutes after its form expired', async () => {
    const order = await createHostedFormOrder(await createBuyer(server), (await createSession(server)).id);

    await reconcileAfter({ minutes: 40 });

    expect(await findCharge(server.database, order.paymentRef)).toMatchObject({ status: 'failed', nextLookupAt: null });
  });

  it('needs review when the processor has not decided it after 24 hours', async () => {
    server.processor.scriptPayment({ outcome: 'review' });
    const { body: order } = await payWithSavedCard(await createBuyer(server), (await createSession(server)).id);
    await reconcileAfter({ hours: 12 });
    expect(await listReviews(order)).toEqual([]);

    await reconcileAfter({ hours: 12 });

    expect(await listReviews(order)).toMatchObject([{ type: 'charge', description: 'order' }]);
  });

  it('needs review at once when the processor reports another amount', async () => {
    server.processor.scriptPayment({ overrides: { amountKurus: 1 } });

    const { body: order } = await payWithSavedCard(await createBuyer(server), (await createSession(server)).id);

    expect(await listReviews(order)).toMatchObject([{ type: 'charge' }]);
  });
});

describe('a slow processor', () => {
  async function createDueCharges(count) {
    const session = await createSession(server);
    const chargeIds = [];
    while (chargeIds.length < count) {
      chargeIds.push((await createHostedFormOrder(await createBuyer(server), session.id)).paymentRef);
    }
    server.clock.advance({ minutes: 1 });
    return chargeIds;
  }

  /** Each lookup takes 10 seconds on the test clock. Returns the charge ids that the run looked up. */
  async function reconcileSlowly() {
    const chargeIds = [];
    async function listPayments(chargeId) {
      chargeIds.push(chargeId);
      server.clock.advance({ seconds: 10 });
      return [];
    }
    const paymentProcessor = { ...server.dependencies.paymentProcessor, listPayments };
    await reconciliationJob.run({ ...server.dependencies, paymentProcessor });
    return chargeIds;
  }

  it('ends a run at its time limit, and the next run starts with the charges that were left', async () => {
    const chargeIds = await createDueCharges(8);

    const firstRunIds = await reconcileSlowly();
    const secondRunIds = await reconcileSlowly();

    expect(firstRunIds).toHaveLength(5);
    expect([...firstRunIds, ...secondRunIds]).toEqual(expect.arrayContaining(chargeIds));
  });
});
