import { isSuitableForAge } from '@/helpers/activities/filterActivities';
import type { Activity, PlanItem } from '@/services/api/generated';

import { findConflicts, type Conflict } from './conflicts';
import { appliesToChild, findActivity, type Interval } from './planItems';

export interface PlanChild {
  id: string;
  name: string;
  avatarId: string | null;
  /** In years, on the plan's date. */
  age: number;
}

export interface PlanContext {
  items: PlanItem[];
  activities: Activity[];
  children: PlanChild[];
  /** The sessions that the family has tickets for on the plan's date. */
  sessions: Interval[];
}

export type PlanWarning =
  | ({ type: 'conflict' } & Conflict)
  | { type: 'ageMismatch'; activity: Activity; children: PlanChild[] }
  | { type: 'outsideSession' | 'startTimeChanged' | 'unavailable' };

/** Without tickets there is no session to be outside of. */
export function isOutsideSessions(interval: Interval, sessions: Interval[]): boolean {
  const containsInterval = (session: Interval): boolean =>
    Date.parse(session.startsAt) <= Date.parse(interval.startsAt) &&
    Date.parse(interval.endsAt) <= Date.parse(session.endsAt);
  return sessions.length > 0 && !sessions.some(containsInterval);
}

/** Most important first. No warning prevents saving. */
export function findWarnings(item: PlanItem, { items, activities, children, sessions }: PlanContext): PlanWarning[] {
  if (!item.isAvailable) {
    return [{ type: 'unavailable' }];
  }

  const warnings: PlanWarning[] = findConflicts(item, items).map((conflict) => ({ type: 'conflict', ...conflict }));
  const activity = findActivity(activities, item);
  if (activity) {
    const mismatchedChildren = children.filter(
      (child) => appliesToChild(item, child.id) && !isSuitableForAge(activity, child.age),
    );
    if (!activity.startTimes.includes(item.startTime)) {
      warnings.push({ type: 'startTimeChanged' });
    }
    if (mismatchedChildren.length > 0) {
      warnings.push({ type: 'ageMismatch', activity, children: mismatchedChildren });
    }
  }
  if (isOutsideSessions(item, sessions)) {
    warnings.push({ type: 'outsideSession' });
  }
  return warnings;
}
