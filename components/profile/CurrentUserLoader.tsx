import type { ComponentType, ReactElement } from 'react';

import { useGetMe } from '@/hooks/apis/me/useGetMe';
import type { User } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { QueryFallback } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

/** Renders `component` once the signed-in user is known, and the loading or error state until then. */
export function CurrentUserLoader({
  component: Component,
}: {
  component: ComponentType<{ user: User }>;
}): ReactElement {
  const meQuery = useGetMe();

  if (meQuery.data) {
    return <Component user={meQuery.data} />;
  }
  return (
    <Screen header={<AppBar />}>
      <QueryFallback query={meQuery} />
    </Screen>
  );
}
