import { eq } from 'drizzle-orm';
import { convertToLira } from '../../common/money.js';
import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { listPaymentMethods } from './paymentMethods.js';
import type { PaymentMethod } from './schemas.js';
import { charges, refunds } from './tables.js';

export async function exportPaymentsData(
  database: Database,
  { userId }: UserCaller,
): Promise<{ paymentMethods: PaymentMethod[]; charges: object[]; refunds: object[] }> {
  const chargeRows = await database.select().from(charges).where(eq(charges.userId, userId)).orderBy(charges.createdAt);
  const refundRows = await database
    .select({ refund: refunds })
    .from(refunds)
    .innerJoin(charges, eq(charges.id, refunds.chargeId))
    .where(eq(charges.userId, userId))
    .orderBy(refunds.createdAt);

  return {
    paymentMethods: await listPaymentMethods(database, userId),
    charges: chargeRows.map(({ id, purpose, status, amountKurus, cardBrand, cardLast4, createdAt }) => ({
      id,
      purpose,
      status,
      amountTRY: convertToLira(amountKurus),
      cardBrand,
      cardLast4,
      createdAt,
    })),
    refunds: refundRows.map(({ refund: { chargeId, reason, status, amountKurus, createdAt } }) => ({
      chargeId,
      reason,
      status,
      amountTRY: convertToLira(amountKurus),
      createdAt,
    })),
  };
}
