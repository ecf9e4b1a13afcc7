import type { ErrorDefinitions } from '../../common/ApiError.js';

export const planErrors = {} satisfies ErrorDefinitions;
