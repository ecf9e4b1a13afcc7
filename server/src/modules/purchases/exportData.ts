import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import type { Purchase } from './schemas.js';
import { serializePurchase } from './serializePurchase.js';
import { paymentCodes, purchases } from './tables.js';

interface PurchasesExport {
  purchases: Purchase[];
  paymentCodes: { expiresAt: string; usedAt: string | null }[];
}

/** Holds only the caller's own purchases: those of another adult are that adult's data. */
export async function exportPurchasesData(database: Database, { membership }: UserCaller): Promise<PurchasesExport> {
  if (!membership) return { purchases: [], paymentCodes: [] };

  const purchaseRows = await database
    .select()
    .from(purchases)
    .where(eq(purchases.memberId, membership.memberId))
    .orderBy(purchases.sequenceNumber);
  const codeRows = await database.select().from(paymentCodes).where(eq(paymentCodes.memberId, membership.memberId));

  return {
    purchases: purchaseRows.map(serializePurchase),
    paymentCodes: codeRows.map(({ expiresAt, usedAt }) => ({
      expiresAt: expiresAt.toISOString(),
      usedAt: usedAt?.toISOString() ?? null,
    })),
  };
}
