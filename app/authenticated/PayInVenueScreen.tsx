import type { ReactElement } from 'react';

import { PayInVenue } from '@/components/payments/PayInVenue';

export function PayInVenueScreen(): ReactElement {
  return <PayInVenue />;
}
