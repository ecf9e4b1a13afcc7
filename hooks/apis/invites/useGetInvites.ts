import { useQuery } from '@tanstack/react-query';

import { listInvites } from '@/services/api/generated';

import { useCurrentMember } from '../members/useCurrentMember';

export const INVITES_QUERY_KEY = ['members', 'invites'];

/** Only parents may list invites. Their codes give access to the family, so they are not persisted. */
export function useGetInvites() {
  const { isParent } = useCurrentMember();
  return useQuery({ queryKey: INVITES_QUERY_KEY, queryFn: async () => (await listInvites()).items, enabled: isParent });
}
