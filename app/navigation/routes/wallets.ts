import type { StackScreens } from '../types';

export type WalletsParamList = {
  ChildWallet: { memberId: string };
  Transfer: { sourceMemberId?: string } | undefined;
};

export const walletsScreens: StackScreens<WalletsParamList> = {};
