import { useNavigation } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { toOrderLines } from '@/helpers/ticket-shop/orderLines';
import { findCountProblem, findHolderProblem, getTotalTRY } from '@/helpers/ticket-shop/orderRules';
import type { ChildProfile, Holder, PartyTicket, PartyTicketType } from '@/helpers/ticket-shop/party';
import { useCreateOrder } from '@/hooks/apis/orders/useCreateOrder';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { toApiError } from '@/services/api/apiError';
import { playHaptic } from '@/services/haptics';
import { AppBar } from '@/shared/components/AppBar';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { Screen } from '@/shared/components/Screen';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { useAppSelector } from '@/store/hooks';
import { selectPendingOrderId } from '@/store/pendingOrderSlice';

import { HolderList } from './HolderList';
import { HolderSheet } from './HolderSheet';
import { PendingOrderBanner } from './PendingOrderBanner';
import { SessionFullSheet } from './SessionFullSheet';
import { ShopFooter } from './ShopFooter';
import { TicketCounters } from './TicketCounters';
import { useParty } from './useParty';
import type { VisitSelection } from './useVisitSelection';
import { VisitPicker } from './VisitPicker';

interface OrderFormProps {
  visit: VisitSelection;
  ticketTypes: PartyTicketType[];
  profiles: ChildProfile[];
  buyerMemberId: string | undefined;
}

export function OrderForm({ visit, ticketTypes, profiles, buyerMemberId }: OrderFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const createOrder = useCreateOrder();
  const context = { ticketTypes, profiles, visitDate: visit.date ?? visit.today };
  const { tickets, assignedMemberIds, changeTicketCount, changeHolder } = useParty(context);
  const [editedTicket, setEditedTicket] = useState<PartyTicket>();
  const scrollRef = useRef<ScrollView>(null);
  const pendingOrderId = useAppSelector(selectPendingOrderId);
  const { session } = visit;

  const request = session && { sessionId: session.id, lines: toOrderLines(tickets, buyerMemberId) };
  const isSessionFull = toApiError(createOrder.error).code === 'session_full';
  const isErrorCurrent = createOrder.isError && (!request || hashKey([request]) === hashKey([createOrder.variables]));

  const refresh = () => Promise.all([visit.availabilityQuery.refetch(), visit.date && visit.sessionsQuery.refetch()]);

  function selectHolder(ticket: PartyTicket, holder: Holder): void {
    changeHolder(ticket, holder);
    setEditedTicket(undefined);
  }

  /** The ticket waits for a profile that does not exist yet, so the new child takes it. */
  function addChild(ticket: PartyTicket): void {
    selectHolder(ticket, { type: 'unassigned', excludedMemberIds: profiles.map((profile) => profile.id) });
    navigation.navigate('ChildForm', {});
  }

  function chooseAnotherSession(): void {
    createOrder.reset();
    visit.selectSession(undefined);
    scrollRef.current?.scrollTo({ y: 0 });
  }

  function startCheckout(): void {
    const incompleteTicket = tickets.find((ticket) => findHolderProblem(ticket, context));
    if (incompleteTicket) {
      setEditedTicket(incompleteTicket);
    } else if (request) {
      createOrder.mutate(request, {
        onSuccess: (order) => navigation.navigate('Checkout', { orderId: order.id }),
        onError: () => playHaptic('error'),
      });
    }
  }

  return (
    <Screen
      header={<AppBar title={t('shop.title')} />}
      scrollRef={scrollRef}
      onRefresh={refresh}
      footer={
        <ShopFooter
          session={session}
          ticketCount={tickets.length}
          totalTRY={getTotalTRY(tickets)}
          errorMessage={isErrorCurrent && !isSessionFull ? getErrorMessage(createOrder.error) : undefined}
          isDisabled={!isOnline || !session || findCountProblem(tickets) !== undefined}
          isBusy={createOrder.isPending}
          onCheckout={startCheckout}
        />
      }
    >
      <OfflineBanner query={visit.sessionsQuery} message={t('shop.offline')} />
      {pendingOrderId && <PendingOrderBanner orderId={pendingOrderId} />}
      <VisitPicker visit={visit} />
      <SectionHeader title={t('shop.party.title')} />
      <TicketCounters
        ticketTypes={ticketTypes}
        tickets={tickets}
        remainingSeatCount={session?.remainingSeatCount}
        onChangeCount={changeTicketCount}
      />
      <HolderList tickets={tickets} context={context} onEdit={setEditedTicket} />
      {editedTicket && (
        <HolderSheet
          ticket={editedTicket}
          context={context}
          assignedMemberIds={assignedMemberIds}
          onSelect={(holder) => selectHolder(editedTicket, holder)}
          onAddChild={() => addChild(editedTicket)}
          onClose={() => setEditedTicket(undefined)}
        />
      )}
      <SessionFullSheet isOpen={isSessionFull} onChooseSession={chooseAnotherSession} onClose={createOrder.reset} />
    </Screen>
  );
}
