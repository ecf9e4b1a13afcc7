import type { ChildAvatarId, Member, Wallet } from '@/services/api/generated';

export type Child = Member & { role: 'child'; birthDate: string; avatarId: ChildAvatarId };

export function isChild(member: Member): member is Child {
  return member.role === 'child';
}

export function findBalance(wallets: Wallet[] | undefined, memberId: string): number | undefined {
  return wallets?.find((wallet) => wallet.memberId === memberId)?.balance;
}
