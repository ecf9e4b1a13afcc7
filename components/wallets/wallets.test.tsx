import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { apiMock } from '@/tests/support/apiMock';
import { createAdult, createChild, createOwner, createWallet } from '@/tests/support/createMember';
import { pressButton } from '@/tests/support/forms';
import { renderScreen } from '@/tests/support/renderApp';

const DEFNE = createChild();
const KEREM = createChild({ id: 'member-kerem', name: 'Kerem', avatarId: 'child-2' });
const HISTORY_URL = `/members/${DEFNE.id}/transactions`;

function createTransaction(id, type, amount, overrides = {}) {
  return { id, type, amount, activity: null, counterpart: null, at: '2026-06-12T08:00:00.000Z', ...overrides };
}

const HISTORY = [
  createTransaction('3', 'transfer_out', -20, { counterpart: KEREM }),
  createTransaction('2', 'earn', 20, { activity: { name: { en: 'Vet Clinic' }, zoneId: 'health', icon: 'unknown' } }),
  createTransaction('1', 'entry_grant', 50),
];

function mockFamily(members = [createOwner(), DEFNE, KEREM]) {
  apiMock.onGet('/members').reply(200, { items: members });
  apiMock.onGet('/wallets').reply(200, { items: [createWallet(DEFNE.id, 50), createWallet(KEREM.id, 10)] });
  apiMock.onGet(HISTORY_URL).reply(200, { items: HISTORY, nextCursor: null });
  apiMock.onGet(`/members/${DEFNE.id}/visits`).reply(200, { items: [{ date: '2026-06-12', earned: 70, spent: 0 }] });
}

describe('child wallet', () => {
  it('shows the balance, the chart and the history', async () => {
    mockFamily();
    await renderScreen('ChildWallet', { memberId: DEFNE.id });

    expect(await screen.findByLabelText(/^Balance: 50 Mino, Updated/)).toBeOnTheScreen();
    expect(await screen.findByLabelText('12 Jun: earned 70 Mino, spent 0 Mino')).toBeOnTheScreen();
    expect(await screen.findByLabelText(/^To Kerem, −20 Mino/)).toBeOnTheScreen();
  });

  it('filters the cached history without a connection', async () => {
    mockFamily();
    await renderScreen('ChildWallet', { memberId: DEFNE.id });
    await screen.findByText('To Kerem');
    apiMock.onGet(HISTORY_URL).networkError();

    fireEvent.press(screen.getByRole('radio', { name: 'Earned' }));

    await waitFor(() => expect(screen.queryByText('To Kerem')).toBeNull());
    expect(screen.getByText('Welcome gift')).toBeOnTheScreen();
  });

  it('disables transfers offline', async () => {
    mockFamily();
    const { services } = await renderScreen('ChildWallet', { memberId: DEFNE.id });

    await act(async () => services.networkMonitor.setIsOnline(false));

    expect(await screen.findByRole('button', { name: 'Transfer' })).toBeDisabled();
  });

  it('offers neither editing nor a transfer to an adult who sees one child', async () => {
    mockFamily([createAdult({ isCurrentUser: true }), DEFNE]);
    await renderScreen('ChildWallet', { memberId: DEFNE.id });

    await screen.findByText('Vet Clinic');

    expect(screen.queryByRole('button', { name: /^(Transfer|Edit Defne)$/ })).toBeNull();
  });

  it('says so when the child is no longer visible', async () => {
    mockFamily([createOwner(), KEREM]);
    await renderScreen('ChildWallet', { memberId: DEFNE.id });

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('transfer', () => {
  async function enterAmount(text) {
    mockFamily();
    await renderScreen('Transfer', { sourceMemberId: DEFNE.id });
    fireEvent.changeText(await screen.findByLabelText('Amount'), text);
  }

  async function confirmTransfer() {
    fireEvent.press(await screen.findByRole('button', { name: 'Send 20 Mino' }));
  }

  it('shows both new balances before sending', async () => {
    await enterAmount('20');

    fireEvent.press(screen.getByRole('button', { name: 'Review transfer' }));

    expect(await screen.findByLabelText('Defne, Now 50, After 30')).toBeOnTheScreen();
    expect(screen.getByLabelText('Kerem, Now 10, After 30')).toBeOnTheScreen();
  });

  it('checks the amount against the other balance after a swap', async () => {
    await enterAmount('20');

    fireEvent.press(screen.getByRole('button', { name: 'Swap sender and receiver' }));

    expect(await screen.findByText('Kerem has 10 Mino. Enter 10 or less.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Review transfer' })).toBeDisabled();
  });

  it('explains a sender without Minos before an amount is typed', async () => {
    mockFamily();
    apiMock.onGet('/wallets').reply(200, { items: [createWallet(DEFNE.id, 0), createWallet(KEREM.id, 10)] });

    await renderScreen('Transfer', { sourceMemberId: DEFNE.id });

    expect(await screen.findByText(/Defne has no Minos to send/)).toBeOnTheScreen();
  });

  it('shows no refusal after the whole balance was sent', async () => {
    await enterAmount('50');
    apiMock.onPost('/transfers').reply(201, {});
    apiMock.onGet('/wallets').reply(200, { items: [createWallet(DEFNE.id, 0), createWallet(KEREM.id, 60)] });

    await pressButton('Review transfer');
    await pressButton('Send 50 Mino');

    await screen.findByRole('button', { name: 'From: Defne, 0 Mino' });
    expect(screen.queryByText(/has no Minos to send/)).toBeNull();
  });

  it.each([
    ['1 Mino more', '21 Mino'],
    ['Swap sender and receiver', 'From Kerem to Defne'],
  ])('tells the screen reader the result of "%s"', async (buttonName, expectedAnnouncement) => {
    const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    await enterAmount('20');

    await pressButton(buttonName);

    expect(announce).toHaveBeenCalledWith(expectedAnnouncement, { queue: true });
  });

  it('retries a timed-out transfer with the same idempotency key', async () => {
    apiMock.onPost('/transfers').timeoutOnce().onPost('/transfers').reply(201, {});
    await enterAmount('20');
    fireEvent.press(screen.getByRole('button', { name: 'Review transfer' }));

    await confirmTransfer();
    await screen.findByText(/taking too long/);
    await confirmTransfer();
    await screen.findByText('Kerem received 20 Mino');

    const [firstKey, secondKey] = apiMock.history.post.map((request) => request.headers['Idempotency-Key']);
    expect(secondKey).toBe(firstKey);
  });

  it('names the remaining balance when the server refuses', async () => {
    apiMock.onPost('/transfers').reply(422, { code: 'insufficient_balance', details: { balance: 15 } });
    await enterAmount('20');
    fireEvent.press(screen.getByRole('button', { name: 'Review transfer' }));

    await confirmTransfer();

    expect(await screen.findByText(/changed to 15 Mino/)).toBeOnTheScreen();
  });

  it('offers to add a child when there is only one', async () => {
    mockFamily([createOwner(), DEFNE]);
    await renderScreen('Transfer');

    expect(await screen.findByRole('button', { name: 'Add child' })).toBeOnTheScreen();
  });
});
