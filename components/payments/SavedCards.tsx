import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMe } from '@/hooks/apis/me/useGetMe';
import { useGetPaymentMethods } from '@/hooks/apis/paymentMethods/useGetPaymentMethods';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Note } from '@/shared/components/Note';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { SkeletonCards } from '@/shared/components/Skeleton';

import { SavedCardList } from './SavedCardList';
import { useAddCardAction } from './useAddCardAction';

export function SavedCards(): ReactElement {
  const { t } = useTranslation();
  const isParent = useGetMe().data?.role === 'owner';
  const query = useGetPaymentMethods();
  const addCardAction = useAddCardAction();
  const hasCards = Boolean(query.data?.length);

  return (
    <Screen
      header={<AppBar title={t('payments.cards.title')} />}
      footer={isParent && hasCards ? <Button {...addCardAction} /> : undefined}
      onRefresh={query.refetch}
    >
      <QueryContent query={query} skeleton={<SkeletonCards count={2} thumbnailSize={40} />}>
        {(cards) =>
          hasCards ? (
            <>
              <SavedCardList cards={cards} />
              <Note text={t(isParent ? 'payments.cards.defaultNote' : 'payments.cards.adultNote')} />
              <Note icon="lock-outline" text={t('payments.cards.securityNote')} />
            </>
          ) : (
            <EmptyState
              illustration="payment-success"
              title={t('payments.cards.emptyTitle')}
              message={t(isParent ? 'payments.cards.emptyBody' : 'payments.cards.adultNote')}
              action={isParent ? addCardAction : undefined}
            >
              {isParent && <Note isCaption icon="lock-outline" text={t('payments.cards.verificationNote')} />}
            </EmptyState>
          )
        }
      </QueryContent>
    </Screen>
  );
}
