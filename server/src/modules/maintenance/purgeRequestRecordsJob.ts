import { millisecondsInDay } from 'date-fns/constants';
import { lt } from 'drizzle-orm';
import { idempotencyKeys, rateLimits } from '../../common/tables.js';
import { EVERY_HOUR, type Job } from '../../jobs/defineJob.js';

const IDEMPOTENCY_KEY_LIFETIME_MS = 7 * millisecondsInDay;

export const purgeRequestRecordsJob: Job = {
  name: 'purge_request_records',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    const cutoff = new Date(clock.now().getTime() - IDEMPOTENCY_KEY_LIFETIME_MS);
    await database.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, cutoff));
    // rate-limiter-flexible sets `expire` from the system clock.
    await database.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
  },
};
