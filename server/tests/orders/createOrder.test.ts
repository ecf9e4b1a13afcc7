import { beforeAll, describe, expect, it } from 'vitest';
import { orderExpiryJob } from '../../src/modules/orders/expiryJob.js';
import { purgeUnstartedOrdersJob } from '../../src/modules/orders/purgeUnstartedOrdersJob.js';
import { createSession, createTestCatalog, importTestCatalog } from '../support/catalog.js';
import { createChild } from '../support/families.js';
import { createDraftOrder, createOrderRequest, getTakenSeatCount, GUEST_CHILD } from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createOwner, createUser } from '../support/users.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

const TODDLER = { birthDate: '2025-03-01' };
const createChildLine = (qty: number) => ({ ticketTypeId: 'child', qty, holders: Array(qty).fill(GUEST_CHILD) });
const createAdultLine = (qty: number) => ({ ticketTypeId: 'adult', qty });
const toddlerLine = { ticketTypeId: 'toddler', qty: 1, holders: [TODDLER] };

async function postOrder(lines, sessionValues = {}) {
  const session = await createSession(server, sessionValues);
  const owner = await createOwner(server);
  return owner.post('/orders', { sessionId: session.id, lines });
}

describe('a draft', () => {
  it('has the total that the server computes', async () => {
    const { body } = await postOrder([createChildLine(2), toddlerLine, createAdultLine(2)]);

    expect(body).toMatchObject({ status: 'draft', totalTRY: 2950, entryGrantAmount: 50 });
  });

  it('reserves no seats', async () => {
    const { body } = await postOrder([createChildLine(2)]);

    expect(await getTakenSeatCount(server, body.sessionId)).toBe(0);
  });

  it('omits lines of quantity 0 and keeps each holder with its line', async () => {
    const { body } = await postOrder([createAdultLine(0), createChildLine(1)]);

    expect(body.lines).toMatchObject([{ ticketTypeId: 'child', holders: [GUEST_CHILD] }]);
  });

  it('keeps its prices when the catalog changes', async () => {
    const owner = await createOwner(server);
    const order = await createDraftOrder(owner, (await createSession(server)).id);
    const ticketTypes = createTestCatalog().ticketTypes.map((ticketType) => ({ ...ticketType, priceTRY: 999 }));
    await importTestCatalog(server, { ticketTypes });

    const { body } = await owner.get(`/orders/${order.id}`);
    await importTestCatalog(server);

    expect(body).toMatchObject({ totalTRY: 850, lines: [{ unitPriceTRY: 850 }] });
  });

  it('names the child profiles that hold its tickets', async () => {
    const owner = await createOwner(server);
    const child = await createChild(server, owner.familyId, { name: 'Defne' });

    const order = await createDraftOrder(owner, (await createSession(server)).id, {
      holders: [{ memberId: child.id }],
    });

    expect(order.lines[0].holders).toEqual([{ memberId: child.id, name: 'Defne', avatarId: 'child-1' }]);
  });

  it('creates the family of a new user', async () => {
    const user = await createUser(server);

    const order = await createDraftOrder(user, (await createSession(server)).id);

    expect((await user.get(`/orders/${order.id}`)).status).toBe(200);
  });

  it('expires after 30 minutes', async () => {
    const owner = await createOwner(server);
    const order = await createDraftOrder(owner, (await createSession(server)).id);
    server.clock.advance({ minutes: 30 });

    await orderExpiryJob.run(server.dependencies);

    expect((await owner.get(`/orders/${order.id}`)).body).toMatchObject({ failureReason: 'order_expired' });
  });

  it('is deleted 7 days after it failed without a payment', async () => {
    const owner = await createOwner(server);
    const order = await createDraftOrder(owner, (await createSession(server)).id);
    await owner.post(`/orders/${order.id}/cancel`);
    server.clock.advance({ days: 7 });

    await purgeUnstartedOrdersJob.run(server.dependencies);

    expect((await owner.get(`/orders/${order.id}`)).status).toBe(404);
  });

  it('is returned as a later read returns it', async () => {
    const owner = await createOwner(server);
    const holders = [{ memberId: (await createChild(server, owner.familyId)).id }, GUEST_CHILD];

    const order = await createDraftOrder(owner, (await createSession(server)).id, { holders, adultCount: 1 });

    expect((await owner.get(`/orders/${order.id}`)).body).toEqual(order);
  });

  it('is created once per Idempotency-Key', async () => {
    const owner = await createOwner(server);
    const request = createOrderRequest((await createSession(server)).id);

    const responses = await Promise.all(
      [1, 2, 3].map(() => owner.post('/orders', request, { 'Idempotency-Key': 'a' })),
    );

    expect(new Set(responses.map(({ body }) => body.id))).toEqual(new Set([responses[0].body.id]));
    expect(responses.map(({ status }) => status)).toEqual([201, 201, 201]);
  });
});

describe('ticket counts', () => {
  it.each([
    { title: 'no lines', lines: [], code: 'child_ticket_required' },
    { title: 'adults only', lines: [createAdultLine(2)], code: 'child_ticket_required' },
    { title: 'a toddler without a child', lines: [toddlerLine, createAdultLine(1)], code: 'child_ticket_required' },
    { title: '5 adults for 1 child', lines: [createChildLine(1), createAdultLine(5)], code: 'too_many_adults' },
    {
      title: '5 adults in two lines',
      lines: [createChildLine(1), createAdultLine(3), createAdultLine(2)],
      code: 'too_many_adults',
    },
    { title: '21 tickets', lines: [createChildLine(5), createAdultLine(16)], code: 'too_many_tickets' },
    { title: 'an unknown ticket type', lines: [{ ticketTypeId: 'vip', qty: 1 }], code: 'ticket_type_unavailable' },
  ])('refuses $title', async ({ lines, code }) => {
    const response = await postOrder(lines);

    expect([response.status, response.body.code]).toEqual([422, code]);
  });

  it.each([
    { title: 'a child without an adult', lines: [createChildLine(1)] },
    { title: '4 adults per child, 20 tickets in all', lines: [createChildLine(4), createAdultLine(16)] },
  ])('accepts $title', async ({ lines }) => {
    expect((await postOrder(lines)).status).toBe(201);
  });
});

describe('holders', () => {
  it.each([
    { title: 'turns 4 on the visit date', birthDate: '2023-06-12', status: 201 },
    { title: 'turns 4 the day after the visit', birthDate: '2023-06-13', status: 422 },
    { title: 'turns 15 the day after the visit', birthDate: '2012-06-13', status: 201 },
    { title: 'turns 15 on the visit date', birthDate: '2012-06-12', status: 422 },
    { title: 'is not born yet', birthDate: '2030-01-01', status: 422 },
  ])('answers $status for a child who $title', async ({ birthDate, status }) => {
    const response = await postOrder([{ ticketTypeId: 'child', qty: 1, holders: [{ birthDate }] }]);

    expect(response.status).toBe(status);
  });

  it('names the holder whose age does not match', async () => {
    const { body } = await postOrder([{ ticketTypeId: 'child', qty: 2, holders: [GUEST_CHILD, TODDLER] }]);

    expect(body).toMatchObject({ code: 'holder_age_mismatch', details: { path: 'lines.0.holders.1', age: 2 } });
  });

  it('needs one per child ticket', async () => {
    const { body } = await postOrder([{ ticketTypeId: 'child', qty: 2, holders: [GUEST_CHILD] }]);

    expect(body.code).toBe('holder_required');
  });

  it.each([
    { title: 'the same child twice', code: 'holder_duplicated', pickIds: ({ child }) => [child.id, child.id] },
    { title: 'a parent on a child ticket', code: 'holder_age_mismatch', pickIds: ({ owner }) => [owner.memberId] },
    { title: "another family's child", code: 'not_found', pickIds: ({ otherChild }) => [otherChild.id] },
  ])('refuses $title', async ({ code, pickIds }) => {
    const owner = await createOwner(server);
    const child = await createChild(server, owner.familyId);
    const otherChild = await createChild(server, (await createOwner(server)).familyId);
    const holders = pickIds({ owner, child, otherChild }).map((memberId) => ({ memberId }));

    const { body } = await owner.post('/orders', createOrderRequest((await createSession(server)).id, { holders }));

    expect(body.code).toBe(code);
  });
});

describe('the session', () => {
  it('is full for 2 children when 1 seat is left', async () => {
    const response = await postOrder([createChildLine(2)], { capacity: 1 });

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({ code: 'session_full', message: 'Session full' });
  });

  it('gives a toddler a seat', async () => {
    const { body } = await postOrder([createChildLine(1), toddlerLine], { capacity: 1 });

    expect(body.code).toBe('session_full');
  });

  it.each([
    { endTime: '10:01', status: 201 },
    { endTime: '10:00', status: 409 },
  ])('answers $status at 09:00 when it ends at $endTime', async ({ endTime, status }) => {
    const response = await postOrder([createChildLine(1)], { date: '2027-06-07', startTime: '08:00', endTime });

    expect(response.status).toBe(status);
  });
});

describe('access', () => {
  it('does not let an adult order', async () => {
    const adult = await createAdult(server, (await createOwner(server)).familyId);

    const response = await adult.post('/orders', createOrderRequest((await createSession(server)).id));

    expect(response.status).toBe(403);
  });

  it.each([
    ['get', ''],
    ['post', '/pay'],
    ['post', '/cancel'],
  ])("answers 404 to %s on another family's order%s", async (method, suffix) => {
    const order = await createDraftOrder(await createOwner(server), (await createSession(server)).id);
    const stranger = await createOwner(server);

    const response = await stranger.send(method, `/orders/${order.id}${suffix}`);

    expect(response.status).toBe(404);
  });
});
