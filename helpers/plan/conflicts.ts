import { millisecondsInMinute } from 'date-fns/constants';

import type { PlanItem } from '@/services/api/generated';

import type { Interval } from './planItems';

export interface Conflict {
  otherItem: PlanItem;
  overlapMinutes: number;
}

/** Intervals are half-open, so consecutive ones overlap by 0. */
export function getOverlapMinutes(first: Interval, second: Interval): number {
  const start = Math.max(Date.parse(first.startsAt), Date.parse(second.startsAt));
  const end = Math.min(Date.parse(first.endsAt), Date.parse(second.endsAt));
  return Math.max(0, end - start) / millisecondsInMinute;
}

/** An unassigned item applies to every child. */
export function hasCommonChild(first: Pick<PlanItem, 'memberId'>, second: Pick<PlanItem, 'memberId'>): boolean {
  return first.memberId === null || second.memberId === null || first.memberId === second.memberId;
}

/** An item that the venue has withdrawn takes no time, so it conflicts with nothing. */
export function findConflicts(item: PlanItem, items: PlanItem[]): Conflict[] {
  if (!item.isAvailable) {
    return [];
  }
  return items
    .filter((otherItem) => otherItem.id !== item.id && otherItem.isAvailable && hasCommonChild(item, otherItem))
    .map((otherItem) => ({ otherItem, overlapMinutes: getOverlapMinutes(item, otherItem) }))
    .filter(({ overlapMinutes }) => overlapMinutes > 0);
}
