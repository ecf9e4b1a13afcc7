import { secondsInHour } from 'date-fns/constants';
import { sql } from 'drizzle-orm';
import type { RateLimit } from '../../common/rateLimiter.js';
import { runTransaction } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { exportAuthData } from '../auth/exportData.js';
import { exportFamilyData } from '../family/exportData.js';
import { exportNotificationsData } from '../notifications/exportData.js';
import { exportOrdersData } from '../orders/exportData.js';
import { exportPaymentsData } from '../payments/exportData.js';
import { exportPlanData } from '../plan/exportData.js';
import { getUser } from '../profile/getUser.js';
import { exportPurchasesData } from '../purchases/exportData.js';
import { exportTicketsData } from '../tickets/exportData.js';
import { exportWalletsData } from '../wallets/exportData.js';
import type { DataExport } from './schemas.js';

/** An export reads the user's whole history. */
const EXPORTS_PER_USER: RateLimit = { name: 'data_exports', maxCount: 20, windowSeconds: secondsInHour };

export async function exportUserData(
  { database, clock, rateLimiter }: Dependencies,
  caller: UserCaller,
): Promise<DataExport> {
  await rateLimiter.consume(EXPORTS_PER_USER, caller.userId);
  const now = clock.now();

  return runTransaction(database, async (transaction) => {
    // One snapshot, so that each exported balance equals its exported history.
    await transaction.execute(sql`SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY`);
    return {
      exportedAt: now.toISOString(),
      user: await getUser(transaction, caller.userId),
      ...(await exportAuthData(transaction, caller)),
      ...(await exportFamilyData(transaction, caller, now)),
      ...(await exportWalletsData(transaction, caller)),
      ...(await exportOrdersData(transaction, caller)),
      ...(await exportTicketsData(transaction, caller, now)),
      ...(await exportPaymentsData(transaction, caller)),
      ...(await exportPurchasesData(transaction, caller)),
      ...(await exportPlanData(transaction, caller)),
      ...(await exportNotificationsData(transaction, caller)),
    };
  });
}
