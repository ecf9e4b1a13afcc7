import { and, between, eq, sql } from 'drizzle-orm';
import { getVenueDate } from '../../common/venueTime.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { activities, events } from '../catalog/tables.js';
import { canViewChild } from '../family/access.js';
import { planItemColumns, serializePlanItem } from './planItemRows.js';
import type { Plan } from './schemas.js';
import { planItems, plans } from './tables.js';

type Viewer = Pick<UserCaller, 'membership'>;

const selectPlanRows = definePreparedQuery('select_plan_rows', (database) =>
  database
    .select({ version: plans.version, ...planItemColumns })
    .from(plans)
    .leftJoin(planItems, eq(planItems.planId, plans.id))
    .leftJoin(activities, eq(activities.id, planItems.activityId))
    .leftJoin(events, eq(events.id, planItems.eventId))
    .where(
      and(
        eq(plans.familyId, sql.placeholder('familyId')),
        between(plans.date, sql.placeholder('firstDate'), sql.placeholder('lastDate')),
      ),
    )
    .orderBy(plans.date, sql`coalesce(${planItems.startTime}, ${events.start})`, planItems.sortIndex),
);

/** Omits the items of children that `viewer` may not see. Both dates are inclusive. */
export async function listPlans(
  database: Database,
  viewer: Viewer,
  { firstDate = '-infinity', lastDate = 'infinity' } = {},
): Promise<Plan[]> {
  if (!viewer.membership) return [];

  const rows = await selectPlanRows(database, { familyId: viewer.membership.familyId, firstDate, lastDate });
  const plansByDate = new Map<string, Plan>();
  for (const { version, item, ...row } of rows) {
    const plan = plansByDate.get(row.date) ?? { date: row.date, version, items: [] };
    plansByDate.set(row.date, plan);
    if (item && (item.memberId === null || canViewChild(viewer, item.memberId))) {
      plan.items.push({ ...serializePlanItem({ ...row, item }), order: plan.items.length });
    }
  }
  return [...plansByDate.values()];
}

export async function getPlan(database: Database, viewer: Viewer, date: string): Promise<Plan> {
  const [plan] = await listPlans(database, viewer, { firstDate: date, lastDate: date });
  return plan ?? { date, version: 0, items: [] };
}

export async function listUpcomingPlans(
  { database, clock }: DatabaseDependencies,
  viewer: Viewer,
): Promise<{ items: Plan[] }> {
  return { items: await listPlans(database, viewer, { firstDate: getVenueDate(clock.now()) }) };
}
