import { z } from 'zod';
import { dateSchema, liraSchema, slugSchema, timeSchema } from '../../common/schemas.js';
import { sessionScheduleSchema } from '../sessions/schemas.js';
import { parseCatalogText } from './parseCatalogText.js';
import { amenityTypeSchema, floorLinkTypeSchema } from './schemas.js';
import { TICKET_KINDS } from './tables.js';
import { DEFAULT_ENTRY_GRANT_AMOUNT } from './venueSettings.js';

export const MAX_CATALOG_BYTE_COUNT = 2 * 1024 * 1024;

const MAX_NAME_LENGTH = 80;
const MAX_BODY_LENGTH = 1000;
const MAX_MINO_AMOUNT = 10_000;
const MAX_COORDINATE = 100_000;

/** Any but a tab or a line break. */
const CONTROL_CHARACTER_PATTERN = /[^\P{Control}\t\r\n]/u;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .normalize()
    .trim()
    .min(1)
    .max(maxLength)
    .refine((text) => !CONTROL_CHARACTER_PATTERN.test(text), 'Contains a control character');
}

const nameSchema = z
  .strictObject({ tr: createTextSchema(MAX_NAME_LENGTH), en: createTextSchema(MAX_NAME_LENGTH) })
  .meta({ id: 'CatalogName' });
const bodySchema = z
  .strictObject({ tr: createTextSchema(MAX_BODY_LENGTH), en: createTextSchema(MAX_BODY_LENGTH) })
  .meta({ id: 'CatalogText' });

const ageSchema = z.int().min(0).max(120);
const floorSchema = z.int().min(-9).max(99);
const coordinateSchema = z.int().min(0).max(MAX_COORDINATE);
const iconSchema = slugSchema.meta({ description: 'A Material Design Icons name, such as fire-truck' });
const pinShape = { icon: iconSchema, nodeId: slugSchema, pinX: coordinateSchema, pinY: coordinateSchema };

const venueSchema = z.strictObject({
  entryGrantAmount: z.int().min(0).max(MAX_MINO_AMOUNT).default(DEFAULT_ENTRY_GRANT_AMOUNT),
  contact: z.strictObject({
    companyName: createTextSchema(200),
    address: createTextSchema(300),
    phone: createTextSchema(30).regex(/^\+?[\d ()-]+$/, 'Expected digits, spaces, brackets and a leading +'),
    email: createTextSchema(254).check(z.email()),
  }),
});

const ticketTypeSchema = z.strictObject({
  id: slugSchema,
  kind: z.enum(TICKET_KINDS),
  name: nameSchema,
  priceTRY: liraSchema,
  minAge: ageSchema.nullable().default(null),
  maxAge: ageSchema.nullable().default(null),
});

const activitySchema = z.strictObject({
  id: slugSchema,
  name: nameSchema,
  jobTitle: nameSchema,
  description: bodySchema,
  zoneId: slugSchema,
  minAge: ageSchema,
  maxAge: ageSchema,
  durationMin: z.int().min(1).max(240),
  currencyDelta: z.int().min(-MAX_MINO_AMOUNT).max(MAX_MINO_AMOUNT),
  startTimes: z.array(timeSchema).min(1).max(144),
  ...pinShape,
});

const eventSchema = z.strictObject({
  id: slugSchema,
  title: nameSchema,
  body: bodySchema,
  date: dateSchema,
  start: timeSchema,
  end: timeSchema,
  zoneId: slugSchema,
  locationId: slugSchema.nullable().default(null).meta({ description: 'An activity or amenity id' }),
});

const promotionSchema = z.strictObject({
  id: slugSchema,
  title: nameSchema,
  body: bodySchema,
  startDate: dateSchema,
  endDate: dateSchema,
});

const zoneSchema = z.strictObject({
  id: slugSchema,
  name: nameSchema,
  icon: iconSchema,
  nodeId: slugSchema,
  labelX: coordinateSchema,
  labelY: coordinateSchema,
});

const nodeSchema = z.strictObject({
  id: slugSchema,
  floor: floorSchema,
  x: coordinateSchema,
  y: coordinateSchema,
  edges: z.array(slugSchema).max(16),
});

const floorLinkSchema = z.strictObject({
  type: floorLinkTypeSchema,
  fromNodeId: slugSchema,
  toNodeId: slugSchema,
  cost: coordinateSchema.min(1),
});

const mapSchema = z.strictObject({
  version: z.int().min(1).max(1_000_000),
  metersPerUnit: z.number().min(0.001).max(10),
  floors: z
    .array(z.strictObject({ floor: floorSchema, width: coordinateSchema.min(1), height: coordinateSchema.min(1) }))
    .min(1)
    .max(20),
  zones: z.array(zoneSchema).min(1).max(100),
  amenities: z
    .array(z.strictObject({ id: slugSchema, type: amenityTypeSchema, name: nameSchema, ...pinShape }))
    .max(300),
  nodes: z.array(nodeSchema).min(1).max(3000),
  floorLinks: z.array(floorLinkSchema).max(100),
});

/** Every list is required, even when empty: an import withdraws what it omits, so a forgotten key must not pass. */
const catalogSchema = z
  .strictObject({
    venue: venueSchema,
    ticketTypes: z.array(ticketTypeSchema).min(1).max(20),
    sessions: z.array(sessionScheduleSchema).max(500),
    activities: z.array(activitySchema).max(500),
    events: z.array(eventSchema).max(2000),
    promotions: z.array(promotionSchema).max(100),
    map: mapSchema,
  })
  .meta({ id: 'Catalog' });

/** Takes the text of the file, because some faults are no longer visible in the parsed value. */
export const catalogTextSchema = z.preprocess(parseCatalogText, catalogSchema);

export const eventRequestSchema = eventSchema.partial({ id: true }).meta({ id: 'EventRequest' });
export const promotionRequestSchema = promotionSchema.partial({ id: true }).meta({ id: 'PromotionRequest' });

export type CatalogInput = z.input<typeof catalogSchema>;
export type Catalog = z.output<typeof catalogSchema>;
export type CatalogMap = Catalog['map'];
export type EventRequest = z.output<typeof eventRequestSchema>;
export type PromotionRequest = z.output<typeof promotionRequestSchema>;
