import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import { formatLongDate } from '../../common/venueTime.js';
import { defineQueuedJob } from '../../jobs/defineJob.js';
import { notifyFamily } from '../notifications/notifyUsers.js';
import { orders } from '../orders/tables.js';
import { sessions } from './tables.js';

/** Tells the families that hold tickets the session's new times. `changeId` keeps a retry from telling them twice. */
export const rescheduleNoticeJob = defineQueuedJob({
  name: 'notify_session_rescheduled',
  payloadSchema: z.object({ sessionId: z.uuid(), changeId: z.uuid() }),
  async run({ database, clock }, { sessionId, changeId }) {
    const paidOrders = await database
      .select({ orderId: orders.id, familyId: orders.familyId, session: sessions })
      .from(orders)
      .innerJoin(sessions, eq(sessions.id, orders.sessionId))
      .where(and(eq(orders.sessionId, sessionId), eq(orders.status, 'paid')));

    for (const { orderId, familyId, session } of paidOrders) {
      if (!familyId || session.endsAt <= clock.now()) continue;

      const times = `${session.startTime}–${session.endTime}`;
      const message = {
        kind: 'ticket' as const,
        title: { tr: 'Seansınızın zamanı değişti', en: 'Your session has a new time' },
        body: {
          tr: `Biletleriniz artık şu seans için geçerli: ${formatLongDate(session.date, 'tr')}, ${times}.`,
          en: `Your tickets are now valid on ${formatLongDate(session.date, 'en')}, ${times}.`,
        },
        link: `tickets/${orderId}`,
        deduplicationKey: `session-rescheduled:${changeId}`,
      };
      await notifyFamily(database, familyId, message, clock.now());
    }
  },
});
