import { subMilliseconds } from 'date-fns/subMilliseconds';
import { subMinutes } from 'date-fns/subMinutes';
import { lt } from 'drizzle-orm';
import { EVERY_HOUR, type Job } from '../../jobs/defineJob.js';
import { ACCESS_TOKEN_LIFETIME_MS } from './authenticateUser.js';
import { CODE_LIFETIME_MINUTES } from './emailCodes.js';
import { accessTokens, emailCodes } from './tables.js';

export const purgeCredentialsJob: Job = {
  name: 'purge_expired_credentials',
  schedule: EVERY_HOUR,
  async run({ database, clock }) {
    const now = clock.now();
    await database.delete(emailCodes).where(lt(emailCodes.sentAt, subMinutes(now, CODE_LIFETIME_MINUTES)));
    await database
      .delete(accessTokens)
      .where(lt(accessTokens.lastUsedAt, subMilliseconds(now, ACCESS_TOKEN_LIFETIME_MS)));
  },
};
