import { expect, it } from 'vitest';
import { authenticateUser } from '../../src/modules/auth/authenticateUser.js';
import { exportPurchasesData } from '../../src/modules/purchases/exportData.js';
import { createPayingFamily, getQrPayload } from '../support/purchases.js';
import { setUpTestServer } from '../support/testServer.js';
import { openUpdateStream } from '../support/updateStream.js';
import { createAdult, createOwner, createUser } from '../support/users.js';

const server = setUpTestServer();

async function createFamilyWithPurchases() {
  const family = await createPayingFamily(server);
  const { body: ownerPurchase } = await family.pointOfSale.charge(family.owner, 10);
  await family.pointOfSale.charge(family.adult, 20);
  return { ...family, ownerPurchase };
}

async function listAmounts(viewer, query = '') {
  return (await viewer.get(`/purchases${query}`)).body.items.map((purchase) => purchase.amountTRY);
}

it("lists the whole family's purchases for a parent, newest first", async () => {
  const { owner } = await createFamilyWithPurchases();

  expect(await listAmounts(owner)).toEqual([20, 10]);
});

it("lists one member's purchases for a parent", async () => {
  const { owner, adult } = await createFamilyWithPurchases();

  expect(await listAmounts(owner, `?memberId=${adult.memberId}`)).toEqual([20]);
});

it('lists only their own purchases for an adult', async () => {
  const { adult } = await createFamilyWithPurchases();

  expect(await listAmounts(adult)).toEqual([20]);
});

it('lists nothing for a user without a family', async () => {
  expect(await listAmounts(await createUser(server))).toEqual([]);
});

it("hides a parent's purchases from an adult and from another family", async () => {
  const { owner, adult, ownerPurchase } = await createFamilyWithPurchases();

  for (const viewer of [adult, await createOwner(server), await createUser(server)]) {
    expect((await viewer.get(`/purchases?memberId=${owner.memberId}`)).status).toBe(404);
    expect((await viewer.get(`/purchases/${ownerPurchase.id}`)).status).toBe(404);
  }
});

it('totals each whole day that a page touches, without its declines', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server);
  await pointOfSale.charge(adult, 0.1);
  await pointOfSale.charge(adult, 0.2);
  server.clock.advance({ days: 1 });
  await pointOfSale.charge(adult, 50);
  await pointOfSale.charge(adult, 500);

  const { body } = await adult.get('/purchases?limit=3');

  expect(body.dailyTotals).toEqual([
    { date: '2027-06-08', totalTRY: 50 },
    { date: '2027-06-07', totalTRY: 0.3 },
  ]);
});

it('continues after the cursor', async () => {
  const { owner } = await createFamilyWithPurchases();
  const { body } = await owner.get('/purchases?limit=1');

  expect(await listAmounts(owner, `?cursor=${body.nextCursor}`)).toEqual([10]);
});

it('keeps the items and the card on a receipt after the card is removed', async () => {
  const { owner, card, pointOfSale } = await createPayingFamily(server);
  const items = [{ name: 'Simit', qty: 2, unitPriceTRY: 17.5 }];
  const request = { qrPayload: await getQrPayload(owner), amountTRY: 35, merchantPoint: 'Square Café', items };
  const { body: purchase } = await pointOfSale.post('/venue/purchases', request);
  await owner.delete(`/payment-methods/${card.id}`);

  const { body } = await owner.get(`/purchases/${purchase.id}`);

  expect(body).toMatchObject({ items, card: { last4: '4242' }, receiptNumber: expect.stringMatching(/^MP-\d{6}$/) });
});

it("gives an adult the owner's card, their limit and today's purchases", async () => {
  const { adult, pointOfSale } = await createFamilyWithPurchases();
  server.clock.advance({ days: 1 });
  await pointOfSale.charge(adult, 35.5);

  expect((await adult.get('/me/payer-status')).body).toMatchObject({
    card: { brand: 'Visa', last4: '4242' },
    spendLimitDaily: 200,
    spentTodayTRY: 35.5,
    remainingTodayTRY: 164.5,
    purchasesToday: [{ amountTRY: 35.5 }],
  });
});

it('streams a purchase to the payer and the parents only', async () => {
  const { owner, adult, pointOfSale } = await createPayingFamily(server);
  const otherAdult = await createAdult(server, owner.familyId);
  const [ownerStream, payerStream, otherStream] = await Promise.all(
    [owner, adult, otherAdult].map((user) => openUpdateStream(server.url, user.token)),
  );

  await pointOfSale.charge(adult, 10);
  // A later update on the same stream proves that the earlier one was not merely slow.
  await otherAdult.post('/notifications/read-all');

  await expect.poll(() => otherStream.topics).toEqual(['notifications']);
  await expect.poll(() => ownerStream.topics).toContain('purchases');
  await expect.poll(() => payerStream.topics).toContain('purchases');
});

it("exports the caller's own purchases only", async () => {
  const { owner } = await createFamilyWithPurchases();

  const data = await exportPurchasesData(server.database, await authenticateUser(server.dependencies, owner.token));

  expect(data.purchases).toMatchObject([{ amountTRY: 10 }]);
});
