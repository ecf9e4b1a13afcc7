import type { ErrorDefinitions } from '../../common/ApiError.js';

export const paymentsErrors = {} satisfies ErrorDefinitions;
