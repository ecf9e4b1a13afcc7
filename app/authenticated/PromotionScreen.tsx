import type { ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/types';
import { PromotionDetail } from '@/components/inbox/PromotionDetail';

export function PromotionScreen({ route }: ScreenProps<'Promotion'>): ReactElement {
  return <PromotionDetail promotionId={route.params.promotionId} />;
}
