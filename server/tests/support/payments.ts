import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { paymentMethods } from '../../src/modules/payments/tables.js';
import { sessions } from '../../src/modules/sessions/tables.js';
import type { TestServer } from './testServer.js';
import { createOwner } from './users.js';

/** A guest who is 8 on the visit date. */
export const GUEST_CHILD = { birthDate: '2019-05-14' };

/** Stores a Visa ending in 4242 at the fake processor and as a saved card of `user`. */
export async function createSavedCard(server: TestServer, user) {
  const [card] = await server.database
    .insert(paymentMethods)
    .values({ userId: user.id, ...server.processor.storeCard(), createdAt: server.clock.now() })
    .returning();
  return card;
}

/** A family's owner with a saved `card`. `values` overrides the columns of the `users` row. */
export async function createBuyer(server: TestServer, values = {}) {
  const owner = await createOwner(server, values);
  return { ...owner, card: await createSavedCard(server, owner) };
}

/** One child ticket per holder, and `adultCount` adult tickets. Needs `importTestCatalog`. */
export function createOrderRequest(sessionId: string, { holders = [GUEST_CHILD] as object[], adultCount = 0 } = {}) {
  return {
    sessionId,
    lines: [
      { ticketTypeId: 'child', qty: holders.length, holders },
      { ticketTypeId: 'adult', qty: adultCount },
    ],
  };
}

export async function createDraftOrder(buyer, sessionId: string, options = {}) {
  const response = await buyer.post('/orders', createOrderRequest(sessionId, options));
  expect(response.body).toMatchObject({ status: 'draft' });
  return response.body;
}

/** Returns the response of paying a new order with `buyer.card`. */
export async function payWithSavedCard(buyer, sessionId: string, options = {}) {
  const order = await createDraftOrder(buyer, sessionId, options);
  return buyer.post(`/orders/${order.id}/pay`, { paymentMethodId: buyer.card.id });
}

/** Returns a pending order with its `paymentUrl`. */
export async function createHostedFormOrder(buyer, sessionId: string, options = {}) {
  const order = await createDraftOrder(buyer, sessionId, options);
  const response = await buyer.post(`/orders/${order.id}/pay`, {});
  expect(response.body).toMatchObject({ status: 'pending' });
  return response.body;
}

/** Submits the hosted form, which sends the webhook. Returns the callback URL without following it. */
export async function submitHostedForm(paymentUrl: string, fields = {}) {
  const response = await fetch(paymentUrl, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
  return response.headers.get('Location');
}

export function followCallback(callbackUrl: string) {
  return fetch(callbackUrl, { redirect: 'manual' });
}

export async function listOrderTickets(viewer, orderId: string) {
  const { body } = await viewer.get('/tickets');
  return body.items.filter((ticket) => ticket.orderId === orderId);
}

/** Returns the paid order with its `tickets`. A buyer without a `card` pays on the hosted form and saves none. */
export async function createPaidOrder(buyer, sessionId: string, options = {}) {
  const { id, paymentUrl } = buyer.card
    ? (await payWithSavedCard(buyer, sessionId, options)).body
    : await createHostedFormOrder(buyer, sessionId, options);
  if (paymentUrl) await submitHostedForm(paymentUrl);

  const { body: order } = await buyer.get(`/orders/${id}`);
  expect(order).toMatchObject({ status: 'paid' });
  return { ...order, tickets: await listOrderTickets(buyer, id) };
}

export async function getTakenSeatCount(server: TestServer, sessionId: string) {
  const [session] = await server.database.select().from(sessions).where(eq(sessions.id, sessionId));
  return session.takenSeatCount;
}
