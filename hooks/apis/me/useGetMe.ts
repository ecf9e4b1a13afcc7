import { useQuery } from '@tanstack/react-query';

import { getMe } from '@/services/api/generated';
import { ME_QUERY_KEY } from '@/services/api/queryClient';

export function useGetMe() {
  return useQuery({ queryKey: ME_QUERY_KEY, queryFn: () => getMe(), meta: { persist: true } });
}
