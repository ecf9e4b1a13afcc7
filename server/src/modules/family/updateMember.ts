import { eq } from 'drizzle-orm';
import { ApiError, createValidationError } from '../../common/ApiError.js';
import { runTransaction, type Transaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import type { Membership } from './access.js';
import { assertChildBirthDate } from './birthDate.js';
import { WRISTBAND_LINK_LIMIT } from './limits.js';
import { lockFamilyAsParent } from './lockFamily.js';
import { resolvePermissions } from './permissions.js';
import { publishChildUpdate } from './publishChildUpdate.js';
import { getMember } from './readMembers.js';
import { CHILD_FIELD_NAMES, PERMISSION_FIELD_NAMES, type Member, type UpdateMemberRequest } from './schemas.js';
import { invites, members } from './tables.js';
import { reserveWristbandCode } from './wristbands.js';

function assertFieldsMatchRole(member: Member, request: UpdateMemberRequest): void {
  const allowedNames = member.role === 'child' ? CHILD_FIELD_NAMES : PERMISSION_FIELD_NAMES;
  const fields = Object.keys(request)
    .filter((name) => !allowedNames.includes(name))
    .map((path) => ({ path, message: `Not a field of a member with role=${member.role}` }));
  if (fields.length > 0) throw createValidationError(fields);
}

function getNewWristbandCode(member: Member, { wristbandCode }: UpdateMemberRequest): string | null {
  return wristbandCode && wristbandCode !== member.wristbandCode ? wristbandCode : null;
}

async function updateChild(
  transaction: Transaction,
  child: Member,
  request: UpdateMemberRequest,
  now: Date,
): Promise<void> {
  const { name = child.name, birthDate, avatarId } = request;
  if (birthDate && birthDate !== child.birthDate) assertChildBirthDate(birthDate, now);

  const newWristbandCode = getNewWristbandCode(child, request);
  if (newWristbandCode) await reserveWristbandCode(transaction, newWristbandCode);

  // An unchanged code is not written: the gate may be moving it to another child.
  const wristbandCode = request.wristbandCode === child.wristbandCode ? undefined : request.wristbandCode;
  await transaction.update(members).set({ name, birthDate, avatarId, wristbandCode }).where(eq(members.id, child.id));
  await publishChildUpdate(transaction, child, ['members', 'wallets', 'tickets', 'plan']);
}

async function updateAdult(
  transaction: Transaction,
  parent: Membership,
  adult: Member,
  request: UpdateMemberRequest,
): Promise<void> {
  // A parent's null limit is not carried over: making them an adult needs an explicit limit.
  const currentPermissions =
    adult.role === 'adult'
      ? { role: adult.role, spendLimitDaily: adult.spendLimitDaily, canViewChildIds: adult.canViewChildIds }
      : { role: 'owner' as const };
  const permissions = await resolvePermissions(transaction, parent, { ...currentPermissions, ...request });

  await transaction.update(members).set(permissions).where(eq(members.id, adult.id));
  if (permissions.role === 'adult') await transaction.delete(invites).where(eq(invites.creatorMemberId, adult.id));

  const audience = { type: 'parents', familyId: adult.familyId, memberId: adult.id } as const;
  await publishUpdate(transaction, audience, ['members', 'purchases']);
}

export async function updateMember(
  { database, clock, rateLimiter }: Dependencies,
  caller: UserCaller,
  memberId: string,
  request: UpdateMemberRequest,
): Promise<Member> {
  const now = clock.now();
  if (request.wristbandCode) {
    const member = await getMember(database, caller.membership, memberId, now);
    if (getNewWristbandCode(member, request)) await rateLimiter.consume(WRISTBAND_LINK_LIMIT, caller.userId);
  }

  return runTransaction(database, async (transaction) => {
    const parent = await lockFamilyAsParent(transaction, caller.membership);
    const member = await getMember(transaction, parent, memberId, now);
    if (member.isAccountOwner) throw new ApiError('account_owner_protected');
    assertFieldsMatchRole(member, request);

    if (member.role === 'child') await updateChild(transaction, member, request, now);
    else await updateAdult(transaction, parent, member, request);
    return getMember(transaction, parent, memberId, now);
  });
}
