import type { Activity, PlanItem } from '@/services/api/generated';

import { findConflicts, hasCommonChild } from './conflicts';
import { findActivity, getSchedule, sortPlanItems } from './planItems';
import { getRemainingStartTimes } from './startTimes';

interface ReorderRequest {
  sourceIndex: number;
  targetIndex: number;
  activities: Activity[];
  now: Date;
}

/** `item` at each of its remaining start times. An event or a withdrawn activity has none. */
function listAlternatives(item: PlanItem, { activities, now }: ReorderRequest): PlanItem[] {
  const activity = findActivity(activities, item);
  if (!activity) {
    return [];
  }
  return getRemainingStartTimes(activity, item.date, now).map((startTime) => ({
    ...item,
    ...getSchedule(activity, item.date, startTime),
  }));
}

/** Items of one child follow each other. Those of different children may run at the same time. */
function canFollow(item: PlanItem, precedingItems: PlanItem[]): boolean {
  return precedingItems.every(
    (precedingItem) =>
      Date.parse(item.startsAt) >=
      Date.parse(hasCommonChild(item, precedingItem) ? precedingItem.endsAt : precedingItem.startsAt),
  );
}

/**
 * Moves the item at `sourceIndex` of the sorted `items` to `targetIndex`. The activities between the two indexes take
 * their next valid start times, later ones move only when they are displaced, and events keep their time. Returns null
 * when the start times do not allow that order.
 */
export function reorderPlanItems(items: PlanItem[], request: ReorderRequest): PlanItem[] | null {
  const { sourceIndex, targetIndex, activities } = request;
  const firstIndex = Math.min(sourceIndex, targetIndex);
  const lastIndex = Math.max(sourceIndex, targetIndex);
  const movedItem = items[sourceIndex];
  const firstItem = items[firstIndex];
  if (!movedItem || !firstItem || lastIndex >= items.length) {
    return null;
  }

  const isFixed = (item: PlanItem): boolean => findActivity(activities, item) === undefined;
  const fixedItems = items.filter(isFixed);
  const unchangedItems = items.slice(0, firstIndex);
  const requestedItems = items.filter((item) => item !== movedItem);
  requestedItems.splice(targetIndex, 0, movedItem);

  // The range keeps its start time, unless it began with an event: the moved activity then has to precede that event.
  const rangeStartTime = isFixed(firstItem)
    ? listAlternatives(movedItem, request)
        .filter((alternative) => canFollow(firstItem, [alternative]))
        .at(-1)?.startTime
    : firstItem.startTime;
  if (rangeStartTime === undefined) {
    return null;
  }

  const rescheduledItems: PlanItem[] = [];
  for (const [index, item] of [...requestedItems.entries()].slice(firstIndex)) {
    const isInRange = index <= lastIndex;
    if (isFixed(item) && isInRange) {
      rescheduledItems.push(item);
    } else if (isFixed(item) || (!isInRange && canFollow(item, rescheduledItems))) {
      unchangedItems.push(item);
    } else {
      const rescheduledItem = listAlternatives(item, request).find(
        (alternative) =>
          alternative.startTime >= rangeStartTime &&
          canFollow(alternative, rescheduledItems) &&
          findConflicts(alternative, [...unchangedItems, ...fixedItems]).length === 0,
      );
      if (!rescheduledItem) {
        return null;
      }
      rescheduledItems.push(rescheduledItem);
    }
  }

  const reorderedItems = sortPlanItems(
    requestedItems.map((item, order) => ({ ...(rescheduledItems.find(({ id }) => id === item.id) ?? item), order })),
  );
  return reorderedItems[targetIndex]?.id === movedItem.id ? reorderedItems : null;
}
