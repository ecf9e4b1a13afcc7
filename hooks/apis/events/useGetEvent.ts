import { useQuery, useQueryClient } from '@tanstack/react-query';

import { getEvent, type VenueEvent } from '@/services/api/generated';

import { EVENTS_QUERY_KEY } from './useGetEvents';

/** Starts from the cached list that holds the event, so that it also opens offline. */
export function useGetEvent(eventId: string) {
  const queryClient = useQueryClient();
  const [listKey, events] =
    queryClient
      .getQueriesData<VenueEvent[]>({ queryKey: EVENTS_QUERY_KEY })
      .find(([, listedEvents]) => listedEvents?.some(({ id }) => id === eventId)) ?? [];

  return useQuery({
    queryKey: ['catalog', 'event', eventId],
    queryFn: () => getEvent(eventId),
    initialData: events?.find(({ id }) => id === eventId),
    initialDataUpdatedAt: listKey && queryClient.getQueryState(listKey)?.dataUpdatedAt,
    meta: { persist: true },
  });
}
