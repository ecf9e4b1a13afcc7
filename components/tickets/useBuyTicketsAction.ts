import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetMe } from '@/hooks/apis/me/useGetMe';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { ButtonProps } from '@/shared/components/Button';

/** The props of a "Buy tickets" button, or undefined for an invited adult, who cannot buy. */
export function useBuyTicketsAction(): ButtonProps | undefined {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: user } = useGetMe();

  if (user?.role !== 'owner') {
    return undefined;
  }
  return {
    label: t('tickets.buyTickets'),
    icon: 'ticket-confirmation-outline',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('TicketShop'),
  };
}
