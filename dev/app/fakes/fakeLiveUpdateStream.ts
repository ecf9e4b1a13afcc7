import type { LiveUpdateStream, Topic, TopicListener } from '@/services/liveUpdateStream';

export interface FakeLiveUpdateStream extends LiveUpdateStream {
  isOpen(): boolean;
  emit(topics: Topic[]): void;
  /** Answers the open connection with 401. */
  rejectToken(): void;
}

export function createFakeLiveUpdateStream(): FakeLiveUpdateStream {
  const listeners = new Set<TopicListener>();
  let connection: { onUnauthorized: () => void } | null = null;

  return {
    open(onUnauthorized) {
      connection = { onUnauthorized };
      return () => {
        connection = null;
      };
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    isOpen: () => connection !== null,
    emit: (topics) => listeners.forEach((listener) => listener(topics)),
    rejectToken: () => connection?.onUnauthorized(),
  };
}
