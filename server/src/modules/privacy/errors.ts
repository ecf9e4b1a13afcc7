import type { ErrorDefinitions } from '../../common/ApiError.js';

export const privacyErrors = {} satisfies ErrorDefinitions;
