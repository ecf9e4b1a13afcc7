import type { ErrorDefinitions } from '../../common/ApiError.js';

export const sessionsErrors = {
  capacity_below_sold: { status: 409, message: 'The capacity is below the number of seats sold' },
} satisfies ErrorDefinitions;
