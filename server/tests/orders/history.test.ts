import { beforeAll, expect, it } from 'vitest';
import { authenticateUser } from '../../src/modules/auth/authenticateUser.js';
import { exportOrdersData } from '../../src/modules/orders/exportData.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import { createChild } from '../support/families.js';
import { createBuyer, createDraftOrder, createPaidOrder } from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult } from '../support/users.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

it('pages from the newest order to the oldest', async () => {
  const session = await createSession(server);
  const buyer = await createBuyer(server);
  const olderOrder = await createPaidOrder(buyer, session.id);
  const newerOrder = await createPaidOrder(buyer, session.id);

  const firstPage = (await buyer.get('/orders?limit=1')).body;
  const secondPage = (await buyer.get(`/orders?limit=1&cursor=${firstPage.nextCursor}`)).body;

  expect(firstPage.items).toMatchObject([{ id: newerOrder.id }]);
  expect(secondPage).toMatchObject({ items: [{ id: olderOrder.id }], nextCursor: null });
});

it('omits drafts, open or cancelled', async () => {
  const session = await createSession(server);
  const buyer = await createBuyer(server);
  await createDraftOrder(buyer, session.id);
  await buyer.post(`/orders/${(await createDraftOrder(buyer, session.id)).id}/cancel`);

  expect((await buyer.get('/orders')).body.items).toEqual([]);
});

it('exports only the orders that the caller paid', async () => {
  const session = await createSession(server);
  const buyer = await createBuyer(server);
  const order = await createPaidOrder(buyer, session.id);
  await createPaidOrder(await createAdult(server, buyer.familyId, { role: 'owner' }), session.id);

  const { orders } = await exportOrdersData(server.database, await authenticateUser(server.dependencies, buyer.token));

  expect(orders).toMatchObject([{ id: order.id }]);
});

it('exports the orders of a parent who has left the family, without its children', async () => {
  const { familyId } = await createBuyer(server);
  const child = await createChild(server, familyId);
  const parent = await createAdult(server, familyId, { role: 'owner' });
  const order = await createPaidOrder(parent, (await createSession(server)).id, { holders: [{ memberId: child.id }] });
  await parent.delete(`/members/${parent.memberId}`);

  const { orders } = await exportOrdersData(server.database, await authenticateUser(server.dependencies, parent.token));

  expect(orders).toMatchObject([{ id: order.id, lines: [{ holders: [] }] }]);
});
