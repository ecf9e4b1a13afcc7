import type { ErrorDefinitions } from '../../common/ApiError.js';

export const purchasesErrors = {} satisfies ErrorDefinitions;
