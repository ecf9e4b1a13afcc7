import { sql } from 'drizzle-orm';
import { bigint, check, date, index, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../db/columns.js';
import { members } from '../family/tables.js';

export const TRANSACTION_TYPES = ['earn', 'spend', 'transfer_in', 'transfer_out', 'entry_grant'] as const;
export const TRANSACTION_CATEGORIES = ['earn', 'spend', 'transfer'] as const;

/** Only triggers write this table: see migrations/0002_protect_ledger.sql. Each child has one row. */
export const wallets = pgTable(
  'wallets',
  {
    memberId: uuid()
      .primaryKey()
      .references(() => members.id, { onDelete: 'cascade' }),
    balance: bigint({ mode: 'number' }).notNull().default(0),
    updatedAt: instant().notNull(),
  },
  (table) => [check('wallets_balance_not_negative', sql`${table.balance} >= 0`)],
);

/** The append-only ledger. Inserting a row updates `wallets` and `wallet_visits`. */
export const currencyTransactions = pgTable(
  'currency_transactions',
  {
    memberId: uuid()
      .notNull()
      .references(() => wallets.memberId, { onDelete: 'cascade' }),
    sequenceNumber: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** Shared by the two rows of a transfer. For an entry grant it is the ticket id, so a ticket grants once. */
    postingId: uuid().notNull(),
    type: text({ enum: TRANSACTION_TYPES }).notNull(),
    category: text({ enum: TRANSACTION_CATEGORIES })
      .notNull()
      .generatedAlwaysAs(
        sql`CASE "type" WHEN 'earn' THEN 'earn' WHEN 'entry_grant' THEN 'earn' WHEN 'spend' THEN 'spend' ELSE 'transfer' END`,
      ),
    amount: bigint({ mode: 'number' }).notNull(),
    activityId: text(),
    /** Not a foreign key: deleting a child leaves the rows of its siblings as they are. */
    counterpartMemberId: uuid(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.memberId, table.sequenceNumber] }),
    index('currency_transactions_category_index').on(table.memberId, table.category, table.sequenceNumber),
    uniqueIndex().on(table.postingId, table.type),
    check(
      'currency_transactions_sign_matches_type',
      sql`CASE WHEN ${table.type} IN ('spend', 'transfer_out') THEN ${table.amount} < 0 ELSE ${table.amount} > 0 END`,
    ),
    check(
      'currency_transactions_transfer_has_counterpart',
      sql`(${table.type} IN ('transfer_in', 'transfer_out')) = (${table.counterpartMemberId} IS NOT NULL)`,
    ),
  ],
);

/** The ledger's totals per venue day, without transfers. Only triggers write this table. */
export const walletVisits = pgTable(
  'wallet_visits',
  {
    memberId: uuid()
      .notNull()
      .references(() => wallets.memberId, { onDelete: 'cascade' }),
    date: date().notNull(),
    earned: bigint({ mode: 'number' }).notNull(),
    spent: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.memberId, table.date] })],
);
