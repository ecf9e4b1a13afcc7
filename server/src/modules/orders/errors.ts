import type { ErrorDefinitions } from '../../common/ApiError.js';

export const ordersErrors = {} satisfies ErrorDefinitions;
