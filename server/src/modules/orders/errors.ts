import type { ErrorDefinitions } from '../../common/ApiError.js';

export const ordersErrors = {
  session_full: { status: 409, message: 'Session full' },
  session_cancelled: { status: 409, message: 'The session is cancelled' },
  sale_closed: { status: 409, message: 'The session is no longer on sale' },
  order_expired: { status: 409, message: 'The draft order has expired' },
  order_pending: { status: 409, message: 'The family has another order whose payment is in progress' },
  order_not_refundable: { status: 409, message: 'Only a paid order can be refunded' },
  ticket_type_unavailable: { status: 422, message: 'ticketTypeId is not on sale' },
  child_ticket_required: { status: 422, message: 'An order needs at least one child ticket' },
  too_many_adults: { status: 422, message: 'The order exceeds the number of adults allowed per child ticket' },
  too_many_tickets: { status: 422, message: 'The order exceeds the maximum number of tickets' },
  holder_required: { status: 422, message: 'Each child and toddler ticket needs exactly one holder' },
  holder_duplicated: { status: 422, message: 'A member holds more than one ticket of the order' },
  holder_age_mismatch: { status: 422, message: "The holder's age on the visit date does not match the ticket type" },
  too_many_abandoned_orders: { status: 429, message: 'The family has abandoned too many payments today' },
} satisfies ErrorDefinitions;
