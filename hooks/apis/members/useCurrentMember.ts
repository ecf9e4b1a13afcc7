import { useGetMe } from '../me/useGetMe';
import { useGetMembers } from './useGetMembers';

/** `member` is undefined for a user without a family, who counts as a parent. */
export function useCurrentMember() {
  const { data: user } = useGetMe();
  const { data: members } = useGetMembers();
  const member = members?.find((candidate) => candidate.isCurrentUser);
  return { member, isParent: (member ?? user)?.role === 'owner' };
}
