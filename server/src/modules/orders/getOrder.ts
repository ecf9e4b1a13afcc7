import type { Dependencies } from '../../dependencies.js';
import { pollCharge } from '../payments/lookUpCharge.js';
import { readOrder, type OrderViewer } from './readOrders.js';
import type { Order } from './schemas.js';

/** Reading a pending order looks its payment up, so the app learns the result even when the webhook is lost. */
export async function getOrder(dependencies: Dependencies, viewer: OrderViewer, orderId: string): Promise<Order> {
  const order = await readOrder(dependencies.database, viewer, orderId);
  if (order.status !== 'pending' || !order.paymentRef) return order;

  await pollCharge(dependencies, order.paymentRef);
  return readOrder(dependencies.database, viewer, orderId);
}
