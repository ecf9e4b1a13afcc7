import type { ErrorDefinitions } from '../../common/ApiError.js';

export const walletsErrors = {} satisfies ErrorDefinitions;
