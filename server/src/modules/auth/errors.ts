import type { ErrorDefinitions } from '../../common/ApiError.js';

export const authErrors = {} satisfies ErrorDefinitions;
