import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createAdult, createChild, createOwner } from '@/tests/support/createMember';
import { renderScreen } from '@/tests/support/renderApp';

const INVITE = {
  id: 'invite-1',
  code: 'K7M49QX2',
  name: 'Ayşe',
  role: 'adult',
  spendLimitDaily: 200,
  canViewChildIds: [],
  expiresAt: '2027-06-10T06:00:00.000Z',
};

beforeEach(() => {
  apiMock.onGet('/members').reply(200, { items: [createOwner(), createChild()] });
  apiMock.onGet('/invites').reply(200, { items: [INVITE] });
  apiMock.onGet('/payment-methods').reply(200, { items: [] });
  apiMock.onPost('/invites').reply(201, INVITE);
});

describe('the invite form', () => {
  function submitLimit(text: string) {
    fireEvent.changeText(screen.getByLabelText('Daily spending limit'), text);
    fireEvent.press(screen.getByRole('button', { name: 'Create invite code' }));
  }

  async function getSentInvite() {
    await screen.findByText('K7M4 9QX2');
    return JSON.parse(apiMock.history.post[0].data);
  }

  it.each([
    ['200,50', 200.5],
    ['1.250,50', 1250.5],
  ])('sends the limit %s as %d lira', async (text, spendLimitDaily) => {
    await renderScreen('InviteAdult');

    submitLimit(text);

    expect(await getSentInvite()).toEqual({ role: 'adult', spendLimitDaily, canViewChildIds: [] });
  });

  it('requires an explicit limit', async () => {
    await renderScreen('InviteAdult');

    submitLimit('');

    expect(await screen.findByText('Enter a limit, or 0 to turn spending off.')).toBeOnTheScreen();
  });

  it('asks which amount an ambiguous limit means', async () => {
    await renderScreen('InviteAdult');

    submitLimit('1.250');
    fireEvent.press(await screen.findByRole('button', { name: '₺1,250.00' }));

    await waitFor(() => expect(screen.queryByText(/Which amount do you mean/)).toBeNull());
    expect(screen.getByLabelText('Daily spending limit')).toHaveDisplayValue('1250');
  });

  it('sends the selected children', async () => {
    await renderScreen('InviteAdult');

    fireEvent.press(await screen.findByRole('switch', { name: 'Defne' }));
    submitLimit('0');

    expect((await getSentInvite()).canViewChildIds).toEqual(['member-defne']);
  });

  it('asks for no limit when inviting a parent', async () => {
    await renderScreen('InviteAdult');

    fireEvent.press(screen.getByRole('radio', { name: /^Parent/ }));
    fireEvent.press(screen.getByRole('button', { name: 'Create invite code' }));

    expect((await getSentInvite()).role).toBe('owner');
  });

  it('prompts for a card once the limit is above 0', async () => {
    await renderScreen('InviteAdult');

    fireEvent.changeText(screen.getByLabelText('Daily spending limit'), '200');

    expect(await screen.findByRole('button', { name: 'Add a card' })).toBeOnTheScreen();
  });
});

describe('an open invite', () => {
  it('is shared with its code', async () => {
    const { services } = await renderScreen('Invite', { inviteId: INVITE.id });

    fireEvent.press(await screen.findByRole('button', { name: 'Share code' }));

    expect(services.textSharing.sharedTexts).toEqual([expect.stringContaining('K7M4 9QX2')]);
  });

  it('shows a failed revocation in the sheet', async () => {
    apiMock.onDelete(`/invites/${INVITE.id}`).networkError();
    await renderScreen('Invite', { inviteId: INVITE.id });

    fireEvent.press(await screen.findByRole('button', { name: 'Revoke invite' }));
    fireEvent.press(screen.getAllByRole('button', { name: 'Revoke invite' }).at(-1));

    expect(await screen.findByText(/We can’t reach Minikent/)).toBeOnTheScreen();
  });
});

describe('joining', () => {
  function submitCode(text: string) {
    fireEvent.changeText(screen.getByLabelText('Invite code'), text);
    fireEvent.press(screen.getByRole('button', { name: 'Join family' }));
  }

  it.each(['k7m4-9qx2 ', 'Join our family on Minikent! In the app, enter: K7M4 9QX2'])(
    'finds the code in %p',
    async (text) => {
      apiMock.onPost('/invites/accept').reply(200, createAdult());
      await renderScreen('JoinFamily');

      submitCode(text);

      await waitFor(() => expect(apiMock.history.post[0]?.data).toBe('{"code":"K7M49QX2"}'));
    },
  );

  it.each([
    ['invite_expired', /This invite has expired/],
    ['family_has_tickets', /You have unused tickets/],
  ])('explains the refusal %s', async (code, message) => {
    apiMock.onPost('/invites/accept').reply(409, { code });
    await renderScreen('JoinFamily');

    submitCode('K7M49QX2');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });
});
