import { createScopeAccess, userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { checkIn } from './checkIn.js';
import { listWalletTickets } from './listTickets.js';
import { checkInRequestSchema, checkInSchema, ticketListSchema } from './schemas.js';

export const ticketRoutes = [
  defineRoute({
    operationId: 'listTickets',
    method: 'get',
    path: '/tickets',
    summary: "List the family's tickets by session start: those of up to 50 orders, with priority for upcoming visits",
    tag: 'app',
    access: userAccess,
    response: { status: 200, schema: ticketListSchema },
    handle: async ({ dependencies: { database, clock }, caller }) => ({
      items: await listWalletTickets(database, caller, clock.now()),
    }),
  }),
  defineRoute({
    operationId: 'checkIn',
    method: 'post',
    path: '/venue/check-ins',
    summary: "Admit a ticket once, link the child's wristband and credit the entry grant",
    tag: 'venue',
    access: createScopeAccess('gate'),
    body: checkInRequestSchema,
    idempotencyKey: 'required',
    response: { status: 201, schema: checkInSchema },
    errorCodes: [
      'ticket_not_found',
      'already_used',
      'ticket_refunded',
      'ticket_void',
      'ticket_expired',
      'too_early',
      'session_cancelled',
      'rate_limited',
    ],
    handle: ({ dependencies, caller, body, idempotency }) => checkIn(dependencies, caller.apiKeyId, body, idempotency),
  }),
];
