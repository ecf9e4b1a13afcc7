import { useInfiniteQuery, useQueryClient, type InfiniteData } from '@tanstack/react-query';

import { filterHistory } from '@/helpers/wallets/filterHistory';
import { listTransactions, type CurrencyTransactionPage, type TransactionCategory } from '@/services/api/generated';
import { CURSOR_PAGINATION } from '@/services/api/pagination';

function getQueryKey(memberId: string, category?: TransactionCategory): string[] {
  return ['wallets', 'transactions', memberId, category ?? 'all'];
}

/** A `category` starts from the cached unfiltered history, so the filters also work offline. */
export function useGetTransactions(memberId: string, category?: TransactionCategory) {
  const unfiltered = useQueryClient().getQueryState<InfiniteData<CurrencyTransactionPage>>(getQueryKey(memberId));

  return useInfiniteQuery({
    queryKey: getQueryKey(memberId, category),
    queryFn: ({ pageParam }) => listTransactions(memberId, { type: category, cursor: pageParam }),
    ...CURSOR_PAGINATION,
    initialData() {
      const page = category && unfiltered?.data && filterHistory(unfiltered.data.pages, category);
      return page ? { pages: [page], pageParams: [undefined] } : undefined;
    },
    initialDataUpdatedAt: unfiltered?.dataUpdatedAt,
    meta: { persist: category === undefined },
  });
}
