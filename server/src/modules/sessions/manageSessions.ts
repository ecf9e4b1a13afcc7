import { randomUUID } from 'node:crypto';
import { isEqual } from 'date-fns/isEqual';
import { and, eq, isNull } from 'drizzle-orm';
import { ApiError, createValidationError } from '../../common/ApiError.js';
import { claimIdempotencyKey, type IdempotentRequest } from '../../common/idempotency.js';
import { getVenueInterval } from '../../common/venueTime.js';
import { getFirstRow, runTransaction } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { serializeSession } from './readSessions.js';
import { rescheduleNoticeJob } from './rescheduleNoticeJob.js';
import type { Session, SessionRequest } from './schemas.js';
import { sessions } from './tables.js';

function getSessionInterval({ date, startTime, endTime }: SessionRequest): { startsAt: Date; endsAt: Date } {
  if (startTime === endTime) {
    throw createValidationError([{ path: 'endTime', message: `Expected a time other than startTime=${startTime}` }]);
  }
  return getVenueInterval(date, startTime, endTime);
}

export async function createSession(
  { database, clock }: DatabaseDependencies,
  request: SessionRequest,
  idempotency: IdempotentRequest | null,
): Promise<Session> {
  const interval = getSessionInterval(request);
  const id = randomUUID();

  const rows = await runTransaction(database, async (transaction) => {
    const replayedId = await claimIdempotencyKey(transaction, idempotency, id);
    if (replayedId) return transaction.select().from(sessions).where(eq(sessions.id, replayedId));

    return transaction
      .insert(sessions)
      .values({ id, ...request, ...interval })
      .returning();
  });
  return serializeSession(getFirstRow(rows), clock.now());
}

export function updateSession(
  { database, clock }: DatabaseDependencies,
  sessionId: string,
  changes: Partial<SessionRequest>,
): Promise<Session> {
  return runTransaction(database, async (transaction) => {
    const [session] = await transaction
      .select()
      .from(sessions)
      .where(and(eq(sessions.id, sessionId), isNull(sessions.cancelledAt)))
      .for('no key update');
    if (!session) throw new ApiError('not_found');

    const { capacity = session.capacity } = changes;
    if (capacity < session.takenSeatCount) {
      throw new ApiError('capacity_below_sold', { capacity, sold: session.takenSeatCount });
    }

    const values = { ...changes, ...getSessionInterval({ ...session, ...changes }) };
    await transaction.update(sessions).set(values).where(eq(sessions.id, sessionId));

    const isRescheduled = !isEqual(values.startsAt, session.startsAt) || !isEqual(values.endsAt, session.endsAt);
    if (isRescheduled && session.takenSeatCount > 0) {
      await publishUpdate(transaction, { type: 'everyone' }, ['tickets', 'orders']);
      await rescheduleNoticeJob.enqueue(transaction, { sessionId, changeId: randomUUID() });
    }
    return serializeSession({ ...session, ...values }, clock.now());
  });
}
