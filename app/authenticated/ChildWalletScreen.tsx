import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { ChildWallet } from '@/components/wallets/ChildWallet';

export function ChildWalletScreen({ route }: ScreenProps<'ChildWallet'>): ReactElement {
  return <ChildWallet memberId={route.params.memberId} />;
}
