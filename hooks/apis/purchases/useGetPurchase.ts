import { useQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { getPurchase, type PurchaseHistory } from '@/services/api/generated';

/** Starts from a cached history, so a listed receipt opens at once and offline. */
export function useGetPurchase(purchaseId: string) {
  const queryClient = useQueryClient();
  const cachedEntry = queryClient
    .getQueriesData<InfiniteData<PurchaseHistory>>({ queryKey: ['purchases', 'history'] })
    .flatMap(
      ([queryKey, history]) =>
        history?.pages.flatMap((page) => page.items).map((purchase) => ({ queryKey, purchase })) ?? [],
    )
    .find(({ purchase }) => purchase.id === purchaseId);

  return useQuery({
    queryKey: ['purchases', 'receipt', purchaseId],
    queryFn: () => getPurchase(purchaseId),
    initialData: cachedEntry?.purchase,
    initialDataUpdatedAt: cachedEntry && queryClient.getQueryState(cachedEntry.queryKey)?.dataUpdatedAt,
  });
}
