import { isSuitableForAge } from '@/helpers/activities/filterActivities';
import { toVenueDate, toVenueTime } from '@/helpers/dates/venueTime';
import type { Activity } from '@/services/api/generated';

import { getOverlapMinutes, hasCommonChild } from './conflicts';
import { getAssignedMemberIds, getSchedule } from './planItems';
import { isOutsideSessions, type PlanChild, type PlanContext } from './warnings';

/** The start times on `date` that have not passed, earliest first. */
export function getRemainingStartTimes(activity: Activity, date: string, now: Date): string[] {
  const currentDateTime = `${toVenueDate(now)} ${toVenueTime(now)}`;
  return activity.startTimes.filter((startTime) => `${date} ${startTime}` >= currentDateTime);
}

/** The children whose age suits `activity`, or everyone when it suits none of them. */
export function suggestMemberIds(activity: Activity, children: PlanChild[]): (string | null)[] {
  const childIds = children.filter(({ age }) => isSuitableForAge(activity, age)).map(({ id }) => id);
  return childIds.length === 0 ? [null] : getAssignedMemberIds(childIds, children.length);
}

interface StartTimeRequest extends Pick<PlanContext, 'items' | 'sessions'> {
  date: string;
  now: Date;
  memberIds: (string | null)[];
}

/** The earliest remaining time, preferring one inside the family's session and then one without a conflict. */
export function suggestStartTime(
  activity: Activity,
  { date, now, memberIds, items, sessions }: StartTimeRequest,
): string | undefined {
  const schedules = getRemainingStartTimes(activity, date, now).map((time) => getSchedule(activity, date, time));
  const sessionSchedules = schedules.filter((schedule) => !isOutsideSessions(schedule, sessions));
  const candidates = sessionSchedules.length > 0 ? sessionSchedules : schedules;
  const memberItems = items.filter(
    (item) => item.isAvailable && memberIds.some((memberId) => hasCommonChild(item, { memberId })),
  );
  const freeSchedule = candidates.find((schedule) =>
    memberItems.every((item) => getOverlapMinutes(item, schedule) === 0),
  );
  return (freeSchedule ?? candidates[0])?.startTime;
}
