import { expect, it } from 'vitest';
import { createFamily, getBalances } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createVenueClient } from '../support/users.js';
import { getLedgerSum, postToWristband, transferMino } from '../support/wallets.js';

const server = setUpTestServer();

it('moves the amount and returns both new balances', async () => {
  const { owner, children } = await createFamily(server, { childBalances: [50, 10] });

  const response = await transferMino(owner, children[0], children[1], 15);

  expect(response.body).toMatchObject({ amount: 15, source: { balance: 35 }, target: { balance: 25 } });
});

it('writes paired rows with one timestamp', async () => {
  const { owner, children } = await createFamily(server, { childBalances: [50, 10] });
  const [source, target] = children;
  server.clock.advance({ minutes: 5 });

  await transferMino(owner, source, target, 20);

  const at = '2027-06-07T06:05:00.000Z';
  expect((await owner.get(`/members/${source.id}/transactions?type=transfer`)).body.items).toMatchObject([
    { type: 'transfer_out', amount: -20, at, counterpartMemberId: target.id, counterpart: { name: 'Child 2' } },
  ]);
  expect((await owner.get(`/members/${target.id}/transactions?type=transfer`)).body.items).toMatchObject([
    { type: 'transfer_in', amount: 20, at, counterpartMemberId: source.id, counterpart: { name: 'Child 1' } },
  ]);
});

it('allows exactly the source balance', async () => {
  const { owner, children } = await createFamily(server, { childBalances: [5, 0] });

  await transferMino(owner, children[0], children[1], 5);

  expect(await getBalances(owner, children)).toEqual([0, 5]);
});

it.each([6, Number.MAX_SAFE_INTEGER])('rejects %d from a balance of 5', async (amount) => {
  const { owner, children } = await createFamily(server, { childBalances: [5, 0] });

  const response = await transferMino(owner, children[0], children[1], amount);

  expect(response.body).toMatchObject({ code: 'insufficient_balance', details: { balance: 5 } });
  expect(await getBalances(owner, children)).toEqual([5, 0]);
});

it.each([0, -1, 2.5, '2,5', null])('rejects the amount %s', async (amount) => {
  const { owner, children } = await createFamily(server, { childBalances: [50, 0] });

  const response = await transferMino(owner, children[0], children[1], amount);

  expect(response.body.details.fields).toMatchObject([{ path: 'amount' }]);
});

it('rejects a transfer to the source itself', async () => {
  const { owner, children } = await createFamily(server, { childBalances: [50] });

  const response = await transferMino(owner, children[0], children[0], 5);

  expect(response.body.details.fields).toMatchObject([{ path: 'targetMemberId' }]);
});

it("answers 404 for another family's child on either side", async () => {
  const { owner, children } = await createFamily(server, { childBalances: [50] });
  const otherFamily = await createFamily(server, { childBalances: [50] });

  expect((await transferMino(owner, children[0], otherFamily.children[0], 5)).status).toBe(404);
  expect((await transferMino(owner, otherFamily.children[0], children[0], 5)).status).toBe(404);
});

it('answers 404 for an adult as the target', async () => {
  const { owner, children } = await createFamily(server, { childBalances: [50] });

  expect((await transferMino(owner, children[0], { id: owner.memberId }, 5)).status).toBe(404);
});

it('is open to an adult who sees both children', async () => {
  const { children, familyId } = await createFamily(server, { childBalances: [50, 0] });
  const adult = await createAdult(server, familyId, { canViewChildIds: children.map(({ id }) => id) });

  expect((await transferMino(adult, children[0], children[1], 5)).status).toBe(201);
});

it('applies concurrent requests with one Idempotency-Key once', async () => {
  const { owner, children } = await createFamily(server, { childBalances: [50, 0] });
  const sendTransfer = () => transferMino(owner, children[0], children[1], 20, { 'Idempotency-Key': 'gift' });

  const [first, second] = await Promise.all([sendTransfer(), sendTransfer()]);

  expect(second.body).toEqual(first.body);
  expect(await getBalances(owner, children)).toEqual([30, 20]);
});

it('passes exactly one of a transfer of 40 and a concurrent station charge of 30 from a balance of 50', async () => {
  const { owner, children } = await createFamily(server, { childBalances: [50, 0] });
  const station = await createVenueClient(server, ['station']);

  const responses = await Promise.all([
    transferMino(owner, children[0], children[1], 40),
    postToWristband(station, children[0], { type: 'spend', amount: 30 }),
  ]);

  expect(responses.map(({ status }) => status).toSorted()).toEqual([201, 422]);
  const [balance] = await getBalances(owner, children);
  expect(balance).toBe(responses[0].ok ? 10 : 20);
  expect(await getLedgerSum(server, children[0])).toBe(balance);
});
