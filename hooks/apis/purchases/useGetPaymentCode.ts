import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useIsOnline } from '@/hooks/useIsOnline';
import { createPaymentCode } from '@/services/api/generated';

/** A code lasts 60 s, which leaves the renewal a whole request timeout. */
const RENEWAL_INTERVAL_MS = 45_000;
const RETRY_INTERVAL_MS = 5_000;

/** A code is single use, so a change of `latestPurchaseId` discards it and requests another. */
export function useGetPaymentCode(latestPurchaseId?: string) {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  return useQuery({
    queryKey: ['paymentCode', latestPurchaseId],
    queryFn: () => createPaymentCode(),
    enabled: isFocused && isOnline,
    refetchInterval: (query) => (query.state.status === 'error' ? RETRY_INTERVAL_MS : RENEWAL_INTERVAL_MS),
    gcTime: 0,
  });
}
