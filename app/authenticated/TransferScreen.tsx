import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { Transfer } from '@/components/wallets/Transfer';

export function TransferScreen({ route }: ScreenProps<'Transfer'>): ReactElement {
  return <Transfer sourceMemberId={route.params?.sourceMemberId} />;
}
