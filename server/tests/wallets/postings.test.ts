import { beforeAll, describe, expect, it } from 'vitest';
import { importTestCatalog } from '../support/catalog.js';
import { createFamily, getBalances } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVenueClient } from '../support/users.js';
import { postToWristband, transferMino } from '../support/wallets.js';

const server = setUpTestServer();
let station;

beforeAll(async () => {
  await importTestCatalog(server);
  station = await createVenueClient(server, ['station']);
});

describe('a wristband posting', () => {
  it.each([
    ['earn', 10, 60],
    ['spend', -10, 40],
  ])('of type %s returns the signed amount and the new balance', async (type, amount, balance) => {
    const { children } = await createFamily(server, { childBalances: [50] });

    const response = await postToWristband(station, children[0], { type, amount: 10 });

    expect(response.body).toMatchObject({ memberId: children[0].id, amount, balance });
  });

  it('cannot overdraw the wallet', async () => {
    const { children } = await createFamily(server, { childBalances: [5] });

    const response = await postToWristband(station, children[0], { type: 'spend', amount: 6 });

    expect(response.body).toMatchObject({ code: 'insufficient_balance', details: { balance: 5 } });
  });

  it('is refused for an unlinked code', async () => {
    const response = await postToWristband(station, { wristbandCode: 'UNLINKED' }, { type: 'earn', amount: 5 });

    expect(response.body.code).toBe('wristband_not_linked');
  });

  it('is refused for an unknown activity', async () => {
    const { children } = await createFamily(server);

    const response = await postToWristband(station, children[0], { type: 'earn', amount: 5, activityId: 'casino' });

    expect(response.body.details.fields).toMatchObject([{ path: 'activityId' }]);
  });

  it('requires an Idempotency-Key', async () => {
    const { children } = await createFamily(server);

    const response = await postToWristband(
      station,
      children[0],
      { type: 'earn', amount: 5 },
      { 'Idempotency-Key': null },
    );

    expect(response.body.details.fields).toMatchObject([{ path: 'Idempotency-Key' }]);
  });

  it('is replayed, not repeated, after the wristband was unlinked', async () => {
    const { owner, children } = await createFamily(server);
    const sendPosting = () =>
      postToWristband(station, children[0], { type: 'earn', amount: 5 }, { 'Idempotency-Key': 'job' });
    const first = await sendPosting();
    await owner.patch(`/members/${children[0].id}`, { wristbandCode: null });

    expect((await sendPosting()).body).toEqual(first.body);
    expect(await getBalances(owner, children)).toEqual([5]);
  });
});

describe('the history', () => {
  async function createHistory() {
    const { owner, children } = await createFamily(server, { childBalances: [50, 0] });
    await postToWristband(station, children[0], { type: 'earn', amount: 12, activityId: 'fire-station' });
    await postToWristband(station, children[0], { type: 'spend', amount: 15 });
    await transferMino(owner, children[0], children[1], 20);
    return async (query: string) => (await owner.get(`/members/${children[0].id}/transactions?${query}`)).body;
  }

  it.each([
    ['', [-20, -15, 12, 50]],
    ['type=earn', [12, 50]],
    ['type=spend', [-15]],
    ['type=transfer', [-20]],
  ])('lists the newest row first for the query "%s"', async (query, expectedAmounts) => {
    const getPage = await createHistory();

    expect((await getPage(query)).items.map(({ amount }) => amount)).toEqual(expectedAmounts);
  });

  it('continues from the cursor', async () => {
    const getPage = await createHistory();

    const { nextCursor } = await getPage('limit=2');

    expect(await getPage(`limit=2&cursor=${nextCursor}`)).toMatchObject({
      items: [{ amount: 12 }, { amount: 50 }],
      nextCursor: null,
    });
  });

  it('names the activity in both languages', async () => {
    const getPage = await createHistory();

    const { items } = await getPage('type=earn');

    expect(items[0].activity).toMatchObject({ name: { tr: 'İtfaiye', en: 'Fire Station' }, zoneId: 'emergency' });
  });

  it("answers 404 for another family's child", async () => {
    const { owner } = await createFamily(server);
    const { children } = await createFamily(server);

    expect((await owner.get(`/members/${children[0].id}/transactions`)).status).toBe(404);
  });
});

describe('the totals per visit', () => {
  it('split at midnight in Istanbul', async () => {
    const { owner, children } = await createFamily(server, { childBalances: [50] });
    server.clock.set('2027-06-07T20:59:59Z');
    await postToWristband(station, children[0], { type: 'spend', amount: 15 });
    server.clock.set('2027-06-07T21:00:00Z');
    await postToWristband(station, children[0], { type: 'earn', amount: 8 });

    expect((await owner.get(`/members/${children[0].id}/visits`)).body.items).toEqual([
      { date: '2027-06-07', earned: 50, spent: 15 },
      { date: '2027-06-08', earned: 8, spent: 0 },
    ]);
  });

  it('exclude transfers', async () => {
    const { owner, children } = await createFamily(server, { childBalances: [50, 0] });

    await transferMino(owner, children[0], children[1], 20);

    expect((await owner.get(`/members/${children[1].id}/visits`)).body.items).toEqual([]);
  });
});
