import { and, eq, sql } from 'drizzle-orm';
import { getVenueDate } from '../../common/venueTime.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import { purchases } from './tables.js';

/** Declined and refunded purchases count toward neither the daily limit nor the daily totals. */
export const isSpending = sql`${purchases.status} IN ('authorized', 'captured')`;

/** Takes the placeholder `memberIds`. */
export const belongsToMembers = sql`${purchases.memberId} = ANY(${sql.placeholder('memberIds')})`;

export const spentKurus = sql`sum(${purchases.amountKurus})`.mapWith(Number);

const selectSpending = definePreparedQuery('select_daily_spending', (database) =>
  database
    .select({ memberId: sql<string>`${purchases.memberId}`, spentKurus })
    .from(purchases)
    .where(and(belongsToMembers, eq(purchases.venueDate, sql.placeholder('venueDate')), isSpending))
    .groupBy(purchases.memberId),
);

/** Returns kuruş by member id for the venue's calendar day of `now`. A member who spent nothing has no entry. */
export async function getSpendingToday(
  database: Database,
  memberIds: string[],
  now: Date,
): Promise<Map<string, number>> {
  const rows = await selectSpending(database, { memberIds, venueDate: getVenueDate(now) });
  return new Map(rows.map((row) => [row.memberId, row.spentKurus]));
}
