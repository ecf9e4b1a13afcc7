import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { isResourceUnavailable } from '@/services/api/apiError';

import { Banner } from './Banner';
import { ListCardItem } from './ListCard';
import { ScreenList } from './ListScreen';
import { QueryFallback } from './QueryContent';
import { SkeletonCards } from './Skeleton';

type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<{ items: Item[] }>>;

function NextPageStatus({ query }: { query: PagedQuery<unknown> }): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const getErrorMessage = useErrorMessage();

  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('ui.loading')} color={colors.primary} style={styles.status} />;
  }
  if (!query.isFetchNextPageError) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(query.error)}
      action={{ label: t('ui.tryAgain'), onPress: () => void query.fetchNextPage() }}
      style={styles.status}
    />
  );
}

interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderRow: (item: Item) => ReactNode;
  /** Consecutive items with the same key share a card. */
  getGroupKey?: (item: Item) => string;
  /** Receives the first item of the group. */
  renderGroupHeader?: (item: Item) => ReactNode;
  listHeader?: ReactElement;
  emptyState: ReactElement;
  /** Defaults to refetching `query`. */
  onRefresh?: () => Promise<unknown>;
}

/** The rows of an infinite query as virtualized cards, with its loading, error and empty states. Use in `ScreenFrame`. */
export function PagedList<Item extends { id: string }>({
  query,
  renderRow,
  getGroupKey = () => '',
  renderGroupHeader,
  listHeader,
  emptyState,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactElement {
  const pages = isResourceUnavailable(query.error) ? undefined : query.data?.pages;
  const items = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);

  function renderItem({ item, index }: { item: Item; index: number }): ReactElement {
    const isInGroup = (other: Item | undefined): boolean =>
      other !== undefined && getGroupKey(other) === getGroupKey(item);
    const isFirst = !isInGroup(items[index - 1]);
    return (
      <>
        {isFirst && renderGroupHeader && (
          <View style={[styles.groupHeader, index > 0 && styles.laterGroupHeader]}>{renderGroupHeader(item)}</View>
        )}
        <ListCardItem isFirst={isFirst} isLast={!isInGroup(items[index + 1])}>
          {renderRow(item)}
        </ListCardItem>
      </>
    );
  }

  return (
    <ScreenList
      gap={0}
      data={items}
      keyExtractor={(item) => item.id}
      renderItem={renderItem}
      onRefresh={onRefresh}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetchNextPageError) {
          void query.fetchNextPage({ cancelRefetch: false });
        }
      }}
      ListHeaderComponent={listHeader}
      ListEmptyComponent={
        pages ? emptyState : <QueryFallback query={query} skeleton={<SkeletonCards thumbnailSize={40} />} />
      }
      ListFooterComponent={<NextPageStatus query={query} />}
    />
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.md },
  groupHeader: { marginBottom: spacing.md },
  laterGroupHeader: { marginTop: spacing.sm },
});
