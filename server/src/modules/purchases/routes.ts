import { idParamsSchema } from '../../common/schemas.js';
import { createScopeAccess, userAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { createPurchase } from './createPurchase.js';
import { getPayerStatus } from './payer.js';
import { issuePaymentCode } from './paymentCodes.js';
import { getPurchase, listPurchases } from './readPurchases.js';
import { refundPurchase } from './refundPurchase.js';
import {
  payerStatusSchema,
  paymentCodeSchema,
  purchaseHistorySchema,
  purchaseQuerySchema,
  purchaseRequestSchema,
  purchaseSchema,
} from './schemas.js';

export const purchaseRoutes = [
  defineRoute({
    operationId: 'getPayerStatus',
    method: 'get',
    path: '/me/payer-status',
    summary: "Get the card that the caller pays with in the venue, their daily limit and today's purchases",
    tag: 'app',
    access: userAccess,
    response: { status: 200, schema: payerStatusSchema },
    handle: ({ dependencies, caller }) => getPayerStatus(dependencies, caller),
  }),
  defineRoute({
    operationId: 'createPaymentCode',
    method: 'post',
    path: '/payment-codes',
    summary: 'Issue a single-use payment code that lasts 60 seconds',
    tag: 'app',
    access: userAccess,
    response: { status: 201, schema: paymentCodeSchema },
    errorCodes: ['rate_limited'],
    handle: ({ dependencies, caller }) => issuePaymentCode(dependencies, caller),
  }),
  defineRoute({
    operationId: 'listPurchases',
    method: 'get',
    path: '/purchases',
    summary: "List purchases, newest first: the family's for a parent, their own for an adult",
    tag: 'app',
    access: userAccess,
    query: purchaseQuerySchema,
    response: { status: 200, schema: purchaseHistorySchema },
    errorCodes: ['not_found'],
    handle: ({ dependencies, caller, query }) => listPurchases(dependencies.database, caller, query),
  }),
  defineRoute({
    operationId: 'getPurchase',
    method: 'get',
    path: '/purchases/:id',
    summary: 'Get the receipt of a purchase',
    tag: 'app',
    access: userAccess,
    params: idParamsSchema,
    response: { status: 200, schema: purchaseSchema },
    errorCodes: ['not_found'],
    handle: ({ dependencies, caller, params }) => getPurchase(dependencies.database, caller, params.id),
  }),
  defineRoute({
    operationId: 'createPurchase',
    method: 'post',
    path: '/venue/purchases',
    summary: 'Charge a scanned payment code. The purchase is paid only if its `status` is `captured`',
    tag: 'venue',
    access: createScopeAccess('point-of-sale'),
    body: purchaseRequestSchema,
    idempotencyKey: 'required',
    response: { status: 201, schema: purchaseSchema },
    errorCodes: ['payment_code_invalid', 'payment_code_expired', 'payment_code_used', 'daily_limit_reached'],
    handle: ({ dependencies, body, idempotency }) => createPurchase(dependencies, body, idempotency),
  }),
  defineRoute({
    operationId: 'refundPurchase',
    method: 'post',
    path: '/venue/purchases/:id/refund',
    summary: 'Refund the whole amount of a captured purchase',
    tag: 'venue',
    access: createScopeAccess('point-of-sale'),
    params: idParamsSchema,
    idempotencyKey: 'required',
    response: { status: 200, schema: purchaseSchema },
    errorCodes: ['not_found', 'purchase_not_refundable'],
    handle: ({ dependencies, params, idempotency }) => refundPurchase(dependencies, params.id, idempotency),
  }),
];
