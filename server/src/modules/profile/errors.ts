import type { ErrorDefinitions } from '../../common/ApiError.js';

export const profileErrors = {
  email_taken: { status: 409, message: 'The email belongs to another account' },
} satisfies ErrorDefinitions;
