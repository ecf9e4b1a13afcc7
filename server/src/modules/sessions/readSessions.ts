import { and, between, eq, gt, isNull, sql } from 'drizzle-orm';
import { addCalendarDays } from '../../common/venueTime.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import { getSaleCutoff, isSessionOnSale } from './saleWindow.js';
import type { DayAvailability, Session } from './schemas.js';
import { sessions } from './tables.js';

const MAX_MONTH_DAY_COUNT = 31;

const selectSessionsByDate = definePreparedQuery('select_sessions_by_date', (database) =>
  database
    .select()
    .from(sessions)
    .where(and(eq(sessions.date, sql.placeholder('date')), isNull(sessions.cancelledAt)))
    .orderBy(sessions.startsAt, sessions.id),
);

const selectAvailability = definePreparedQuery('select_availability', (database) =>
  database
    .select({
      date: sessions.date,
      remainingSeatCount: sql`sum(${sessions.capacity} - ${sessions.takenSeatCount})`.mapWith(Number),
    })
    .from(sessions)
    .where(
      and(
        between(sessions.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
        gt(sessions.endsAt, sql.placeholder('saleCutoff')),
        isNull(sessions.cancelledAt),
      ),
    )
    .groupBy(sessions.date)
    .orderBy(sessions.date),
);

export function serializeSession(session: typeof sessions.$inferSelect, now: Date): Session {
  return {
    id: session.id,
    date: session.date,
    startTime: session.startTime,
    endTime: session.endTime,
    startsAt: session.startsAt.toISOString(),
    endsAt: session.endsAt.toISOString(),
    capacity: session.capacity,
    sold: session.takenSeatCount,
    remainingSeatCount: session.capacity - session.takenSeatCount,
    isOnSale: isSessionOnSale(session, now),
  };
}

export async function listSessions({ database, clock }: DatabaseDependencies, date: string): Promise<Session[]> {
  const rows = await selectSessionsByDate(database, { date });
  return rows.map((row) => serializeSession(row, clock.now()));
}

/** Lists the days of `month` that have a session on sale, sold-out days included. */
export async function listAvailability(
  { database, clock }: DatabaseDependencies,
  month: string,
): Promise<DayAvailability[]> {
  const firstDate = `${month}-01`;
  const days = await selectAvailability(database, {
    firstDate,
    lastDate: addCalendarDays(firstDate, MAX_MONTH_DAY_COUNT - 1),
    saleCutoff: getSaleCutoff(clock.now()).toISOString(),
  });
  return days.filter((day) => day.date.startsWith(month));
}
