import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { TicketPager } from '@/components/tickets/TicketPager';

export function TicketPagerScreen({ route }: ScreenProps<'TicketPager'>): ReactElement {
  return <TicketPager {...route.params} />;
}
