import { expect, it } from 'vitest';
import { createPayingFamily, getQrPayload, listProcessorPayments } from '../support/purchases.js';
import { setUpTestServer } from '../support/testServer.js';

const server = setUpTestServer();

it('declines a purchase above the remaining limit without charging the card', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server);
  await pointOfSale.charge(adult, 180);

  const response = await pointOfSale.charge(adult, 30);

  expect(response.status).toBe(422);
  expect(response.body).toMatchObject({ code: 'daily_limit_reached', message: 'Daily limit reached' });
  expect(await listProcessorPayments(server, response.body.details.purchaseId)).toEqual([]);
});

it('allows exactly the limit', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server);
  await pointOfSale.charge(adult, 199.9);

  expect((await pointOfSale.charge(adult, 0.1)).body.status).toBe('captured');
});

it('blocks spending with a limit of 0', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server, { spendLimitDailyKurus: 0 });

  expect((await pointOfSale.charge(adult, 0.01)).body.code).toBe('daily_limit_reached');
});

it('allows any amount without a limit', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server, { spendLimitDailyKurus: null });

  expect((await pointOfSale.charge(adult, 1_000_000)).body.status).toBe('captured');
});

it('starts again at midnight in Istanbul', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server);
  await pointOfSale.charge(adult, 200);

  server.clock.set('2027-06-07T20:59:59Z');
  const beforeMidnight = await pointOfSale.charge(adult, 200);
  server.clock.set('2027-06-07T21:00:00Z');
  const atMidnight = await pointOfSale.charge(adult, 200);

  expect([beforeMidnight.status, atMidnight.status]).toEqual([422, 201]);
});

it('does not count a declined purchase', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server);
  server.processor.scriptPayment({ outcome: 'failed' });
  await pointOfSale.charge(adult, 200);

  expect((await pointOfSale.charge(adult, 200)).body.status).toBe('captured');
});

it('does not count a refunded purchase', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server);
  await pointOfSale.refund((await pointOfSale.charge(adult, 200)).body.id);

  expect((await pointOfSale.charge(adult, 200)).body.status).toBe('captured');
});

it('does not let concurrent purchases pass the limit together', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server);
  const qrPayloads = await Promise.all(Array.from({ length: 10 }, () => getQrPayload(adult)));
  server.processor.defaultScript = { delayMs: 100 };

  const responses = await Promise.all(qrPayloads.map((qrPayload) => pointOfSale.scan(qrPayload, 60)));

  expect(responses.map(({ status }) => status).sort()).toEqual([...Array(3).fill(201), ...Array(7).fill(422)]);
  expect((await adult.get('/me/payer-status')).body.spentTodayTRY).toBe(180);
});

it('declines a replay again without listing it twice', async () => {
  const { adult, pointOfSale } = await createPayingFamily(server);
  const qrPayload = await getQrPayload(adult);
  await pointOfSale.scan(qrPayload, 300, { 'Idempotency-Key': 'sale-1' });

  const replay = await pointOfSale.scan(qrPayload, 300, { 'Idempotency-Key': 'sale-1' });

  expect(replay.body.code).toBe('daily_limit_reached');
  expect((await adult.get('/purchases')).body.items).toHaveLength(1);
});

it('reports nothing remaining after the limit is lowered below the spending', async () => {
  const { owner, adult, pointOfSale } = await createPayingFamily(server);
  await pointOfSale.charge(adult, 180);
  await owner.patch(`/members/${adult.memberId}`, { spendLimitDaily: 100 });

  const { body } = await adult.get('/me/payer-status');

  expect(body).toMatchObject({ spendLimitDaily: 100, spentTodayTRY: 180, remainingTodayTRY: 0 });
});
