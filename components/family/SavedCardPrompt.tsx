import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAddCardAction } from '@/components/payments/useAddCardAction';
import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetPaymentMethods } from '@/hooks/apis/paymentMethods/useGetPaymentMethods';
import { Banner } from '@/shared/components/Banner';
import { Note } from '@/shared/components/Note';

/** Adults pay with the account owner's card, which only the account owner can see or add. */
export function SavedCardPrompt(): ReactElement {
  const { t } = useTranslation();
  const addCardAction = useAddCardAction();
  const { member } = useCurrentMember();
  const { data: paymentMethods } = useGetPaymentMethods();
  const isAccountOwner = member?.isAccountOwner ?? true;

  if (!isAccountOwner || paymentMethods?.length !== 0) {
    return (
      <Note icon="credit-card-outline" text={t(isAccountOwner ? 'family.card.own' : 'family.card.accountOwner')} />
    );
  }
  return (
    <Banner
      icon="credit-card-plus-outline"
      title={t('family.card.promptTitle')}
      message={t('family.card.promptMessage')}
      action={addCardAction}
    />
  );
}
