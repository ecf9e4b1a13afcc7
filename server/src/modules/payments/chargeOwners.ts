import { orderChargeOwner } from '../orders/orderChargeOwner.js';
import { purchaseChargeOwner } from '../purchases/settlePurchase.js';
import type { ChargeOwner } from './chargeOwner.js';
import type { Charge } from './tables.js';

/** A card verification has no owner: nothing accepts its payment, so it is refunded. */
export function findChargeOwner(purpose: Charge['purpose']): ChargeOwner | undefined {
  const ownersByPurpose: Partial<Record<Charge['purpose'], ChargeOwner>> = {
    order: orderChargeOwner,
    purchase: purchaseChargeOwner,
  };
  return ownersByPurpose[purpose];
}
