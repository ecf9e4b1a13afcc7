import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { generateTypedCode } from '../../src/common/secrets.js';
import { signUpUser } from './accounts.js';
import { createSession, VISIT_DATE } from './catalog.js';
import { createHostedFormOrder, createPaidOrder, createSavedCard } from './payments.js';
import type { TestServer } from './testServer.js';
import { createVenueClient } from './users.js';

export async function expectSuccess(responsePromise) {
  const response = await responsePromise;
  expect(response.ok, response.text).toBe(true);
  return response.body;
}

export async function inviteUser(server: TestServer, owner, { displayName = 'Invited Adult', ...permissions } = {}) {
  const user = await signUpUser(server, { displayName });
  const invite = { name: displayName, role: 'adult', spendLimitDaily: 500, canViewChildIds: [], ...permissions };
  const { code } = await expectSuccess(owner.post('/invites', invite));
  const member = await expectSuccess(user.post('/invites/accept', { code }));
  return { ...user, memberId: member.id };
}

/**
 * Uses every feature through the API, on the morning of the visit. `personalValues` lists what must not survive the
 * owner's deletion. Needs the result of `importTestCatalog`.
 */
export async function createActiveFamily(server: TestServer, catalog) {
  server.clock.set(`${VISIT_DATE}T07:00:00Z`);
  const venue = await createVenueClient(server);
  const session = await createSession(server);
  const pushToken = `device-${randomUUID()}`;
  const guest = { birthDate: '2017-11-03' };

  const user = await signUpUser(server, { displayName: 'Nergis Karabulut', marketingConsent: true });
  const owner = { ...user, card: await createSavedCard(server, user) };
  await expectSuccess(owner.patch('/me', { phone: '0532 765 43 21', trackingConsent: true }));
  await expectSuccess(owner.put('/me/push-token', { token: pushToken }));

  const addChild = (name, birthDate) =>
    expectSuccess(owner.post('/members', { name, birthDate, wristbandCode: generateTypedCode(10) }));
  const children = [await addChild('Yağmur', '2018-02-17'), await addChild('Tuğberk', '2020-09-23')];
  const [firstChild, secondChild] = children;
  const adult = await inviteUser(server, owner, { displayName: 'Saadet Anneanne', canViewChildIds: [firstChild.id] });
  await expectSuccess(
    owner.post('/invites', { name: 'Muzaffer', role: 'adult', spendLimitDaily: 0, canViewChildIds: [] }),
  );

  const holders = [{ memberId: firstChild.id }, { memberId: secondChild.id }, guest];
  const order = await createPaidOrder(owner, session.id, { holders, adultCount: 1 });
  const refundedOrder = await createPaidOrder(owner, session.id, { holders: [guest] });
  await expectSuccess(venue.post(`/venue/orders/${refundedOrder.id}/refund`, { reason: 'Nergis Karabulut called' }));
  const pendingOrder = await createHostedFormOrder(owner, session.id, { holders: [guest] });
  await expectSuccess(venue.post('/venue/check-ins', { qrPayload: order.tickets[0].qrPayload }));

  const { wristbandCode } = firstChild;
  await expectSuccess(venue.post('/venue/currency-transactions', { wristbandCode, type: 'earn', amount: 30 }));
  await expectSuccess(
    owner.post('/transfers', { sourceMemberId: firstChild.id, targetMemberId: secondChild.id, amount: 10 }),
  );

  for (const [payer, merchantPoint] of [
    [owner, 'Square Cafe'],
    [adult, 'Minikent Shop'],
  ]) {
    const { qrPayload } = await expectSuccess(payer.post('/payment-codes'));
    await expectSuccess(venue.post('/venue/purchases', { qrPayload, amountTRY: 45, merchantPoint }));
  }

  const [activity] = catalog.activities;
  const items = children.map((child) => ({
    refType: 'activity',
    refId: activity.id,
    startTime: activity.startTimes.at(-1),
    memberId: child.id,
  }));
  await expectSuccess(owner.put(`/plan?date=${VISIT_DATE}`, { version: 0, items }));

  const personalValues = [
    ...['Nergis', 'Karabulut', owner.email, '5327654321', pushToken, 'Muzaffer', guest.birthDate],
    ...children.flatMap((child) => [child.name, child.birthDate, child.wristbandCode]),
  ];
  return { owner, adult, children, order, pendingOrder, session, personalValues };
}
