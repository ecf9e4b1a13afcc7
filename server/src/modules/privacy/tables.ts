import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';

/** Proves that an erasure took place. It holds nothing that identifies the person, not even the former user id. */
export const erasureRecords = pgTable(
  'erasure_records',
  {
    /** The reference that the confirmation email quotes. */
    id: uuid().primaryKey().defaultRandom(),
    channel: text({ enum: ['app', 'web'] }).notNull(),
    scope: text({ enum: ['account', 'family'] }).notNull(),
    childCount: integer().notNull(),
    erasedAt: instant().notNull(),
  },
  (table) => [index().on(table.erasedAt)],
);

export type ErasureRecord = typeof erasureRecords.$inferSelect;
