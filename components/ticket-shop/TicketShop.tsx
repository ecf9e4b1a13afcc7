import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '@/constants/theme';
import { useGetTicketTypes } from '@/hooks/apis/catalog/useGetTicketTypes';
import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetChildren } from '@/hooks/apis/members/useGetChildren';
import { AppBar } from '@/shared/components/AppBar';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryFallback } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { Skeleton, SkeletonCards } from '@/shared/components/Skeleton';

import { OrderForm } from './OrderForm';
import { useVisitSelection } from './useVisitSelection';

const SKELETON = (
  <>
    <Skeleton height={250} radius={radii.card} />
    <SkeletonCards count={3} thumbnailSize={44} />
  </>
);

export function TicketShop(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const visit = useVisitSelection();
  const ticketTypesQuery = useGetTicketTypes();
  const childrenQuery = useGetChildren();
  const { member: buyer } = useCurrentMember();
  const header = <AppBar title={t('shop.title')} />;

  if (!ticketTypesQuery.data || !childrenQuery.data) {
    return (
      <Screen header={header}>
        <QueryFallback query={ticketTypesQuery.data ? childrenQuery : ticketTypesQuery} skeleton={SKELETON} />
      </Screen>
    );
  }

  const ticketTypes = ticketTypesQuery.data.items;

  if (buyer?.role === 'adult' || ticketTypes.length === 0) {
    const reason = buyer?.role === 'adult' ? 'parentsOnly' : 'closed';
    return (
      <Screen header={header}>
        <EmptyState
          illustration="empty-tickets"
          title={t(`shop.${reason}.title`)}
          message={t(`shop.${reason}.body`)}
          action={{
            label: t('shop.showTickets'),
            icon: 'ticket-confirmation-outline',
            onPress: () => navigation.navigate('Tabs', { screen: 'Tickets' }, { pop: true }),
          }}
        />
      </Screen>
    );
  }

  return <OrderForm visit={visit} ticketTypes={ticketTypes} profiles={childrenQuery.data} buyerMemberId={buyer?.id} />;
}
