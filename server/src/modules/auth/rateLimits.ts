import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import type { RateLimit } from '../../common/rateLimiter.js';

/** Sized for 1,000 families who arrive within ten minutes behind the one address of the venue's Wi-Fi. */
export const REQUESTS_PER_IP_ADDRESS: RateLimit = {
  name: 'auth_requests',
  maxCount: 8000,
  windowSeconds: 10 * secondsInMinute,
};

export const CODES_PER_EMAIL: RateLimit = { name: 'email_codes', maxCount: 10, windowSeconds: secondsInHour };

/** Unlike the attempts of one code, this count survives a resend. */
export const CODE_FAILURES_PER_EMAIL: RateLimit = {
  name: 'email_code_failures',
  maxCount: 15,
  windowSeconds: secondsInHour,
};

/** Counted per pair, so that guesses from elsewhere cannot lock the account's owner out. */
export const PASSWORD_FAILURES_PER_EMAIL_AND_IP_ADDRESS: RateLimit = {
  name: 'password_failures',
  maxCount: 10,
  windowSeconds: 15 * secondsInMinute,
};
