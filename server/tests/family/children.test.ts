import { describe, expect, it } from 'vitest';
import { createChild, createFamily, getBalances } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createUser } from '../support/users.js';

const server = setUpTestServer();

const DEFNE = { name: 'Defne', birthDate: '2019-05-14' };

describe('adding a child', () => {
  it('starts a new user without members or wallets', async () => {
    const user = await createUser(server);

    expect((await user.get('/members')).body).toEqual({ items: [] });
    expect((await user.get('/wallets')).body).toEqual({ items: [] });
  });

  it('creates the family with the first child', async () => {
    const user = await createUser(server, { displayName: 'Elif' });

    await user.post('/members', DEFNE);

    expect((await user.get('/members')).body.items).toMatchObject([
      { name: 'Elif', role: 'owner', isAccountOwner: true, isCurrentUser: true },
      { name: 'Defne', role: 'child', birthDate: '2019-05-14', wristbandCode: null },
    ]);
  });

  it('creates one family for two concurrent first children', async () => {
    const user = await createUser(server);

    const [first, second] = await Promise.all([user.post('/members', DEFNE), user.post('/members', DEFNE)]);

    expect([first.status, second.status]).toEqual([201, 201]);
    expect(first.body.familyId).toBe(second.body.familyId);
  });

  it('opens a wallet with a balance of 0', async () => {
    const user = await createUser(server);

    const { body: child } = await user.post('/members', DEFNE);

    expect(await getBalances(user, [child])).toEqual([0]);
  });

  it('adds one child for a repeated Idempotency-Key', async () => {
    const user = await createUser(server);
    const headers = { 'Idempotency-Key': 'add-defne' };

    await user.post('/members', DEFNE, headers);
    await user.post('/members', DEFNE, headers);

    expect((await user.get('/wallets')).body.items).toHaveLength(1);
  });

  it.each(['2027-06-08', '2009-06-07', '2019-02-29'])('refuses the birth date %s', async (birthDate) => {
    const user = await createUser(server);

    const response = await user.post('/members', { ...DEFNE, birthDate });

    expect(response.body).toMatchObject({ code: 'validation_failed', details: { fields: [{ path: 'birthDate' }] } });
  });

  it('accepts a birth date that is today at the venue and still in the future in UTC', async () => {
    server.clock.set('2027-06-07T21:30:00Z');
    const user = await createUser(server);

    expect((await user.post('/members', { ...DEFNE, birthDate: '2027-06-08' })).status).toBe(201);
  });

  it('admits one of two concurrent children to a family of 11', async () => {
    const { owner } = await createFamily(server, { childBalances: Array(11).fill(0) });

    const responses = await Promise.all([owner.post('/members', DEFNE), owner.post('/members', DEFNE)]);

    expect(responses.map(({ body }) => body.code).toSorted()).toEqual(['child_limit_reached', undefined]);
  });

  it('is forbidden to an adult', async () => {
    const { familyId } = await createFamily(server);
    const adult = await createAdult(server, familyId);

    expect((await adult.post('/members', DEFNE)).status).toBe(403);
  });
});

describe('editing a child', () => {
  it('changes only the given fields', async () => {
    const { owner, children } = await createFamily(server);

    const response = await owner.patch(`/members/${children[0].id}`, { name: ' Defne  Su ', avatarId: 'child-4' });

    expect(response.body).toMatchObject({
      name: 'Defne Su',
      avatarId: 'child-4',
      birthDate: '2019-05-14',
      wristbandCode: children[0].wristbandCode,
    });
  });

  it('accepts an empty change', async () => {
    const { owner, children } = await createFamily(server);

    expect((await owner.patch(`/members/${children[0].id}`, {})).body.name).toBe('Child 1');
  });

  it('keeps a child editable after they turn 18', async () => {
    const { owner, familyId } = await createFamily(server);
    const child = await createChild(server, familyId, { birthDate: '2009-01-01' });

    const response = await owner.patch(`/members/${child.id}`, { name: 'Ece', birthDate: '2009-01-01' });

    expect(response.status).toBe(200);
  });

  it("refuses an adult's field", async () => {
    const { owner, children } = await createFamily(server);

    const response = await owner.patch(`/members/${children[0].id}`, { role: 'owner' });

    expect(response.body.details.fields).toMatchObject([{ path: 'role' }]);
  });

  it("answers 404 for another family's child", async () => {
    const { owner } = await createFamily(server);
    const { children } = await createFamily(server);

    expect((await owner.patch(`/members/${children[0].id}`, { name: 'Ece' })).status).toBe(404);
  });
});

describe('removing a child', () => {
  it('moves the whole balance to the chosen sibling', async () => {
    const { owner, children } = await createFamily(server, { childBalances: [50, 10] });

    await owner.delete(`/members/${children[0].id}?balanceTargetMemberId=${children[1].id}`);

    expect(await getBalances(owner, children)).toEqual([undefined, 60]);
  });

  it('removes a child with an empty wallet when a sibling is chosen', async () => {
    const { owner, children } = await createFamily(server, { childBalances: [0, 10] });

    await owner.delete(`/members/${children[0].id}?balanceTargetMemberId=${children[1].id}`);

    expect(await getBalances(owner, children)).toEqual([undefined, 10]);
  });

  it('keeps the child when the chosen sibling is in another family', async () => {
    const { owner, children } = await createFamily(server, { childBalances: [50] });
    const otherFamily = await createFamily(server);

    const response = await owner.delete(
      `/members/${children[0].id}?balanceTargetMemberId=${otherFamily.children[0].id}`,
    );

    expect(response.status).toBe(404);
    expect(await getBalances(owner, children)).toEqual([50]);
  });

  it("keeps a sibling's transfer without its counterpart", async () => {
    const { owner, children } = await createFamily(server, { childBalances: [50, 0] });
    await owner.post('/transfers', { sourceMemberId: children[0].id, targetMemberId: children[1].id, amount: 20 });

    await owner.delete(`/members/${children[0].id}`);

    expect(await getBalances(owner, children)).toEqual([undefined, 20]);
    expect((await owner.get(`/members/${children[1].id}/transactions`)).body.items).toMatchObject([
      { type: 'transfer_in', amount: 20, counterpartMemberId: null, counterpart: null },
    ]);
  });

  it('drops the child from the permissions of adults and invites', async () => {
    const { owner, children, familyId } = await createFamily(server);
    const canViewChildIds = [children[0].id];
    await createAdult(server, familyId, { canViewChildIds });
    await owner.post('/invites', { role: 'adult', spendLimitDaily: 0, canViewChildIds });

    await owner.delete(`/members/${children[0].id}`);

    expect((await owner.get('/members')).body.items).toMatchObject([{ role: 'owner' }, { canViewChildIds: [] }]);
    expect((await owner.get('/invites')).body.items).toMatchObject([{ canViewChildIds: [] }]);
  });

  it('is forbidden to an adult who sees the child', async () => {
    const { children, familyId } = await createFamily(server);
    const adult = await createAdult(server, familyId, { canViewChildIds: [children[0].id] });

    expect((await adult.delete(`/members/${children[0].id}`)).status).toBe(403);
  });
});
