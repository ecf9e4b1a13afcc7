import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { TICKET_KINDS } from '../catalog/tables.js';
import { members } from '../family/tables.js';
import { orders } from '../orders/tables.js';

export const tickets = pgTable(
  'tickets',
  {
    id: uuid().primaryKey().defaultRandom(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
    seatIndex: integer().notNull(),
    memberId: uuid().references(() => members.id, { onDelete: 'set null' }),
    kind: text({ enum: TICKET_KINDS }).notNull(),
    minAge: integer(),
    maxAge: integer(),
    qrPayload: text().notNull().unique(),
    code: text().notNull().unique(),
    /** `expired` is derived from the session's end. `void` follows the deletion of the family. */
    status: text({ enum: ['valid', 'used', 'refunded', 'void'] }).notNull(),
    usedAt: instant(),
  },
  (table) => [
    unique('tickets_issued_once').on(table.orderId, table.seatIndex),
    index()
      .on(table.memberId)
      .where(sql`${table.memberId} IS NOT NULL`),
    check('tickets_used_has_time', sql`${table.status} <> 'used' OR ${table.usedAt} IS NOT NULL`),
  ],
);
