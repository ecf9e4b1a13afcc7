import { millisecondsInMinute } from 'date-fns/constants';

import { isSuitableForAge } from '@/helpers/activities/filterActivities';
import { toInstant } from '@/helpers/dates/venueTime';
import type { Activity, PlanItem } from '@/services/api/generated';

import { appliesToChild, findActivity, type Interval } from './planItems';

export interface PlanRequest {
  date: string;
  session: Interval;
  now: Date;
  /** `balance` is the Mino that the child has before the first item that is still to come. */
  children: { id: string; age: number; balance: number }[];
  activities: Activity[];
  existingItems: PlanItem[];
  /** Where the children are when the session starts. Undefined on a map without an entrance. */
  entranceNodeId: string | undefined;
  /** Must be symmetric. `fromNodeId` is always a node that is already in the plan, so a lookup can cache by it. */
  getWalkingMinutes: (fromNodeId: string, toNodeId: string) => number;
}

export interface ProposedVisit {
  activity: Activity;
  startTime: string;
  childIds: string[];
}

/** A time that a child spends at one node. `start` and `end` are epoch milliseconds. */
interface Slot {
  start: number;
  end: number;
  nodeId: string;
  currencyDelta: number;
  activityId?: string;
}

interface ChildSchedule {
  id: string;
  age: number;
  balance: number;
  slots: Slot[];
}

interface Candidate {
  activity: Activity;
  startTime: string;
  slot: Slot;
  participants: ChildSchedule[];
  /** The participants, and the siblings whose existing item they would join. */
  groupSize: number;
}

function createSchedules(request: PlanRequest, arrivalTime: number): ChildSchedule[] {
  const { entranceNodeId: nodeId } = request;
  const arrivalSlots: Slot[] = nodeId ? [{ start: arrivalTime, end: arrivalTime, nodeId, currencyDelta: 0 }] : [];

  function toSlot(item: PlanItem): Slot {
    const activity = findActivity(request.activities, item);
    const start = Date.parse(item.startsAt);
    // The balance already reflects an item that has started.
    const currencyDelta = activity && start >= request.now.getTime() ? activity.currencyDelta : 0;
    return { start, end: Date.parse(item.endsAt), nodeId: item.nodeId, currencyDelta, activityId: activity?.id };
  }

  return request.children.map((child) => ({
    ...child,
    slots: [
      ...arrivalSlots,
      ...request.existingItems.filter((item) => item.isAvailable && appliesToChild(item, child.id)).map(toSlot),
    ],
  }));
}

/** True when the child has not planned the activity yet, and can walk between `slot` and each planned one in time. */
function canAttend({ slots }: ChildSchedule, slot: Slot, { getWalkingMinutes }: PlanRequest): boolean {
  return slots.every((plannedSlot) => {
    const gapMinutes = Math.max(slot.start - plannedSlot.end, plannedSlot.start - slot.end) / millisecondsInMinute;
    return (
      plannedSlot.activityId !== slot.activityId && gapMinutes >= getWalkingMinutes(plannedSlot.nodeId, slot.nodeId)
    );
  });
}

/** A station charges at its start and pays at its end. A new cost must leave the later ones affordable too. */
function canAfford({ balance, slots }: ChildSchedule, slot: Slot): boolean {
  if (slot.currencyDelta >= 0) {
    return true;
  }
  const allSlots = [...slots, slot];
  const getBalanceAt = (time: number): number =>
    allSlots
      .filter(({ start, end, currencyDelta }) => (currencyDelta < 0 ? start : end) <= time)
      .reduce((total, { currencyDelta }) => total + currencyDelta, balance);
  return allSlots
    .filter(({ start, currencyDelta }) => currencyDelta < 0 && start >= slot.start)
    .every(({ start }) => getBalanceAt(start) >= 0);
}

/** Every start inside the session, with all the children whose age and existing items allow it. */
function listCandidates(request: PlanRequest, schedules: ChildSchedule[], arrivalTime: number): Candidate[] {
  const sessionEnd = Date.parse(request.session.endsAt);

  return request.activities.flatMap((activity) =>
    activity.startTimes.flatMap((startTime) => {
      const start = toInstant(request.date, startTime).getTime();
      const end = start + activity.durationMin * millisecondsInMinute;
      if (start < arrivalTime || end > sessionEnd) {
        return [];
      }
      const { id: activityId, nodeId, currencyDelta } = activity;
      const slot = { start, end, nodeId, currencyDelta, activityId };
      const participants = schedules.filter(
        (schedule) => isSuitableForAge(activity, schedule.age) && canAttend(schedule, slot, request),
      );
      const presentSiblings = schedules.filter(({ slots }) =>
        slots.some((plannedSlot) => plannedSlot.activityId === activityId && plannedSlot.start === start),
      );
      const groupSize = participants.length + presentSiblings.length;
      return participants.length > 0 ? [{ activity, startTime, slot, participants, groupSize }] : [];
    }),
  );
}

/**
 * Proposes visits around `existingItems`, in time order. Greedy: the largest groups first, so that siblings stay
 * together, then the earliest start. A candidate is taken by all of its participants or by none.
 */
export function generatePlan(request: PlanRequest): ProposedVisit[] {
  const arrivalTime = Math.max(Date.parse(request.session.startsAt), request.now.getTime());
  const candidates = listCandidates(request, createSchedules(request, arrivalTime), arrivalTime).sort(
    (first, second) => second.groupSize - first.groupSize || first.slot.start - second.slot.start,
  );

  const visits: ProposedVisit[] = [];
  for (const { activity, startTime, slot, participants } of candidates) {
    if (participants.every((schedule) => canAttend(schedule, slot, request) && canAfford(schedule, slot))) {
      participants.forEach(({ slots }) => slots.push(slot));
      visits.push({ activity, startTime, childIds: participants.map(({ id }) => id) });
    }
  }
  return visits.sort((first, second) => first.startTime.localeCompare(second.startTime));
}
