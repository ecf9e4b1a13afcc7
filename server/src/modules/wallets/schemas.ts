import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import {
  createListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  localizedTextSchema,
  slugSchema,
} from '../../common/schemas.js';
import { childAvatarIdSchema, wristbandCodeSchema } from '../family/schemas.js';
import { TRANSACTION_CATEGORIES, TRANSACTION_TYPES } from './tables.js';

const MAX_POSTING_AMOUNT = 100_000;

const walletSchema = z
  .object({ memberId: idSchema, balance: z.int(), updatedAt: instantSchema })
  .meta({ id: 'Wallet' });

export type Wallet = z.output<typeof walletSchema>;

export const walletListSchema = createListSchema('WalletList', walletSchema);

const currencyTransactionSchema = z
  .object({
    id: z.string(),
    memberId: idSchema,
    type: z.enum(TRANSACTION_TYPES).meta({ id: 'CurrencyTransactionType' }),
    amount: z.int().meta({ description: 'Negative for spend and transfer_out' }),
    activityId: z.string().nullable(),
    activity: z.object({ name: localizedTextSchema, zoneId: z.string(), icon: z.string() }).nullable(),
    counterpartMemberId: idSchema.nullable(),
    counterpart: z
      .object({ name: z.string(), avatarId: childAvatarIdSchema })
      .nullable()
      .meta({ description: 'Null, like counterpartMemberId, when that child is removed or hidden from the caller' }),
    at: instantSchema,
  })
  .meta({ id: 'CurrencyTransaction' });

export type CurrencyTransaction = z.output<typeof currencyTransactionSchema>;

export const transactionPageSchema = createPageSchema('CurrencyTransactionPage', currencyTransactionSchema);

export const historyQuerySchema = pageQuerySchema.extend({
  type: z.enum(TRANSACTION_CATEGORIES).meta({ id: 'TransactionCategory' }).optional(),
});

export type HistoryQuery = z.output<typeof historyQuerySchema>;

const visitSchema = z.object({ date: dateSchema, earned: z.int(), spent: z.int() }).meta({ id: 'WalletVisit' });

export type WalletVisit = z.output<typeof visitSchema>;

export const visitListSchema = createListSchema('WalletVisitList', visitSchema);

export const transferRequestSchema = z
  .object({ sourceMemberId: idSchema, targetMemberId: idSchema, amount: z.int().min(1) })
  .refine((request) => request.sourceMemberId !== request.targetMemberId, {
    path: ['targetMemberId'],
    message: 'Expected a member other than sourceMemberId',
  })
  .meta({ id: 'TransferRequest' });

export type TransferRequest = z.output<typeof transferRequestSchema>;

export const transferSchema = z
  .object({ id: idSchema, amount: z.int(), at: instantSchema, source: walletSchema, target: walletSchema })
  .meta({ id: 'Transfer' });

export type Transfer = z.output<typeof transferSchema>;

const postingTypeSchema = z.enum(['earn', 'spend']);

export const postingRequestSchema = z
  .object({
    wristbandCode: wristbandCodeSchema,
    type: postingTypeSchema,
    amount: z.int().min(1).max(MAX_POSTING_AMOUNT),
    activityId: slugSchema.optional(),
  })
  .meta({ id: 'WristbandPostingRequest' });

export type PostingRequest = z.output<typeof postingRequestSchema>;

export const postingSchema = z
  .object({
    id: idSchema,
    memberId: idSchema,
    type: postingTypeSchema,
    amount: z.int().meta({ description: 'Negative for spend' }),
    activityId: z.string().nullable(),
    at: instantSchema,
    balance: z.int(),
  })
  .meta({ id: 'WristbandPosting' });

export type Posting = z.output<typeof postingSchema>;
