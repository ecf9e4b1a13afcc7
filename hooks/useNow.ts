import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

const DEFAULT_INTERVAL_MS = 30_000;

/** The current time. It updates every `intervalMs`, and on return to the foreground because timers pause there. */
export function useNow(intervalMs: number = DEFAULT_INTERVAL_MS): Date {
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const updateNow = (): void => setNow(new Date());
    const interval = setInterval(updateNow, intervalMs);
    const unsubscribe = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [intervalMs]);

  return now;
}
