import type { ErrorDefinitions } from '../../common/ApiError.js';

export const familyErrors = {} satisfies ErrorDefinitions;
