import { StackActions } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { apiMock } from '@/tests/support/apiMock';
import { createOrder } from '@/tests/support/createOrder';
import { getCurrentRoute, renderApp, renderScreen, stopAppAfterPersisting } from '@/tests/support/renderApp';

const VISA = { id: 'card-1', brand: 'Visa', last4: '4242', isDefault: true };
const CHILD_TICKET_TYPE = { id: 'child', kind: 'child', name: { en: 'Child' }, priceTRY: 850, minAge: 4, maxAge: 14 };
const PAYMENT_URL = 'https://processor.test/forms/1';

let serverOrders;

beforeEach(() => {
  serverOrders = { 'order-1': createOrder() };
  apiMock.onGet(/^\/orders\/.+/).reply(({ url }) => [200, serverOrders[url.split('/').at(-1)]]);
  apiMock.onGet('/payment-methods').reply(200, { items: [VISA] });
  apiMock.onPost('/orders').reply(201, createOrder({ id: 'order-2' }));
});

function mockPayment(changes, orderId = 'order-1') {
  apiMock.onPost(`/orders/${orderId}/pay`).reply(() => {
    serverOrders[orderId] = createOrder({ id: orderId, ...changes });
    return [200, serverOrders[orderId]];
  });
}

/** `serverStatus` is the order's status after the request that the app got no answer to. */
function mockPaymentTimeout(serverStatus) {
  apiMock.onPost('/orders/order-1/pay').reply(() => {
    serverOrders['order-1'] = createOrder({ status: serverStatus });
    return Promise.reject(Object.assign(new Error('timeout'), { isAxiosError: true, code: 'ECONNABORTED' }));
  });
}

async function pressButton(name: string) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

async function openCheckoutAndPay() {
  const { services } = await renderScreen('Checkout', { orderId: 'order-1' });
  await pressButton('Pay ₺1,250.00');
  return services;
}

function listPaymentRequests() {
  return apiMock.history.post.filter(({ url }) => url.endsWith('/pay')).map(({ url, data }) => [url, JSON.parse(data)]);
}

function expectTicketsTab(paidOrderId: string) {
  return waitFor(() => expect(getCurrentRoute()).toMatchObject({ name: 'Tickets', params: { paidOrderId } }));
}

it('names the children who get the entry grant', async () => {
  await renderScreen('Checkout', { orderId: 'order-1' });

  expect(await screen.findByText('Defne gets 50 Mino at the gate.')).toBeOnTheScreen();
});

it('pays with the default card and opens the tickets', async () => {
  mockPayment({ status: 'paid' });

  await openCheckoutAndPay();

  await expectTicketsTab('order-1');
  expect(listPaymentRequests()).toEqual([['/orders/order-1/pay', { paymentMethodId: 'card-1' }]]);
});

it('reads the result from the server when the card form closes', async () => {
  mockPayment({ status: 'pending', paymentUrl: PAYMENT_URL });
  const { paymentBrowser } = await openCheckoutAndPay();
  await waitFor(() => expect(paymentBrowser.openedUrls).toEqual([PAYMENT_URL]));

  serverOrders['order-1'] = createOrder({ status: 'paid' });
  await act(async () => paymentBrowser.close());

  await expectTicketsTab('order-1');
});

it('retries a declined payment as a new order with the same lines', async () => {
  mockPayment({ status: 'failed', failureReason: 'card_declined', card: VISA });
  mockPayment({ status: 'paid' }, 'order-2');
  await openCheckoutAndPay();

  await pressButton('Try again');

  await expectTicketsTab('order-2');
  expect(JSON.parse(apiMock.history.post[1].data).lines).toEqual([
    { ticketTypeId: 'child', qty: 1, holders: [{ memberId: 'member-defne' }] },
    { ticketTypeId: 'adult', qty: 1, holders: [] },
  ]);
});

it('sends one payment request for a double tap', async () => {
  mockPayment({ status: 'paid' });
  await renderScreen('Checkout', { orderId: 'order-1' });
  const payButton = await screen.findByRole('button', { name: 'Pay ₺1,250.00' });

  await act(async () => {
    fireEvent.press(payButton);
    fireEvent.press(payButton);
  });

  await expectTicketsTab('order-1');
  expect(listPaymentRequests()).toHaveLength(1);
});

it('asks again instead of charging when the price changed before a retry', async () => {
  serverOrders['order-1'] = createOrder({ status: 'failed', failureReason: 'card_declined', card: VISA });
  serverOrders['order-2'] = createOrder({ id: 'order-2', totalTRY: 1400 });
  apiMock.onPost('/orders').reply(201, serverOrders['order-2']);
  await renderScreen('Checkout', { orderId: 'order-1' });

  await pressButton('Try again');

  expect(await screen.findByText(/^Ticket prices have changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ₺1,400.00' })).toBeEnabled();
  expect(listPaymentRequests()).toEqual([]);
});

it('says so when the card form does not open', async () => {
  serverOrders['order-1'] = createOrder({ status: 'pending', paymentUrl: PAYMENT_URL });
  const { services } = await renderScreen('Checkout', { orderId: 'order-1' });
  jest.spyOn(services.paymentBrowser, 'open').mockRejectedValue(new Error('No browser is installed'));

  await pressButton('Open the payment page');

  expect(await screen.findByRole('alert')).toHaveTextContent(/try again/);
});

it('does not charge the saved card when another card was declined', async () => {
  serverOrders['order-1'] = createOrder({
    status: 'failed',
    failureReason: 'card_declined',
    card: { brand: 'Troy', last4: '0002' },
  });
  mockPayment({ status: 'pending', paymentUrl: PAYMENT_URL }, 'order-2');
  await renderScreen('Checkout', { orderId: 'order-1' });

  await pressButton('Try again');

  await waitFor(() => expect(listPaymentRequests()).toEqual([['/orders/order-2/pay', {}]]));
});

it('offers another session when the session is full', async () => {
  mockPayment({ status: 'failed', failureReason: 'session_full' });

  await openCheckoutAndPay();

  expect(await screen.findByText('Session full')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Choose another session' })).toBeOnTheScreen();
});

it('shows "Checking your payment" after a timeout, with no way to pay again', async () => {
  mockPaymentTimeout('pending');

  await openCheckoutAndPay();

  expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Pay/ })).toBeNull();
});

it('lets the user pay again when the request never reached the server', async () => {
  mockPaymentTimeout('draft');

  await openCheckoutAndPay();

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ₺1,250.00' })).toBeEnabled();
});

it('resumes an unresolved payment after a restart', async () => {
  mockPaymentTimeout('pending');
  const services = await openCheckoutAndPay();
  await stopAppAfterPersisting('pendingOrder', 'order-1');

  await renderApp({ services });

  expect(await screen.findByText('Checking your payment')).toBeOnTheScreen();
});

it('tells a parent who left checkout that the payment went through', async () => {
  mockPayment({ status: 'pending' });
  apiMock.onGet('/ticket-types').reply(200, { items: [CHILD_TICKET_TYPE] });
  apiMock.onGet('/members').reply(200, { items: [] });
  await openCheckoutAndPay();
  await screen.findByText('Checking your payment');
  serverOrders['order-1'] = createOrder({ status: 'paid' });

  act(() => navigationRef.dispatch(StackActions.replace('TicketShop')));

  expect(await screen.findByText('Your last payment went through. Your tickets are ready.')).toBeOnTheScreen();
});

it('disables paying offline', async () => {
  await renderScreen('Checkout', { orderId: 'order-1' }, { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Pay ₺1,250.00' })).toBeDisabled();
});
