import { expect, it } from 'vitest';
import { authenticateUser } from '../../src/modules/auth/authenticateUser.js';
import { exportFamilyData } from '../../src/modules/family/exportData.js';
import { exportWalletsData } from '../../src/modules/wallets/exportData.js';
import { createFamily, getMember } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult } from '../support/users.js';

const server = setUpTestServer();

/** The hidden child has sent Mino to the visible one, and another adult sees both. */
async function createRestrictedAdult() {
  const { owner, children, familyId } = await createFamily(server, { childBalances: [50, 50] });
  const [visibleChild, hiddenChild] = children;
  await owner.post('/transfers', { sourceMemberId: hiddenChild.id, targetMemberId: visibleChild.id, amount: 20 });
  await createAdult(server, familyId, { canViewChildIds: [visibleChild.id, hiddenChild.id] });
  const adult = await createAdult(server, familyId, { canViewChildIds: [visibleChild.id] });
  return { owner, adult, visibleChild, hiddenChild };
}

function expectOnlyVisibleChild(value, { visibleChild, hiddenChild }) {
  expect(JSON.stringify(value)).toContain(visibleChild.id);
  expect(JSON.stringify(value)).not.toMatch(
    new RegExp(`${hiddenChild.id}|${hiddenChild.name}|${hiddenChild.wristbandCode}`),
  );
}

it.each(['/members', '/wallets', '/members/:id/transactions', '/members/:id/transactions?type=transfer'])(
  'omits a hidden child from %s',
  async (path) => {
    const family = await createRestrictedAdult();

    const response = await family.adult.get(path.replace(':id', family.visibleChild.id));

    expectOnlyVisibleChild(response.body, family);
  },
);

it.each([
  ['get', '/members/:id/transactions'],
  ['get', '/members/:id/visits'],
  ['delete', '/members/:id'],
])('answers 404 to %s %s for a hidden child', async (method, path) => {
  const { adult, hiddenChild } = await createRestrictedAdult();

  expect((await adult.send(method, path.replace(':id', hiddenChild.id))).status).toBe(404);
});

it('answers 404 to a transfer from or to a hidden child', async () => {
  const { adult, visibleChild, hiddenChild } = await createRestrictedAdult();

  const responses = await Promise.all([
    adult.post('/transfers', { sourceMemberId: hiddenChild.id, targetMemberId: visibleChild.id, amount: 1 }),
    adult.post('/transfers', { sourceMemberId: visibleChild.id, targetMemberId: hiddenChild.id, amount: 1 }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});

it('omits a hidden child from the export', async () => {
  const family = await createRestrictedAdult();
  const caller = await authenticateUser(server.dependencies, family.adult.token);

  expectOnlyVisibleChild(await exportFamilyData(server.database, caller, server.clock.now()), family);
  expectOnlyVisibleChild(await exportWalletsData(server.database, caller), family);
});

it("omits other adults from a parent's export", async () => {
  const { owner } = await createRestrictedAdult();
  const caller = await authenticateUser(server.dependencies, owner.token);

  const { members } = await exportFamilyData(server.database, caller, server.clock.now());

  expect(members.map(({ role }) => role)).toEqual(['owner', 'child', 'child']);
});

it('hides a new child from an adult', async () => {
  const { owner, adult } = await createRestrictedAdult();

  const { body: child } = await owner.post('/members', { name: 'Ece', birthDate: '2022-02-02' });

  expect(await getMember(adult, child.id)).toBeUndefined();
});

it('shows a child once a parent allows it', async () => {
  const { owner, adult, hiddenChild } = await createRestrictedAdult();

  await owner.patch(`/members/${adult.memberId}`, { canViewChildIds: [hiddenChild.id] });

  expect((await adult.get('/wallets')).body.items).toMatchObject([{ memberId: hiddenChild.id, balance: 30 }]);
});
