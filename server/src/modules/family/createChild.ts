import { randomUUID } from 'node:crypto';
import { ApiError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { assertChildBirthDate } from './birthDate.js';
import { ensureFamily } from './ensureFamily.js';
import { MAX_CHILD_COUNT, WRISTBAND_LINK_LIMIT } from './limits.js';
import { lockFamilyAsParent } from './lockFamily.js';
import { publishChildUpdate } from './publishChildUpdate.js';
import { getMember, listVisibleChildren } from './readMembers.js';
import type { CreateChildRequest, Member } from './schemas.js';
import { CHILD_AVATAR_IDS, members } from './tables.js';
import { reserveWristbandCode } from './wristbands.js';

export async function createChild(
  { database, clock, rateLimiter }: Dependencies,
  caller: UserCaller,
  request: CreateChildRequest,
  idempotency: IdempotentRequest | null,
): Promise<Member> {
  const now = clock.now();
  assertChildBirthDate(request.birthDate, now);
  if (request.wristbandCode) await rateLimiter.consume(WRISTBAND_LINK_LIMIT, caller.userId);

  return runTransaction(database, async (transaction) => {
    const id = randomUUID();
    const replayedId = await claimIdempotencyKey(transaction, idempotency, id);
    const parent = await lockFamilyAsParent(transaction, await ensureFamily(transaction, caller, now));
    if (replayedId) return getMember(transaction, parent, replayedId, now);

    const childCount = (await listVisibleChildren(transaction, { membership: parent })).length;
    if (childCount >= MAX_CHILD_COUNT) throw new ApiError('child_limit_reached', { maxCount: MAX_CHILD_COUNT });
    if (request.wristbandCode) await reserveWristbandCode(transaction, request.wristbandCode);

    const child = { id, familyId: parent.familyId };
    const avatarId = request.avatarId ?? CHILD_AVATAR_IDS[childCount % CHILD_AVATAR_IDS.length];
    await transaction.insert(members).values({ ...request, ...child, role: 'child', avatarId, createdAt: now });
    await publishChildUpdate(transaction, child, ['members', 'wallets']);
    return getMember(transaction, parent, id, now);
  });
}
