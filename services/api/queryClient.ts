import { QueryClient } from '@tanstack/react-query';

export const ME_QUERY_KEY = ['me'];

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Keeps the query's last result on the phone, so that it can be shown offline after a restart. */
      persist?: boolean;
    };
  }
}

export function createQueryClient(): QueryClient {
  // With the default `networkMode`, an offline read waits without an error and an offline write is queued.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnReconnect: true, gcTime: Infinity },
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
  });
}
