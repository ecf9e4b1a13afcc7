import { hashKey } from '@tanstack/react-query';

import type { User } from '@/services/api/generated';
import { setAuthToken } from '@/services/api/httpClient';
import { ME_QUERY_KEY } from '@/services/api/queryClient';
import type { Services } from '@/services/services';

import { signedIn, signedOut, type SignOutReason } from './authSlice';
import type { PersistedStore } from './index';
import { languageSelected } from './preferencesSlice';
import { queryCached } from './queryCacheSlices';

export interface AuthActions {
  /** Signs in with the token from an earlier run, or removes account data that has no token. */
  restoreSession(): Promise<void>;
  signIn(session: { token: string; user: User }): Promise<void>;
  /** Removes the token and all account data from the phone. It sends no request. */
  signOut(reason?: SignOutReason): Promise<void>;
}

export function createAuthActions({ store, persistor }: PersistedStore, services: Services): AuthActions {
  async function clearAccountData(reason: SignOutReason | null): Promise<void> {
    setAuthToken(null);
    store.dispatch(signedOut(reason));
    // One failing step must not skip the others. `restoreSession` repeats them at the next start.
    await Promise.allSettled([
      services.tokenStorage.clear(),
      persistor.flush(),
      services.reminderScheduler.cancelAll(),
      services.pushGateway.clear(),
      services.fileSharing.clear(),
    ]);
  }

  return {
    async restoreSession() {
      const token = await services.tokenStorage.read();
      if (token === null) {
        await clearAccountData(null);
        return;
      }
      setAuthToken(token);
      store.dispatch(signedIn());
    },
    async signIn({ token, user }) {
      await services.tokenStorage.write(token);
      setAuthToken(token);
      store.dispatch(languageSelected(user.language));
      store.dispatch(
        queryCached({ queryHash: hashKey(ME_QUERY_KEY), dataJson: JSON.stringify(user), updatedAt: Date.now() }),
      );
      store.dispatch(signedIn());
    },
    signOut: (reason = 'requested') => clearAccountData(reason),
  };
}
