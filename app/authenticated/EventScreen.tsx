import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { EventDetail } from '@/components/events/EventDetail';

export function EventScreen({ route }: ScreenProps<'Event'>): ReactElement {
  return <EventDetail key={route.params.eventId} eventId={route.params.eventId} />;
}
