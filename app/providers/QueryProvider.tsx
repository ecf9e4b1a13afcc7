import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { createQueryClient } from '@/services/api/queryClient';
import { useAppStore } from '@/store/hooks';
import { persistQueries, restoreQueries } from '@/store/queryPersistence';

/** Owns a query client that starts with the results stored on the phone. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const store = useAppStore();
  const [queryClient] = useState(() => {
    const client = createQueryClient();
    restoreQueries(client, store);
    return client;
  });

  useEffect(() => persistQueries(queryClient, store), [queryClient, store]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
