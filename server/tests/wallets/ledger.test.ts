import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { families } from '../../src/modules/family/tables.js';
import { creditEntryGrant } from '../../src/modules/wallets/ledger.js';
import { currencyTransactions } from '../../src/modules/wallets/tables.js';
import { createFamily, getBalances } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVenueClient } from '../support/users.js';
import { getLedgerSum, postToWristband, transferMino } from '../support/wallets.js';

const PROPERTY_SEED = 20270607;
const PROPERTY_TIMEOUT_MS = 120_000;

const server = setUpTestServer();

function insertLedgerRow(child, values) {
  return server.database
    .insert(currencyTransactions)
    .values({ postingId: randomUUID(), memberId: child.id, at: server.clock.now(), ...values });
}

function createGrant({ familyId, children }, amount: number) {
  return { familyId, memberId: children[0].id, ticketId: randomUUID(), amount, now: server.clock.now() };
}

function creditGrant(grant) {
  return runTransaction(server.database, (transaction) => creditEntryGrant(transaction, grant));
}

it.each([
  ['UPDATE currency_transactions SET amount = 999', 'currency_transactions_append_only'],
  ['DELETE FROM currency_transactions', 'currency_transactions_append_only'],
  ['TRUNCATE currency_transactions', 'currency_transactions_append_only'],
  ['UPDATE wallets SET balance = 999', 'wallets_read_only'],
  ['DELETE FROM wallets', 'wallets_read_only'],
  ['UPDATE wallet_visits SET earned = 999', 'wallet_visits_read_only'],
])('rejects %s in the database', async (statement, constraint) => {
  await createFamily(server, { childBalances: [50] });

  await expect(server.database.execute(sql.raw(statement))).rejects.toMatchObject({ cause: { constraint } });
});

it.each([
  [{ type: 'spend', amount: -51 }, 'wallets_balance_not_negative'],
  [{ type: 'spend', amount: 5 }, 'currency_transactions_sign_matches_type'],
  [{ type: 'earn', amount: 0 }, 'currency_transactions_sign_matches_type'],
  [{ type: 'transfer_in', amount: 5 }, 'currency_transactions_transfer_has_counterpart'],
])('rejects the row %j in the database', async (values, constraint) => {
  const { children } = await createFamily(server, { childBalances: [50] });

  await expect(insertLedgerRow(children[0], values)).rejects.toMatchObject({ cause: { constraint } });
});

it('deletes the ledger with its family', async () => {
  const { owner, children, familyId } = await createFamily(server, { childBalances: [50, 0] });
  await transferMino(owner, children[0], children[1], 20);

  await server.database.delete(families).where(eq(families.id, familyId));

  expect([await getLedgerSum(server, children[0]), await getLedgerSum(server, children[1])]).toEqual([0, 0]);
});

it('lists an entry grant among the earnings', async () => {
  const family = await createFamily(server);

  await creditGrant(createGrant(family, 50));

  const response = await family.owner.get(`/members/${family.children[0].id}/transactions?type=earn`);
  expect(response.body.items).toMatchObject([{ type: 'entry_grant', amount: 50 }]);
});

it('rejects a second entry grant for one ticket in the database', async () => {
  const grant = createGrant(await createFamily(server), 50);
  await creditGrant(grant);

  await expect(creditGrant(grant)).rejects.toMatchObject({ cause: { code: '23505' } });
});

it('writes no row for an entry grant of 0', async () => {
  const family = await createFamily(server);

  await creditGrant(createGrant(family, 0));

  expect((await family.owner.get(`/members/${family.children[0].id}/transactions`)).body.items).toEqual([]);
});

it(
  'conserves Mino under concurrent random transfers, earnings and charges',
  async () => {
    const station = await createVenueClient(server, ['station']);
    const operationArbitrary = fc.record({
      type: fc.constantFrom('transfer', 'earn', 'spend'),
      sourceIndex: fc.nat(2),
      targetIndex: fc.nat(2),
      amount: fc.integer({ min: -5, max: 70 }),
    });

    const property = fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 20, maxLength: 30 }),
      async (operations) => {
        const expectedBalances = [50, 20, 0];
        const { owner, children } = await createFamily(server, { childBalances: expectedBalances });

        async function applyOperation({ type, sourceIndex, targetIndex, amount }) {
          const response = await (type === 'transfer'
            ? transferMino(owner, children[sourceIndex], children[targetIndex], amount)
            : postToWristband(station, children[sourceIndex], { type, amount }));
          expect([201, 400, 422]).toContain(response.status);
          if (!response.ok) return;

          expectedBalances[sourceIndex] += type === 'earn' ? amount : -amount;
          if (type === 'transfer') expectedBalances[targetIndex] += amount;
        }
        await Promise.all(operations.map(applyOperation));

        expect(await getBalances(owner, children)).toEqual(expectedBalances);
        expect(await Promise.all(children.map((child) => getLedgerSum(server, child)))).toEqual(expectedBalances);
      },
    );

    await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 20 });
  },
  PROPERTY_TIMEOUT_MS,
);

it('answers no request with a 500 while a child is being removed', async () => {
  const station = await createVenueClient(server, ['station']);
  const { owner, children } = await createFamily(server, { childBalances: [50, 50] });
  const [removedChild, sibling] = children;
  const sendWrites = () => [
    postToWristband(station, removedChild, { type: 'earn', amount: 1 }),
    transferMino(owner, removedChild, sibling, 1),
    transferMino(owner, sibling, removedChild, 1),
  ];

  const responses = await Promise.all([
    ...sendWrites(),
    owner.delete(`/members/${removedChild.id}?balanceTargetMemberId=${sibling.id}`),
    ...sendWrites(),
    ...sendWrites(),
  ]);

  const earningCount = responses.filter(({ body }) => body.type === 'earn').length;
  expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
  expect(await getBalances(owner, children)).toEqual([undefined, 100 + earningCount]);
});
