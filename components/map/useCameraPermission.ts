import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import type { PermissionStatus } from '@/services/permissionStatus';

const QUERY_KEY = ['cameraPermission'];

interface CameraPermission {
  /** Undefined until the user has answered the system prompt. */
  status: PermissionStatus | undefined;
  request: () => void;
}

/** Prompts on mount. The status is read again on each return to the foreground, such as from the system settings. */
export function useCameraPermission(): CameraPermission {
  const { qrScanner } = useServices();
  const queryClient = useQueryClient();
  const {
    mutate: request,
    isIdle,
    isPending,
  } = useMutation({
    mutationFn: () => qrScanner.requestPermission(),
    onSuccess: (status) => queryClient.setQueryData(QUERY_KEY, status),
  });
  const isAnswered = !isIdle && !isPending;
  const { data: status } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => qrScanner.getPermission(),
    enabled: isAnswered,
    staleTime: 0,
  });

  useEffect(() => request(), [request]);

  return { status: isAnswered ? status : undefined, request: () => request() };
}
