import { createValidationError } from '../../common/ApiError.js';
import { getAgeOnDate, getVenueDate } from '../../common/venueTime.js';
import { MAX_CHILD_AGE } from './limits.js';

export function assertChildBirthDate(birthDate: string, now: Date): void {
  const today = getVenueDate(now);
  if (birthDate > today) {
    throw createValidationError([{ path: 'birthDate', message: `Expected a date on or before ${today}` }]);
  }
  if (getAgeOnDate(birthDate, today) > MAX_CHILD_AGE) {
    throw createValidationError([{ path: 'birthDate', message: `Expected an age of at most ${MAX_CHILD_AGE}` }]);
  }
}
