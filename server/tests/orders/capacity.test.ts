import { beforeAll, expect, it } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import { createBuyer, createDraftOrder, getTakenSeatCount } from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

async function createDrafts(buyerCount: number, sessionId: string, options = {}) {
  const drafts = [];
  for (let index = 0; index < buyerCount; index += 1) {
    const buyer = await createBuyer(server);
    drafts.push({ buyer, order: await createDraftOrder(buyer, sessionId, options) });
  }
  return drafts;
}

function pay({ buyer, order }, url = server.url) {
  return createApiClient(url, buyer.token).post(`/orders/${order.id}/pay`, { paymentMethodId: buyer.card.id });
}

it('sells the last 2 seats to one of two concurrent families and does not charge the other', async () => {
  const session = await createSession(server, { capacity: 2 });
  const drafts = await createDrafts(2, session.id, { adultCount: 1 });
  const previousPaymentCount = server.processor.listPayments().length;

  const responses = await Promise.all(drafts.map((draft) => pay(draft)));

  expect(responses.map(({ body }) => body.status ?? body.message).sort()).toEqual(['Session full', 'paid']);
  expect(server.processor.listPayments()).toHaveLength(previousPaymentCount + 1);
});

it('fails the order whose seats ran out before its payment', async () => {
  const session = await createSession(server, { capacity: 1 });
  const [first, second] = await createDrafts(2, session.id);
  await pay(first);

  await pay(second);

  const { body } = await second.buyer.get(`/orders/${second.order.id}`);
  expect(body).toMatchObject({ status: 'failed', failureReason: 'session_full' });
});

it('keeps one pending order per family when two start at once', async () => {
  const session = await createSession(server);
  const buyer = await createBuyer(server);
  const orders = [await createDraftOrder(buyer, session.id), await createDraftOrder(buyer, session.id)];
  server.processor.defaultScript = { outcome: 'review' };

  const responses = await Promise.all(orders.map((order) => pay({ buyer, order })));

  expect(responses.map(({ body }) => body.status ?? body.code).sort()).toEqual(['order_pending', 'pending']);
  expect(await getTakenSeatCount(server, session.id)).toBe(1);
});

it('sells exactly 100 seats to 500 concurrent buyers on two instances', { timeout: 180_000 }, async () => {
  const session = await createSession(server, { capacity: 100 });
  const drafts = await createDrafts(500, session.id);
  const urls = [server.url, (await server.startInstance()).url];
  const previousPaymentCount = server.processor.listPayments().length;

  const responses = await Promise.all(drafts.map((draft, index) => pay(draft, urls[index % 2])));

  expect(responses.filter(({ body }) => body.status === 'paid')).toHaveLength(100);
  expect(responses.filter(({ body }) => body.code === 'session_full')).toHaveLength(400);
  expect(server.processor.listPayments()).toHaveLength(previousPaymentCount + 100);
  expect(await getTakenSeatCount(server, session.id)).toBe(100);
});
