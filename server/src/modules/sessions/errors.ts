import type { ErrorDefinitions } from '../../common/ApiError.js';

export const sessionsErrors = {} satisfies ErrorDefinitions;
