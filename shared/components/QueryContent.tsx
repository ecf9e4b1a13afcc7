import type { UseQueryResult } from '@tanstack/react-query';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isResourceUnavailable } from '@/services/api/apiError';

import { EmptyState } from './EmptyState';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';
import { OfflineBanner } from './OfflineBanner';

/** The fields that plain and infinite queries share. */
export type QueryResult<Data> = Pick<
  UseQueryResult<Data>,
  'error' | 'isFetching' | 'isRefetchError' | 'dataUpdatedAt'
> & {
  data: Data | undefined;
  refetch: () => Promise<unknown>;
};

interface QueryFallbackProps {
  query: QueryResult<unknown>;
  /** The shape of the content, shown under the spinner. */
  skeleton?: ReactNode;
}

export function UnavailableState(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration="empty-inbox"
      title={t('common.unavailable.title')}
      message={t('common.unavailable.body')}
      action={navigation.canGoBack() ? { label: t('ui.back'), onPress: () => navigation.goBack() } : undefined}
    />
  );
}

/** The loading or error state of a query that has nothing to show. A list uses it as its `ListEmptyComponent`. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps): ReactElement {
  const getErrorMessage = useErrorMessage();

  if (query.error === null) {
    return <LoadingState>{skeleton}</LoadingState>;
  }
  if (isResourceUnavailable(query.error)) {
    return <UnavailableState />;
  }
  return (
    <ErrorState
      message={getErrorMessage(query.error)}
      onRetry={() => void query.refetch()}
      isRetrying={query.isFetching}
    />
  );
}

interface QueryContentProps<Data> extends QueryFallbackProps {
  query: QueryResult<Data>;
  /** Says what needs a connection. */
  offlineMessage?: string;
  /** Pass false when the screen shows its own `OfflineBanner`. */
  hasOfflineBanner?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, labelled when it comes from the cache, or its loading or error state. */
export function QueryContent<Data>({
  query,
  skeleton,
  offlineMessage,
  hasOfflineBanner = true,
  children,
}: QueryContentProps<Data>): ReactElement {
  if (query.data === undefined || isResourceUnavailable(query.error)) {
    return <QueryFallback query={query} skeleton={skeleton} />;
  }
  return (
    <>
      {hasOfflineBanner && <OfflineBanner query={query} message={offlineMessage} />}
      {children(query.data)}
    </>
  );
}
