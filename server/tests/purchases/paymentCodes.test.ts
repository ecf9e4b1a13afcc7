import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { purgeExpiredPaymentCodesJob } from '../../src/modules/purchases/paymentCodes.js';
import { paymentCodes } from '../../src/modules/purchases/tables.js';
import { createPayingFamily, getQrPayload } from '../support/purchases.js';
import { setUpTestServer } from '../support/testServer.js';
import { createUser } from '../support/users.js';

const server = setUpTestServer();

it.each([
  [59, 201, undefined],
  [60, 410, 'payment_code_expired'],
])('answers a scan after %d seconds with %d', async (seconds, expectedStatus, expectedCode) => {
  const { owner, pointOfSale } = await createPayingFamily(server);
  const qrPayload = await getQrPayload(owner);
  server.clock.advance({ seconds });

  const response = await pointOfSale.scan(qrPayload, 10);

  expect([response.status, response.body.code]).toEqual([expectedStatus, expectedCode]);
});

it('accepts one of several concurrent scans of a code', async () => {
  const { owner, pointOfSale } = await createPayingFamily(server);
  const qrPayload = await getQrPayload(owner);

  const responses = await Promise.all([1, 2, 3].map(() => pointOfSale.scan(qrPayload, 10)));

  expect(responses.map(({ body }) => body.code ?? body.status).sort()).toEqual([
    'captured',
    'payment_code_used',
    'payment_code_used',
  ]);
});

it('keeps a code valid after the screen has renewed it', async () => {
  const { owner, pointOfSale } = await createPayingFamily(server);
  const firstPayload = await getQrPayload(owner);
  await getQrPayload(owner);

  expect((await pointOfSale.scan(firstPayload, 10)).body.status).toBe('captured');
});

it('accepts the line break that a keyboard scanner appends', async () => {
  const { owner, pointOfSale } = await createPayingFamily(server);

  expect((await pointOfSale.scan(`${await getQrPayload(owner)}\r\n`, 10)).body.status).toBe('captured');
});

it('refuses a payload that is not a payment code', async () => {
  const { pointOfSale } = await createPayingFamily(server);

  expect((await pointOfSale.scan('https://example.com', 10)).body.code).toBe('payment_code_invalid');
});

it('revokes the codes of a removed member', async () => {
  const { owner, adult, pointOfSale } = await createPayingFamily(server);
  const qrPayload = await getQrPayload(adult);
  await owner.delete(`/members/${adult.memberId}`);

  expect((await pointOfSale.scan(qrPayload, 10)).body.code).toBe('payment_code_invalid');
});

it('issues a code to a user without a family', async () => {
  const user = await createUser(server);

  const response = await user.post('/payment-codes');

  expect(response.body).toMatchObject({ expiresAt: '2027-06-07T06:01:00.000Z', expiresInSeconds: 60 });
});

it('tells the owner once a day when an adult has no card to pay with', async () => {
  const { owner, adult } = await createPayingFamily(server, { hasCard: false });

  await getQrPayload(adult);
  await getQrPayload(adult);

  const { body } = await owner.get('/notifications');
  expect(body.items).toMatchObject([{ title: 'Add a card to pay in the venue', link: 'pay' }]);
});

it('purges codes an hour after they expire', async () => {
  const { owner } = await createPayingFamily(server);
  await getQrPayload(owner);
  server.clock.advance({ minutes: 62 });
  await getQrPayload(owner);

  await purgeExpiredPaymentCodesJob.run(server.dependencies);

  expect(await server.database.$count(paymentCodes, eq(paymentCodes.memberId, owner.memberId))).toBe(1);
});
