import type { Database } from '../../db/database.js';
import type { UserCaller } from '../auth/authenticateUser.js';
import { isParent } from '../family/access.js';
import { getOrderViewer, listOrders } from './readOrders.js';
import type { Order } from './schemas.js';

const UNLIMITED_PAGE = { limit: Number.MAX_SAFE_INTEGER - 1 };

/** Another parent's card and payment are private to them, so the export holds only the orders that the caller paid. */
export async function exportOrdersData(database: Database, caller: UserCaller): Promise<{ orders: Order[] }> {
  if (!isParent(caller)) return { orders: [] };

  const { items } = await listOrders(database, getOrderViewer(caller), UNLIMITED_PAGE);
  return { orders: items.filter((order) => order.userId === caller.userId) };
}
