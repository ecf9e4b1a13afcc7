import { sql } from 'drizzle-orm';
import { bigint, check, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { LocalizedText } from '../../common/localization.js';
import { instant } from '../../db/columns.js';
import { users } from '../auth/tables.js';
import type { TICKET_KINDS } from '../catalog/tables.js';
import { families } from '../family/tables.js';
import { CHARGE_FAILURE_REASONS, charges } from '../payments/tables.js';
import { sessions } from '../sessions/tables.js';

export const ORDER_STATUSES = ['draft', 'pending', 'paid', 'failed', 'refunded'] as const;
export const ORDER_FAILURE_REASONS = [
  ...CHARGE_FAILURE_REASONS,
  'session_full',
  'session_cancelled',
  'sale_closed',
  'order_expired',
  'cancelled',
] as const;
export const ONE_PENDING_ORDER_CONSTRAINT = 'orders_one_pending_per_family';

export type OrderFailureReason = (typeof ORDER_FAILURE_REASONS)[number];

/** A copy of the ticket type at the time of the order. */
export interface OrderLine {
  ticketTypeId: string;
  kind: (typeof TICKET_KINDS)[number];
  name: LocalizedText;
  minAge: number | null;
  maxAge: number | null;
  qty: number;
  unitPriceKurus: number;
}

/** Has either `memberId` or a guest's `birthDate`. */
export interface Holder {
  memberId?: string;
  birthDate?: string;
}

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey(),
    sequenceNumber: bigint({ mode: 'number' }).notNull().unique().generatedAlwaysAsIdentity({ startWith: 10_001 }),
    familyId: uuid().references(() => families.id, { onDelete: 'set null' }),
    /** The creator of a draft; from the start of the payment, the payer. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id),
    lines: jsonb().$type<OrderLine[]>().notNull(),
    seatCount: integer().notNull(),
    totalKurus: integer().notNull(),
    status: text({ enum: ORDER_STATUSES }).notNull(),
    failureReason: text({ enum: ORDER_FAILURE_REASONS }),
    chargeId: uuid()
      .unique()
      .references(() => charges.id),
    /** The back office's reason for a refund. Never shown in the app. */
    refundNote: text(),
    createdAt: instant().notNull(),
    /** The end of the draft, or of the seat reservation of a pending order. */
    expiresAt: instant().notNull(),
    paidAt: instant(),
    failedAt: instant(),
    refundedAt: instant(),
  },
  (table) => [
    index().on(table.familyId, table.sequenceNumber),
    index().on(table.userId),
    index().on(table.sessionId),
    uniqueIndex(ONE_PENDING_ORDER_CONSTRAINT)
      .on(table.familyId)
      .where(sql`${table.status} = 'pending'`),
    index()
      .on(table.familyId, table.failedAt)
      .where(sql`${table.failedAt} IS NOT NULL`),
    index('orders_unstarted_index')
      .on(table.failedAt)
      .where(sql`${table.failedAt} IS NOT NULL AND ${table.chargeId} IS NULL`),
    index()
      .on(table.expiresAt)
      .where(sql`${table.status} IN ('draft', 'pending')`),
    check('orders_seat_count_positive', sql`${table.seatCount} > 0`),
    check('orders_failed_has_reason', sql`(${table.status} = 'failed') = (${table.failureReason} IS NOT NULL)`),
    check(
      'orders_payment_has_charge',
      sql`${table.status} IN ('draft', 'failed') OR ${table.totalKurus} = 0 OR ${table.chargeId} IS NOT NULL`,
    ),
  ],
);

/** The personal part of an order. It is deleted with the family, while the order stays. */
export const orderHolders = pgTable(
  'order_holders',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id, { onDelete: 'cascade' }),
    familyId: uuid()
      .notNull()
      .references(() => families.id, { onDelete: 'cascade' }),
    holdersByLine: jsonb().$type<Holder[][]>().notNull(),
  },
  (table) => [index().on(table.familyId)],
);

export type OrderRow = typeof orders.$inferSelect;
