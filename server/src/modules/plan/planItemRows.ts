import { addMinutes } from 'date-fns/addMinutes';
import { getVenueInstant, getVenueInterval, getVenueTime } from '../../common/venueTime.js';
import { activities, events } from '../catalog/tables.js';
import type { PlanItem } from './schemas.js';
import { planItems, plans } from './tables.js';

/** Select these from `plans`, joined with `planItems` and left-joined with `activities` and `events`. */
export const planItemColumns = {
  date: plans.date,
  item: { id: planItems.id, startTime: planItems.startTime, memberId: planItems.memberId },
  activity: {
    id: activities.id,
    name: activities.name,
    durationMin: activities.durationMin,
    zoneId: activities.zoneId,
    nodeId: activities.nodeId,
    floor: activities.floor,
    isActive: activities.isActive,
  },
  event: {
    id: events.id,
    title: events.title,
    date: events.date,
    start: events.start,
    end: events.end,
    zoneId: events.zoneId,
    locationId: events.locationId,
    nodeId: events.nodeId,
    floor: events.floor,
    isActive: events.isActive,
  },
};

interface PlanItemRow {
  date: string;
  item: Pick<typeof planItems.$inferSelect, keyof typeof planItemColumns.item>;
  activity: Pick<typeof activities.$inferSelect, keyof typeof planItemColumns.activity> | null;
  event: Pick<typeof events.$inferSelect, keyof typeof planItemColumns.event> | null;
}

/** Names, durations and event times come from the catalog, so that a plan follows the venue's changes. */
export function serializePlanItem({ date, item, activity, event }: PlanItemRow): Omit<PlanItem, 'order'> {
  const { id, memberId, startTime } = item;

  if (event) {
    const { startsAt, endsAt } = getVenueInterval(date, event.start, event.end);
    return {
      id,
      refType: 'event',
      refId: event.id,
      memberId,
      date,
      startTime: event.start,
      endTime: event.end,
      startsAt: startsAt.toISOString(),
      endsAt: endsAt.toISOString(),
      title: event.title,
      zoneId: event.zoneId,
      locationId: event.locationId,
      nodeId: event.nodeId,
      floor: event.floor,
      isAvailable: event.isActive && event.date === date,
    };
  }

  if (!activity || !startTime) throw new Error(`Plan item id=${id} has neither an event nor a scheduled activity`);
  const startsAt = getVenueInstant(date, startTime);
  const endsAt = addMinutes(startsAt, activity.durationMin);
  return {
    id,
    refType: 'activity',
    refId: activity.id,
    memberId,
    date,
    startTime,
    endTime: getVenueTime(endsAt),
    startsAt: startsAt.toISOString(),
    endsAt: endsAt.toISOString(),
    title: activity.name,
    zoneId: activity.zoneId,
    locationId: activity.id,
    nodeId: activity.nodeId,
    floor: activity.floor,
    isAvailable: activity.isActive,
  };
}
