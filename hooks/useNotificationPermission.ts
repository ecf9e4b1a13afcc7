import { useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '@/services/permissionStatus';

import { useServices } from './useServices';

const QUERY_KEY = ['notificationPermission'];

interface NotificationPermissionState {
  /** Undefined until the first read. */
  status: PermissionStatus | undefined;
  request: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

/** The status is read again on each return to the foreground, since the user can change it in the system settings. */
export function useNotificationPermission(): NotificationPermissionState {
  const { notificationPermission } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({ queryKey: QUERY_KEY, queryFn: () => notificationPermission.getStatus() });

  return {
    status,
    async request() {
      const newStatus = await notificationPermission.request();
      queryClient.setQueryData(QUERY_KEY, newStatus);
      return newStatus;
    },
    openSettings: () => void notificationPermission.openSettings(),
  };
}
