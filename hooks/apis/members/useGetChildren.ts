import { useQuery } from '@tanstack/react-query';

import { isChild, type Child } from '@/helpers/family/members';
import type { Member } from '@/services/api/generated';

import { membersQueryOptions } from './useGetMembers';

function selectChildren(members: Member[]): Child[] {
  return members.filter(isChild);
}

/** The children that the user may see, eldest first. */
export function useGetChildren() {
  return useQuery({ ...membersQueryOptions, select: selectChildren });
}
