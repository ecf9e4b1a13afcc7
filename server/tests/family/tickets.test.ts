import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { orders } from '../../src/modules/orders/tables.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import { createChild } from '../support/families.js';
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
import { createAdult, createOwner } from '../support/users.js';

const server = setUpTestServer();
let session;

beforeAll(async () => {
  await importTestCatalog(server);
  session = await createSession(server);
});

describe('the departure of an adult', () => {
  async function createFamilyWithTicket() {
    const owner = await createBuyer(server);
    const adult = await createAdult(server, owner.familyId);
    return { owner, adult, order: await createPaidOrder(owner, session.id) };
  }

  it('replaces the ticket secrets when a parent removes them', async () => {
    const { owner, adult, order } = await createFamilyWithTicket();

    await owner.delete(`/members/${adult.memberId}`);

    const [ticket] = await listOrderTickets(owner, order.id);
    expect(ticket.status).toBe('valid');
    expect(ticket.qrPayload).not.toBe(order.tickets[0].qrPayload);
    expect(ticket.ticketCode).not.toBe(order.tickets[0].ticketCode);
  });

  it('notifies the family of the new QR codes', async () => {
    const { owner, adult } = await createFamilyWithTicket();

    await owner.delete(`/members/${adult.memberId}`);

    expect((await owner.get('/notifications')).body.items[0].body).toContain('new QR codes');
  });

  it('keeps the ticket secrets when they leave by choice', async () => {
    const { owner, adult, order } = await createFamilyWithTicket();

    await adult.delete(`/members/${adult.memberId}`);

    expect(await listOrderTickets(owner, order.id)).toEqual(order.tickets);
  });
});

describe('the departure of a parent during a payment', () => {
  async function createPendingOrder(payerName) {
    const owner = await createOwner(server);
    const parents = { owner, secondParent: await createAdult(server, owner.familyId, { role: 'owner' }) };
    return { ...parents, order: await createHostedFormOrder(parents[payerName], (await createSession(server)).id) };
  }

  it('releases the seats of their order', async () => {
    const { owner, secondParent, order } = await createPendingOrder('secondParent');

    await owner.delete(`/members/${secondParent.memberId}`);

    expect(await getTakenSeatCount(server, order.sessionId)).toBe(0);
  });

  it('refunds their later payment', async () => {
    const { secondParent, order } = await createPendingOrder('secondParent');
    await secondParent.delete(`/members/${secondParent.memberId}`);

    await submitHostedForm(order.paymentUrl);
    await server.runQueuedJobs();

    expect(server.processor.listPayments(order.paymentRef)).toMatchObject([{ refundCount: 1 }]);
  });

  it("keeps another parent's order pending", async () => {
    const { owner, secondParent, order } = await createPendingOrder('owner');

    await owner.delete(`/members/${secondParent.memberId}`);

    expect((await owner.get(`/orders/${order.id}`)).body.status).toBe('pending');
  });
});

it("keeps a removed child's ticket valid", async () => {
  const owner = await createBuyer(server);
  const child = await createChild(server, owner.familyId);
  const order = await createPaidOrder(owner, session.id, { holders: [{ memberId: child.id }] });

  await owner.delete(`/members/${child.id}`);

  expect(await listOrderTickets(owner, order.id)).toMatchObject([{ status: 'valid', holderName: null }]);
});

describe('joining another family', () => {
  async function joinOtherFamily(user) {
    const owner = await createOwner(server);
    const { body: invite } = await owner.post('/invites', { role: 'owner' });
    return user.post('/invites/accept', { code: invite.code });
  }

  it.each([
    ['a valid ticket', createPaidOrder],
    ['a pending order', createHostedFormOrder],
  ])('is refused with %s', async (_description, createOrder) => {
    const buyer = await createBuyer(server);
    await createOrder(buyer, session.id);

    expect((await joinOtherFamily(buyer)).body.code).toBe('family_has_tickets');
  });

  it('cancels the drafts of the former family, so that no payment can start', async () => {
    const buyer = await createBuyer(server);
    const { id } = await createDraftOrder(buyer, session.id);

    await joinOtherFamily(buyer);

    expect(await server.database.select().from(orders).where(eq(orders.id, id))).toMatchObject([{ status: 'failed' }]);
  });

  it('is allowed once the tickets have expired, and keeps the saved card', async () => {
    const buyer = await createBuyer(server);
    await createPaidOrder(buyer, session.id);
    server.clock.set(session.endsAt);
    server.clock.advance({ minutes: 1 });

    expect((await joinOtherFamily(buyer)).status).toBe(200);
    expect((await buyer.get('/payment-methods')).body.items).toMatchObject([{ id: buyer.card.id }]);
  });
});
