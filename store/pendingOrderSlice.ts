import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';

interface PendingOrderState {
  /** The order whose payment has no known result yet. It is persisted, so checkout resumes after a restart. */
  orderId: string | null;
}

const initialState: PendingOrderState = { orderId: null };

export const pendingOrderSlice = createSlice({
  name: 'pendingOrder',
  initialState,
  reducers: {
    paymentStarted: (_state, action: PayloadAction<string>) => ({ orderId: action.payload }),
    paymentSettled: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: { selectPendingOrderId: (state) => state.orderId },
});

export const { paymentStarted, paymentSettled } = pendingOrderSlice.actions;
export const { selectPendingOrderId } = pendingOrderSlice.selectors;
