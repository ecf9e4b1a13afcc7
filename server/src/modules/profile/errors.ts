import type { ErrorDefinitions } from '../../common/ApiError.js';

export const profileErrors = {} satisfies ErrorDefinitions;
