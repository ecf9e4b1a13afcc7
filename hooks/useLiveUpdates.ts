import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { Topic } from '@/services/liveUpdateStream';

import { useAuthActions } from './useAuthActions';
import { useIsAppActive } from './useIsAppActive';
import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

/**
 * A request in flight may have been answered before the change, so it is followed by another. Cancelling it instead
 * would not work for a query's first load, and a burst of updates would keep any response from arriving.
 */
async function refetchTopic(queryClient: QueryClient, topic: Topic): Promise<void> {
  const filters = { queryKey: [topic] };
  const hadRequestInFlight = queryClient.isFetching(filters) > 0;
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  if (hadRequestInFlight) {
    await queryClient.invalidateQueries(filters, { cancelRefetch: false });
  }
}

/** Keeps the stream open while the app is in the foreground and online, and refetches what the server reports. */
export function useLiveUpdates(): void {
  const { liveUpdateStream } = useServices();
  const { signOut } = useAuthActions();
  const queryClient = useQueryClient();
  const isAppActive = useIsAppActive();
  const isOnline = useIsOnline();

  useEffect(
    () => liveUpdateStream.subscribe((topics) => topics.forEach((topic) => void refetchTopic(queryClient, topic))),
    [liveUpdateStream, queryClient],
  );

  useEffect(() => {
    if (!isAppActive || !isOnline) {
      return;
    }
    return liveUpdateStream.open(() => void signOut('tokenRejected'));
  }, [liveUpdateStream, signOut, isAppActive, isOnline]);
}
