import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Order } from '@/services/api/generated';
import { Banner } from '@/shared/components/Banner';

/** Only a child ticket with a profile earns the entry grant; guests and toddlers get none. */
export function EntryGrantBanner({ order }: { order: Order }): ReactElement | null {
  const { t } = useTranslation();
  const names = order.lines
    .filter((line) => line.kind === 'child')
    .flatMap((line) => line.holders.flatMap((holder) => holder.name ?? []));

  if (names.length === 0 || order.entryGrantAmount === 0) {
    return null;
  }
  return (
    <Banner
      tone="mino"
      message={t('shop.checkout.entryGrant', {
        count: names.length,
        names: names.slice(0, -1).join(', '),
        lastName: names.at(-1),
        amount: order.entryGrantAmount,
      })}
    />
  );
}
