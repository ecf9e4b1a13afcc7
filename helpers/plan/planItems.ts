import { addMinutes } from 'date-fns/addMinutes';

import { toInstant, toVenueTime } from '@/helpers/dates/venueTime';
import type { Activity, PlanItem, VenueEvent } from '@/services/api/generated';

export interface Interval {
  startsAt: string;
  endsAt: string;
}

type Schedule = Pick<PlanItem, 'date' | 'startTime' | 'endTime' | 'startsAt' | 'endsAt'>;

/** `memberId` null means every child. */
type Assignment = Pick<PlanItem, 'id' | 'memberId'>;

export function getSchedule(activity: Activity, date: string, startTime: string): Schedule {
  const start = toInstant(date, startTime);
  const end = addMinutes(start, activity.durationMin);
  return { date, startTime, endTime: toVenueTime(end), startsAt: start.toISOString(), endsAt: end.toISOString() };
}

export function createActivityItem(
  activity: Activity,
  { date, startTime, ...assignment }: Assignment & Pick<PlanItem, 'date' | 'startTime'>,
): PlanItem {
  return {
    ...assignment,
    ...getSchedule(activity, date, startTime),
    refType: 'activity',
    refId: activity.id,
    title: activity.name,
    zoneId: activity.zoneId,
    nodeId: activity.nodeId,
    locationId: activity.id,
    floor: activity.floor,
    isAvailable: true,
    order: 0,
  };
}

export function createEventItem(event: VenueEvent, assignment: Assignment): PlanItem {
  return {
    ...assignment,
    refType: 'event',
    refId: event.id,
    title: event.title,
    zoneId: event.zoneId,
    nodeId: event.nodeId,
    locationId: event.locationId,
    floor: event.floor,
    date: event.date,
    startTime: event.start,
    endTime: event.end,
    startsAt: event.startsAt,
    endsAt: event.endsAt,
    isAvailable: true,
    order: 0,
  };
}

/** `order` decides only between items that start together. The result is renumbered. */
export function sortPlanItems(items: PlanItem[]): PlanItem[] {
  return [...items]
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt) || first.order - second.order)
    .map((item, order) => ({ ...item, order }));
}

export function findItemsByReference(items: PlanItem[], refType: PlanItem['refType'], refId: string): PlanItem[] {
  return items.filter((item) => item.refType === refType && item.refId === refId);
}

export function findActivity(activities: Activity[], item: PlanItem): Activity | undefined {
  return item.refType === 'activity' ? activities.find(({ id }) => id === item.refId) : undefined;
}

export function appliesToChild(item: PlanItem, childId: string): boolean {
  return item.memberId === null || item.memberId === childId;
}

/** The `memberId` of each item for a visit by `childIds`: one unassigned item when they are all of the family's children. */
export function getAssignedMemberIds(childIds: string[], familyChildCount: number): (string | null)[] {
  return childIds.length === familyChildCount && familyChildCount !== 1 ? [null] : childIds;
}
