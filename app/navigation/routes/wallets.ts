import { ChildWalletScreen } from '@/app/authenticated/ChildWalletScreen';
import { TransferScreen } from '@/app/authenticated/TransferScreen';

import type { StackScreens } from '../types';

export type WalletsParamList = {
  ChildWallet: { memberId: string };
  Transfer: { sourceMemberId?: string } | undefined;
};

export const walletsScreens: StackScreens<WalletsParamList> = {
  ChildWallet: { component: ChildWalletScreen },
  Transfer: { component: TransferScreen },
};
