import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { sendRequest } from '@/services/api/httpClient';
import { apiMock } from '@/tests/support/apiMock';
import { renderComponent, setIsAppActive, stopAppAfterPersisting } from '@/tests/support/renderApp';

import { QueryContent } from './QueryContent';
import { Text } from './Text';

function Greeting() {
  const query = useQuery({
    queryKey: ['greeting'],
    queryFn: () => sendRequest({ url: '/greeting' }),
    meta: { persist: true },
  });
  return <QueryContent query={query}>{(greeting) => <Text>{greeting.text}</Text>}</QueryContent>;
}

async function renderLoadedGreeting() {
  apiMock.onGet('/greeting').reply(200, { text: 'Merhaba' });
  const view = await renderComponent(<Greeting />);
  await screen.findByText('Merhaba');
  return view;
}

async function returnToForeground() {
  await setIsAppActive(false);
  await setIsAppActive(true);
}

it('shows a spinner while a read is slow', async () => {
  apiMock.onGet('/greeting').reply(() => new Promise(() => {}));

  await renderComponent(<Greeting />);

  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

it('retries a read that timed out', async () => {
  apiMock.onGet('/greeting').timeoutOnce().onGet('/greeting').reply(200, { text: 'Merhaba' });
  await renderComponent(<Greeting />);
  await screen.findByText(/taking too long/);

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Merhaba')).toBeOnTheScreen();
});

it('refetches when the app returns to the foreground', async () => {
  await renderLoadedGreeting();
  apiMock.onGet('/greeting').reply(200, { text: 'Günaydın' });

  await returnToForeground();

  expect(await screen.findByText('Günaydın')).toBeOnTheScreen();
});

it('labels the content with its sync time when the connection drops', async () => {
  const { services } = await renderLoadedGreeting();

  act(() => services.networkMonitor.setIsOnline(false));

  expect(screen.getByRole('alert')).toHaveTextContent(/^OfflineLast synced: .+, \d\d:\d\d$/);
});

it('keeps and labels the content when a refresh fails', async () => {
  await renderLoadedGreeting();
  apiMock.onGet('/greeting').reply(500);

  await returnToForeground();

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(screen.getByText('Merhaba')).toBeOnTheScreen();
});

it('shows the stored content after a restart without a connection', async () => {
  await renderLoadedGreeting();
  await stopAppAfterPersisting('queryCache', 'Merhaba');
  apiMock.onGet('/greeting').networkError();

  await renderComponent(<Greeting />, { isOnline: false });

  expect(screen.getByText('Merhaba')).toBeOnTheScreen();
});

it('hides cached content that the user may no longer see', async () => {
  await renderLoadedGreeting();
  apiMock.onGet('/greeting').reply(404, { code: 'not_found' });

  await returnToForeground();

  expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  expect(screen.queryByText('Merhaba')).toBeNull();
});
