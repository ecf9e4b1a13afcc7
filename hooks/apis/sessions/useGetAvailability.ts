import { useQuery } from '@tanstack/react-query';

import { listAvailability } from '@/services/api/generated';

/** `month` is `YYYY-MM`. */
export function useGetAvailability(month: string) {
  return useQuery({ queryKey: ['sessions', 'availability', month], queryFn: () => listAvailability({ month }) });
}
