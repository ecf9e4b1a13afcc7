import { expect, it } from 'vitest';
import { runTransaction } from '../../src/db/database.js';
import { moveWristband } from '../../src/modules/family/wristbands.js';
import { createFamily, getBalances, getMember } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { createVenueClient } from '../support/users.js';

const server = setUpTestServer();

function linkWristband({ owner, children }, wristbandCode) {
  return owner.patch(`/members/${children[0].id}`, { wristbandCode });
}

it('ignores case, spaces, hyphens and Turkish dotted letters in a code', async () => {
  const family = await createFamily(server);

  expect((await linkWristband(family, ' 4f-72 İı ')).body.wristbandCode).toBe('4F72II');
});

it("refuses another child's code and keeps the current link", async () => {
  const family = await createFamily(server);
  const otherFamily = await createFamily(server);

  const response = await linkWristband(family, otherFamily.children[0].wristbandCode);

  expect(response.body.code).toBe('wristband_in_use');
  expect((await getMember(family.owner, family.children[0].id)).wristbandCode).toBe(family.children[0].wristbandCode);
});

it('adds no child when the code is in use', async () => {
  const { owner, children } = await createFamily(server);
  const { wristbandCode } = children[0];

  const response = await owner.post('/members', { name: 'Kerem', birthDate: '2021-01-01', wristbandCode });

  expect(response.body.code).toBe('wristband_in_use');
  expect((await owner.get('/wallets')).body.items).toHaveLength(1);
});

it('gives a free code to one of two concurrent families', async () => {
  const families = [await createFamily(server), await createFamily(server)];

  const responses = await Promise.all(families.map((family) => linkWristband(family, 'SHARED')));

  expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 409]);
});

it('unlinks a code that is set to null', async () => {
  expect((await linkWristband(await createFamily(server), null)).body.wristbandCode).toBeNull();
});

it('refuses the 21st link of a day', async () => {
  const family = await createFamily(server);
  for (let index = 0; index < 20; index++) await linkWristband(family, `LIMIT${index}`);

  expect((await linkWristband(family, 'LIMIT20')).body.code).toBe('rate_limited');
});

it('does not count an unchanged code as a link', async () => {
  const family = await createFamily(server);
  for (let index = 0; index < 20; index++) await linkWristband(family, 'UNCHANGED');

  expect((await linkWristband(family, 'CHANGED')).status).toBe(200);
});

it("moves a code from another family's child on the venue's word", async () => {
  const previous = await createFamily(server);
  const next = await createFamily(server);
  const { wristbandCode } = previous.children[0];

  await runTransaction(server.database, (transaction) =>
    moveWristband(transaction, { memberId: next.children[0].id, wristbandCode }),
  );

  expect((await getMember(previous.owner, previous.children[0].id)).wristbandCode).toBeNull();
  expect((await getMember(next.owner, next.children[0].id)).wristbandCode).toBe(wristbandCode);
});

it('releases a code at the exit and keeps the balance', async () => {
  const { owner, children } = await createFamily(server, { childBalances: [50] });
  const gate = await createVenueClient(server, ['gate']);

  await gate.delete(`/venue/wristbands/${children[0].wristbandCode.toLowerCase()}`);

  expect(await getMember(owner, children[0].id)).toMatchObject({
    wristbandCode: null,
    wristbandReleasedAt: '2027-06-07T06:00:00.000Z',
  });
  expect(await getBalances(owner, children)).toEqual([50]);
});

it('accepts the release of a code that is not linked', async () => {
  const gate = await createVenueClient(server, ['gate']);

  expect((await gate.delete('/venue/wristbands/UNKNOWN')).status).toBe(204);
});
