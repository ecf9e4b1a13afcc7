import { submitPaymentForm } from '../accounts';
import { createOrderBody } from '../orders';
import type { Family } from './families';
import type { Random } from './random';
import type { SendRequest } from './retryingClient';

const DECLINED_TEST_CARD = '9995';

export interface ActionContext {
  family: Family;
  sendAsParent: SendRequest;
  sendAsVenue: SendRequest;
  sessionIds: string[];
  random: Random;
  /** The ids of the paid orders, captured purchases and postings that a response has confirmed. */
  acknowledgedIds: Set<string>;
}

interface Order {
  id: string;
  status: string;
  paymentUrl: string | null;
}

async function startOrder(context: ActionContext, payment: object): Promise<Order | null> {
  const { family, random, sendAsParent } = context;
  const body = createOrderBody({
    sessionId: random.pick(context.sessionIds),
    holders: [{ memberId: random.pick(family.children).id }],
    adultCount: random.getInteger(3),
  });
  const draft = await sendAsParent<Order>('post', '/orders', body);
  return draft && sendAsParent<Order>('post', `/orders/${draft.id}/pay`, payment);
}

async function readResult(context: ActionContext, orderId: string): Promise<void> {
  const order = await context.sendAsParent<Order>('get', `/orders/${orderId}`);
  if (order?.status === 'paid') context.acknowledgedIds.add(orderId);
}

async function buyWithSavedCard(context: ActionContext): Promise<void> {
  const order = await startOrder(context, { paymentMethodId: context.family.paymentMethodId });
  if (order) await readResult(context, order.id);
}

async function buyOnHostedForm(context: ActionContext): Promise<void> {
  const order = await startOrder(context, {});
  if (!order?.paymentUrl) return;

  const { paymentUrl } = order;
  const submitWithoutReturning = (fields: Record<string, string> = {}): Promise<unknown> =>
    fetch(paymentUrl, { method: 'POST', body: new URLSearchParams(fields), redirect: 'manual' });
  // The callback fails when its instance is down, and the customer then returns to the app by hand.
  const submit = (): Promise<unknown> => submitPaymentForm(paymentUrl).catch(() => null);
  const cancel = (): Promise<unknown> => context.sendAsParent('post', `/orders/${order.id}/cancel`);

  const runCustomerBehavior = context.random.pick([
    submit,
    submitWithoutReturning,
    () => Promise.all([submit(), submit()]),
    () => Promise.all([submit(), cancel()]),
    () => cancel().then(submit),
    () => submitWithoutReturning({ last4: DECLINED_TEST_CARD }).then(submit),
    () => Promise.resolve(),
  ]);
  await runCustomerBehavior();
  await readResult(context, order.id);
}

async function refundOrder({ sendAsParent, sendAsVenue }: ActionContext): Promise<void> {
  const page = await sendAsParent<{ items: Order[] }>('get', '/orders');
  const order = page?.items.find(({ status }) => status === 'paid');
  if (order) await sendAsVenue('post', `/venue/orders/${order.id}/refund`, { reason: 'Fault test' });
}

async function checkInAtTwoGates({ sendAsParent, sendAsVenue }: ActionContext): Promise<void> {
  const wallet = await sendAsParent<{ items: { status: string; qrPayload: string }[] }>('get', '/tickets');
  const qrPayload = wallet?.items.find(({ status }) => status === 'valid')?.qrPayload;
  if (qrPayload) await Promise.all([1, 2].map(() => sendAsVenue('post', '/venue/check-ins', { qrPayload })));
}

async function payInVenue({ acknowledgedIds, random, sendAsParent, sendAsVenue }: ActionContext): Promise<void> {
  const code = await sendAsParent<{ qrPayload: string }>('post', '/payment-codes');
  if (!code) return;

  const body = { qrPayload: code.qrPayload, amountTRY: 1 + random.getInteger(200), merchantPoint: 'Café' };
  const purchase = await sendAsVenue<{ id: string; status: string }>('post', '/venue/purchases', body);
  if (purchase?.status !== 'captured') return;

  acknowledgedIds.add(purchase.id);
  if (random.getInteger(4) === 0) await sendAsVenue('post', `/venue/purchases/${purchase.id}/refund`, {});
}

async function moveMinoConcurrently(context: ActionContext): Promise<void> {
  const { acknowledgedIds, family, random, sendAsParent, sendAsVenue } = context;
  const [source, target] = random.shuffle(family.children);
  const createPosting = (type: string): Promise<{ id: string } | null> =>
    sendAsVenue('post', '/venue/currency-transactions', {
      wristbandCode: source?.wristbandCode,
      type,
      amount: 1 + random.getInteger(30),
    });

  const transfer = { sourceMemberId: source?.id, targetMemberId: target?.id, amount: 1 + random.getInteger(30) };
  const postings = await Promise.all([
    createPosting('earn'),
    createPosting('spend'),
    sendAsParent<{ id: string }>('post', '/transfers', transfer),
  ]);
  for (const posting of postings) if (posting) acknowledgedIds.add(posting.id);
}

/** An action that is listed twice is chosen twice as often. */
export const ACTIONS = [
  buyWithSavedCard,
  buyWithSavedCard,
  buyOnHostedForm,
  refundOrder,
  checkInAtTwoGates,
  payInVenue,
  moveMinoConcurrently,
];
