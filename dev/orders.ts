import { subYears } from 'date-fns';
import { toVenueDate } from '../helpers/dates/venueTime';
import { submitPaymentForm, type Account } from './accounts';
import { waitUntil } from './waitUntil';

const DEFAULT_CHILD_AGE = 8;

export function getBirthDate(age: number): string {
  return toVenueDate(subYears(new Date(), age));
}

export interface OrderDetails {
  sessionId: string;
  /** One child ticket each. Defaults to one guest. */
  holders?: ({ memberId: string } | { birthDate: string })[];
  adultCount?: number;
}

/** The body of POST /orders for the sample venue's ticket types. */
export function createOrderBody({
  sessionId,
  holders = [{ birthDate: getBirthDate(DEFAULT_CHILD_AGE) }],
  adultCount = 0,
}: OrderDetails): object {
  const lines = [
    { ticketTypeId: 'child', qty: holders.length, holders },
    { ticketTypeId: 'adult', qty: adultCount },
  ];
  return { sessionId, lines: lines.filter(({ qty }) => qty > 0) };
}

/** Buys tickets through the hosted form, and returns the id of the paid order. */
export async function buyTickets({ api }: Pick<Account, 'api'>, details: OrderDetails): Promise<string> {
  const { data: order } = await api.post<{ id: string }>('/orders', createOrderBody(details));
  const { data: payment } = await api.post<{ paymentUrl: string }>(`/orders/${order.id}/pay`, {});
  await submitPaymentForm(payment.paymentUrl);
  await waitUntil(`orderId=${order.id} is paid`, async () => {
    const response = await api.get<{ status: string }>(`/orders/${order.id}`);
    return response.data.status === 'paid';
  });
  return order.id;
}
