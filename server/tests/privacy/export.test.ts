import { beforeAll, expect, it } from 'vitest';
import { signUpUser } from '../support/accounts.js';
import { importTestCatalog } from '../support/catalog.js';
import { setUpTestServer } from '../support/testServer.js';
import { createActiveFamily, expectSuccess } from '../support/activeFamily.js';
import { listTables } from './databaseSearch.js';

/** Where the rows of each table with personal data appear in the export. */
const EXPORTED_ROWS_BY_TABLE = {
  users: (data) => [data.user],
  access_tokens: (data) => data.signIns,
  consent_records: (data) => data.consentRecords,
  families: (data) => data.members.filter((member) => member.isAccountOwner),
  members: (data) => data.members,
  invites: (data) => data.invites,
  wallets: (data) => data.wallets,
  currency_transactions: (data) => data.wallets.flatMap((wallet) => wallet.transactions),
  orders: (data) => data.orders,
  order_holders: (data) => data.orders.flatMap((order) => order.lines.flatMap((line) => line.holders)),
  tickets: (data) => data.tickets,
  payment_methods: (data) => data.paymentMethods,
  charges: (data) => data.charges,
  refunds: (data) => data.refunds,
  purchases: (data) => data.purchases,
  payment_codes: (data) => data.paymentCodes,
  plans: (data) => data.plans,
  plan_items: (data) => data.plans.flatMap((plan) => plan.items),
  notifications: (data) => data.notifications,
};

const UNEXPORTED_TABLES = {
  venueData: ['activities', 'api_keys', 'events', 'promotions', 'sessions', 'ticket_types', 'venue_settings'],
  hashesOnly: ['email_codes', 'idempotency_keys', 'rate_limits'],
  anonymous: ['erasure_records'],
  sumsOfExportedRows: ['wallet_visits'],
};

const server = setUpTestServer();
let catalog;

beforeAll(async () => {
  catalog = await importTestCatalog(server);
});

const exportData = (user) => expectSuccess(user.get('/me/export'));

it('accounts for every table: a new one is exported or listed as holding no personal data', async () => {
  const knownTables = [...Object.keys(EXPORTED_ROWS_BY_TABLE), ...Object.values(UNEXPORTED_TABLES).flat()];

  const tables = await listTables(server, ['public']);

  expect(tables.map(({ tableName }) => tableName).sort()).toEqual(knownTables.sort());
});

it('has rows of every table with personal data for a family that used every feature', async () => {
  const data = await exportData((await createActiveFamily(server, catalog)).owner);

  const missingTables = Object.keys(EXPORTED_ROWS_BY_TABLE).filter(
    (table) => !EXPORTED_ROWS_BY_TABLE[table](data)?.length,
  );

  expect(missingTables).toEqual([]);
});

it('has every personal value that a deletion removes', async () => {
  const { owner, personalValues } = await createActiveFamily(server, catalog);

  const json = JSON.stringify(await exportData(owner));

  expect(personalValues.filter((value) => !json.includes(value))).toEqual([]);
});

it('has no secret', async () => {
  const { owner, order } = await createActiveFamily(server, catalog);

  const json = JSON.stringify(await exportData(owner));

  const [invite] = (await owner.get('/invites')).body.items;
  const secrets = ['argon2', owner.token, owner.card.token, order.tickets[1].qrPayload, invite.code];
  expect(secrets.filter((secret) => json.includes(secret))).toEqual([]);
});

it('has nothing private to another adult', async () => {
  const { owner, adult } = await createActiveFamily(server, catalog);

  const json = JSON.stringify(await exportData(owner));

  expect([adult.email, 'Minikent Shop'].filter((value) => json.includes(value))).toEqual([]);
});

it('shows an adult only the children that they may see', async () => {
  const { adult, children } = await createActiveFamily(server, catalog);
  const [visibleChild, hiddenChild] = children;

  const json = JSON.stringify(await exportData(adult));

  expect(json).toContain(visibleChild.name);
  const hiddenValues = [hiddenChild.id, hiddenChild.name, hiddenChild.birthDate, hiddenChild.wristbandCode];
  expect(hiddenValues.filter((value) => json.includes(value))).toEqual([]);
});

it('exports a user without a family', async () => {
  const user = await signUpUser(server);

  expect(await exportData(user)).toMatchObject({ user: { email: user.email }, members: [], orders: [], tickets: [] });
});

it('allows 20 exports an hour', async () => {
  const user = await signUpUser(server);
  for (let exportCount = 0; exportCount < 20; exportCount++) await exportData(user);

  expect((await user.get('/me/export')).body.code).toBe('rate_limited');
});
