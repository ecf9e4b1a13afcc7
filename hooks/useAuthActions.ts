import { createContext, useContext } from 'react';

import type { AuthActions } from '@/store/authActions';

export const AuthActionsContext = createContext<AuthActions | null>(null);

/** `signIn` and `signOut` unmount every screen and replace the query client. */
export function useAuthActions(): AuthActions {
  const authActions = useContext(AuthActionsContext);
  if (authActions === null) {
    throw new Error('useAuthActions requires an AuthActionsContext provider');
  }
  return authActions;
}
