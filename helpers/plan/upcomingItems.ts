import { subMinutes } from 'date-fns/subMinutes';

import { MAX_REMINDER_COUNT, REMINDER_LEAD_MINUTES } from '@/constants/plan';
import type { Plan, PlanItem } from '@/services/api/generated';

import { sortPlanItems } from './planItems';

export function isSameVisit(first: PlanItem, second: PlanItem): boolean {
  return first.refType === second.refType && first.refId === second.refId && first.startsAt === second.startsAt;
}

/** The items that the venue still offers and that have not started, soonest first. */
export function listUpcomingItems(plans: Plan[], now: Date): PlanItem[] {
  const items = plans.flatMap((plan) => plan.items);
  return sortPlanItems(items.filter((item) => item.isAvailable && Date.parse(item.startsAt) >= now.getTime()));
}

export function getReminderTime(item: PlanItem): Date {
  return subMinutes(item.startsAt, REMINDER_LEAD_MINUTES);
}

/** Siblings who go to the same visit share one reminder. */
export function listItemsToRemind(plans: Plan[], now: Date): PlanItem[] {
  return listUpcomingItems(plans, now)
    .filter((item) => getReminderTime(item) > now)
    .filter((item, index, items) => items.findIndex((other) => isSameVisit(item, other)) === index)
    .slice(0, MAX_REMINDER_COUNT);
}
