import { act, screen, waitFor } from '@testing-library/react-native';

import { InboxButton } from '@/components/inbox/InboxButton';
import { apiMock } from '@/tests/support/apiMock';
import { createInbox, createNotification } from '@/tests/support/createNotification';
import { renderComponent, setIsAppActive } from '@/tests/support/renderApp';

import { useLiveUpdates } from './useLiveUpdates';

function LiveInboxButton() {
  useLiveUpdates();
  return <InboxButton />;
}

it('refetches a topic that changes while its first load is in flight', async () => {
  let sendFirstResponse;
  const firstResponse = new Promise((resolve) => (sendFirstResponse = () => resolve([200, createInbox([])])));
  apiMock.onGet('/notifications').replyOnce(() => firstResponse);
  apiMock.onGet('/notifications').reply(200, createInbox([createNotification()]));
  const { services } = await renderComponent(<LiveInboxButton />);

  await act(async () => services.liveUpdateStream.emit(['notifications']));
  await act(async () => sendFirstResponse());

  expect(await screen.findByRole('button', { name: 'Inbox, 1 unread' })).toBeOnTheScreen();
});

it('closes the stream in the background and opens it again in the foreground', async () => {
  const { services } = await renderComponent(<LiveInboxButton />);

  await setIsAppActive(false);
  expect(services.liveUpdateStream.isOpen()).toBe(false);
  await setIsAppActive(true);
  expect(services.liveUpdateStream.isOpen()).toBe(true);
});

it('signs out when the server rejects the token', async () => {
  const { services } = await renderComponent(<LiveInboxButton />);

  await act(async () => services.liveUpdateStream.rejectToken());

  await waitFor(async () => expect(await services.tokenStorage.read()).toBeNull());
});
