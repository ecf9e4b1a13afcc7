import { eq } from 'drizzle-orm';
import { beforeAll, describe, expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { orders } from '../../src/modules/orders/tables.js';
import { saveCard } from '../../src/modules/payments/paymentMethods.js';
import { purgeErasureRecordsJob } from '../../src/modules/privacy/purgeErasureRecordsJob.js';
import { erasureRecords } from '../../src/modules/privacy/tables.js';
import { createWrongCode, PASSWORD, requestCode, signUpUser } from '../support/accounts.js';
import { createSession, importTestCatalog } from '../support/catalog.js';
import {
  createDraftOrder,
  createHostedFormOrder,
  createPaidOrder,
  createSavedCard,
  getTakenSeatCount,
  submitHostedForm,
} from '../support/payments.js';
import { listBlockedProcessIds } from '../support/locks.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVenueClient } from '../support/users.js';
import { createActiveFamily, expectSuccess, inviteUser } from '../support/activeFamily.js';
import { findStoredValues } from './databaseSearch.js';

const server = setUpTestServer();
let catalog;

beforeAll(async () => {
  catalog = await importTestCatalog(server);
});

const deleteAccount = (user) => expectSuccess(user.delete('/me', { password: PASSWORD }));

async function readOrder(orderId) {
  const [order] = await server.database.select().from(orders).where(eq(orders.id, orderId));
  return order;
}

async function createFamilyWithSecondParentOrder() {
  const owner = await signUpUser(server);
  const user = await inviteUser(server, owner, { role: 'owner', spendLimitDaily: null });
  const secondParent = { ...user, card: await createSavedCard(server, user) };
  const order = await createPaidOrder(secondParent, (await createSession(server)).id, { adultCount: 1 });
  return { owner, secondParent, order };
}

describe("the account owner's deletion", () => {
  // First in this file: the later tests leave families with the same names behind.
  it('leaves no personal value of a family that used every feature in any table or job', async () => {
    const { owner, personalValues } = await createActiveFamily(server, catalog);
    const matchesBefore = await findStoredValues(server, personalValues);
    expect(personalValues.filter((value) => !matchesBefore.some((match) => match.endsWith(value)))).toEqual([]);

    await deleteAccount(owner);

    expect(await findStoredValues(server, personalValues)).toEqual([]);
  });

  it('lists beforehand what will be lost', async () => {
    const { owner } = await createActiveFamily(server, catalog);

    const { body } = await owner.get('/me/deletion-summary');

    expect(body).toMatchObject({ scope: 'family', forfeitedTicketCount: 3, refundedTicketCount: 0, savedCardCount: 1 });
    expect([...body.children, ...body.otherAdults].map(({ name }) => name).sort()).toEqual([
      'Saadet Anneanne',
      'Tuğberk',
      'Yağmur',
    ]);
  });

  it('keeps the paid order, detached from the person', async () => {
    const { owner, order } = await createActiveFamily(server, catalog);

    await deleteAccount(owner);

    expect(await readOrder(order.id)).toMatchObject({ status: 'paid', userId: null, familyId: null });
  });

  it('frees every seat but that of the used ticket', async () => {
    const { owner, session } = await createActiveFamily(server, catalog);

    await deleteAccount(owner);

    expect(await getTakenSeatCount(server, session.id)).toBe(1);
  });

  it('makes the gate refuse an unused ticket', async () => {
    const { owner, order } = await createActiveFamily(server, catalog);
    const venue = await createVenueClient(server);

    await deleteAccount(owner);

    expect((await venue.post('/venue/check-ins', { qrPayload: order.tickets[1].qrPayload })).clientError).toBe(true);
  });

  it('removes the saved card at the processor', async () => {
    const { owner } = await createActiveFamily(server, catalog);

    await deleteAccount(owner);
    await server.runQueuedJobs();

    expect(server.processor.findCard(owner.card.token)).toBeNull();
  });

  it('removes a card at the processor that is saved during the deletion', async () => {
    const user = await signUpUser(server);
    const card = server.processor.storeCard();
    let deletion;

    await runTransaction(server.database, async (transaction) => {
      await saveCard(transaction, user.id, card, server.clock.now());
      deletion = deleteAccount(user);
      await expect.poll(() => listBlockedProcessIds(server)).toHaveLength(1);
    });
    await deletion;
    await server.runQueuedJobs();

    expect(server.processor.findCard(card.token)).toBeNull();
  });

  it('cancels the drafts, so that no payment can start', async () => {
    const owner = await signUpUser(server);
    const draft = await createDraftOrder(owner, (await createSession(server)).id);

    await deleteAccount(owner);

    expect(await readOrder(draft.id)).toMatchObject({ status: 'failed' });
  });

  it('refunds a hosted form that is paid afterwards', async () => {
    const { owner, pendingOrder } = await createActiveFamily(server, catalog);
    await deleteAccount(owner);

    await submitHostedForm(pendingOrder.paymentUrl);
    await server.runQueuedJobs();

    const { chargeId } = await readOrder(pendingOrder.id);
    expect(server.processor.listPayments(chargeId).map(({ refundCount }) => refundCount)).toEqual([1]);
  });

  it('leaves the other adult an empty account', async () => {
    const { owner, adult } = await createActiveFamily(server, catalog);

    await deleteAccount(owner);

    expect((await adult.get('/me')).body.memberId).toBeNull();
    expect((await adult.get('/tickets')).body.items).toEqual([]);
  });

  it('tells the other adult by email', async () => {
    const { owner, adult } = await createActiveFamily(server, catalog);

    await deleteAccount(owner);
    await server.runQueuedJobs();

    expect(server.sentEmails).toContainEqual(
      expect.objectContaining({ to: adult.email, subject: 'Your Minikent family was deleted' }),
    );
  });

  it('refunds the unused order of another parent, as the summary says', async () => {
    const { owner, order } = await createFamilyWithSecondParentOrder();
    const summary = (await owner.get('/me/deletion-summary')).body;

    await deleteAccount(owner);

    expect(summary).toMatchObject({ forfeitedTicketCount: 0, refundedTicketCount: 2 });
    expect((await readOrder(order.id)).status).toBe('refunded');
  });
});

describe("another member's deletion", () => {
  it('leaves the family and the tickets that the member bought', async () => {
    const { owner, secondParent } = await createFamilyWithSecondParentOrder();

    await deleteAccount(secondParent);

    expect((await owner.get('/members')).body.items).toHaveLength(1);
    expect((await owner.get('/tickets')).body.items.map(({ status }) => status)).toEqual(['valid', 'valid']);
  });

  it("releases the seats of the member's pending order", async () => {
    const { secondParent } = await createFamilyWithSecondParentOrder();
    const session = await createSession(server);
    await createHostedFormOrder(secondParent, session.id);

    await deleteAccount(secondParent);

    expect(await getTakenSeatCount(server, session.id)).toBe(0);
  });

  it("leaves none of the member's personal values", async () => {
    const owner = await signUpUser(server);
    const secondParent = await inviteUser(server, owner, {
      displayName: 'Ferhunde',
      role: 'owner',
      spendLimitDaily: null,
    });
    const order = await createPaidOrder(secondParent, (await createSession(server)).id);
    const venue = await createVenueClient(server);
    await expectSuccess(venue.post(`/venue/orders/${order.id}/refund`, { reason: 'Ferhunde is ill' }));

    await deleteAccount(secondParent);

    expect(await findStoredValues(server, ['Ferhunde', secondParent.email])).toEqual([]);
  });

  it('shows an adult no child in the summary', async () => {
    const { adult } = await createActiveFamily(server, catalog);

    expect((await adult.get('/me/deletion-summary')).body).toMatchObject({ scope: 'membership', children: [] });
  });

  it("succeeds at the same time as the owner's", async () => {
    const { owner, secondParent } = await createFamilyWithSecondParentOrder();

    const responses = await Promise.all(
      [owner, secondParent].map((user) => user.delete('/me', { password: PASSWORD })),
    );

    expect(responses.map(({ status }) => status)).toEqual([204, 204]);
  });
});

describe('confirming a deletion', () => {
  it('takes an emailed code', async () => {
    const user = await signUpUser(server);

    await user.delete('/me', { code: await requestCode(server, user.email) });

    expect((await user.get('/me')).status).toBe(401);
  });

  it('keeps the account and the token after a wrong password', async () => {
    const user = await signUpUser(server);

    expect((await user.delete('/me', { password: 'wrong password' })).status).toBe(403);
    expect((await user.get('/me')).status).toBe(200);
  });

  it('keeps the account after a wrong code', async () => {
    const user = await signUpUser(server);

    await user.delete('/me', { code: createWrongCode(await requestCode(server, user.email)) });

    expect((await user.get('/me')).status).toBe(200);
  });

  it('requires a credential', async () => {
    expect((await (await signUpUser(server)).delete('/me')).body.code).toBe('validation_failed');
  });

  it('frees the address for a new, empty account', async () => {
    const { owner } = await createActiveFamily(server, catalog);
    await deleteAccount(owner);

    const newUser = await signUpUser(server, { email: owner.email });

    expect((await newUser.get('/orders')).body.items).toEqual([]);
  });
});

describe('the erasure record', () => {
  it('is quoted in the confirmation email and names nobody', async () => {
    await deleteAccount(await signUpUser(server));

    const id = server.sentEmails.at(-1).paragraphs.at(-1).replace('Deletion reference: ', '');

    expect(await server.database.select().from(erasureRecords).where(eq(erasureRecords.id, id))).toEqual([
      { id, channel: 'app', scope: 'account', childCount: 0, erasedAt: server.clock.now() },
    ]);
  });

  it('is purged after three years', async () => {
    await deleteAccount(await signUpUser(server));
    server.clock.set('2030-07-01T00:00:00Z');
    await deleteAccount(await signUpUser(server));

    await purgeErasureRecordsJob.run(server.dependencies);

    expect(await server.database.$count(erasureRecords)).toBe(1);
  });
});
