import { useEffect } from 'react';

import { announceMessage } from '@/services/announcements';

import { useIsScreenFocused } from './useIsScreenFocused';

/** Makes the screen reader speak `message` whenever it changes on the focused screen. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  const isFocused = useIsScreenFocused();

  useEffect(() => {
    if (message && isFocused) {
      announceMessage(message);
    }
  }, [message, isFocused]);
}
