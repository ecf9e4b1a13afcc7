import { useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';

import { ErrorBoundary } from './ErrorBoundary';

/** Cached data may have caused the error, so a restart drops it. Tickets stay, because the gate may need them offline. */
export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const queryClient = useQueryClient();

  function dropCachedQueries(): void {
    queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey[0] !== 'tickets' });
  }

  return <ErrorBoundary onRestart={dropCachedQueries}>{children}</ErrorBoundary>;
}
