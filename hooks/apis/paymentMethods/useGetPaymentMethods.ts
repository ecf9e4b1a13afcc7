import { useQuery } from '@tanstack/react-query';

import { listPaymentMethods } from '@/services/api/generated';

export function useGetPaymentMethods() {
  return useQuery({ queryKey: ['paymentMethods'], queryFn: async () => (await listPaymentMethods()).items });
}
