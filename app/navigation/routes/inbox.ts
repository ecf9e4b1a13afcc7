import { InboxScreen } from '@/app/authenticated/InboxScreen';
import { PromotionScreen } from '@/app/authenticated/PromotionScreen';

import type { StackScreens } from '../types';

export type InboxParamList = { Inbox: undefined; Promotion: { promotionId: string } };

export const inboxScreens: StackScreens<InboxParamList> = {
  Inbox: { component: InboxScreen },
  Promotion: { component: PromotionScreen },
};
