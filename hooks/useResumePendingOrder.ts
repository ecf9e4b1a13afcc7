import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { isResourceUnavailable } from '@/services/api/apiError';
import { getOrder, type Order } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { paymentSettled, selectPendingOrderId } from '@/store/pendingOrderSlice';

import { useStoreOrder } from './apis/orders/useStoreOrder';

/** A result is no longer news once its session has ended. */
function isResumable({ status, session }: Order): boolean {
  const hasResult = status === 'paid' || status === 'failed';
  return status === 'pending' || (hasResult && Date.parse(session.endsAt) > Date.now());
}

/**
 * Reopens checkout for a payment that was under way when the app last stopped. Without an answer from the server,
 * the order waits for the next start, so that an offline start goes straight to the tickets.
 */
export function useResumePendingOrder(): void {
  const navigation = useNavigation();
  const storeOrder = useStoreOrder();
  const dispatch = useAppDispatch();
  const orderId = useAppSelector(selectPendingOrderId);

  const resumeOrder = useEffectEvent(async () => {
    if (orderId === null) {
      return;
    }
    try {
      const order = await getOrder(orderId);
      if (isResumable(order)) {
        await storeOrder(order);
        navigation.navigate('Checkout', { orderId });
      } else {
        dispatch(paymentSettled());
      }
    } catch (error) {
      if (isResourceUnavailable(error)) {
        dispatch(paymentSettled());
      }
    }
  });

  useEffect(() => {
    void resumeOrder();
  }, []);
}
