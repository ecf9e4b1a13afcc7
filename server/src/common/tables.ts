import { bigint, index, integer, pgTable, primaryKey, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns.js';

export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    /** A user id or an API key id. */
    callerId: uuid().notNull(),
    keyHash: text().notNull(),
    requestHash: text().notNull(),
    resourceId: uuid().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.callerId, table.keyHash] }), index().on(table.createdAt)],
);

/** rate-limiter-flexible defines these columns and their order. `expire` is in epoch milliseconds. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
