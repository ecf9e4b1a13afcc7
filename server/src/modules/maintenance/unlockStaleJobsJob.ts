import { sql } from 'drizzle-orm';
import { EVERY_MINUTE, type Job } from '../../jobs/defineJob.js';

const STALE_LOCK_MINUTES = 10;

/** The queue itself keeps a killed instance's jobs locked for 4 hours, which would delay their emails as long. */
export const unlockStaleJobsJob: Job = {
  name: 'unlock_stale_jobs',
  schedule: EVERY_MINUTE,
  async run({ database }) {
    // The queue sets `locked_at` from the database's clock.
    await database.execute(sql`
      SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
      WHERE locked_at < now() - make_interval(mins => ${STALE_LOCK_MINUTES})`);
  },
};
