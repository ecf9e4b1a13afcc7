import type { ReactElement } from 'react';

import { AppBar } from '@/shared/components/AppBar';
import { QueryFallback, UnavailableState, type QueryResult } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { SkeletonCards } from '@/shared/components/Skeleton';

interface MemberFallbackProps {
  title: string;
  query: QueryResult<unknown>;
}

/** Replaces a member's form while `query` loads or fails, and when its result no longer holds the member. */
export function MemberFallback({ title, query }: MemberFallbackProps): ReactElement {
  return (
    <Screen header={<AppBar title={title} leading="close" />}>
      {query.data ? <UnavailableState /> : <QueryFallback query={query} skeleton={<SkeletonCards count={3} />} />}
    </Screen>
  );
}
