import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { apiMock } from '@/tests/support/apiMock';
import { createAdult, createOwner } from '@/tests/support/createMember';
import { createUser } from '@/tests/support/createUser';
import { renderApp, renderScreen, setIsAppActive } from '@/tests/support/renderApp';

const CARD = { brand: 'Visa', last4: '4242' };
const QR_CODE_LABEL = 'Payment QR code';

function createPurchase(overrides = {}) {
  return {
    id: 'purchase-1',
    receiptNumber: 'MP-000042',
    memberId: 'member-ayse',
    amountTRY: 35,
    merchantPoint: 'Square Café',
    items: [{ name: 'Simit', qty: 2, unitPriceTRY: 17.5 }],
    status: 'captured',
    declineReason: null,
    card: CARD,
    at: '2026-06-12T08:32:00.000Z',
    refundedAt: null,
    ...overrides,
  };
}

function mockPayerStatus(overrides = {}, expiresInSeconds = 60) {
  const status = { card: CARD, spendLimitDaily: null, spentTodayTRY: 0, purchasesToday: [], ...overrides };
  apiMock.onGet('/me/payer-status').reply(200, status);
  apiMock.onPost('/payment-codes').reply(201, { qrPayload: 'MKP1:code', expiresInSeconds });
}

describe('pay in venue', () => {
  it('raises the brightness only while the code is in the foreground', async () => {
    mockPayerStatus();
    const { services } = await renderScreen('PayInVenue');
    await screen.findByLabelText(QR_CODE_LABEL);

    expect(services.brightness.level).toBe(1);
    await setIsAppActive(false);
    expect(services.brightness.level).toBe(0.3);
  });

  it('hides the code offline', async () => {
    mockPayerStatus();
    const { services } = await renderScreen('PayInVenue');
    await screen.findByLabelText(QR_CODE_LABEL);

    await act(async () => services.networkMonitor.setIsOnline(false));

    expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull();
  });

  it('hides a code that has expired without a renewal', async () => {
    mockPayerStatus({}, 1);
    await renderScreen('PayInVenue');
    await screen.findByLabelText(QR_CODE_LABEL);

    await waitFor(() => expect(screen.queryByLabelText(QR_CODE_LABEL)).toBeNull());
  });

  it('follows a new purchase from the scan to its result', async () => {
    mockPayerStatus();
    const { services } = await renderApp();
    await act(async () => navigationRef.navigate('PayInVenue'));
    await screen.findByLabelText(QR_CODE_LABEL);

    for (const [status, expectedText] of [
      ['authorized', 'Paying ₺35.00…'],
      ['captured', 'Paid ₺35.00'],
    ]) {
      mockPayerStatus({ purchasesToday: [createPurchase({ status })] });
      await act(async () => services.liveUpdateStream.emit(['purchases']));
      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  });

  it('does not present an earlier purchase as a new result', async () => {
    mockPayerStatus({ purchasesToday: [createPurchase()] });
    await renderScreen('PayInVenue');

    await screen.findByText('Square Café');

    expect(screen.queryByText('Paid ₺35.00')).toBeNull();
  });

  it('shows an adult the remaining limit and no way to change the card', async () => {
    apiMock.onGet('/me').reply(200, createUser({ role: 'adult' }));
    mockPayerStatus({ spendLimitDaily: 200, spentTodayTRY: 180 });
    await renderScreen('PayInVenue');

    expect(await screen.findByText('₺20.00')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change' })).toBeNull();
  });

  it('requests no code with a limit of 0', async () => {
    mockPayerStatus({ spendLimitDaily: 0 });
    await renderScreen('PayInVenue');

    await screen.findByText('Please pay at the till');

    expect(apiMock.history.post).toEqual([]);
  });
});

describe('purchases', () => {
  beforeEach(() => {
    apiMock.onGet('/members').reply(200, { items: [createOwner(), createAdult()] });
    apiMock.onGet('/purchases').reply(200, {
      items: [
        createPurchase({ id: 'purchase-2', status: 'declined', declineReason: 'daily_limit_reached' }),
        createPurchase(),
      ],
      dailyTotals: [{ date: '2026-06-12', totalTRY: 35 }],
      nextCursor: null,
    });
  });

  it("lists a member's day with its total and the reason of a decline", async () => {
    await renderScreen('MemberPurchases', { memberId: 'member-ayse' });

    expect(await screen.findByText('Total ₺35.00')).toBeOnTheScreen();
    expect(screen.getByText('11:32 · Daily limit reached')).toBeOnTheScreen();
  });

  it('opens a listed receipt without a connection', async () => {
    apiMock.onGet('/purchases/purchase-1').networkError();
    await renderScreen('MemberPurchases', { memberId: 'member-ayse' });

    fireEvent.press(await screen.findByRole('button', { name: /Receipt/ }));

    expect(await screen.findByText('MP-000042')).toBeOnTheScreen();
    expect(screen.getByText('2 × ₺17.50')).toBeOnTheScreen();
  });
});

describe('saved cards', () => {
  beforeEach(() => {
    apiMock.onGet('/payment-methods').reply(200, {
      items: [
        { ...CARD, id: 'card-1', isDefault: true, createdAt: '2026-06-01T08:00:00.000Z' },
        { brand: 'Troy', last4: '0001', id: 'card-2', isDefault: false, createdAt: '2026-06-02T08:00:00.000Z' },
      ],
    });
  });

  it('makes the pressed card the default', async () => {
    await renderScreen('SavedCards');

    fireEvent.press(await screen.findByRole('radio', { name: /Troy/ }));

    await waitFor(() =>
      expect(apiMock.history.post.map(({ url }) => url)).toEqual(['/payment-methods/card-2/default']),
    );
  });

  it.each([
    ['saved', 'Card saved'],
    ['failed', /wasn’t saved/],
    ['pending', /No card saved yet/],
  ])('reports a verification that is %s after the form closes', async (status, expectedText) => {
    apiMock.onPost('/payment-methods').reply(201, { id: 'charge-1', paymentUrl: 'https://processor.test/form' });
    apiMock.onGet('/card-verifications/charge-1').reply(200, { status });
    const { services } = await renderScreen('SavedCards');
    fireEvent.press(await screen.findByRole('button', { name: 'Add a card' }));
    await waitFor(() => expect(services.paymentBrowser.openedUrls).toEqual(['https://processor.test/form']));

    await act(async () => services.paymentBrowser.close());

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('lets an adult remove a card but neither add nor select one', async () => {
    apiMock.onGet('/me').reply(200, createUser({ role: 'adult' }));
    await renderScreen('SavedCards');

    await screen.findByRole('button', { name: /^Remove Troy/ });

    expect(screen.queryByRole('radio')).toBeNull();
    expect(screen.queryByRole('button', { name: 'Add a card' })).toBeNull();
  });

  it('keeps the sheet open when a removal fails', async () => {
    apiMock.onDelete('/payment-methods/card-2').networkError();
    await renderScreen('SavedCards');

    fireEvent.press(await screen.findByRole('button', { name: 'Remove Troy •••• 0001' }));
    fireEvent.press(await screen.findByRole('button', { name: 'Remove card' }));

    expect(await screen.findByText(/can’t reach Minikent/)).toBeOnTheScreen();
  });
});
