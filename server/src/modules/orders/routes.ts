import { pageQuerySchema } from '../../common/pagination.js';
import { idParamsSchema } from '../../common/schemas.js';
import { createScopeAccess, parentAccess } from '../../http/access.js';
import { defineRoute } from '../../http/defineRoute.js';
import { cancelOrder } from './cancelOrder.js';
import { cancelSession } from './cancelSession.js';
import { createOrder } from './createOrder.js';
import { getOrder } from './getOrder.js';
import { parseOrderNumber } from './orderNumber.js';
import { payOrder } from './payOrder.js';
import { getOrderViewer, listOrders } from './readOrders.js';
import { getVenueOrder, refundOrder } from './refundOrder.js';
import {
  orderNumberQuerySchema,
  orderPageSchema,
  orderRequestSchema,
  orderSchema,
  paymentRequestSchema,
  refundRequestSchema,
  sessionCancellationSchema,
  venueOrderSchema,
} from './schemas.js';

export const orderRoutes = [
  defineRoute({
    operationId: 'createOrder',
    method: 'post',
    path: '/orders',
    summary: 'Create a draft order, which lasts 30 minutes and reserves no seats',
    tag: 'app',
    access: parentAccess,
    body: orderRequestSchema,
    idempotencyKey: 'optional',
    response: { status: 201, schema: orderSchema },
    errorCodes: [
      'not_found',
      'session_full',
      'session_cancelled',
      'sale_closed',
      'ticket_type_unavailable',
      'child_ticket_required',
      'too_many_adults',
      'too_many_tickets',
      'holder_required',
      'holder_duplicated',
      'holder_age_mismatch',
    ],
    handle: ({ dependencies, caller, body, idempotency }) => createOrder(dependencies, caller, body, idempotency),
  }),
  defineRoute({
    operationId: 'payOrder',
    method: 'post',
    path: '/orders/:id/pay',
    summary: 'Reserve the seats and charge a saved card or open the hosted form; an order that is no draft is returned',
    tag: 'app',
    access: parentAccess,
    params: idParamsSchema,
    body: paymentRequestSchema,
    idempotencyKey: 'optional',
    response: { status: 200, schema: orderSchema },
    errorCodes: [
      'not_found',
      'payment_method_not_found',
      'session_full',
      'session_cancelled',
      'sale_closed',
      'order_expired',
      'order_pending',
      'too_many_abandoned_orders',
      'rate_limited',
      'processor_unavailable',
    ],
    handle({ dependencies, caller, params, body, idempotency }) {
      const request = { orderId: params.id, paymentMethodId: body.paymentMethodId ?? null };
      return payOrder(dependencies, getOrderViewer(caller), request, idempotency);
    },
  }),
  defineRoute({
    operationId: 'listOrders',
    method: 'get',
    path: '/orders',
    summary: "List the family's orders without drafts, newest first",
    tag: 'app',
    access: parentAccess,
    query: pageQuerySchema,
    response: { status: 200, schema: orderPageSchema },
    handle: ({ dependencies, caller, query }) => listOrders(dependencies.database, getOrderViewer(caller), query),
  }),
  defineRoute({
    operationId: 'getOrder',
    method: 'get',
    path: '/orders/:id',
    summary: 'Get an order; the payment of a pending order is looked up first',
    tag: 'app',
    access: parentAccess,
    params: idParamsSchema,
    response: { status: 200, schema: orderSchema },
    errorCodes: ['not_found'],
    handle: ({ dependencies, caller, params }) => getOrder(dependencies, getOrderViewer(caller), params.id),
  }),
  defineRoute({
    operationId: 'cancelOrder',
    method: 'post',
    path: '/orders/:id/cancel',
    summary: 'Cancel a draft or an open hosted form; a paid order or an undecided payment is returned unchanged',
    tag: 'app',
    access: parentAccess,
    params: idParamsSchema,
    response: { status: 200, schema: orderSchema },
    errorCodes: ['not_found', 'rate_limited', 'processor_unavailable'],
    handle: ({ dependencies, caller, params }) => cancelOrder(dependencies, getOrderViewer(caller), params.id),
  }),
  defineRoute({
    operationId: 'findVenueOrder',
    method: 'get',
    path: '/venue/orders',
    summary: 'Find an order by the number that the customer quotes',
    tag: 'venue',
    access: createScopeAccess('back-office'),
    query: orderNumberQuerySchema,
    response: { status: 200, schema: venueOrderSchema },
    errorCodes: ['not_found'],
    handle: ({ dependencies, query }) => getVenueOrder(dependencies, parseOrderNumber(query.orderNumber)),
  }),
  defineRoute({
    operationId: 'refundOrder',
    method: 'post',
    path: '/venue/orders/:id/refund',
    summary: 'Refund a whole order, void its tickets and free its seats',
    tag: 'venue',
    access: createScopeAccess('back-office'),
    params: idParamsSchema,
    body: refundRequestSchema,
    idempotencyKey: 'required',
    response: { status: 200, schema: venueOrderSchema },
    errorCodes: ['not_found', 'order_not_refundable'],
    handle: ({ dependencies, params, body, idempotency }) =>
      refundOrder(dependencies, { orderId: params.id, reason: body.reason }, idempotency),
  }),
  defineRoute({
    operationId: 'cancelSession',
    method: 'post',
    path: '/venue/sessions/:id/cancel',
    summary: 'Cancel a session, fail its pending orders, and refund and notify its buyers',
    tag: 'venue',
    access: createScopeAccess('back-office'),
    params: idParamsSchema,
    idempotencyKey: 'required',
    response: { status: 200, schema: sessionCancellationSchema },
    errorCodes: ['not_found'],
    handle: ({ dependencies, params, idempotency }) => cancelSession(dependencies, params.id, idempotency),
  }),
];
