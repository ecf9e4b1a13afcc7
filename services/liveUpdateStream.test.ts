import { setAuthToken } from './api/httpClient';
import {
  BASE_RECONNECT_DELAY_MS,
  createLiveUpdateStream,
  HEARTBEAT_TIMEOUT_MS,
  MAX_RECONNECT_DELAY_MS,
  TOPICS,
} from './liveUpdateStream';

const originalFetch = global.fetch;

function createConnection(signal) {
  let pendingRead;
  signal.addEventListener('abort', () => pendingRead?.reject(new Error('fetch failed: aborted')));
  const read = () => new Promise((resolve, reject) => (pendingRead = { resolve, reject }));
  const finishRead = (result) => {
    pendingRead.resolve(result);
    return jest.advanceTimersByTimeAsync(0);
  };
  return {
    signal,
    body: { getReader: () => ({ read }) },
    send: (text) => finishRead({ done: false, value: new TextEncoder().encode(text) }),
    end: () => finishRead({ done: true }),
  };
}

/** Answers the first requests with `statuses` and the rest with 200. */
async function openStream(statuses = []) {
  const connections = [];
  global.fetch = jest.fn(async (_url, { signal }) => {
    const status = statuses[connections.length] ?? 200;
    const connection = createConnection(signal);
    connections.push({ ...connection, openedAt: Date.now() });
    return { status, ok: status === 200, body: connection.body };
  });
  const stream = createLiveUpdateStream('https://api.minikent.test');
  const [onTopics, onUnauthorized] = [jest.fn(), jest.fn()];
  stream.subscribe(onTopics);
  const close = stream.open(onUnauthorized);
  await jest.advanceTimersByTimeAsync(0);
  return { connections, onTopics, onUnauthorized, close };
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  setAuthToken('token-a');
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.spyOn(Math, 'random').mockRestore();
  global.fetch = originalFetch;
});

it('reports every topic when a connection is ready', async () => {
  const { connections, onTopics } = await openStream();

  await connections[0].send('event: ready\ndata: {}\n\n');

  expect(onTopics.mock.calls).toEqual([[TOPICS]]);
});

it('reports an update that arrives in two chunks', async () => {
  const { connections, onTopics } = await openStream();

  await connections[0].send('event: update\ndata: {"topi');
  await connections[0].send('cs":["wallets"]}\n\n');

  expect(onTopics.mock.calls).toEqual([[['wallets']]]);
});

it('reconnects after the server ends the stream', async () => {
  const { connections } = await openStream();

  await connections[0].end();
  await jest.advanceTimersByTimeAsync(BASE_RECONNECT_DELAY_MS);

  expect(connections).toHaveLength(2);
});

it('replaces a connection that misses its heartbeats', async () => {
  const { connections } = await openStream();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS + BASE_RECONNECT_DELAY_MS);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

it('keeps a connection that receives heartbeats', async () => {
  const { connections } = await openStream();

  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);
  await connections[0].send('event: heartbeat\ndata: {}\n\n');
  await jest.advanceTimersByTimeAsync(HEARTBEAT_TIMEOUT_MS - 1);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([false]);
});

it('doubles the reconnect delay up to the maximum', async () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  const { connections } = await openStream(Array(7).fill(503));

  await jest.advanceTimersByTimeAsync(2 * MAX_RECONNECT_DELAY_MS);

  const delaysMs = connections.slice(1).map(({ openedAt }, index) => openedAt - connections[index].openedAt);
  expect(delaysMs).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

it('stops and reports a rejected token', async () => {
  const { connections, onUnauthorized } = await openStream([401]);

  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
  expect(connections).toHaveLength(1);
});

it('does not reconnect after it is closed', async () => {
  const { connections, close } = await openStream();

  close();
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(connections.map(({ signal }) => signal.aborted)).toEqual([true]);
});
