import { z } from 'zod';
import {
  createListSchema,
  dateSchema,
  idSchema,
  instantSchema,
  localizedTextSchema,
  slugSchema,
  timeSchema,
} from '../../common/schemas.js';

const MAX_PLAN_ITEM_COUNT = 200;

const MAX_VERSION = 1_000_000_000;

export const planQuerySchema = z.object({ date: dateSchema });

const itemInputShape = {
  id: idSchema.optional().meta({ description: 'Send it to keep an item’s identity across saves' }),
  refId: slugSchema,
  memberId: idSchema.nullish().meta({ description: 'A child; null means every child' }),
};

const planItemInputSchema = z
  .discriminatedUnion('refType', [
    z.object({ ...itemInputShape, refType: z.literal('activity'), startTime: timeSchema }),
    z.object({ ...itemInputShape, refType: z.literal('event') }),
  ])
  .meta({ id: 'PlanItemInput' });

function hasUniqueIds(items: { id?: string }[]): boolean {
  const ids = items.flatMap(({ id }) => id ?? []);
  return new Set(ids).size === ids.length;
}

export const savePlanSchema = z
  .object({
    version: z.int().min(0).max(MAX_VERSION).meta({ description: 'The version that the edit is based on' }),
    items: z.array(planItemInputSchema).max(MAX_PLAN_ITEM_COUNT).refine(hasUniqueIds, 'Expected unique item ids'),
  })
  .meta({ id: 'SavePlanRequest' });

const planItemSchema = z
  .object({
    id: z.uuid(),
    refType: z.enum(['activity', 'event']),
    refId: z.string(),
    memberId: z.uuid().nullable().meta({ description: 'Null means every child' }),
    order: z.int(),
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    title: localizedTextSchema,
    zoneId: z.string(),
    locationId: z.string().nullable().meta({ description: 'An activity or amenity id; null for the whole zone' }),
    nodeId: z.string(),
    floor: z.int(),
    isAvailable: z.boolean().meta({ description: 'False once the venue withdraws it or moves it to another date' }),
  })
  .meta({ id: 'PlanItem' });

export const planSchema = z
  .object({
    date: dateSchema,
    version: z.int().meta({ description: '0 until the first save' }),
    items: z.array(planItemSchema).meta({ description: 'By start time' }),
  })
  .meta({ id: 'Plan' });

export const planListSchema = createListSchema('PlanList', planSchema);

export type PlanItemInput = z.output<typeof planItemInputSchema>;
export type SavePlanRequest = z.output<typeof savePlanSchema>;
export type PlanItem = z.output<typeof planItemSchema>;
export type Plan = z.output<typeof planSchema>;
