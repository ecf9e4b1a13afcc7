import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createOrder } from '@/tests/support/createOrder';
import { renderScreen } from '@/tests/support/renderApp';

function renderReceipt(overrides) {
  apiMock.onGet('/orders/order-1').reply(200, createOrder({ id: 'order-1', totalTRY: 2500, ...overrides }));
  return renderScreen('OrderReceipt', { orderId: 'order-1' });
}

it('explains an empty order history', async () => {
  apiMock.onGet('/orders').reply(200, { items: [], nextCursor: null });

  await renderScreen('Orders');

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

it('opens the receipt of an order in the history', async () => {
  const order = createOrder({ id: 'order-1', status: 'paid', totalTRY: 2500, card: { brand: 'Visa', last4: '4242' } });
  apiMock.onGet('/orders').reply(200, { items: [order], nextCursor: null });
  apiMock.onGet('/orders/order-1').reply(200, order);
  await renderScreen('Orders');

  fireEvent.press(await screen.findByText('₺2,500.00'));

  expect(await screen.findByText('Visa •••• 4242')).toBeOnTheScreen();
});

it('gives the reason for a failed order', async () => {
  await renderReceipt({ status: 'failed', failureReason: 'session_full' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/Session full/);
});

it('shows the amount of a refund', async () => {
  await renderReceipt({ status: 'refunded', refundedAt: '2027-01-03T07:06:00Z' });

  expect(await screen.findByText('₺2,500.00 refunded')).toBeOnTheScreen();
});

it('offers to continue a pending payment', async () => {
  await renderReceipt({ status: 'pending' });

  expect(await screen.findByRole('button', { name: 'Continue to payment' })).toBeEnabled();
});
