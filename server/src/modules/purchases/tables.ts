import { sql } from 'drizzle-orm';
import { bigint, check, date, index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { DECLINE_REASONS } from '../../integrations/payments/PaymentProcessor.js';
import { members } from '../family/tables.js';
import { charges } from '../payments/tables.js';

export const PURCHASE_STATUSES = ['authorized', 'captured', 'declined', 'refunded'] as const;

export const PURCHASE_DECLINE_REASONS = [
  'daily_limit_reached',
  'no_payment_method',
  ...DECLINE_REASONS,
  'processor_timeout',
  'processor_unavailable',
] as const;

export interface PurchaseItem {
  name: string;
  qty: number;
  unitPriceKurus: number;
}

/** A code is revoked with its member's row. */
export const paymentCodes = pgTable(
  'payment_codes',
  {
    codeHash: text().primaryKey(),
    memberId: uuid()
      .notNull()
      .references(() => members.id, { onDelete: 'cascade' }),
    expiresAt: instant().notNull(),
    usedAt: instant(),
  },
  (table) => [index().on(table.memberId), index().on(table.expiresAt)],
);

export const purchases = pgTable(
  'purchases',
  {
    id: uuid().primaryKey(),
    /** Orders the history and is the receipt number. */
    sequenceNumber: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
    memberId: uuid().references(() => members.id, { onDelete: 'set null' }),
    /** Null for a purchase that was declined before any card was charged. */
    chargeId: uuid()
      .unique()
      .references(() => charges.id),
    amountKurus: integer().notNull(),
    merchantPoint: text().notNull(),
    items: jsonb().$type<PurchaseItem[]>().notNull(),
    status: text({ enum: PURCHASE_STATUSES }).notNull(),
    declineReason: text({ enum: PURCHASE_DECLINE_REASONS }),
    cardBrand: text(),
    cardLast4: text(),
    /** The venue's calendar day of `createdAt`, which the daily limit counts by. */
    venueDate: date().notNull(),
    createdAt: instant().notNull(),
    refundedAt: instant(),
  },
  (table) => [
    index().on(table.memberId, table.sequenceNumber),
    index().on(table.memberId, table.venueDate),
    index('purchases_authorized_index')
      .on(table.createdAt)
      .where(sql`${table.status} = 'authorized'`),
    check('purchases_amount_positive', sql`${table.amountKurus} > 0`),
    check('purchases_declined_has_reason', sql`(${table.status} = 'declined') = (${table.declineReason} IS NOT NULL)`),
    check('purchases_refunded_has_time', sql`(${table.status} = 'refunded') = (${table.refundedAt} IS NOT NULL)`),
  ],
);

export type PurchaseRow = typeof purchases.$inferSelect;
