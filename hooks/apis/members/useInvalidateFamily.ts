import { useQueryClient } from '@tanstack/react-query';

import { isFamilyQueryKey } from './isFamilyQueryKey';

/** A change to a member shows in every resource of the family, and the first write creates the family itself. */
export function useInvalidateFamily() {
  const queryClient = useQueryClient();
  return () => queryClient.invalidateQueries({ predicate: ({ queryKey }) => isFamilyQueryKey(queryKey) });
}
