import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { and, eq, gt, lt, ne } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { convertToLira } from '../../common/money.js';
import { generateTypedCode } from '../../common/secrets.js';
import { runTransaction, type Database, type Transaction } from '../../db/database.js';
import type { DatabaseDependencies, Dependencies } from '../../dependencies.js';
import { EVERY_HOUR, type Job } from '../../jobs/defineJob.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import type { Membership } from './access.js';
import { ensureFamily } from './ensureFamily.js';
import { INVITE_CREATION_LIMIT, MAX_ADULT_COUNT } from './limits.js';
import { lockFamilyAsParent } from './lockFamily.js';
import { resolvePermissions } from './permissions.js';
import type { CreateInviteRequest, Invite } from './schemas.js';
import { invites, members } from './tables.js';

const INVITE_CODE_LENGTH = 8;
const INVITE_LIFETIME_HOURS = 72;

/** While the row exists, its code is refused as expired instead of unknown. */
const EXPIRED_INVITE_RETENTION_HOURS = 14 * 24;

type InviteRow = typeof invites.$inferSelect;

export function serializeInvite(row: InviteRow): Invite {
  const { id, code, name, role, spendLimitDailyKurus, canViewChildIds, expiresAt } = row;
  const spendLimitDaily = spendLimitDailyKurus === null ? null : convertToLira(spendLimitDailyKurus);
  return { id, code, name, role, spendLimitDaily, canViewChildIds, expiresAt: expiresAt.toISOString() };
}

async function insertWithUniqueCode(transaction: Transaction, values: Omit<InviteRow, 'code'>): Promise<InviteRow> {
  const [row] = await transaction
    .insert(invites)
    .values({ ...values, code: generateTypedCode(INVITE_CODE_LENGTH) })
    .onConflictDoNothing({ target: invites.code })
    .returning();
  return row ?? insertWithUniqueCode(transaction, values);
}

export async function listOpenInvites(database: Database, parent: Membership | null, now: Date): Promise<Invite[]> {
  if (!parent) return [];

  const rows = await database
    .select()
    .from(invites)
    .where(and(eq(invites.familyId, parent.familyId), gt(invites.expiresAt, now)))
    .orderBy(invites.createdAt, invites.id);
  return rows.map(serializeInvite);
}

export async function createInvite(
  { database, clock, rateLimiter }: Dependencies,
  caller: UserCaller,
  request: CreateInviteRequest,
  idempotency: IdempotentRequest | null,
): Promise<Invite> {
  await rateLimiter.consume(INVITE_CREATION_LIMIT, caller.userId);
  const now = clock.now();

  return runTransaction(database, async (transaction) => {
    const id = randomUUID();
    const replayedId = await claimIdempotencyKey(transaction, idempotency, id);
    const parent = await lockFamilyAsParent(transaction, await ensureFamily(transaction, caller, now));
    const { familyId } = parent;
    const openInvites = await listOpenInvites(transaction, parent, now);

    if (replayedId) {
      const replayedInvite = openInvites.find((invite) => invite.id === replayedId);
      if (!replayedInvite) throw new ApiError('invite_not_found');
      return replayedInvite;
    }

    const adultCount = await transaction.$count(
      members,
      and(eq(members.familyId, familyId), ne(members.role, 'child')),
    );
    if (adultCount + openInvites.length >= MAX_ADULT_COUNT) {
      throw new ApiError('adult_limit_reached', { maxCount: MAX_ADULT_COUNT });
    }

    const row = await insertWithUniqueCode(transaction, {
      id,
      familyId,
      creatorMemberId: parent.memberId,
      name: request.name ?? null,
      ...(await resolvePermissions(transaction, parent, request)),
      createdAt: now,
      expiresAt: addHours(now, INVITE_LIFETIME_HOURS),
    });
    await publishUpdate(transaction, { type: 'parents', familyId }, ['members']);
    return serializeInvite(row);
  });
}

export async function revokeInvite(
  { database }: DatabaseDependencies,
  caller: UserCaller,
  inviteId: string,
): Promise<void> {
  await runTransaction(database, async (transaction) => {
    const { familyId } = await lockFamilyAsParent(transaction, caller.membership);
    const { rowCount } = await transaction
      .delete(invites)
      .where(and(eq(invites.id, inviteId), eq(invites.familyId, familyId)));
    if (rowCount === 0) throw new ApiError('not_found', { inviteId });
    await publishUpdate(transaction, { type: 'parents', familyId }, ['members']);
  });
}

export const purgeExpiredInvitesJob: Job = {
  name: 'purge_expired_invites',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    await database.delete(invites).where(lt(invites.expiresAt, subHours(clock.now(), EXPIRED_INVITE_RETENTION_HOURS)));
  },
};
