import { beforeAll, describe, expect, it } from 'vitest';
import { createSession, importTestCatalog } from '../support/catalog.js';
import { createChild } from '../support/families.js';
import { createBuyer, createHostedFormOrder, createPaidOrder, listOrderTickets } from '../support/payments.js';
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

  it('is allowed once the tickets have expired, and keeps the saved card', async () => {
    const buyer = await createBuyer(server);
    await createPaidOrder(buyer, session.id);
    server.clock.set(session.endsAt);
    server.clock.advance({ minutes: 1 });

    expect((await joinOtherFamily(buyer)).status).toBe(200);
    expect((await buyer.get('/payment-methods')).body.items).toMatchObject([{ id: buyer.card.id }]);
  });
});
