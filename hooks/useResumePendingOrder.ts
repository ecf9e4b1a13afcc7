import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { isResourceUnavailable } from '@/services/api/apiError';
import { getOrder } from '@/services/api/generated';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { paymentSettled, selectPendingOrderId } from '@/store/pendingOrderSlice';

import { useStoreOrder } from './apis/orders/useStoreOrder';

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
      if (order.status === 'draft' || order.status === 'refunded') {
        dispatch(paymentSettled());
      } else {
        await storeOrder(order);
        navigation.navigate('Checkout', { orderId });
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
