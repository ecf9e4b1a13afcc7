import { and, between, eq, gt } from 'drizzle-orm';
import { defineQueuedJob } from '../../jobs/defineJob.js';
import { users } from '../auth/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { insertNotifications } from './notifyUsers.js';
import { messageSchema } from './schemas.js';

/** Each batch is its own statement, so no user row stays locked for the whole broadcast. */
const BATCH_SIZE = 5000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/** Sends an event to every user, and a promotion to those who consented to marketing. */
export const broadcastJob = defineQueuedJob({
  name: 'broadcast_message',
  payloadSchema: messageSchema,
  async run({ database, clock }, message) {
    const consentFilter = message.kind === 'promo' ? eq(users.marketingConsent, true) : undefined;
    const sentAt = clock.now();

    let previousUserId = NIL_UUID;
    for (;;) {
      const batch = await database
        .select({ id: users.id })
        .from(users)
        .where(gt(users.id, previousUserId))
        .orderBy(users.id)
        .limit(BATCH_SIZE);
      const [firstUser, lastUser] = [batch.at(0), batch.at(-1)];
      if (!firstUser || !lastUser) break;

      await insertNotifications(
        database,
        and(between(users.id, firstUser.id, lastUser.id), consentFilter),
        message,
        sentAt,
      );
      previousUserId = lastUser.id;
    }

    await publishUpdate(database, { type: 'everyone' }, ['notifications']);
  },
});
