import { z } from 'zod';
import { createListSchema, dateSchema, instantSchema, timeSchema } from '../../common/schemas.js';

const MAX_CAPACITY = 100_000;

/** In the order of `Date.getUTCDay`. */
export const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;

const capacitySchema = z.int().min(0).max(MAX_CAPACITY);

export const sessionSchema = z
  .object({
    id: z.uuid(),
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    capacity: z.int(),
    sold: z.int().meta({ description: 'Seats of pending and paid orders' }),
    remainingSeatCount: z.int(),
    isOnSale: z.boolean().meta({ description: 'False from 60 minutes before the end, and once cancelled' }),
  })
  .meta({ id: 'Session' });

export const sessionListSchema = createListSchema('SessionList', sessionSchema);

const dayAvailabilitySchema = z
  .object({ date: dateSchema, remainingSeatCount: z.int() })
  .meta({ id: 'DayAvailability' });

export const availabilityListSchema = createListSchema('AvailabilityList', dayAvailabilitySchema);

export const dateQuerySchema = z.object({ date: dateSchema });

export const monthQuerySchema = z.object({
  month: z.string().regex(/^(19|20|21)\d\d-(0[1-9]|1[0-2])$/, 'Expected a month as YYYY-MM'),
});

export const sessionRequestSchema = z
  .strictObject({ date: dateSchema, startTime: timeSchema, endTime: timeSchema, capacity: capacitySchema })
  .meta({ id: 'SessionRequest' });

export const sessionUpdateSchema = sessionRequestSchema.partial().meta({ id: 'SessionUpdate' });

export const sessionScheduleSchema = z
  .strictObject({
    firstDate: dateSchema,
    lastDate: dateSchema,
    weekdays: z
      .array(z.enum(WEEKDAYS))
      .min(1)
      .max(WEEKDAYS.length)
      .default([...WEEKDAYS]),
    excludedDates: z.array(dateSchema).max(366).default([]),
    startTime: timeSchema,
    endTime: timeSchema,
    capacity: capacitySchema,
  })
  .meta({ id: 'SessionSchedule' });

export type SessionSchedule = z.output<typeof sessionScheduleSchema>;
export type Session = z.output<typeof sessionSchema>;
export type DayAvailability = z.output<typeof dayAvailabilitySchema>;
export type SessionRequest = z.output<typeof sessionRequestSchema>;
