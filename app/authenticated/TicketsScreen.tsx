import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { PaymentSuccessSheet } from '@/components/tickets/PaymentSuccessSheet';
import { TicketWallet } from '@/components/tickets/TicketWallet';

export function TicketsScreen({ route, navigation }: ScreenProps<'Tickets'>): ReactElement {
  const paidOrderId = route.params?.paidOrderId;
  return (
    <>
      <TicketWallet />
      {paidOrderId && (
        <PaymentSuccessSheet orderId={paidOrderId} onClose={() => navigation.setParams({ paidOrderId: undefined })} />
      )}
    </>
  );
}
