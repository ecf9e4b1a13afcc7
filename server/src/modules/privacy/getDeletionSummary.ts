import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { users } from '../auth/tables.js';
import { families, members } from '../family/tables.js';
import { orders } from '../orders/tables.js';
import { paymentMethods } from '../payments/tables.js';
import { sessions } from '../sessions/tables.js';
import { tickets } from '../tickets/tables.js';
import type { DeletionSummary } from './schemas.js';

type Family = Pick<typeof families.$inferSelect, 'id' | 'ownerUserId'>;

async function listOtherMembers(
  database: Database,
  family: Family,
): Promise<Pick<DeletionSummary, 'children' | 'otherAdults'>> {
  const rows = await database
    .select({
      userId: members.userId,
      person: {
        name: sql<string>`coalesce(${members.name}, ${users.displayName})`,
        avatarId: sql<string>`coalesce(${members.avatarId}, ${users.avatarId})`,
      },
    })
    .from(members)
    .leftJoin(users, eq(users.id, members.userId))
    .where(eq(members.familyId, family.id))
    .orderBy(members.createdAt);
  return {
    children: rows.filter(({ userId }) => userId === null).map((row) => row.person),
    otherAdults: rows.filter(({ userId }) => userId !== null && userId !== family.ownerUserId).map((row) => row.person),
  };
}

/** An order is refunded when another parent paid for it and none of its tickets was used. */
async function countUnusedTickets(
  database: Database,
  family: Family,
  now: Date,
): Promise<Pick<DeletionSummary, 'forfeitedTicketCount' | 'refundedTicketCount'>> {
  const unusedTicketCounts = await database
    .select({
      ticketCount: sql`count(*) FILTER (WHERE ${tickets.status} = 'valid')`.mapWith(Number),
      isRefunded: sql<boolean>`${orders.userId} IS DISTINCT FROM ${family.ownerUserId} AND bool_and(${tickets.status} = 'valid')`,
    })
    .from(orders)
    .innerJoin(sessions, eq(sessions.id, orders.sessionId))
    .innerJoin(tickets, eq(tickets.orderId, orders.id))
    .where(and(eq(orders.familyId, family.id), eq(orders.status, 'paid'), gt(sessions.endsAt, now)))
    .groupBy(orders.id);

  const counts = { forfeitedTicketCount: 0, refundedTicketCount: 0 };
  for (const { ticketCount, isRefunded } of unusedTicketCounts) {
    counts[isRefunded ? 'refundedTicketCount' : 'forfeitedTicketCount'] += ticketCount;
  }
  return counts;
}

/** Lists what `deleteAccount` would remove now. */
export async function getDeletionSummary(
  { database, clock }: DatabaseDependencies,
  userId: string,
): Promise<DeletionSummary> {
  const [family] = await database
    .select({ id: families.id, ownerUserId: families.ownerUserId })
    .from(members)
    .innerJoin(families, eq(families.id, members.familyId))
    .where(eq(members.userId, userId));
  const savedCardCount = await database.$count(paymentMethods, eq(paymentMethods.userId, userId));

  if (family?.ownerUserId !== userId) {
    const scope = family ? 'membership' : 'account';
    return { scope, children: [], otherAdults: [], forfeitedTicketCount: 0, refundedTicketCount: 0, savedCardCount };
  }
  return {
    scope: 'family',
    ...(await listOtherMembers(database, family)),
    ...(await countUnusedTickets(database, family, clock.now())),
    savedCardCount,
  };
}
