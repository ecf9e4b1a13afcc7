import type { ErrorDefinitions } from '../../common/ApiError.js';

export const catalogErrors = {} satisfies ErrorDefinitions;
