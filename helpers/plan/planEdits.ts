import type { Plan, PlanItem } from '@/services/api/generated';

import { sortPlanItems } from './planItems';

/** Names only the items that it touches, so it can be applied again to a newer version of the plan. */
export interface PlanEdit {
  date: string;
  /** Added, or put in place of the items with the same ids. */
  savedItems?: PlanItem[];
  removedItems?: PlanItem[];
}

function hasItem(items: PlanItem[], item: PlanItem): boolean {
  return items.some(({ id }) => id === item.id);
}

/** Idempotent: an edit whose response was lost can be sent again. */
export function applyPlanEdit(items: PlanItem[], { savedItems = [], removedItems = [] }: PlanEdit): PlanItem[] {
  const untouchedItems = items.filter((item) => !hasItem(savedItems, item) && !hasItem(removedItems, item));
  return sortPlanItems([...untouchedItems, ...savedItems]);
}

/** The edit that undoes `edit`. `items` is the plan before it. */
export function invertPlanEdit(items: PlanItem[], { date, savedItems = [], removedItems = [] }: PlanEdit): PlanEdit {
  return {
    date,
    savedItems: items.filter((item) => hasItem(savedItems, item) || hasItem(removedItems, item)),
    removedItems: savedItems.filter((item) => !hasItem(items, item)),
  };
}

export function findPlan(plans: Plan[], date: string): Plan {
  return plans.find((plan) => plan.date === date) ?? { date, version: 0, items: [] };
}
