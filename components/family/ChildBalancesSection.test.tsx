import { screen } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createChild, createOwner, createWallet } from '@/tests/support/createMember';
import { renderComponent } from '@/tests/support/renderApp';

import { ChildBalancesSection } from './ChildBalancesSection';

function renderSection(members) {
  apiMock.onGet('/members').reply(200, { items: members });
  apiMock.onGet('/wallets').reply(200, { items: [createWallet('member-defne', 85)] });
  return renderComponent(<ChildBalancesSection />);
}

it('shows a balance with its sync time', async () => {
  await renderSection([createOwner(), createChild()]);

  expect(await screen.findByLabelText('85 Mino')).toBeOnTheScreen();
  expect(screen.getByText(/^Updated /)).toBeOnTheScreen();
});

it('prompts a user without a family to add a child', async () => {
  await renderSection([]);

  expect(await screen.findByText('Add your child')).toBeOnTheScreen();
});

it('prompts a parent to link the wristband of a checked-in child', async () => {
  const ticket = { memberId: 'member-defne', usedAt: '2020-01-01T07:00:00Z', endsAt: '2199-01-01T11:00:00Z' };
  apiMock.onGet('/tickets').reply(200, { items: [ticket] });

  await renderSection([createOwner(), createChild({ wristbandCode: null })]);

  expect(await screen.findByRole('button', { name: 'Link wristband' })).toBeOnTheScreen();
});
