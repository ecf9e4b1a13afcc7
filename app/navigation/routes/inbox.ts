import type { StackScreens } from '../types';

export type InboxParamList = {
  Inbox: undefined;
  Promotion: { promotionId: string };
};

export const inboxScreens: StackScreens<InboxParamList> = {};
