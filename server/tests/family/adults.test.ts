import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { purchases } from '../../src/modules/purchases/tables.js';
import { createFamily, getMember } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult } from '../support/users.js';

const server = setUpTestServer();

async function createFamilyWithAdult(values = {}) {
  const family = await createFamily(server);
  return { ...family, adult: await createAdult(server, family.familyId, { spendLimitDailyKurus: 20_000, ...values }) };
}

describe('spending today', () => {
  async function insertPurchase(memberId: string, amountKurus: number) {
    await server.database.insert(purchases).values({
      id: randomUUID(),
      memberId,
      amountKurus,
      merchantPoint: 'Café',
      items: [],
      status: 'captured',
      venueDate: '2027-06-07',
      createdAt: server.clock.now(),
    });
  }

  it('is shown to a parent and to the adult', async () => {
    const { owner, adult } = await createFamilyWithAdult();

    await insertPurchase(adult.memberId, 18_050);

    const expectedSpending = { spentTodayTRY: 180.5, spendLimitDaily: 200 };
    expect(await getMember(owner, adult.memberId)).toMatchObject(expectedSpending);
    expect(await getMember(adult, adult.memberId)).toMatchObject(expectedSpending);
  });

  it('is hidden from another adult, as is the limit', async () => {
    const { adult, familyId } = await createFamilyWithAdult();
    const otherAdult = await createAdult(server, familyId);

    await insertPurchase(adult.memberId, 18_050);

    expect(await getMember(otherAdult, adult.memberId)).toMatchObject({ spentTodayTRY: null, spendLimitDaily: null });
  });
});

describe('editing an adult', () => {
  it('changes the visible children and keeps the limit', async () => {
    const { owner, adult, children } = await createFamilyWithAdult();
    const canViewChildIds = [children[0].id];

    const response = await owner.patch(`/members/${adult.memberId}`, { canViewChildIds });

    expect(response.body).toMatchObject({ canViewChildIds, spendLimitDaily: 200 });
  });

  it.each([0, 1250.5, null])('sets the limit to %s', async (spendLimitDaily) => {
    const { owner, adult } = await createFamilyWithAdult();

    const response = await owner.patch(`/members/${adult.memberId}`, { spendLimitDaily });

    expect(response.body.spendLimitDaily).toBe(spendLimitDaily);
  });

  it('lifts the limit of an adult who becomes a parent', async () => {
    const { owner, adult } = await createFamilyWithAdult();

    const response = await owner.patch(`/members/${adult.memberId}`, { role: 'owner' });

    expect(response.body).toMatchObject({ role: 'owner', spendLimitDaily: null });
  });

  it('requires a limit for a parent who becomes an adult', async () => {
    const { owner, adult: parent } = await createFamilyWithAdult({ role: 'owner', spendLimitDailyKurus: null });

    const response = await owner.patch(`/members/${parent.memberId}`, { role: 'adult' });

    expect(response.body.details.fields).toMatchObject([{ path: 'spendLimitDaily' }]);
  });

  it('revokes the invites of a parent who becomes an adult', async () => {
    const { owner, adult: parent } = await createFamilyWithAdult({ role: 'owner' });
    await parent.post('/invites', { role: 'owner' });

    await owner.patch(`/members/${parent.memberId}`, { role: 'adult', spendLimitDaily: 0 });

    expect((await owner.get('/invites')).body.items).toEqual([]);
  });

  it('forbids an adult to raise their own limit', async () => {
    const { adult } = await createFamilyWithAdult();

    expect((await adult.patch(`/members/${adult.memberId}`, { spendLimitDaily: null })).status).toBe(403);
  });

  it('protects the account owner from a second parent', async () => {
    const { owner, adult: parent } = await createFamilyWithAdult({ role: 'owner' });

    const response = await parent.patch(`/members/${owner.memberId}`, { role: 'adult', spendLimitDaily: 0 });

    expect(response.body.code).toBe('account_owner_protected');
  });
});

describe('leaving and removal', () => {
  it('leaves an adult with an empty account', async () => {
    const { adult } = await createFamilyWithAdult();

    await adult.delete(`/members/${adult.memberId}`);

    expect((await adult.get('/members')).body.items).toEqual([]);
  });

  it('revokes the invites of a removed parent', async () => {
    const { owner, adult: parent } = await createFamilyWithAdult({ role: 'owner' });
    await parent.post('/invites', { role: 'owner' });

    await owner.delete(`/members/${parent.memberId}`);

    expect((await owner.get('/invites')).body.items).toEqual([]);
  });

  it('tells the remaining members and the removed adult', async () => {
    const { owner, adult, familyId } = await createFamilyWithAdult();
    const remainingAdult = await createAdult(server, familyId);

    await owner.delete(`/members/${adult.memberId}`);

    expect((await remainingAdult.get('/notifications')).body.items).toMatchObject([
      { title: 'A member was removed from your family' },
    ]);
    expect((await adult.get('/notifications')).body.items).toMatchObject([
      { title: 'Your family membership has ended' },
    ]);
  });

  it('forbids an adult to remove another adult', async () => {
    const { adult, familyId } = await createFamilyWithAdult();
    const otherAdult = await createAdult(server, familyId);

    expect((await adult.delete(`/members/${otherAdult.memberId}`)).status).toBe(403);
  });

  it('never removes the account owner', async () => {
    const { owner, adult: parent } = await createFamilyWithAdult({ role: 'owner' });

    expect((await parent.delete(`/members/${owner.memberId}`)).body.code).toBe('account_owner_protected');
    expect((await owner.delete(`/members/${owner.memberId}`)).body.code).toBe('account_owner_protected');
  });

  it('removes one of two parents who remove each other at once', async () => {
    const { adult: first, familyId } = await createFamilyWithAdult({ role: 'owner' });
    const second = await createAdult(server, familyId, { role: 'owner' });

    const responses = await Promise.all([
      first.delete(`/members/${second.memberId}`),
      second.delete(`/members/${first.memberId}`),
    ]);

    expect(responses.filter(({ ok }) => ok)).toHaveLength(1);
  });
});
