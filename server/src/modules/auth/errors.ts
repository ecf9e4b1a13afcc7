import type { ErrorDefinitions } from '../../common/ApiError.js';

export const authErrors = {
  invalid_credentials: { status: 401, message: 'Incorrect email or password' },
  // A signed-in user's typo must not be a 401, which signs the app out.
  incorrect_password: { status: 403, message: 'Incorrect password' },
  signup_required: { status: 404, message: 'The email has no account; the code remains valid for sign-up' },
  account_exists: { status: 409, message: 'The email already has an account; the code remains valid for login' },
  email_code_incorrect: { status: 422, message: 'Incorrect code' },
  email_code_expired: { status: 422, message: 'The code is expired, used or out of attempts' },
  password_too_common: { status: 422, message: 'The password is among the most common ones' },
  email_code_already_sent: { status: 429, message: 'An unused code was sent less than 60 seconds ago' },
} satisfies ErrorDefinitions;

/** The refusals of every route that takes an emailed code. */
export const EMAIL_CODE_ERROR_CODES = ['email_code_incorrect', 'email_code_expired', 'rate_limited'] as const;
