import { useQuery } from '@tanstack/react-query';

import { getPayerStatus } from '@/services/api/generated';

/** Never cached: paying needs a connection, and the screen treats purchases after the first result as new. */
export function useGetPayerStatus() {
  return useQuery({ queryKey: ['purchases', 'payerStatus'], queryFn: () => getPayerStatus(), gcTime: 0 });
}
