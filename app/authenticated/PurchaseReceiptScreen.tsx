import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { PurchaseReceipt } from '@/components/payments/PurchaseReceipt';

export function PurchaseReceiptScreen({ route }: ScreenProps<'PurchaseReceipt'>): ReactElement {
  return <PurchaseReceipt purchaseId={route.params.purchaseId} />;
}
