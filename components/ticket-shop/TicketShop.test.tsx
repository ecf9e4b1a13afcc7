import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { toVenueDate } from '@/helpers/dates/venueTime';
import { apiMock } from '@/tests/support/apiMock';
import { createAdult, createChild, createOwner } from '@/tests/support/createMember';
import { createOrder } from '@/tests/support/createOrder';
import { getCurrentRoute, renderScreen } from '@/tests/support/renderApp';

const TICKET_TYPES = [
  { id: 'child', kind: 'child', name: { en: 'Child', tr: 'Çocuk' }, priceTRY: 850, minAge: 4, maxAge: 14 },
  { id: 'adult', kind: 'adult', name: { en: 'Adult', tr: 'Yetişkin' }, priceTRY: 400, minAge: 15, maxAge: null },
];

const birthYear = new Date().getFullYear() - 8;
const owner = createOwner();
const child = createChild({ birthDate: `${birthYear}-05-14` });

function mockShop({ members = [owner, child], remainingSeatCount = 42 } = {}) {
  const date = toVenueDate(Date.now());
  const session = { id: 'session-1', date, startTime: '10:00', endTime: '13:00', remainingSeatCount, isOnSale: true };
  apiMock.onGet('/ticket-types').reply(200, { items: TICKET_TYPES });
  apiMock.onGet('/members').reply(200, { items: members });
  apiMock.onGet('/availability').reply(200, { items: [{ date, remainingSeatCount: 42 }] });
  apiMock.onGet('/sessions').reply(200, { items: [session] });
  apiMock.onPost('/orders').reply(201, createOrder());
}

async function openShopWithSession(shop?, options?) {
  mockShop(shop);
  await renderScreen('TicketShop', undefined, options);
  fireEvent.press(await screen.findByRole('radio', { name: /10:00–13:00/ }));
}

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
}

async function submitOrder() {
  pressButton('Checkout');
  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Checkout'));
  return JSON.parse(apiMock.history.post[0].data);
}

it("orders a ticket for the family's child and one for the buyer by default", async () => {
  await openShopWithSession();

  expect(await submitOrder()).toEqual({
    sessionId: 'session-1',
    lines: [
      { ticketTypeId: 'child', qty: 1, holders: [{ memberId: child.id }] },
      { ticketTypeId: 'adult', qty: 1, holders: [{ memberId: owner.id }] },
    ],
  });
});

it('updates the total with the counters', async () => {
  await openShopWithSession();

  pressButton('Adult: add one');

  expect(screen.getByText('₺1,650.00')).toBeOnTheScreen();
});

it('asks who a child ticket is for before checkout, and accepts a guest', async () => {
  await openShopWithSession({ members: [] });

  pressButton('Checkout');
  pressButton(/^Guest/);
  fireEvent.changeText(screen.getByLabelText('Guest’s birth date'), `14.05.${birthYear}`);
  pressButton('Use this date');

  expect((await submitOrder()).lines[0].holders).toEqual([{ birthDate: `${birthYear}-05-14` }]);
});

it('refuses an order without a child ticket and points to the box office', async () => {
  await openShopWithSession();

  pressButton('Child: remove one');

  expect(screen.getByText(/box office/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});

it('warns above the remaining seats and still allows checkout', async () => {
  await openShopWithSession({ remainingSeatCount: 1 });

  expect(screen.getByText('Only 1 seat is left in this session')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeEnabled();
});

it('disables a full session', async () => {
  mockShop({ remainingSeatCount: 0 });
  await renderScreen('TicketShop');

  expect(await screen.findByRole('radio', { name: '10:00–13:00, Full' })).toBeDisabled();
});

it('disables checkout offline', async () => {
  await openShopWithSession({}, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
});

it('tells an invited adult that parents buy the tickets', async () => {
  mockShop({ members: [createAdult({ isCurrentUser: true })] });
  await renderScreen('TicketShop');

  expect(await screen.findByText('Parents buy the tickets')).toBeOnTheScreen();
});
