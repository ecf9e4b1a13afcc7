import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { DECLINE_REASONS } from '../../integrations/payments/PaymentProcessor.js';
import { users } from '../auth/tables.js';

export const CHARGE_FAILURE_REASONS = [...DECLINE_REASONS, 'processor_unavailable', 'payment_expired'] as const;
const REFUND_STATUSES = ['pending', 'succeeded', 'needs_review'] as const;

export type ChargeFailureReason = (typeof CHARGE_FAILURE_REASONS)[number];

export const paymentMethods = pgTable(
  'payment_methods',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    token: text().notNull(),
    brand: text().notNull(),
    last4: text().notNull(),
    createdAt: instant().notNull(),
    /** Increases when the user saves or selects a card. The highest is the user's default. */
    priority: integer().notNull().default(0),
  },
  (table) => [unique().on(table.userId, table.token)],
);

/** One request for money. Its `id` is the reference by which the processor finds the resulting payments. */
export const charges = pgTable(
  'charges',
  {
    id: uuid().primaryKey(),
    purpose: text({ enum: ['order', 'purchase', 'card_verification'] }).notNull(),
    method: text({ enum: ['hosted_form', 'saved_card'] }).notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    amountKurus: integer().notNull(),
    status: text({ enum: ['pending', 'succeeded', 'failed', 'needs_review'] }).notNull(),
    /** The payment that paid the order or purchase. Every other successful payment of this charge has a refund. */
    acceptedPaymentId: text(),
    cardBrand: text(),
    cardLast4: text(),
    paymentUrl: text(),
    createdAt: instant().notNull(),
    /** After this instant the processor starts no payment for this charge. */
    expiresAt: instant().notNull(),
    /** Null once the charge's payments can no longer change. */
    nextLookupAt: instant(),
    lastPolledAt: instant(),
  },
  (table) => [
    index().on(table.userId),
    index()
      .on(table.nextLookupAt)
      .where(sql`${table.nextLookupAt} IS NOT NULL`),
    index('charges_needs_review_index')
      .on(table.createdAt)
      .where(sql`${table.status} = 'needs_review'`),
    check('charges_amount_positive', sql`${table.amountKurus} > 0`),
  ],
);

export const refunds = pgTable(
  'refunds',
  {
    id: uuid().primaryKey().defaultRandom(),
    chargeId: uuid()
      .notNull()
      .references(() => charges.id),
    /** Unique, so no payment is refunded twice. */
    paymentId: text().notNull().unique(),
    amountKurus: integer().notNull(),
    reason: text({ enum: ['order_refund', 'purchase_refund', 'card_verification', 'unexpected_payment'] }).notNull(),
    status: text({ enum: REFUND_STATUSES }).notNull(),
    attemptCount: integer().notNull().default(0),
    createdAt: instant().notNull(),
    nextAttemptAt: instant().notNull(),
  },
  (table) => [
    index().on(table.chargeId),
    index()
      .on(table.nextAttemptAt)
      .where(sql`${table.status} <> 'succeeded'`),
  ],
);

export type SavedCard = Pick<typeof paymentMethods.$inferSelect, 'token' | 'brand' | 'last4'>;
export type Charge = typeof charges.$inferSelect;
export type Refund = typeof refunds.$inferSelect;
