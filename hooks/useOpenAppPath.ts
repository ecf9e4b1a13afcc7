import { useCallback } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { linkReceived } from '@/store/pendingLinkSlice';

/** Returns the function that opens an app path such as `events/<id>`, as soon as the user is signed in. */
export function useOpenAppPath(): (path: string) => void {
  const dispatch = useAppDispatch();
  return useCallback((path) => void dispatch(linkReceived(path)), [dispatch]);
}
