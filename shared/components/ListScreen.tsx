import type { ReactElement } from 'react';
import { FlatList, type FlatListProps, StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';
import { useRefreshControl } from '@/hooks/useRefreshControl';

import { ScreenFrame, type ScreenFrameProps, useContentPadding } from './ScreenFrame';

interface ScreenListProps<Item> extends Omit<FlatListProps<Item>, 'onRefresh' | 'children'> {
  onRefresh?: () => Promise<unknown>;
  /** The space between rows. Use 0 with `ListCardItem`. */
  gap?: number;
  hasFooter?: boolean;
}

/** A virtualized list with the screen's margins, for use directly inside a `ScreenFrame`. */
export function ScreenList<Item>({
  onRefresh,
  gap = spacing.md,
  hasFooter = false,
  contentContainerStyle,
  ...props
}: ScreenListProps<Item>): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const padding = useContentPadding({ footer: hasFooter });

  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      ListHeaderComponentStyle={[styles.listHeader, { marginBottom: spacing.md - gap }]}
      contentContainerStyle={[styles.content, padding, { gap }, contentContainerStyle]}
      {...props}
    />
  );
}

type ListScreenProps<Item> = Pick<ScreenFrameProps, 'header' | 'footer'> & Omit<ScreenListProps<Item>, 'hasFooter'>;

export function ListScreen<Item>({ header, footer, ...props }: ListScreenProps<Item>): ReactElement {
  return (
    <ScreenFrame header={header} footer={footer}>
      <ScreenList hasFooter={Boolean(footer)} {...props} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  listHeader: { gap: spacing.md },
});
