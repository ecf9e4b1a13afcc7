import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createOrder } from '@/tests/support/createOrder';
import { createSessionTimes, createTicket } from '@/tests/support/createTicket';
import { createUser } from '@/tests/support/createUser';
import { getCurrentRoute, renderScreen } from '@/tests/support/renderApp';

beforeAll(() => Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } }));

function renderWallet(tickets, params, options) {
  apiMock.onGet('/tickets').reply(200, { items: tickets });
  return renderScreen('Tickets', params, options);
}

it('invites a parent without tickets to buy some', async () => {
  await renderWallet([]);

  expect(await screen.findByText('No tickets yet')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Buy tickets' })).toBeEnabled();
});

it('disables buying offline', async () => {
  await renderWallet([], undefined, { isOnline: false });

  expect(await screen.findByRole('button', { name: 'Buy tickets' })).toBeDisabled();
});

it('offers an invited adult neither the shop nor the orders', async () => {
  apiMock.onGet('/me').reply(200, createUser({ role: 'adult' }));

  await renderWallet([createTicket()]);

  await screen.findByText('Upcoming');
  expect(screen.queryByRole('button', { name: /Buy tickets|Orders/ })).toBeNull();
});

it('shows the check-in time of a used ticket in venue time', async () => {
  await renderWallet([createTicket({ ...createSessionTimes(-7), status: 'used', usedAt: '2027-01-03T07:06:00Z' })]);

  expect(await screen.findByText('1 ticket · In at 10:06')).toBeOnTheScreen();
});

it('lists a refunded ticket under Expired, with its label', async () => {
  await renderWallet([createTicket({ status: 'refunded', qrPayload: null, ticketCode: null })]);

  expect(await screen.findByRole('heading', { name: 'Expired' })).toBeOnTheScreen();
  expect(screen.getByText('Refunded')).toBeOnTheScreen();
});

it("opens the tapped holder's ticket", async () => {
  await renderWallet([createTicket(), createTicket({ id: 'ticket-kerem', holderName: 'Kerem' })]);

  fireEvent.press(await screen.findByText('Kerem'));

  expect(await screen.findByText('Ticket 2 of 2')).toBeOnTheScreen();
});

it('confirms a payment until the user closes the sheet', async () => {
  apiMock.onGet('/orders/order-1').reply(200, createOrder({ id: 'order-1', status: 'paid' }));
  await renderWallet([createTicket()], { paidOrderId: 'order-1' });
  await screen.findByText('1 child');

  fireEvent.press(screen.getByRole('button', { name: 'See my tickets' }));

  expect(screen.queryByText('Your tickets are ready!')).toBeNull();
  expect(getCurrentRoute().name).toBe('Tickets');
});
