import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type SignOutReason = 'requested' | 'tokenRejected';

interface AuthState {
  isSignedIn: boolean;
  /** Why the last session ended, or null when none has ended since the app started. */
  signOutReason: SignOutReason | null;
}

const initialState: AuthState = { isSignedIn: false, signOutReason: null };

/** Not persisted: the token in secure storage decides at start-up. Slices with account data reset on `signedOut`. */
export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    signedIn: (): AuthState => ({ isSignedIn: true, signOutReason: null }),
    signedOut: (_state, action: PayloadAction<SignOutReason | null>): AuthState => ({
      isSignedIn: false,
      signOutReason: action.payload,
    }),
  },
  selectors: {
    selectIsSignedIn: (state) => state.isSignedIn,
    selectSignOutReason: (state) => state.signOutReason,
  },
});

export const { signedIn, signedOut } = authSlice.actions;
export const { selectIsSignedIn, selectSignOutReason } = authSlice.selectors;
