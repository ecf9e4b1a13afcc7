import { useId, useLayoutEffect, useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

let queuedIds: string[] = [];
const listeners = new Set<() => void>();

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function setQueuedIds(ids: string[]): void {
  queuedIds = ids;
  listeners.forEach((listener) => listener());
}

/**
 * Returns true while the caller may render its `Modal`. iOS refuses to present a second modal and React Native never
 * retries, so each request waits until the earlier ones have ended. Modals must therefore not be nested.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const id = useId();

  useLayoutEffect(() => {
    if (!isRequested) {
      return;
    }
    // A `KeyboardAvoidingView` ignores a keyboard that was open before it mounted.
    Keyboard.dismiss();
    setQueuedIds([...queuedIds, id]);
    return () => setQueuedIds(queuedIds.filter((queuedId) => queuedId !== id));
  }, [isRequested, id]);

  return useSyncExternalStore(subscribe, () => queuedIds[0] === id) && isRequested;
}
