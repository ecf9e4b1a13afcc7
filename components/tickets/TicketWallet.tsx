import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { isSessionToday } from '@/helpers/tickets/groupTickets';
import { listWalletRows, type WalletRow } from '@/helpers/tickets/listWalletRows';
import { useGetTicketGroups } from '@/hooks/apis/tickets/useGetTicketGroups';
import { TabHeader } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ListCard, ListCardItem } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { ListScreen } from '@/shared/components/ListScreen';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { QueryFallback } from '@/shared/components/QueryContent';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { PastTicketRow } from './PastTicketRow';
import { UpcomingTicketCard } from './UpcomingTicketCard';
import { useBuyTicketsAction } from './useBuyTicketsAction';

function WalletItem({ row, now }: { row: WalletRow; now: Date }): ReactElement {
  const { t } = useTranslation();
  const { section, group, isFirst, isLast } = row;

  return (
    <View style={isLast && section !== 'upcoming' && styles.sectionEnd}>
      {isFirst && (
        <View style={styles.sectionHeader}>
          <SectionHeader title={t(`tickets.sections.${section}`)} />
        </View>
      )}
      {section === 'upcoming' ? (
        <UpcomingTicketCard group={group} isToday={isSessionToday(group.session, now)} />
      ) : (
        <ListCardItem isFirst={isFirst} isLast={isLast}>
          <PastTicketRow group={group} />
        </ListCardItem>
      )}
    </View>
  );
}

export function TicketWallet(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, groups, now } = useGetTicketGroups();
  const buyAction = useBuyTicketsAction();
  const canBuy = buyAction !== undefined;
  const hasTickets = groups.length > 0;
  const { refetch } = query;

  // A tab stays mounted, so nothing else refetches when the user comes back to it.
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  const ordersLink = { label: t('tickets.orders.title'), onPress: () => navigation.navigate('Orders') };
  const emptyState = (
    <EmptyState
      illustration="empty-tickets"
      title={t('tickets.empty.title')}
      message={t(canBuy ? 'tickets.empty.body' : 'tickets.empty.adultBody')}
      action={buyAction}
      secondaryAction={canBuy ? ordersLink : undefined}
    />
  );

  return (
    <ListScreen
      header={
        <TabHeader
          title={t('tickets.title')}
          action={hasTickets && canBuy && <Button {...buyAction} icon="plus" isCompact />}
        />
      }
      gap={0}
      onRefresh={refetch}
      data={listWalletRows(groups)}
      keyExtractor={(row) => row.group.orderId}
      renderItem={({ item }) => <WalletItem row={item} now={now} />}
      ListHeaderComponent={query.data && <OfflineBanner query={query} />}
      ListHeaderComponentStyle={styles.listHeader}
      ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
      ListFooterComponent={
        hasTickets && canBuy ? (
          <ListCard style={styles.ordersLink}>
            <ListRow icon="receipt-text-outline" tone="primary" title={ordersLink.label} onPress={ordersLink.onPress} />
          </ListCard>
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { marginBottom: spacing.xs },
  sectionHeader: { marginBottom: spacing.md },
  sectionEnd: { marginBottom: spacing.sm },
  ordersLink: { marginTop: spacing.xs },
});
