import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { isResourceUnavailable } from '@/services/api/apiError';

import type { AppStore } from './index';
import { queryCached, queryEvicted } from './queryCacheSlices';

/** Fills `queryClient` with the stored results and marks them stale, so each is refetched when a screen reads it. */
export function restoreQueries(queryClient: QueryClient, store: AppStore): void {
  const { ticketCache, queryCache } = store.getState();
  for (const { queryHash, dataJson, updatedAt } of [...ticketCache.entries, ...queryCache.entries]) {
    const queryKey: QueryKey = JSON.parse(queryHash);
    queryClient.setQueryData(queryKey, JSON.parse(dataJson), { updatedAt });
  }
  void queryClient.invalidateQueries({ refetchType: 'none' });
}

/** Stores each result of a query with `meta.persist`. Returns the function that unsubscribes. */
export function persistQueries(queryClient: QueryClient, store: AppStore): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    const { queryHash, state, meta } = event.query;
    const actionType = event.type === 'updated' ? event.action.type : null;

    if (event.type === 'removed' || (actionType === 'error' && isResourceUnavailable(state.error))) {
      store.dispatch(queryEvicted(queryHash));
    } else if (actionType === 'success' && meta?.persist && store.getState().auth.isSignedIn) {
      store.dispatch(queryCached({ queryHash, dataJson: JSON.stringify(state.data), updatedAt: state.dataUpdatedAt }));
    }
  });
}
