import { useCallback } from 'react';

import { useMarkNotificationRead } from '@/hooks/apis/notifications/useMarkNotificationRead';
import { useOpenAppPath } from '@/hooks/useOpenAppPath';

/** Returns the function that marks a message as read and opens its link. Offline, the link opens all the same. */
export function useOpenNotification(): (target: { link: string | null; notificationId?: string }) => void {
  const openAppPath = useOpenAppPath();
  const { mutate: markRead } = useMarkNotificationRead();

  return useCallback(
    ({ link, notificationId }) => {
      if (notificationId !== undefined) {
        markRead(notificationId);
      }
      if (link !== null) {
        openAppPath(link);
      }
    },
    [markRead, openAppPath],
  );
}
