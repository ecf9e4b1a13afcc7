import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { listPlans } from './readPlans.js';
import type { Plan } from './schemas.js';

export async function exportPlanData(database: Database, caller: UserCaller): Promise<{ plans: Plan[] }> {
  const plans = await listPlans(database, caller);
  return { plans: plans.filter(({ items }) => items.length > 0) };
}
