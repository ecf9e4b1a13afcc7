import type { ErrorDefinitions } from '../../common/ApiError.js';

export const catalogErrors = {
  catalog_not_imported: { status: 404, message: 'No catalog has been imported yet' },
} satisfies ErrorDefinitions;
