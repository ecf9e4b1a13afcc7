import { subYears } from 'date-fns/subYears';
import { lt } from 'drizzle-orm';
import { EVERY_HOUR, type Job } from '../../jobs/defineJob.js';
import { erasureRecords } from './tables.js';

/** KVKK requires a record of each erasure for three years. */
const RETENTION_YEARS = 3;

export const purgeErasureRecordsJob: Job = {
  name: 'purge_erasure_records',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    await database.delete(erasureRecords).where(lt(erasureRecords.erasedAt, subYears(clock.now(), RETENTION_YEARS)));
  },
};
