import { createParser, type EventSourceMessage } from 'eventsource-parser';

import { getAuthToken } from './api/httpClient';

/** The server sends a heartbeat every 20 s, so this much silence means that the connection is dead. */
export const HEARTBEAT_TIMEOUT_MS = 45_000;
export const BASE_RECONNECT_DELAY_MS = 1_000;
export const MAX_RECONNECT_DELAY_MS = 30_000;

/** The resources that the server reports changes of. Each is the first element of its query keys. */
export const TOPICS = [
  'me',
  'members',
  'wallets',
  'tickets',
  'orders',
  'paymentMethods',
  'purchases',
  'plan',
  'notifications',
  'catalog',
] as const;

export type Topic = (typeof TOPICS)[number];
export type TopicListener = (topics: readonly Topic[]) => void;

export interface LiveUpdateStream {
  /** Stays connected until the returned function is called or the server rejects the current token. */
  open(onUnauthorized: () => void): () => void;
  /** Each new connection reports every topic, because the updates before it were missed. */
  subscribe(listener: TopicListener): () => void;
}

interface ConnectionOptions {
  url: string;
  token: string;
  abortController: AbortController;
  onEvent: (event: EventSourceMessage) => void;
}

/** Reads one connection until it ends, fails or times out. */
async function readConnection(options: ConnectionOptions): Promise<'unauthorized' | 'disconnected'> {
  const { url, token, abortController, onEvent } = options;
  const startTimeout = (): ReturnType<typeof setTimeout> =>
    setTimeout(() => abortController.abort(), HEARTBEAT_TIMEOUT_MS);
  let timeout = startTimeout();

  try {
    const response = await fetch(url, {
      headers: { Accept: 'text/event-stream', Authorization: `Bearer ${token}` },
      signal: abortController.signal,
    });
    if (!response.ok || !response.body) {
      return response.status === 401 ? 'unauthorized' : 'disconnected';
    }

    const reader = response.body.getReader();
    const decoder = new TextDecoder();
    const parser = createParser({ onEvent });
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      clearTimeout(timeout);
      timeout = startTimeout();
      parser.feed(decoder.decode(chunk.value, { stream: true }));
    }
    return 'disconnected';
  } catch {
    return 'disconnected';
  } finally {
    clearTimeout(timeout);
  }
}

/** The jitter keeps the phones in the venue from reconnecting all at once after a server restart. */
function getReconnectDelayMs(retryCount: number): number {
  const maxDelayMs = Math.min(BASE_RECONNECT_DELAY_MS * 2 ** retryCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

export function createLiveUpdateStream(apiUrl: string): LiveUpdateStream {
  const listeners = new Set<TopicListener>();

  function open(onUnauthorized: () => void): () => void {
    let isClosed = false;
    let retryCount = 0;
    let abortController: AbortController | undefined;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    function handleEvent({ event, data }: EventSourceMessage): void {
      if (event === 'heartbeat') {
        // Resetting on `ready` would let a server that accepts and drops connections cause a refetch loop.
        retryCount = 0;
      } else if (event === 'ready' || event === 'update') {
        const topics: readonly Topic[] = event === 'ready' ? TOPICS : JSON.parse(data).topics;
        listeners.forEach((listener) => listener(topics));
      }
    }

    async function connect(): Promise<void> {
      const token = getAuthToken();
      if (token === null) {
        return;
      }
      abortController = new AbortController();
      const result = await readConnection({ url: `${apiUrl}/me/stream`, token, abortController, onEvent: handleEvent });
      if (isClosed) {
        return;
      }
      if (result === 'unauthorized' && token === getAuthToken()) {
        onUnauthorized();
        return;
      }
      reconnectTimer = setTimeout(() => void connect(), getReconnectDelayMs(retryCount));
      retryCount += 1;
    }

    void connect();
    return () => {
      isClosed = true;
      clearTimeout(reconnectTimer);
      abortController?.abort();
    };
  }

  return {
    open,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
