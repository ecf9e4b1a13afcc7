import { expect, test } from '@playwright/test';
import { toVenueDate } from '../../helpers/dates/venueTime';

/** For tests of daily limits and of today's lists: waits until the test's timeout can no longer span midnight. */
export async function waitUntilClearOfMidnight() {
  const { timeout } = test.info();
  test.setTimeout(2 * timeout);
  const isClearOfMidnight = () => toVenueDate(Date.now()) === toVenueDate(Date.now() + timeout);
  await expect.poll(isClearOfMidnight, { timeout: 1.1 * timeout }).toBe(true);
}
