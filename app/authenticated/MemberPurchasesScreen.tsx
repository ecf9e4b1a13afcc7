import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { MemberPurchases } from '@/components/payments/MemberPurchases';

export function MemberPurchasesScreen({ route }: ScreenProps<'MemberPurchases'>): ReactElement {
  return <MemberPurchases memberId={route.params.memberId} />;
}
