import { and, eq, gt, isNull } from 'drizzle-orm';
import { getVenueDate, getVenueTime } from '../../common/venueTime.js';
import { EVERY_HOUR, type Job } from '../../jobs/defineJob.js';
import { notifyFamily } from '../notifications/notifyUsers.js';
import type { Message } from '../notifications/schemas.js';
import { orders } from '../orders/tables.js';
import { sessions } from '../sessions/tables.js';

const FIRST_REMINDER_TIME = '08:00';

function createVisitMessage(visit: {
  orderId: string;
  sessionId: string;
  date: string;
  startTime: string;
  endTime: string;
}): Message {
  const times = `${visit.startTime}–${visit.endTime}`;
  return {
    kind: 'ticket',
    title: { tr: 'Bugün Minikent günü!', en: 'Today is Minikent day!' },
    body: {
      tr: `${times} seansında sizi bekliyoruz. Biletleriniz hazır; internet olmadan da açılır.`,
      en: `We look forward to seeing you at the ${times} session. Your tickets are ready and work offline.`,
    },
    link: `tickets/${visit.orderId}`,
    deduplicationKey: `visit:${visit.sessionId}:${visit.date}`,
  };
}

/** Tells each family once, on the morning of its visit. Later runs catch up on a missed one. */
export const visitReminderJob: Job = {
  name: 'remind_of_visits',
  schedule: EVERY_HOUR,
  async run({ clock, database }) {
    const now = clock.now();
    if (getVenueTime(now) < FIRST_REMINDER_TIME) return;

    const visits = await database
      .select({
        orderId: orders.id,
        familyId: orders.familyId,
        sessionId: sessions.id,
        date: sessions.date,
        startTime: sessions.startTime,
        endTime: sessions.endTime,
      })
      .from(sessions)
      .innerJoin(orders, eq(orders.sessionId, sessions.id))
      .where(
        and(
          eq(sessions.date, getVenueDate(now)),
          gt(sessions.startsAt, now),
          isNull(sessions.cancelledAt),
          eq(orders.status, 'paid'),
        ),
      );
    for (const visit of visits) {
      if (visit.familyId) await notifyFamily(database, visit.familyId, createVisitMessage(visit), now);
    }
  },
};
