import { z } from 'zod';
import {
  createListSchema,
  dateSchema,
  instantSchema,
  localizedTextSchema,
  slugSchema,
  timeSchema,
} from '../../common/schemas.js';
import { TICKET_KINDS } from './tables.js';

export const amenityTypeSchema = z
  .enum([
    'entrance',
    'exit',
    'meeting-point',
    'toilets',
    'baby-care',
    'first-aid',
    'cafe',
    'shop',
    'square',
    'stage',
    'lift',
    'stairs',
  ])
  .meta({ id: 'AmenityType' });

export const floorLinkTypeSchema = z.enum(['lift', 'stairs']).meta({ id: 'FloorLinkType' });

export const slugParamsSchema = z.object({ id: slugSchema });

const venueContactSchema = z
  .object({ companyName: z.string(), address: z.string(), phone: z.string(), email: z.string() })
  .meta({ id: 'VenueContact' });

export const venueDetailsSchema = z
  .object({
    entryGrantAmount: z.int().meta({ description: 'Mino credited when a child with a profile checks in' }),
    contact: venueContactSchema.nullable().meta({ description: 'Null until the first catalog import' }),
  })
  .meta({ id: 'VenueDetails' });

const ticketTypeSchema = z
  .object({
    id: z.string(),
    kind: z.enum(TICKET_KINDS),
    name: localizedTextSchema,
    priceTRY: z.number(),
    minAge: z.int().nullable(),
    maxAge: z.int().nullable(),
  })
  .meta({ id: 'TicketType' });

const pinShape = { icon: z.string(), nodeId: z.string(), floor: z.int(), pinX: z.int(), pinY: z.int() };

const activitySchema = z
  .object({
    id: z.string(),
    name: localizedTextSchema,
    jobTitle: localizedTextSchema,
    description: localizedTextSchema,
    zoneId: z.string(),
    zoneName: localizedTextSchema,
    minAge: z.int(),
    maxAge: z.int(),
    durationMin: z.int(),
    currencyDelta: z.int().meta({ description: 'Positive earns Mino, negative costs Mino' }),
    startTimes: z.array(timeSchema).meta({ description: 'In ascending order' }),
    ...pinShape,
  })
  .meta({ id: 'Activity' });

export const eventSchema = z
  .object({
    id: z.string(),
    title: localizedTextSchema,
    body: localizedTextSchema,
    date: dateSchema,
    start: timeSchema,
    end: timeSchema,
    startsAt: instantSchema,
    endsAt: instantSchema,
    zoneId: z.string(),
    locationId: z.string().nullable().meta({ description: 'An activity or amenity id; null for the whole zone' }),
    locationName: localizedTextSchema,
    nodeId: z.string(),
    floor: z.int(),
  })
  .meta({ id: 'VenueEvent' });

export const promotionSchema = z
  .object({
    id: z.string(),
    title: localizedTextSchema,
    body: localizedTextSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    publishedAt: instantSchema,
  })
  .meta({ id: 'Promotion' });

const zoneSchema = z
  .object({
    id: z.string(),
    name: localizedTextSchema,
    icon: z.string(),
    nodeId: z.string(),
    floor: z.int(),
    labelX: z.int(),
    labelY: z.int(),
  })
  .meta({ id: 'Zone' });

const amenitySchema = z
  .object({ id: z.string(), type: amenityTypeSchema, name: localizedTextSchema, ...pinShape })
  .meta({ id: 'Amenity' });

const mapNodeSchema = z
  .object({ id: z.string(), floor: z.int(), x: z.int(), y: z.int(), edges: z.array(z.string()) })
  .meta({ id: 'MapNode' });

const floorLinkSchema = z
  .object({ type: floorLinkTypeSchema, fromNodeId: z.string(), toNodeId: z.string(), cost: z.int() })
  .meta({ id: 'FloorLink' });

export const venueMapSchema = z
  .object({
    version: z.int().meta({ description: 'The version of the floor plan images that the coordinates refer to' }),
    metersPerUnit: z.number(),
    floors: z.array(z.object({ floor: z.int(), width: z.int(), height: z.int() }).meta({ id: 'MapFloor' })),
    zones: z.array(zoneSchema),
    amenities: z.array(amenitySchema),
    nodes: z.array(mapNodeSchema),
    floorLinks: z.array(floorLinkSchema),
  })
  .meta({ id: 'VenueMap' });

export const ticketTypeListSchema = createListSchema('TicketTypeList', ticketTypeSchema);
export const activityListSchema = createListSchema('ActivityList', activitySchema);
export const eventListSchema = createListSchema('VenueEventList', eventSchema);
export const promotionListSchema = createListSchema('PromotionList', promotionSchema);

export const importSummarySchema = z
  .object({
    ticketTypeCount: z.int(),
    activityCount: z.int(),
    eventCount: z.int(),
    promotionCount: z.int(),
    createdSessionCount: z.int(),
    updatedSessionCount: z.int(),
    withdrawnSessionCount: z.int(),
  })
  .meta({ id: 'CatalogImportSummary' });

export type VenueContact = z.output<typeof venueContactSchema>;
export type VenueDetails = z.output<typeof venueDetailsSchema>;
export type TicketType = z.output<typeof ticketTypeSchema>;
export type Activity = z.output<typeof activitySchema>;
export type VenueEvent = z.output<typeof eventSchema>;
export type Promotion = z.output<typeof promotionSchema>;
export type VenueMap = z.output<typeof venueMapSchema>;
export type ImportSummary = z.output<typeof importSummarySchema>;
