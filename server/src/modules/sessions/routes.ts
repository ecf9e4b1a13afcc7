import { idParamsSchema } from '../../common/schemas.js';
import { createScopeAccess, userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createSession, updateSession } from './manageSessions.js';
import { listAvailability, listSessions } from './readSessions.js';
import {
  availabilityListSchema,
  dateQuerySchema,
  monthQuerySchema,
  sessionListSchema,
  sessionRequestSchema,
  sessionSchema,
  sessionUpdateSchema,
} from './schemas.js';

export const sessionRoutes = [
  defineRoute({
    operationId: 'listSessions',
    method: 'get',
    path: '/sessions',
    summary: 'List the sessions of a date, without cancelled ones',
    tag: 'app',
    access: userAccess,
    query: dateQuerySchema,
    response: { status: 200, schema: sessionListSchema },
    handle: async ({ dependencies, query }) => ({ items: await listSessions(dependencies, query.date) }),
  }),
  defineRoute({
    operationId: 'listAvailability',
    method: 'get',
    path: '/availability',
    summary: 'List the days of a month that have a session on sale, with their remaining seats',
    tag: 'app',
    access: userAccess,
    query: monthQuerySchema,
    response: { status: 200, schema: availabilityListSchema },
    handle: async ({ dependencies, query }) => ({ items: await listAvailability(dependencies, query.month) }),
  }),
  defineRoute({
    operationId: 'listVenueSessions',
    method: 'get',
    path: '/venue/sessions',
    summary: 'List the sessions of a date for the back office',
    tag: 'venue',
    access: createScopeAccess('back-office'),
    query: dateQuerySchema,
    response: { status: 200, schema: sessionListSchema },
    handle: async ({ dependencies, query }) => ({ items: await listSessions(dependencies, query.date) }),
  }),
  defineRoute({
    operationId: 'createSession',
    method: 'post',
    path: '/venue/sessions',
    summary: 'Create a session',
    tag: 'venue',
    access: createScopeAccess('back-office'),
    body: sessionRequestSchema,
    idempotencyKey: 'optional',
    response: { status: 201, schema: sessionSchema },
    handle: ({ dependencies, body, idempotency }) => createSession(dependencies, body, idempotency),
  }),
  defineRoute({
    operationId: 'updateSession',
    method: 'patch',
    path: '/venue/sessions/:id',
    summary: "Change a session's date, times or capacity",
    tag: 'venue',
    access: createScopeAccess('back-office'),
    params: idParamsSchema,
    body: sessionUpdateSchema,
    response: { status: 200, schema: sessionSchema },
    errorCodes: ['not_found', 'capacity_below_sold'],
    handle: ({ dependencies, params, body }) => updateSession(dependencies, params.id, body),
  }),
];
