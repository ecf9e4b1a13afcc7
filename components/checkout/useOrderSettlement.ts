import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Order } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { useAppDispatch } from '@/store/hooks';
import { paymentSettled } from '@/store/pendingOrderSlice';

/** A purchase can also save a card and create the buyer's family. */
const AFFECTED_RESOURCES = ['tickets', 'orders', 'sessions', 'paymentMethods', 'members'];

/** Reacts once to each order that reaches `paid` or `failed`. */
export function useOrderSettlement(order: Order | undefined, onPaid: (orderId: string) => void): void {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const settledOrderId = order?.status === 'paid' || order?.status === 'failed' ? order.id : undefined;

  const handleSettlement = useEffectEvent((orderId: string) => {
    dispatch(paymentSettled());
    for (const resource of AFFECTED_RESOURCES) {
      void queryClient.invalidateQueries({ queryKey: [resource] });
    }
    if (order?.status === 'paid') {
      onPaid(orderId);
    } else if (order?.failureReason !== 'cancelled') {
      playHaptic('error');
    }
  });

  useEffect(() => {
    if (settledOrderId) {
      handleSettlement(settledOrderId);
    }
  }, [settledOrderId]);
}
