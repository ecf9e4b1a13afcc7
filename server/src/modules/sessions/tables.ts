import { sql } from 'drizzle-orm';
import { boolean, check, date, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    date: date().notNull(),
    startTime: text().notNull(),
    endTime: text().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
    capacity: integer().notNull(),
    /** Seats of pending and paid orders. One counter means that a purchase locks this row once, not twice. */
    takenSeatCount: integer().notNull().default(0),
    cancelledAt: instant(),
    /** False for a session created through the venue API, which an import never changes. */
    isImported: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.date),
    check('sessions_seats_within_capacity', sql`${table.takenSeatCount} BETWEEN 0 AND ${table.capacity}`),
  ],
);
