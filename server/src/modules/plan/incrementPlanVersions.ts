import { eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { planItems, plans } from './tables.js';

/** Call it before deleting a child, whose items cascade: an edit that still holds them is then a version conflict. */
export async function incrementPlanVersions(transaction: Transaction, memberId: string): Promise<void> {
  const planIds = transaction.select({ id: planItems.planId }).from(planItems).where(eq(planItems.memberId, memberId));
  await transaction
    .update(plans)
    .set({ version: sql`${plans.version} + 1` })
    .where(inArray(plans.id, planIds));
}
