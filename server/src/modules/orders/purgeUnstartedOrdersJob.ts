import { subHours } from 'date-fns/subHours';
import { and, isNull, lte } from 'drizzle-orm';
import { EVERY_HOUR, type Job } from '../../jobs/defineJob.js';
import { orders } from './tables.js';

const RETENTION_HOURS = 7 * 24;

/** An order that failed without a charge is no financial record, and it can hold a guest's birth date. */
export const purgeUnstartedOrdersJob: Job = {
  name: 'purge_unstarted_orders',
  schedule: EVERY_HOUR,
  async run({ clock, database }) {
    const cutoff = subHours(clock.now(), RETENTION_HOURS);
    await database.delete(orders).where(and(lte(orders.failedAt, cutoff), isNull(orders.chargeId)));
  },
};
