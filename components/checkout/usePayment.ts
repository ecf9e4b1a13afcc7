import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { copyOrderLines } from '@/helpers/ticket-shop/orderLines';
import { useCreateOrder } from '@/hooks/apis/orders/useCreateOrder';
import { useGetOrder } from '@/hooks/apis/orders/useGetOrder';
import { usePayOrder } from '@/hooks/apis/orders/usePayOrder';
import { useServices } from '@/hooks/useServices';
import { isClientError } from '@/services/api/apiError';
import type { Order } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { useAppDispatch } from '@/store/hooks';
import { paymentStarted } from '@/store/pendingOrderSlice';

const POLL_INTERVAL_MS = 2000;

export interface Payment {
  orderQuery: UseQueryResult<Order>;
  /** True while the order is being sent, charged or paid in the card form. */
  isBusy: boolean;
  /** True from a payment request without an answer until the server reports the order's status. */
  isResultUnknown: boolean;
  /** True when a retry stopped before the charge, because the new order's total differs from the confirmed one. */
  hasTotalChanged: boolean;
  error: unknown;
  clearError: () => void;
  /** An undefined `paymentMethodId` opens the processor's card form. */
  pay: (order: Order, paymentMethodId: string | undefined) => Promise<void>;
  openCardForm: (paymentUrl: string) => Promise<void>;
}

/** A failed order is final, so paying for one creates a copy and reports its id through `onOrderChange`. */
export function usePayment(orderId: string, onOrderChange: (orderId: string) => void): Payment {
  const queryClient = useQueryClient();
  const dispatch = useAppDispatch();
  const { paymentBrowser } = useServices();
  const createOrder = useCreateOrder();
  const payOrder = usePayOrder();
  const [isBusy, setIsBusy] = useState(false);
  // A second press can arrive before `isBusy` has disabled the button.
  const isStepRunningRef = useRef(false);
  const [hasTotalChanged, setHasTotalChanged] = useState(false);
  const [failure, setFailure] = useState<{ error: unknown; occurredAt: number }>();

  const hasNoAnswer = payOrder.isError && !isClientError(payOrder.error);
  const isUnknownAt = (readAt: number) => hasNoAnswer && failure !== undefined && readAt <= failure.occurredAt;

  const orderQuery = useGetOrder(orderId, {
    refetchInterval: ({ state }) =>
      (state.data?.status === 'pending' || isUnknownAt(state.dataUpdatedAt)) && POLL_INTERVAL_MS,
  });

  /** After an error the order is read again, because the server may have applied the request. */
  async function runPaymentStep(step: () => Promise<void>): Promise<void> {
    if (isStepRunningRef.current) {
      return;
    }
    isStepRunningRef.current = true;
    setIsBusy(true);
    setHasTotalChanged(false);
    setFailure(undefined);
    try {
      await step();
    } catch (error) {
      playHaptic('error');
      setFailure({ error, occurredAt: Date.now() });
      const refetch = queryClient.invalidateQueries({ queryKey: ['orders'] });
      if (isClientError(error)) {
        await refetch;
      }
    } finally {
      isStepRunningRef.current = false;
      setIsBusy(false);
    }
  }

  async function showCardForm(paymentUrl: string): Promise<void> {
    await paymentBrowser.open(paymentUrl);
    await queryClient.invalidateQueries({ queryKey: ['orders'] });
  }

  async function getPayableOrder(order: Order): Promise<Order> {
    if (order.status === 'draft' && Date.parse(order.expiresAt) > Date.now()) {
      return order;
    }
    const copy = await createOrder.mutateAsync({ sessionId: order.sessionId, lines: copyOrderLines(order.lines) });
    onOrderChange(copy.id);
    return copy;
  }

  async function submitPayment(order: Order, paymentMethodId: string | undefined): Promise<void> {
    payOrder.reset();
    const payableOrder = await getPayableOrder(order);
    if (payableOrder.totalTRY !== order.totalTRY) {
      playHaptic('warning');
      setHasTotalChanged(true);
      return;
    }
    dispatch(paymentStarted(payableOrder.id));
    const { paymentUrl } = await payOrder.mutateAsync({ orderId: payableOrder.id, paymentMethodId });
    if (paymentUrl) {
      await showCardForm(paymentUrl);
    }
  }

  return {
    orderQuery,
    isBusy,
    isResultUnknown: isUnknownAt(orderQuery.dataUpdatedAt),
    hasTotalChanged,
    // Once the order has left `draft`, its status explains a failed payment request.
    error: payOrder.isError && orderQuery.data?.status !== 'draft' ? undefined : failure?.error,
    clearError: () => setFailure(undefined),
    pay: (order, paymentMethodId) => runPaymentStep(() => submitPayment(order, paymentMethodId)),
    openCardForm: (paymentUrl) => runPaymentStep(() => showCardForm(paymentUrl)),
  };
}
