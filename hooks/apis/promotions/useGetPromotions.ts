import { useQuery } from '@tanstack/react-query';

import { listPromotions } from '@/services/api/generated';

export function useGetPromotions() {
  return useQuery({ queryKey: ['catalog', 'promotions'], queryFn: () => listPromotions(), meta: { persist: true } });
}
