import type { Tone } from '@/constants/theme';
import type { PurchaseStatus } from '@/services/api/generated';
import type { IconName } from '@/shared/components/Icon';

export const PURCHASE_STATUS_TILES: Record<PurchaseStatus, { icon: IconName; tone: Tone }> = {
  authorized: { icon: 'timer-sand', tone: 'neutral' },
  captured: { icon: 'shopping-outline', tone: 'success' },
  declined: { icon: 'close', tone: 'error' },
  refunded: { icon: 'cash-refund', tone: 'primary' },
};
