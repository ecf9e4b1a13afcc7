import { createScopeAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import {
  catalogTextSchema,
  eventRequestSchema,
  MAX_CATALOG_BYTE_COUNT,
  promotionRequestSchema,
} from './catalogFileSchema.js';
import { importCatalog } from './importCatalog.js';
import { publishEvent, publishPromotion, withdrawEntry } from './publishEntries.js';
import { eventSchema, importSummarySchema, promotionSchema, slugParamsSchema } from './schemas.js';
import { renderStationSigns } from './stationSigns.js';
import { events, promotions } from './tables.js';

const backOfficeAccess = createScopeAccess('back-office');

export const catalogVenueRoutes = [
  defineRoute({
    operationId: 'importCatalog',
    method: 'put',
    path: '/venue/catalog',
    summary: 'Replace the catalog with a JSON document, completely or not at all',
    tag: 'venue',
    access: backOfficeAccess,
    body: catalogTextSchema,
    bodyFormat: 'jsonText',
    bodyLimit: `${MAX_CATALOG_BYTE_COUNT}b`,
    response: { status: 200, schema: importSummarySchema },
    handle: ({ dependencies, body }) => importCatalog(dependencies, body),
  }),
  defineRoute({
    operationId: 'publishEvent',
    method: 'post',
    path: '/venue/events',
    summary: "Create or update an event, and announce it once in every user's inbox",
    tag: 'venue',
    access: backOfficeAccess,
    body: eventRequestSchema,
    idempotencyKey: 'optional',
    response: { status: 201, schema: eventSchema },
    errorCodes: ['catalog_not_imported'],
    handle: ({ dependencies, body, idempotency }) => publishEvent(dependencies, body, idempotency),
  }),
  defineRoute({
    operationId: 'withdrawEvent',
    method: 'delete',
    path: '/venue/events/:id',
    summary: 'Withdraw an event',
    tag: 'venue',
    access: backOfficeAccess,
    params: slugParamsSchema,
    response: { status: 204 },
    errorCodes: ['not_found'],
    handle: ({ dependencies, params }) => withdrawEntry(dependencies.database, events, params.id),
  }),
  defineRoute({
    operationId: 'publishPromotion',
    method: 'post',
    path: '/venue/promotions',
    summary: 'Create or update a promotion, and announce it once to the users who consented to marketing',
    tag: 'venue',
    access: backOfficeAccess,
    body: promotionRequestSchema,
    idempotencyKey: 'optional',
    response: { status: 201, schema: promotionSchema },
    handle: ({ dependencies, body, idempotency }) => publishPromotion(dependencies, body, idempotency),
  }),
  defineRoute({
    operationId: 'withdrawPromotion',
    method: 'delete',
    path: '/venue/promotions/:id',
    summary: 'Withdraw a promotion',
    tag: 'venue',
    access: backOfficeAccess,
    params: slugParamsSchema,
    response: { status: 204 },
    errorCodes: ['not_found'],
    handle: ({ dependencies, params }) => withdrawEntry(dependencies.database, promotions, params.id),
  }),
  defineRoute({
    operationId: 'getStationSigns',
    method: 'get',
    path: '/venue/signs',
    summary: 'Get the printable QR signs of the stations and amenities',
    tag: 'venue',
    access: backOfficeAccess,
    response: { status: 200, contentType: 'text/html' },
    errorCodes: ['catalog_not_imported'],
    async handle({ dependencies, response }) {
      response.type('html').send(await renderStationSigns(dependencies.database));
    },
  }),
];
