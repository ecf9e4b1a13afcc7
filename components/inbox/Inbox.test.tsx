import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '@/dev/app/fakes/createFakeServices';
import { apiMock } from '@/tests/support/apiMock';
import { createInbox, createNotification } from '@/tests/support/createNotification';
import { createUser } from '@/tests/support/createUser';
import { pressButton } from '@/tests/support/forms';
import { getCurrentRoute, renderApp, renderComponent, renderScreen, setIsAppActive } from '@/tests/support/renderApp';

import { PromotionCard } from './PromotionCard';

const PROMOTION = {
  id: 'winter',
  title: { en: 'Double Minos', tr: 'İki kat Mino' },
  body: { en: 'Every job pays twice.', tr: 'Her meslek iki kat kazandırır.' },
  startDate: '2020-01-25',
  endDate: '2199-02-05',
  publishedAt: '2020-01-20T09:00:00.000Z',
};

function getPostedUrls() {
  return apiMock.history.post.map((request) => request.url);
}

describe('inbox', () => {
  it('marks a message as read when it is pressed', async () => {
    apiMock.onGet('/notifications').reply(200, createInbox([createNotification()]));
    await renderScreen('Inbox');

    fireEvent.press(await screen.findByRole('button', { name: /^Unread, City Parade/ }));

    await waitFor(() => expect(getPostedUrls()).toEqual(['/notifications/1/read']));
  });

  it('marks all messages as read', async () => {
    apiMock.onGet('/notifications').replyOnce(200, createInbox([createNotification()]));
    apiMock.onGet('/notifications').reply(200, createInbox([createNotification({ readAt: '2026-06-12T07:00:00Z' })]));
    apiMock.onPost('/notifications/read-all').reply(204);
    await renderScreen('Inbox');

    fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

    expect(await screen.findByRole('button', { name: /^City Parade/ })).toBeOnTheScreen();
  });

  it('explains an empty inbox', async () => {
    apiMock.onGet('/notifications').reply(200, createInbox([]));
    await renderScreen('Inbox', undefined, { language: 'tr' });

    expect(await screen.findByText('Henüz mesaj yok')).toBeOnTheScreen();
  });

  it('removes the banner when the user returns from the settings with the permission', async () => {
    const { services } = await renderScreen('Inbox', undefined, { notificationPermission: 'denied' });
    await screen.findByRole('button', { name: 'Open settings' });

    await setIsAppActive(false);
    services.notificationPermission.setStatus('granted');
    await setIsAppActive(true);

    await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
  });

  it('asks for the permission while the system can still prompt', async () => {
    const { services } = await renderScreen('Inbox', undefined, { notificationPermission: 'undetermined' });

    fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));

    await waitFor(async () => expect(await services.notificationPermission.getStatus()).toBe('granted'));
  });

  it('points to Profile when the permission is granted but every alert is off', async () => {
    await renderScreen('Inbox', undefined, { notificationPermission: 'undetermined' });

    await pressButton('Allow notifications');

    expect(await screen.findByText('Now choose which alerts you want in Profile.')).toBeOnTheScreen();
  });
});

describe('delivery', () => {
  it('opens the link of the notification that started the app', async () => {
    const services = createFakeServices('https://api.minikent.test', { token: 'test-token' });
    services.pushGateway.emitTap({ link: 'promotions/winter', notificationId: '7' });

    await renderApp({ services });

    await waitFor(() =>
      expect(getCurrentRoute()).toMatchObject({ name: 'Promotion', params: { promotionId: 'winter' } }),
    );
    expect(getPostedUrls()).toEqual(['/notifications/7/read']);
  });

  it('shows a message that arrives while the app is open', async () => {
    apiMock.onGet('/me').reply(200, createUser({ eventAlertsEnabled: true }));
    const { services } = await renderApp();
    await screen.findByText(/Elif/);

    await act(async () => services.pushGateway.emitMessage(createNotification()));

    expect(await screen.findByText('City Parade')).toBeOnTheScreen();
  });

  it('registers the device token', async () => {
    const services = createFakeServices('https://api.minikent.test', { token: 'test-token' });
    services.pushGateway.deviceToken = 'device-1';

    await renderApp({ services });

    await waitFor(() => expect(apiMock.history.put.map(({ data }) => data)).toEqual(['{"token":"device-1"}']));
  });
});

describe('promotions', () => {
  it('skips a cached promotion that has ended', async () => {
    const endedPromotion = { ...PROMOTION, id: 'autumn', title: { en: 'Ended', tr: 'Bitti' }, endDate: '2020-02-05' };
    apiMock.onGet('/promotions').reply(200, { items: [endedPromotion, PROMOTION] });
    await renderComponent(<PromotionCard />);

    expect(await screen.findByRole('button', { name: /Double Minos/ })).toBeOnTheScreen();
  });

  it('shows the text of a promotion', async () => {
    apiMock.onGet('/promotions/winter').reply(200, PROMOTION);
    await renderScreen('Promotion', { promotionId: 'winter' });

    expect(await screen.findByText('Every job pays twice.')).toBeOnTheScreen();
  });

  it('says so when a promotion has ended', async () => {
    apiMock.onGet('/promotions/winter').reply(404, { code: 'not_found' });
    await renderScreen('Promotion', { promotionId: 'winter' });

    expect(await screen.findByText('This offer has ended')).toBeOnTheScreen();
  });
});
