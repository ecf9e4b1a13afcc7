import { z } from 'zod';
import {
  createListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  timeSchema,
  typedCodeSchema,
} from '../../common/schemas.js';
import { TICKET_KINDS } from '../catalog/tables.js';
import { wristbandCodeSchema } from '../family/schemas.js';

const ticketSchema = z
  .object({
    id: idSchema,
    orderId: idSchema,
    orderNumber: z.string(),
    status: z.enum(['valid', 'used', 'expired', 'refunded']).meta({ id: 'TicketStatus' }),
    kind: z.enum(TICKET_KINDS),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
    memberId: idSchema.nullable().meta({ description: 'Null for a guest, and for a child hidden from the caller' }),
    holderName: z.string().nullable(),
    holderAvatarId: z.string().nullable(),
    qrPayload: z.string().nullable().meta({ description: 'Null once refunded' }),
    ticketCode: z.string().nullable().meta({ description: 'Null once refunded', example: 'K7M2P-9XW4R' }),
    usedAt: instantSchema.nullable(),
    sessionId: idSchema,
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
  })
  .meta({ id: 'Ticket' });

export const ticketListSchema = createListSchema('TicketList', ticketSchema);

export const checkInRequestSchema = z
  .object({
    qrPayload: z.string().trim().min(1).max(512).optional(),
    ticketCode: typedCodeSchema.optional(),
    wristbandCode: wristbandCodeSchema.optional(),
  })
  .refine((request) => (request.qrPayload === undefined) !== (request.ticketCode === undefined), {
    path: ['qrPayload'],
    message: 'Expected either qrPayload or ticketCode',
  })
  .meta({ id: 'CheckInRequest' });

export const checkInSchema = z
  .object({
    ticketId: idSchema,
    status: z.literal('used'),
    orderId: idSchema,
    sessionId: idSchema,
    kind: z.enum(TICKET_KINDS),
    usedAt: instantSchema,
    hasChildProfile: z
      .boolean()
      .meta({ description: 'Only then is the wristband linked and the entry grant credited' }),
  })
  .meta({ id: 'CheckIn' });

export type Ticket = z.output<typeof ticketSchema>;
export type CheckInRequest = z.output<typeof checkInRequestSchema>;
export type CheckIn = z.output<typeof checkInSchema>;
