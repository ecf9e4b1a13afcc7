import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createAdult, createChild, createOwner, createWallet } from '@/tests/support/createMember';
import { getCurrentRoute, renderScreen } from '@/tests/support/renderApp';

const DEFNE = createChild();
const KEREM = createChild({ id: 'member-kerem', name: 'Kerem', wristbandCode: null });

function renderFamily(members, options = {}) {
  apiMock.onGet('/members').reply(200, { items: members });
  apiMock.onGet('/wallets').reply(200, { items: [createWallet(DEFNE.id, 122), createWallet(KEREM.id, 97)] });
  apiMock.onGet('/invites').reply(200, { items: [] });
  return renderScreen('Family', undefined, options);
}

describe('for a parent', () => {
  it('offers three ways to start without a family', async () => {
    await renderFamily([]);

    expect(await screen.findByRole('button', { name: 'Add child' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite adult' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'I have an invite code' })).toBeOnTheScreen();
  });

  it("shows each child's balance", async () => {
    await renderFamily([createOwner(), DEFNE, KEREM]);

    expect(await screen.findByLabelText('122 Mino')).toBeOnTheScreen();
    expect(screen.getByLabelText('97 Mino')).toBeOnTheScreen();
  });

  it("shows an adult's spending against the limit", async () => {
    await renderFamily([createOwner(), createAdult({ spentTodayTRY: 180 })]);

    expect(await screen.findByText('₺180.00 of ₺200.00 today')).toBeOnTheScreen();
  });

  it("opens an adult's purchases", async () => {
    await renderFamily([createOwner(), createAdult()]);

    fireEvent.press(await screen.findByText('Ayşe'));

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'MemberPurchases', params: { memberId: 'member-ayse' } }),
    );
  });

  it('disables transfers and changes while offline', async () => {
    await renderFamily([createOwner(), DEFNE, KEREM], { isOnline: false });

    expect(await screen.findByRole('button', { name: 'Transfer' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Add child' })).toBeDisabled();
  });

  it('offers a retry when the members fail to load', async () => {
    apiMock.onGet('/members').reply(500, { code: 'internal_error' });
    await renderScreen('Family');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

describe('for an adult', () => {
  const MEMBERS = [
    createOwner({ isCurrentUser: false, spentTodayTRY: null }),
    createAdult({ isCurrentUser: true }),
    DEFNE,
  ];

  it('shows no control that only a parent can use', async () => {
    await renderFamily(MEMBERS);

    await screen.findByText('Ayşe (you)');

    expect(screen.queryByRole('button', { name: /Add child|Invite adult|Edit|Transfer/ })).toBeNull();
  });

  it('leaves the family after a confirmation', async () => {
    apiMock.onDelete('/members/member-ayse').reply(204);
    await renderFamily(MEMBERS);

    fireEvent.press(await screen.findByRole('button', { name: 'Leave family' }));
    await screen.findByText('Leave this family?');
    fireEvent.press(screen.getAllByRole('button', { name: 'Leave family' }).at(-1));

    await waitFor(() => expect(screen.queryByText('Leave this family?')).toBeNull());
    expect(apiMock.history.delete).toHaveLength(1);
  });
});
