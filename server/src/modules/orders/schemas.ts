import { z } from 'zod';
import { createPageSchema } from '../../common/pagination.js';
import {
  dateSchema,
  idSchema,
  instantSchema,
  localizedTextSchema,
  slugSchema,
  timeSchema,
  typedCodeSchema,
} from '../../common/schemas.js';
import { TICKET_KINDS } from '../catalog/tables.js';
import { cardSchema } from '../payments/schemas.js';
import { ORDER_FAILURE_REASONS, ORDER_STATUSES } from './tables.js';

/** Above the order's ticket limit, so that a plausible excess gets `too_many_tickets`. */
const MAX_LINE_QUANTITY = 100;
const MAX_LINE_COUNT = 20;

const holderRequestSchema = z
  .object({ memberId: idSchema.optional(), birthDate: dateSchema.optional() })
  .refine(
    (holder) => (holder.memberId === undefined) !== (holder.birthDate === undefined),
    'Expected either memberId or birthDate',
  )
  .meta({ id: 'HolderRequest' });

const lineRequestSchema = z
  .object({
    ticketTypeId: slugSchema,
    qty: z.int().min(0).max(MAX_LINE_QUANTITY),
    holders: z
      .array(holderRequestSchema)
      .max(MAX_LINE_QUANTITY)
      .optional()
      .meta({ description: 'One per child or toddler ticket. An adult line may name up to qty adult members' }),
  })
  .meta({ id: 'OrderLineRequest' });

export const orderRequestSchema = z
  .object({ sessionId: idSchema, lines: z.array(lineRequestSchema).max(MAX_LINE_COUNT) })
  .meta({ id: 'OrderRequest' });

export const paymentRequestSchema = z
  .object({ paymentMethodId: idSchema.nullish().meta({ description: 'Without it, the order gets a paymentUrl' }) })
  .meta({ id: 'PaymentRequest' });

export const refundRequestSchema = z
  .object({ reason: z.string().trim().min(1).max(500) })
  .meta({ id: 'OrderRefundRequest' });

export const orderNumberQuerySchema = z.object({
  orderNumber: typedCodeSchema.regex(/^(MK)?\d{1,15}$/, 'Expected an order number such as MK-20418'),
});

const holderSchema = z
  .object({
    memberId: idSchema.optional(),
    birthDate: dateSchema.optional(),
    name: z.string().optional(),
    avatarId: z.string().optional(),
  })
  .meta({ id: 'OrderHolder', description: 'A member has memberId, name and avatarId; a guest has birthDate' });

const lineSchema = z
  .object({
    ticketTypeId: slugSchema,
    kind: z.enum(TICKET_KINDS),
    name: localizedTextSchema,
    qty: z.int(),
    unitPriceTRY: z.number(),
    holders: z.array(holderSchema).meta({ description: 'Omits members who are no longer in the family' }),
  })
  .meta({ id: 'OrderLine' });

const orderSessionSchema = z
  .object({
    id: idSchema,
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .meta({ id: 'OrderSession' });

export const orderSchema = z
  .object({
    id: idSchema,
    orderNumber: z.string().meta({ example: 'MK-20418' }),
    userId: idSchema.nullable(),
    sessionId: idSchema,
    session: orderSessionSchema,
    lines: z.array(lineSchema),
    totalTRY: z.number(),
    status: z.enum(ORDER_STATUSES).meta({ id: 'OrderStatus' }),
    failureReason: z.enum(ORDER_FAILURE_REASONS).nullable(),
    paymentUrl: z.string().nullable().meta({ description: 'The open hosted form; given to the payer only' }),
    paymentRef: z.string().nullable(),
    card: cardSchema.nullable(),
    entryGrantAmount: z.int().meta({ description: 'The Mino that a child with a profile gets at the gate' }),
    createdAt: instantSchema,
    expiresAt: instantSchema.meta({ description: 'The end of a draft, or of the reservation of a pending order' }),
    paidAt: instantSchema.nullable(),
    refundedAt: instantSchema.nullable(),
  })
  .meta({ id: 'Order' });

export const orderPageSchema = createPageSchema('OrderPage', orderSchema);

export const venueOrderSchema = orderSchema
  .pick({ id: true, orderNumber: true, sessionId: true, status: true, totalTRY: true, refundedAt: true })
  .meta({ id: 'VenueOrder' });

export const sessionCancellationSchema = z
  .object({ sessionId: idSchema, cancelledAt: instantSchema, refundedOrderCount: z.int() })
  .meta({ id: 'SessionCancellation' });

export type OrderRequest = z.output<typeof orderRequestSchema>;
export type Order = z.output<typeof orderSchema>;
export type VenueOrder = z.output<typeof venueOrderSchema>;
export type SessionCancellation = z.output<typeof sessionCancellationSchema>;
