import { useNotificationDelivery } from '@/components/inbox/useNotificationDelivery';
import { useLiveUpdates } from '@/hooks/useLiveUpdates';

import { usePendingLink } from './usePendingLink';

/** Runs the hooks that last as long as the user is signed in. It mounts once the navigator is ready. */
export function SignedInEffects(): null {
  usePendingLink();
  useLiveUpdates();
  useNotificationDelivery();
  return null;
}
