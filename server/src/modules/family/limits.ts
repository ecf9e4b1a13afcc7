import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { RateLimit } from '../../common/rateLimiter.js';

export const MAX_CHILD_COUNT = 12;

/** Parents, adults and open invites together. */
export const MAX_ADULT_COUNT = 10;

export const MAX_CHILD_AGE = 17;

/** Refused attempts count too, so that an account cannot probe for the codes in use. */
export const WRISTBAND_LINK_LIMIT: RateLimit = { name: 'wristband_link', maxCount: 20, windowSeconds: secondsInDay };

export const INVITE_CREATION_LIMIT: RateLimit = { name: 'invite_creation', maxCount: 20, windowSeconds: secondsInDay };

export const INVITE_ATTEMPT_LIMIT: RateLimit = { name: 'invite_attempt', maxCount: 10, windowSeconds: secondsInHour };
