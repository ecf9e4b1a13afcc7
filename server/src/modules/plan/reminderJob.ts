import { addMinutes } from 'date-fns/addMinutes';
import { and, between, eq, isNotNull, sql } from 'drizzle-orm';
import { getVenueDate, getVenueTime } from '../../common/venueTime.js';
import type { Database } from '../../db/database.js';
import { EVERY_MINUTE, type Job } from '../../jobs/defineJob.js';
import { activities, events } from '../catalog/tables.js';
import { canViewChild, membershipColumns } from '../family/access.js';
import { members } from '../family/tables.js';
import { notifyUser } from '../notifications/notifyUsers.js';
import type { Message } from '../notifications/schemas.js';
import { notifications } from '../notifications/tables.js';
import { planItemColumns, serializePlanItem } from './planItemRows.js';
import type { PlanItem } from './schemas.js';
import { planItems, plans } from './tables.js';

const REMINDER_LEAD_MINUTES = 10;

const startDateTime = sql`${plans.date} || ' ' || coalesce(${planItems.startTime}, ${events.start})`;

/** Siblings' items for the same start share a key, and so one reminder. A moved item gets a new key. */
const deduplicationKey = sql<string>`'plan:' || coalesce(${planItems.activityId}, ${planItems.eventId}) || ':' || ${startDateTime}`;

function formatVenueMinute(instant: Date): string {
  return `${getVenueDate(instant)} ${getVenueTime(instant)}`;
}

/** One row for each due item and each adult of its family who has not had that reminder. */
function selectDueReminders(database: Database, now: Date) {
  const latestStart = addMinutes(now, REMINDER_LEAD_MINUTES);
  return database
    .select({ ...planItemColumns, deduplicationKey, userId: members.userId, membership: membershipColumns })
    .from(plans)
    .innerJoin(planItems, eq(planItems.planId, plans.id))
    .leftJoin(activities, eq(activities.id, planItems.activityId))
    .leftJoin(events, eq(events.id, planItems.eventId))
    .innerJoin(members, and(eq(members.familyId, plans.familyId), isNotNull(members.userId)))
    .where(
      and(
        between(plans.date, getVenueDate(now), getVenueDate(latestStart)),
        between(startDateTime, formatVenueMinute(now), formatVenueMinute(latestStart)),
        sql`NOT EXISTS (
          SELECT FROM ${notifications}
          WHERE ${notifications.deduplicationKey} = ${deduplicationKey} AND ${notifications.userId} = ${members.userId}
        )`,
      ),
    );
}

function createMessage(item: Omit<PlanItem, 'order'>): Omit<Message, 'deduplicationKey'> {
  return {
    kind: 'reminder',
    title: { tr: `Sıradaki: ${item.title.tr}`, en: `Up next: ${item.title.en}` },
    body: {
      tr: `Başlangıç ${item.startTime}, ${item.floor}. kat. Yola çıkma zamanı!`,
      en: `Starts at ${item.startTime} on floor ${item.floor}. Time to head over!`,
    },
    link: `plan/${item.date}?planItemId=${item.id}`,
  };
}

/** A reminder stays due until its item starts, so a missed run is made up by the next one. */
export const planReminderJob: Job = {
  name: 'send_plan_reminders',
  schedule: EVERY_MINUTE,
  async run({ database, clock }) {
    const now = clock.now();
    for (const row of await selectDueReminders(database, now)) {
      const item = serializePlanItem(row);
      if (row.userId && item.isAvailable && (item.memberId === null || canViewChild(row, item.memberId))) {
        await notifyUser(database, row.userId, { ...createMessage(item), deduplicationKey: row.deduplicationKey }, now);
      }
    }
  },
};
