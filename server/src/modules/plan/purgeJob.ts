import { lt } from 'drizzle-orm';
import { addCalendarDays, getVenueDate } from '../../common/venueTime.js';
import { EVERY_HOUR, type Job } from '../../jobs/defineJob.js';
import { plans } from './tables.js';

const PLAN_RETENTION_DAYS = 365;

export const purgePlansJob: Job = {
  name: 'purge_plans',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    await database
      .delete(plans)
      .where(lt(plans.date, addCalendarDays(getVenueDate(clock.now()), -PLAN_RETENTION_DAYS)));
  },
};
