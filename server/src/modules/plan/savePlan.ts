import { randomUUID } from 'node:crypto';
import { and, count, eq, gte, inArray, ne } from 'drizzle-orm';
import { ApiError } from '../../common/ApiError.js';
import { addCalendarDays, getVenueDate } from '../../common/venueTime.js';
import { getFirstRow, runTransaction, type Transaction } from '../../db/database.js';
import type { DatabaseDependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { activities, events } from '../catalog/tables.js';
import { ensureFamily } from '../family/ensureFamily.js';
import { lockFamilyAsParent } from '../family/lockFamily.js';
import { members } from '../family/tables.js';
import { publishUpdate } from '../live-updates/liveUpdate.js';
import { getPlan } from './readPlans.js';
import type { Plan, PlanItemInput, SavePlanRequest } from './schemas.js';
import { planItems, plans } from './tables.js';

const MAX_PLAN_DAYS_AHEAD = 366;

/** Over all of a family's plans from today on, which the app reads in one response. */
const MAX_UPCOMING_ITEM_COUNT = 600;

async function lockAssignedChildren(transaction: Transaction, familyId: string, items: PlanItemInput[]): Promise<void> {
  const memberIds = [...new Set(items.flatMap(({ memberId }) => memberId ?? []))];
  if (memberIds.length === 0) return;

  const children = await transaction
    .select({ id: members.id })
    .from(members)
    .where(and(eq(members.familyId, familyId), eq(members.role, 'child'), inArray(members.id, memberIds)))
    .orderBy(members.id)
    .for('key share');
  const memberId = memberIds.find((id) => !children.some((child) => child.id === id));
  if (memberId) throw new ApiError('not_found', { memberId });
}

async function listOfferedIds(
  transaction: Transaction,
  date: string,
  refType: PlanItemInput['refType'],
  refIds: string[],
): Promise<string[]> {
  const rows =
    refType === 'activity'
      ? await transaction
          .select({ id: activities.id })
          .from(activities)
          .where(and(inArray(activities.id, refIds), eq(activities.isActive, true)))
      : await transaction
          .select({ id: events.id })
          .from(events)
          .where(and(inArray(events.id, refIds), eq(events.isActive, true), eq(events.date, date)));
  return rows.map(({ id }) => id);
}

/** What `currentPlan` already holds may stay after the venue withdraws it, so that the rest remains editable. */
async function checkNewReferences(transaction: Transaction, currentPlan: Plan, items: PlanItemInput[]): Promise<void> {
  for (const refType of ['activity', 'event'] as const) {
    const listRefIds = (source: Pick<PlanItemInput, 'refType' | 'refId'>[]): string[] =>
      source.filter((item) => item.refType === refType).map((item) => item.refId);
    const currentIds = new Set(listRefIds(currentPlan.items));
    const newIds = listRefIds(items).filter((id) => !currentIds.has(id));
    if (newIds.length === 0) continue;

    const offeredIds = await listOfferedIds(transaction, currentPlan.date, refType, newIds);
    const refId = newIds.find((id) => !offeredIds.includes(id));
    if (refId) throw new ApiError('plan_item_unavailable', { refType, refId });
  }
}

async function countOtherUpcomingItems(
  transaction: Transaction,
  { familyId, today, date }: { familyId: string; today: string; date: string },
): Promise<number> {
  const rows = await transaction
    .select({ itemCount: count() })
    .from(plans)
    .innerJoin(planItems, eq(planItems.planId, plans.id))
    .where(and(eq(plans.familyId, familyId), gte(plans.date, today), ne(plans.date, date)));
  return getFirstRow(rows).itemCount;
}

async function replaceItems(transaction: Transaction, planId: string, items: PlanItemInput[]): Promise<void> {
  await transaction.delete(planItems).where(eq(planItems.planId, planId));
  if (items.length === 0) return;

  await transaction.insert(planItems).values(
    items.map((item, sortIndex) => ({
      planId,
      id: item.id ?? randomUUID(),
      memberId: item.memberId,
      sortIndex,
      ...(item.refType === 'activity'
        ? { activityId: item.refId, startTime: item.startTime }
        : { eventId: item.refId }),
    })),
  );
}

/** Conflicts, age mismatches and times outside a session are the app's warnings, and are saved as they are. */
export async function savePlan(
  { database, clock }: DatabaseDependencies,
  caller: UserCaller,
  date: string,
  { version, items }: SavePlanRequest,
): Promise<Plan> {
  const now = clock.now();
  const today = getVenueDate(now);
  const maxDate = addCalendarDays(today, MAX_PLAN_DAYS_AHEAD);
  if (date < today) throw new ApiError('plan_read_only', { date });
  if (date > maxDate) throw new ApiError('plan_date_too_far', { maxDate });

  return runTransaction(database, async (transaction) => {
    const membership = await ensureFamily(transaction, caller, now);
    const { familyId } = membership;
    await lockFamilyAsParent(transaction, membership);

    const currentPlan = await getPlan(transaction, { membership }, date);
    if (currentPlan.version !== version) {
      throw new ApiError('plan_version_conflict', { currentVersion: currentPlan.version });
    }
    await lockAssignedChildren(transaction, familyId, items);
    await checkNewReferences(transaction, currentPlan, items);
    const otherItemCount = await countOtherUpcomingItems(transaction, { familyId, today, date });
    if (otherItemCount + items.length > MAX_UPCOMING_ITEM_COUNT) {
      throw new ApiError('plan_item_limit_reached', { maxItemCount: MAX_UPCOMING_ITEM_COUNT });
    }

    const plan = getFirstRow(
      await transaction
        .insert(plans)
        .values({ familyId, date, version: version + 1 })
        .onConflictDoUpdate({ target: [plans.familyId, plans.date], set: { version: version + 1 } })
        .returning({ id: plans.id }),
    );
    await replaceItems(transaction, plan.id, items);
    await publishUpdate(transaction, { type: 'family', familyId }, ['plan']);
    return getPlan(transaction, { membership }, date);
  });
}
