import { useNotificationDelivery } from '@/components/inbox/useNotificationDelivery';
import { useVenueLayout } from '@/components/map/useVenueLayout';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';
import { useReminderSync } from '@/hooks/useReminderSync';
import { useResumePendingOrder } from '@/hooks/useResumePendingOrder';

import { usePendingLink } from './usePendingLink';

/** Runs the hooks that last as long as the user is signed in. It mounts once the navigator is ready. */
export function SignedInEffects(): null {
  usePendingLink();
  useResumePendingOrder();
  useLiveUpdates();
  useReminderSync();
  useNotificationDelivery();
  // Caches the map before the visit, so that it opens offline even if its tab was never shown.
  useVenueLayout();
  return null;
}
