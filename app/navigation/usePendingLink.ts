import { CommonActions } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { linkHandled, selectPendingLinkPath } from '@/store/pendingLinkSlice';

import { navigationRef } from './navigationRef';
import { resolveAppPath } from './resolveAppPath';

/** Navigates to the path that `useOpenAppPath` received. Mount it only while the signed-in navigator is ready. */
export function usePendingLink(): void {
  const dispatch = useAppDispatch();
  const path = useAppSelector(selectPendingLinkPath);

  useEffect(() => {
    if (path === null) {
      return;
    }
    dispatch(linkHandled());
    const target = resolveAppPath(path);
    if (target !== null) {
      // Without `pop`, a link to a tab would push a second tab navigator over the open screen.
      navigationRef.dispatch(CommonActions.navigate(target.name, target.params, { pop: target.name === 'Tabs' }));
    }
  }, [path, dispatch]);
}
