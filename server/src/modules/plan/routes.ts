import { parentAccess, userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { getPlan, listUpcomingPlans } from './readPlans.js';
import { savePlan } from './savePlan.js';
import { planListSchema, planQuerySchema, planSchema, savePlanSchema } from './schemas.js';

export const planRoutes = [
  defineRoute({
    operationId: 'getPlan',
    method: 'get',
    path: '/plan',
    summary: "Get the family's plan for a date",
    tag: 'app',
    access: userAccess,
    query: planQuerySchema,
    response: { status: 200, schema: planSchema },
    handle: ({ dependencies, caller, query }) => getPlan(dependencies.database, caller, query.date),
  }),
  defineRoute({
    operationId: 'listUpcomingPlans',
    method: 'get',
    path: '/plan/upcoming',
    summary: "List the family's saved plans from today on",
    tag: 'app',
    access: userAccess,
    response: { status: 200, schema: planListSchema },
    handle: ({ dependencies, caller }) => listUpcomingPlans(dependencies, caller),
  }),
  defineRoute({
    operationId: 'savePlan',
    method: 'put',
    path: '/plan',
    summary: "Replace the items of the family's plan for a date",
    tag: 'app',
    access: parentAccess,
    query: planQuerySchema,
    body: savePlanSchema,
    response: { status: 200, schema: planSchema },
    errorCodes: [
      'not_found',
      'plan_version_conflict',
      'plan_read_only',
      'plan_date_too_far',
      'plan_item_limit_reached',
      'plan_item_unavailable',
    ],
    handle: ({ dependencies, caller, query, body }) => savePlan(dependencies, caller, query.date, body),
  }),
];
