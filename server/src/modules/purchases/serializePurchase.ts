import { convertToLira } from '../../common/money.js';
import type { Purchase } from './schemas.js';
import type { PurchaseRow } from './tables.js';

const RECEIPT_NUMBER_DIGIT_COUNT = 6;

export function serializePurchase(row: PurchaseRow): Purchase {
  return {
    id: row.id,
    receiptNumber: `MP-${String(row.sequenceNumber).padStart(RECEIPT_NUMBER_DIGIT_COUNT, '0')}`,
    memberId: row.memberId,
    amountTRY: convertToLira(row.amountKurus),
    merchantPoint: row.merchantPoint,
    items: row.items.map(({ name, qty, unitPriceKurus }) => ({
      name,
      qty,
      unitPriceTRY: convertToLira(unitPriceKurus),
    })),
    status: row.status,
    declineReason: row.declineReason,
    card: row.cardBrand !== null && row.cardLast4 !== null ? { brand: row.cardBrand, last4: row.cardLast4 } : null,
    at: row.createdAt.toISOString(),
    refundedAt: row.refundedAt?.toISOString() ?? null,
  };
}
