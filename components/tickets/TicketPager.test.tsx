import { screen } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createSessionTimes, createTicket } from '@/tests/support/createTicket';
import { renderScreen, setIsAppActive, stopAppAfterPersisting } from '@/tests/support/renderApp';

const QR_LABEL = 'Ticket QR code: Defne';

function renderPager(tickets, options) {
  apiMock.onGet('/tickets').reply(200, { items: tickets });
  return renderScreen('TicketPager', { orderId: 'order-1' }, options);
}

it('shows the QR code with the typed code, the holder type and the session', async () => {
  await renderPager([createTicket()]);

  expect(await screen.findByLabelText(QR_LABEL)).toBeOnTheScreen();
  for (const text of ['K7M2P-9XW4R', 'Child ticket · Ages 4–14', '10:00–14:00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

it('starts on the first ticket that has not been scanned', async () => {
  await renderPager([
    createTicket({ id: 'ticket-kerem', status: 'used', usedAt: '2027-01-03T07:06:00Z' }),
    createTicket(),
  ]);

  expect(await screen.findByText('Ticket 2 of 2')).toBeOnTheScreen();
});

it.each([
  [{ status: 'used', usedAt: '2027-01-03T07:06:00Z' }, 'Checked in'],
  [createSessionTimes(-1), 'This ticket has expired'],
  [{ status: 'refunded', qrPayload: null }, 'This ticket was refunded'],
])('replaces the QR code with a notice (%#)', async (overrides, expectedTitle) => {
  await renderPager([createTicket(overrides)]);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByLabelText(QR_LABEL)).toBeNull();
});

it('says so when a link names tickets that are gone', async () => {
  await renderPager([]);

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
});

it('shows a stored ticket before the server answers', async () => {
  await renderPager([createTicket()]);
  await stopAppAfterPersisting('ticketCache', 'ticket-secret');
  apiMock.onGet('/tickets').reply(() => new Promise(() => {}));

  await renderScreen('TicketPager', { orderId: 'order-1' });

  expect(screen.getByLabelText(QR_LABEL)).toBeOnTheScreen();
});

it('keeps the display bright and awake only while the app is in the foreground', async () => {
  const { services } = await renderPager([createTicket()]);
  await screen.findByLabelText(QR_LABEL);
  const readDisplay = () => [services.brightness.level, services.keepAwake.isActive];
  expect(readDisplay()).toEqual([1, true]);

  await setIsAppActive(false);

  expect(readDisplay()).toEqual([0.3, false]);
});
