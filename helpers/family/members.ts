import type { ChildAvatarId, Member } from '@/services/api/generated';

export type Child = Member & { role: 'child'; birthDate: string; avatarId: ChildAvatarId };

export function isChild(member: Member): member is Child {
  return member.role === 'child';
}
