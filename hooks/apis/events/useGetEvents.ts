import { useQuery } from '@tanstack/react-query';

import { listEvents } from '@/services/api/generated';

export const EVENTS_QUERY_KEY = ['catalog', 'events'];

export function useGetEvents(date: string) {
  return useQuery({
    queryKey: [...EVENTS_QUERY_KEY, date],
    queryFn: async () => (await listEvents({ date })).items,
    meta: { persist: true },
  });
}
