import type { ErrorDefinitions } from '../../common/ApiError.js';

export const ticketsErrors = {} satisfies ErrorDefinitions;
