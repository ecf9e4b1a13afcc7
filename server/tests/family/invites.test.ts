import { describe, expect, it } from 'vitest';
import { purgeExpiredInvitesJob } from '../../src/modules/family/invites.js';
import { createFamily } from '../support/families.js';
import { setUpTestServer } from '../support/testServer.js';
import { createAdult, createOwner, createUser } from '../support/users.js';

const server = setUpTestServer();

const ADULT_INVITE = { role: 'adult', spendLimitDaily: 200.5, canViewChildIds: [] };

async function createInvitation(overrides = {}) {
  const owner = await createOwner(server);
  const { body: invite } = await owner.post('/invites', { ...ADULT_INVITE, ...overrides });
  return { owner, invite, guest: await createUser(server) };
}

function acceptInvite(user, { code }, headers?) {
  return user.post('/invites/accept', { code }, headers);
}

describe('creating an invite', () => {
  it('issues 8 unambiguous characters that last 72 hours', async () => {
    const { invite } = await createInvitation();

    expect(invite.code).toMatch(/^[2-9A-HJKMNP-Z]{8}$/);
    expect(invite.expiresAt).toBe('2027-06-10T06:00:00.000Z');
  });

  it('creates the family of a user who has none', async () => {
    const user = await createUser(server);

    await user.post('/invites', ADULT_INVITE);

    expect((await user.get('/members')).body.items).toMatchObject([{ isAccountOwner: true }]);
  });

  it('requires an explicit limit for an adult', async () => {
    const owner = await createOwner(server);

    const response = await owner.post('/invites', { role: 'adult', canViewChildIds: [] });

    expect(response.body.details.fields).toMatchObject([{ path: 'spendLimitDaily' }]);
  });

  it("answers 404 for another family's child", async () => {
    const owner = await createOwner(server);
    const { children } = await createFamily(server);

    const response = await owner.post('/invites', { ...ADULT_INVITE, canViewChildIds: [children[0].id] });

    expect(response.status).toBe(404);
  });

  it('returns the same code for a repeated Idempotency-Key', async () => {
    const owner = await createOwner(server);
    const headers = { 'Idempotency-Key': 'invite-ayse' };

    const first = await owner.post('/invites', ADULT_INVITE, headers);
    const second = await owner.post('/invites', ADULT_INVITE, headers);

    expect(second.body).toEqual(first.body);
  });

  it('counts open invites toward the limit of 10 adults', async () => {
    const owner = await createOwner(server);
    for (let index = 0; index < 9; index++) await owner.post('/invites', ADULT_INVITE);

    expect((await owner.post('/invites', ADULT_INVITE)).body.code).toBe('adult_limit_reached');
  });

  it('refuses the 21st invite of a day', async () => {
    const owner = await createOwner(server);
    for (let index = 0; index < 20; index++) {
      const { body: invite } = await owner.post('/invites', ADULT_INVITE);
      await owner.delete(`/invites/${invite.id}`);
    }

    expect((await owner.post('/invites', ADULT_INVITE)).body.code).toBe('rate_limited');
  });
});

describe('open invites', () => {
  it('are listed until they expire', async () => {
    const { owner, invite } = await createInvitation();
    expect((await owner.get('/invites')).body.items).toEqual([invite]);

    server.clock.advance({ hours: 72 });

    expect((await owner.get('/invites')).body.items).toEqual([]);
  });

  it('are hidden from an adult', async () => {
    const { owner } = await createInvitation();
    const adult = await createAdult(server, owner.familyId);

    expect((await adult.get('/invites')).status).toBe(403);
  });

  it('cannot be revoked by another family', async () => {
    const { invite } = await createInvitation();
    const otherOwner = await createOwner(server);

    expect((await otherOwner.delete(`/invites/${invite.id}`)).status).toBe(404);
  });
});

describe('accepting an invite', () => {
  it('grants the role, the limit and the visible children', async () => {
    const { owner, children, familyId } = await createFamily(server, { childBalances: [0, 0] });
    const canViewChildIds = [children[1].id];
    const { body: invite } = await owner.post('/invites', { ...ADULT_INVITE, canViewChildIds });

    const response = await acceptInvite(await createUser(server), invite);

    expect(response.body).toMatchObject({ familyId, role: 'adult', spendLimitDaily: 200.5, canViewChildIds });
  });

  it('gives a second parent no limit', async () => {
    const { invite, guest } = await createInvitation({ role: 'owner' });

    const response = await acceptInvite(guest, invite);

    expect(response.body).toMatchObject({ role: 'owner', spendLimitDaily: null, isAccountOwner: false });
  });

  it('ignores case, spaces and hyphens', async () => {
    const { invite, guest } = await createInvitation();
    const code = ` ${invite.code.slice(0, 4)} - ${invite.code.slice(4)} `.toLowerCase();

    expect((await acceptInvite(guest, { code })).status).toBe(200);
  });

  it('admits one of two concurrent users', async () => {
    const { invite, guest } = await createInvitation();
    const otherGuest = await createUser(server);

    const responses = await Promise.all([acceptInvite(guest, invite), acceptInvite(otherGuest, invite)]);

    expect(responses.map(({ body }) => body.code).toSorted()).toEqual(['invite_not_found', undefined]);
  });

  it('returns the member again for a repeated Idempotency-Key', async () => {
    const { invite, guest } = await createInvitation();
    const headers = { 'Idempotency-Key': 'join' };

    const first = await acceptInvite(guest, invite, headers);
    const second = await acceptInvite(guest, invite, headers);

    expect(second.body).toEqual(first.body);
  });

  it('refuses a revoked code', async () => {
    const { owner, invite, guest } = await createInvitation();

    await owner.delete(`/invites/${invite.id}`);

    expect((await acceptInvite(guest, invite)).body.code).toBe('invite_not_found');
  });

  it('refuses a code after 72 hours', async () => {
    const { invite, guest } = await createInvitation();

    server.clock.advance({ hours: 72 });

    expect((await acceptInvite(guest, invite)).body.code).toBe('invite_expired');
  });

  it('forgets a code two weeks after its expiry', async () => {
    const { invite, guest } = await createInvitation();

    server.clock.advance({ days: 18 });
    await purgeExpiredInvitesJob.run(server.dependencies);

    expect((await acceptInvite(guest, invite)).body.code).toBe('invite_not_found');
  });

  it("refuses the family's own member", async () => {
    const { owner, invite } = await createInvitation();

    expect((await acceptInvite(owner, invite)).body.code).toBe('already_family_member');
  });

  it('refuses a user whose family has other members, and keeps the code usable', async () => {
    const { invite, guest } = await createInvitation();
    const { owner: otherOwner } = await createFamily(server);

    expect((await acceptInvite(otherOwner, invite)).body.code).toBe('family_has_other_members');
    expect((await acceptInvite(guest, invite)).status).toBe(200);
  });

  it("replaces the user's empty family and its invites", async () => {
    const { owner, invite, guest } = await createInvitation();
    const other = await createInvitation();

    expect((await acceptInvite(other.owner, invite)).body.familyId).toBe(owner.familyId);
    expect((await acceptInvite(guest, other.invite)).body.code).toBe('invite_not_found');
  });

  it("joins one family when two owners accept each other's invites at once", async () => {
    const first = await createInvitation();
    const second = await createInvitation();

    const responses = await Promise.all([
      acceptInvite(first.owner, second.invite),
      acceptInvite(second.owner, first.invite),
    ]);

    expect(responses.map(({ status }) => status).toSorted()).toEqual([200, 404]);
  });

  it('refuses the 11th attempt of an hour, even with a valid code', async () => {
    const { invite, guest } = await createInvitation();
    for (let index = 0; index < 10; index++) await acceptInvite(guest, { code: '00000000' });

    expect((await acceptInvite(guest, invite)).body.code).toBe('rate_limited');
  });
});
