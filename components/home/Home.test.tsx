import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createSessionTimes, createTicket } from '@/tests/support/createTicket';
import { createUser } from '@/tests/support/createUser';
import { renderScreen } from '@/tests/support/renderApp';

function renderHome(tickets, options) {
  apiMock.onGet('/tickets').reply(200, { items: tickets });
  return renderScreen('Home', undefined, options);
}

/** A session of today's date that has not ended, at any hour. */
function createTodaysTicket() {
  return createTicket({ ...createSessionTimes(0), endsAt: createSessionTimes(1).endsAt });
}

it('greets the user by first name', async () => {
  await renderHome([]);

  expect(await screen.findByRole('heading', { name: /^Good \w+, Elif$/ })).toBeOnTheScreen();
});

it('prompts a new user to buy tickets', async () => {
  await renderHome([]);

  expect(await screen.findByRole('button', { name: 'Buy tickets' })).toBeOnTheScreen();
  expect(screen.getByText('First day at work?')).toBeOnTheScreen();
});

it('tells an invited adult that a parent buys the tickets', async () => {
  apiMock.onGet('/me').reply(200, createUser({ role: 'adult' }));

  await renderHome([]);

  expect(await screen.findByText(/When a parent in your family buys tickets/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Buy tickets' })).toBeNull();
});

it("opens today's QR code with one tap", async () => {
  await renderHome([createTodaysTicket()]);
  await screen.findByText('Today’s tickets · 1 person');

  fireEvent.press(screen.getByRole('button', { name: 'Show tickets' }));

  expect(await screen.findByLabelText('Ticket QR code: Defne')).toBeOnTheScreen();
});

it('names the day of the next visit in Turkish', async () => {
  await renderHome([createTicket(createSessionTimes(1))], { language: 'tr' });

  expect(await screen.findByText('Yarın · 1 kişi')).toBeOnTheScreen();
});
