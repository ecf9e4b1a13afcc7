import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';

interface PendingLinkState {
  /** An app path that waits until the user is signed in and the navigator is ready. */
  path: string | null;
}

const initialState: PendingLinkState = { path: null };

export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState,
  reducers: {
    linkReceived: (_state, action: PayloadAction<string>) => ({ path: action.payload }),
    linkHandled: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: { selectPendingLinkPath: (state) => state.path },
});

export const { linkReceived, linkHandled } = pendingLinkSlice.actions;
export const { selectPendingLinkPath } = pendingLinkSlice.selectors;
