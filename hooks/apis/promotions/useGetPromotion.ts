import { useQuery } from '@tanstack/react-query';

import { getPromotion } from '@/services/api/generated';

import { useGetPromotions } from './useGetPromotions';

/** Starts from the cached list, so a promotion on Home opens at once and offline. */
export function useGetPromotion(promotionId: string) {
  const promotions = useGetPromotions();
  return useQuery({
    queryKey: ['catalog', 'promotions', promotionId],
    queryFn: () => getPromotion(promotionId),
    initialData: () => promotions.data?.items.find((promotion) => promotion.id === promotionId),
    initialDataUpdatedAt: promotions.dataUpdatedAt,
  });
}
