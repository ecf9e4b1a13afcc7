import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetPaymentCode } from '@/hooks/apis/purchases/useGetPaymentCode';
import { EmptyState } from '@/shared/components/EmptyState';
import { Note } from '@/shared/components/Note';

import { AddCardPrompt } from './AddCardPrompt';

function AdultNotice(): ReactElement {
  const { t } = useTranslation();
  // The server tells the account owner when an adult requests a code that has no card behind it.
  const isOwnerNotified = useGetPaymentCode().isSuccess;

  return (
    <EmptyState illustration="payment-failed" title={t('payments.payAtTill')} message={t('payments.noCard.adultBody')}>
      {isOwnerNotified && <Note isCaption icon="bell-check-outline" text={t('payments.noCard.ownerNotified')} />}
    </EmptyState>
  );
}

export function MissingCardNotice(): ReactElement {
  const { t } = useTranslation();
  const { isParent } = useCurrentMember();

  return isParent ? (
    <AddCardPrompt title={t('payments.noCard.parentTitle')} message={t('payments.noCard.parentBody')} />
  ) : (
    <AdultNotice />
  );
}
