import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import type { Purchase } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { Banner } from '@/shared/components/Banner';

/** Follows one purchase from the scan to its result. Key it by the purchase, so that an equal result is announced again. */
export function PurchaseResultBanner({ purchase }: { purchase: Purchase }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatTime } = useFormatters();
  const { status, declineReason, merchantPoint } = purchase;
  const amount = formatMoney(purchase.amountTRY);
  const title = status === 'declined' ? undefined : t(`payments.result.${status}`, { amount });

  // An error banner announces itself.
  useAnnouncement(title);

  useEffect(() => {
    if (status === 'captured' || status === 'declined') {
      playHaptic(status === 'captured' ? 'success' : 'error');
    }
  }, [status]);

  if (declineReason) {
    return (
      <Banner
        tone="error"
        title={t(`payments.declines.${declineReason}.title`)}
        message={`${t('payments.result.declined', { amount })} ${t(`payments.declines.${declineReason}.advice`)}`}
      />
    );
  }
  return (
    <Banner
      tone={status === 'captured' ? 'success' : 'primary'}
      icon={status === 'authorized' ? 'timer-sand' : undefined}
      title={title}
      message={`${merchantPoint} · ${formatTime(purchase.at)}`}
    />
  );
}
