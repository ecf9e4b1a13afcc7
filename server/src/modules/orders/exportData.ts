import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { isParent } from '../family/access.js';
import { getOrderViewer, listOrdersOfPayer } from './readOrders.js';
import type { Order } from './schemas.js';

/** Another parent's card and payment are private to them, so the export holds only the caller's own orders. */
export async function exportOrdersData(database: Database, caller: UserCaller): Promise<{ orders: Order[] }> {
  const viewer = isParent(caller) ? getOrderViewer(caller) : { userId: caller.userId, familyId: null };
  const orders = await listOrdersOfPayer(database, viewer);
  return { orders: orders.map((order) => ({ ...order, paymentUrl: null })) };
}
