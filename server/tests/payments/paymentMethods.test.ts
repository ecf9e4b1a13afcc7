import { beforeAll, describe, expect, it } from 'vitest';
import { createSession, importTestCatalog } from '../support/catalog.js';
import {
  createBuyer,
  createHostedFormOrder,
  createSavedCard,
  followCallback,
  submitHostedForm,
} from '../support/payments.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createOwner, createUser } from '../support/users.js';

const server = setUpTestServer();
beforeAll(() => importTestCatalog(server));

const listCards = async (user) => (await user.get('/payment-methods')).body.items;

async function verifyCard(user, fields = {}) {
  const { body: verification } = await user.post('/payment-methods');
  await followCallback(await submitHostedForm(verification.paymentUrl, fields));
  return (await user.get(`/card-verifications/${verification.id}`)).body;
}

describe('checkout', () => {
  it.each([
    { fields: { saveCard: 'on' }, cardCount: 1 },
    { fields: {}, cardCount: 0 },
  ])('saves $cardCount cards when the form has $fields', async ({ fields, cardCount }) => {
    const owner = await createOwner(server);
    const order = await createHostedFormOrder(owner, (await createSession(server)).id);

    await submitHostedForm(order.paymentUrl, fields);

    expect(await listCards(owner)).toHaveLength(cardCount);
  });
});

describe('a card verification', () => {
  it('saves the card', async () => {
    const user = await createUser(server);

    const verification = await verifyCard(user);

    expect(verification.status).toBe('saved');
    expect(await listCards(user)).toMatchObject([{ brand: 'Visa', last4: '4242', isDefault: true }]);
  });

  it('charges ₺1 and refunds it without a message', async () => {
    const user = await createUser(server);

    const verification = await verifyCard(user);
    await server.runQueuedJobs();

    expect(server.processor.listPayments(verification.id)).toMatchObject([{ amountKurus: 100, refundCount: 1 }]);
    expect((await user.get('/notifications')).body.items).toEqual([]);
  });

  it('saves nothing after a decline', async () => {
    const user = await createUser(server);
    server.processor.scriptPayment({ outcome: 'failed' });

    const verification = await verifyCard(user);

    expect(verification.status).toBe('failed');
    expect(await listCards(user)).toEqual([]);
  });

  it('replaces an earlier copy of the same card', async () => {
    const user = await createUser(server);
    await verifyCard(user);

    await verifyCard(user);

    expect(await listCards(user)).toHaveLength(1);
  });

  it('is refused at 5 saved cards', async () => {
    const owner = await createOwner(server);
    for (let count = 0; count < 5; count += 1) await createSavedCard(server, owner);

    expect((await owner.post('/payment-methods')).body.code).toBe('payment_method_limit_reached');
  });

  it('is limited to 15 forms per hour', async () => {
    const owner = await createOwner(server);
    for (let count = 0; count < 15; count += 1) await owner.post('/payment-methods');

    expect((await owner.post('/payment-methods')).body.code).toBe('rate_limited');
  });

  it('is hidden from other users', async () => {
    const { body: verification } = await (await createOwner(server)).post('/payment-methods');

    const response = await (await createOwner(server)).get(`/card-verifications/${verification.id}`);

    expect(response.status).toBe(404);
  });
});

describe('the default card', () => {
  it('is the one saved last', async () => {
    const buyer = await createBuyer(server);

    await verifyCard(buyer, { last4: '4444' });

    expect(await listCards(buyer)).toMatchObject([{ last4: '4444', isDefault: true }, { isDefault: false }]);
  });

  it('can be changed', async () => {
    const buyer = await createBuyer(server);
    await verifyCard(buyer, { last4: '4444' });

    await buyer.post(`/payment-methods/${buyer.card.id}/default`);

    expect((await listCards(buyer))[0]).toMatchObject({ id: buyer.card.id, isDefault: true });
  });
});

describe('removing a card', () => {
  it('removes it at the processor too', async () => {
    const buyer = await createBuyer(server);

    await buyer.delete(`/payment-methods/${buyer.card.id}`);
    await server.runQueuedJobs();

    expect(await listCards(buyer)).toEqual([]);
    expect(server.processor.findCard(buyer.card.token)).toBeNull();
  });

  it('is open to an adult who saved the card before joining the family', async () => {
    const adult = await createAdult(server, (await createBuyer(server)).familyId);
    const card = await createSavedCard(server, adult);
    expect(await listCards(adult)).toMatchObject([{ id: card.id }]);

    await adult.delete(`/payment-methods/${card.id}`);

    expect(await listCards(adult)).toEqual([]);
  });

  it('is not undone by a repeated webhook', async () => {
    const user = await createUser(server);
    const verification = await verifyCard(user);
    await user.delete(`/payment-methods/${(await listCards(user))[0].id}`);

    await server.processor.sendWebhook(verification.id);

    expect(await listCards(user)).toEqual([]);
  });

  it("answers 404 for another user's card", async () => {
    const buyer = await createBuyer(server);

    const response = await (await createOwner(server)).delete(`/payment-methods/${buyer.card.id}`);

    expect(response.status).toBe(404);
  });
});
