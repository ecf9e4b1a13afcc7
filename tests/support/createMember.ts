import type { Child } from '@/helpers/family/members';
import type { Member, Wallet } from '@/services/api/generated';

/** The signed-in account owner. */
export function createOwner(overrides: Partial<Member> = {}): Member {
  return {
    id: 'member-elif',
    familyId: 'family-1',
    userId: 'user-elif',
    role: 'owner',
    name: 'Elif',
    avatarId: 'adult-1',
    birthDate: null,
    wristbandCode: null,
    wristbandReleasedAt: null,
    spendLimitDaily: null,
    spentTodayTRY: 0,
    canViewChildIds: [],
    isAccountOwner: true,
    isCurrentUser: true,
    ...overrides,
  };
}

export function createAdult(overrides: Partial<Member> = {}): Member {
  return createOwner({
    id: 'member-ayse',
    userId: 'user-ayse',
    role: 'adult',
    name: 'Ayşe',
    avatarId: 'adult-3',
    spendLimitDaily: 200,
    isAccountOwner: false,
    isCurrentUser: false,
    ...overrides,
  });
}

export function createChild(overrides: Partial<Child> = {}): Child {
  return {
    ...createOwner({ userId: null, spentTodayTRY: null, isAccountOwner: false, isCurrentUser: false }),
    id: 'member-defne',
    role: 'child',
    name: 'Defne',
    avatarId: 'child-1',
    birthDate: '2018-05-14',
    wristbandCode: '4F72',
    ...overrides,
  };
}

export function createWallet(memberId: string, balance: number): Wallet {
  return { memberId, balance, updatedAt: '2027-06-07T06:00:00.000Z' };
}
