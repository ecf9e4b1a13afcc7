import { skipToken, useQuery } from '@tanstack/react-query';

import { listSessions } from '@/services/api/generated';

export function useGetSessions(date: string | undefined) {
  return useQuery({ queryKey: ['sessions', date], queryFn: date ? () => listSessions({ date }) : skipToken });
}
