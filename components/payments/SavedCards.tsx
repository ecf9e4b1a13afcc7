import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetPaymentMethods } from '@/hooks/apis/paymentMethods/useGetPaymentMethods';
import type { PaymentMethod } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Note } from '@/shared/components/Note';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { SkeletonCards } from '@/shared/components/Skeleton';

import { AddCardPrompt } from './AddCardPrompt';
import { SavedCardList } from './SavedCardList';
import { useAddCardAction } from './useAddCardAction';

export function SavedCards(): ReactElement {
  const { t } = useTranslation();
  const { isParent } = useCurrentMember();
  const query = useGetPaymentMethods();
  const addCardAction = useAddCardAction();

  function renderCards(cards: PaymentMethod[]): ReactElement {
    if (cards.length === 0) {
      const title = t('payments.cards.emptyTitle');
      return isParent ? (
        <AddCardPrompt title={title} message={t('payments.cards.emptyBody')} />
      ) : (
        <EmptyState illustration="add-card" title={title} message={t('payments.cards.adultNote')} />
      );
    }
    return (
      <>
        <SavedCardList cards={cards} isParent={isParent} />
        <Note text={t(isParent ? 'payments.cards.defaultNote' : 'payments.cards.adultNote')} />
        <Note icon="lock-outline" text={t('payments.cards.securityNote')} />
      </>
    );
  }

  return (
    <Screen
      header={<AppBar title={t('payments.cards.title')} />}
      footer={isParent && query.data?.length ? <Button {...addCardAction} /> : undefined}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<SkeletonCards count={2} thumbnailSize={40} />}>
        {renderCards}
      </QueryContent>
    </Screen>
  );
}
