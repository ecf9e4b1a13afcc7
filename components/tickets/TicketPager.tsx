import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type FlatList } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useGetTicketGroups } from '@/hooks/apis/tickets/useGetTicketGroups';
import { useFullBrightness } from '@/hooks/useFullBrightness';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Ticket } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { AppBar } from '@/shared/components/AppBar';
import { Gradient } from '@/shared/components/Gradient';
import { QueryFallback, UnavailableState } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

import { HolderSelector } from './HolderSelector';
import { PagerStatus } from './PagerStatus';
import { TicketCarousel } from './TicketCarousel';

/** The requested ticket, else the first one that has yet to be scanned, else the first. */
function getInitialIndex(tickets: Ticket[], ticketId: string | undefined): number {
  const index = tickets.findIndex((ticket) => (ticketId ? ticket.id === ticketId : ticket.status === 'valid'));
  return Math.max(0, index);
}

interface OrderTicketsProps {
  tickets: Ticket[];
  initialTicketId: string | undefined;
  isOffline: boolean;
}

function OrderTickets({ tickets, initialTicketId, isOffline }: OrderTicketsProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const carouselRef = useRef<FlatList<Ticket>>(null);
  const [activeIndex, setActiveIndex] = useState(() => getInitialIndex(tickets, initialTicketId));

  useFullBrightness(tickets.some((ticket) => ticket.status === 'valid'));

  function activateTicket(index: number): void {
    setActiveIndex(index);
    void playHaptic('selection');
  }

  function selectTicket(index: number): void {
    activateTicket(index);
    carouselRef.current?.scrollToIndex({ index, animated: false });
  }

  return (
    <Gradient
      variant="primary"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.sm }]}
    >
      {isFocused && <StatusBar style="light" />}
      <AppBar
        isOnGradient
        leading="close"
        title={t('tickets.pager.title', { number: activeIndex + 1, total: tickets.length })}
      />
      <PagerStatus isOffline={isOffline} isTicketValid={tickets[activeIndex]?.status === 'valid'} />
      <TicketCarousel
        ref={carouselRef}
        tickets={tickets}
        activeIndex={activeIndex}
        onActiveIndexChange={activateTicket}
      />
      {tickets.length > 1 && <HolderSelector tickets={tickets} activeIndex={activeIndex} onSelect={selectTicket} />}
    </Gradient>
  );
}

interface TicketPagerProps {
  orderId: string;
  ticketId?: string;
}

export function TicketPager({ orderId, ticketId }: TicketPagerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { query, groups } = useGetTicketGroups();
  const group = groups.find((candidate) => candidate.orderId === orderId);

  if (group === undefined) {
    // The stored list can predate the order, so only a fresh list proves that the tickets are gone.
    const isListFresh = query.isSuccess && !query.isFetching;
    return (
      <Screen header={<AppBar leading="close" title={t('tickets.title')} />}>
        {isListFresh ? <UnavailableState /> : <QueryFallback query={query} />}
      </Screen>
    );
  }
  return (
    <OrderTickets
      key={orderId}
      tickets={group.tickets}
      initialTicketId={ticketId}
      isOffline={!isOnline || query.isRefetchError}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm },
});
