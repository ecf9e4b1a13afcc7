import { z } from 'zod';
import { createPageSchema, pageQuerySchema } from '../../common/pagination.js';
import { dateSchema, idSchema, instantSchema, liraSchema } from '../../common/schemas.js';
import { cardSchema } from '../payments/schemas.js';
import { PURCHASE_DECLINE_REASONS, PURCHASE_STATUSES } from './tables.js';

const MAX_ITEM_COUNT = 100;
const MAX_ITEM_QUANTITY = 1000;
const MAX_LABEL_LENGTH = 100;

const labelSchema = z.string().trim().min(1).max(MAX_LABEL_LENGTH);

const purchaseItemSchema = z
  .object({ name: labelSchema, qty: z.int().min(1).max(MAX_ITEM_QUANTITY), unitPriceTRY: liraSchema })
  .meta({ id: 'PurchaseItem' });

export const purchaseRequestSchema = z
  .object({
    qrPayload: z.string().trim().min(1).max(200),
    amountTRY: liraSchema.positive(),
    merchantPoint: labelSchema,
    items: z.array(purchaseItemSchema).max(MAX_ITEM_COUNT).default([]),
  })
  .meta({ id: 'PurchaseRequest' });

export type PurchaseRequest = z.output<typeof purchaseRequestSchema>;

export const purchaseSchema = z
  .object({
    id: idSchema,
    receiptNumber: z.string(),
    memberId: idSchema.nullable().meta({ description: 'Null once the member has left the family' }),
    amountTRY: z.number(),
    merchantPoint: z.string(),
    items: z.array(purchaseItemSchema),
    status: z
      .enum(PURCHASE_STATUSES)
      .meta({ id: 'PurchaseStatus', description: 'Only `captured` is paid. `authorized` waits for the processor' }),
    declineReason: z.enum(PURCHASE_DECLINE_REASONS).nullable(),
    card: cardSchema.nullable(),
    at: instantSchema,
    refundedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Purchase' });

export type Purchase = z.output<typeof purchaseSchema>;

export const purchaseQuerySchema = pageQuerySchema.extend({ memberId: idSchema.optional() });

export type PurchaseQuery = z.output<typeof purchaseQuerySchema>;

export const purchaseHistorySchema = createPageSchema('PurchasePage', purchaseSchema)
  .safeExtend({
    dailyTotals: z
      .array(z.object({ date: dateSchema, totalTRY: z.number() }).meta({ id: 'DailyTotal' }))
      .meta({ description: 'The spending of each whole day that this page touches. A day without any is omitted' }),
  })
  .meta({ id: 'PurchaseHistory' });

export type PurchaseHistory = z.output<typeof purchaseHistorySchema>;

export const paymentCodeSchema = z
  .object({
    qrPayload: z.string(),
    expiresAt: instantSchema,
    expiresInSeconds: z.int().meta({ description: 'For a phone whose clock differs from the server’s' }),
  })
  .meta({ id: 'PaymentCode' });

export type PaymentCode = z.output<typeof paymentCodeSchema>;

export const payerStatusSchema = z
  .object({
    card: cardSchema.nullable().meta({ description: 'The card that the next purchase is charged to' }),
    spendLimitDaily: z.number().nullable(),
    spentTodayTRY: z.number(),
    remainingTodayTRY: z.number().nullable().meta({ description: 'Null without a limit' }),
    purchasesToday: z.array(purchaseSchema).meta({ description: 'The latest 20, newest first' }),
  })
  .meta({ id: 'PayerStatus' });

export type PayerStatus = z.output<typeof payerStatusSchema>;
