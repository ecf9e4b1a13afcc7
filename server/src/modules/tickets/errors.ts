import type { ErrorDefinitions } from '../../common/ApiError.js';

export const ticketsErrors = {
  ticket_not_found: { status: 404, message: 'No ticket has this qrPayload or ticketCode' },
  already_used: { status: 409, message: 'The ticket has already been checked in' },
  ticket_refunded: { status: 409, message: 'The ticket has been refunded' },
  ticket_void: { status: 409, message: 'The account that held the ticket has been deleted' },
  ticket_expired: { status: 409, message: "The ticket's session has ended" },
  too_early: { status: 409, message: "Admission to the ticket's session has not started" },
} satisfies ErrorDefinitions;
