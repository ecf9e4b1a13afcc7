import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '@/constants/theme';
import { useGetMe } from '@/hooks/apis/me/useGetMe';
import { useGetPayerStatus } from '@/hooks/apis/purchases/useGetPayerStatus';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PayerStatus } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { EmptyCard } from '@/shared/components/EmptyCard';
import { EmptyState } from '@/shared/components/EmptyState';
import { IconButton } from '@/shared/components/IconButton';
import { ListCard } from '@/shared/components/ListCard';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Skeleton } from '@/shared/components/Skeleton';

import { MissingCardNotice } from './MissingCardNotice';
import { PaymentCodeCard } from './PaymentCodeCard';
import { PurchaseResultBanner } from './PurchaseResultBanner';
import { PurchaseRow } from './PurchaseRow';
import { SpendingCard } from './SpendingCard';

const SKELETON = (
  <>
    <Skeleton height={364} radius={radii.card} />
    <Skeleton height={88} radius={radii.card} />
  </>
);

function PaymentOption({ status }: { status: PayerStatus }): ReactElement {
  const { t } = useTranslation();

  if (status.spendLimitDaily === 0) {
    return (
      <EmptyState
        illustration="payment-failed"
        title={t('payments.payAtTill')}
        message={t('payments.spending.blocked')}
      />
    );
  }
  if (status.card === null) {
    return <MissingCardNotice />;
  }
  return (
    <>
      <PaymentCodeCard card={status.card} latestPurchaseId={status.purchasesToday[0]?.id} />
      <SpendingCard spentTodayTRY={status.spentTodayTRY} spendLimitDaily={status.spendLimitDaily} />
    </>
  );
}

function PayerContent({ status }: { status: PayerStatus }): ReactElement {
  const { t } = useTranslation();
  const { purchasesToday, card, spendLimitDaily } = status;
  const [latestPurchase] = purchasesToday;
  // A purchase that was settled before the screen opened gets no result banner.
  const [settledPurchaseId] = useState(latestPurchase?.status === 'authorized' ? undefined : latestPurchase?.id);
  const canPay = card !== null && spendLimitDaily !== 0;

  return (
    <>
      {latestPurchase && latestPurchase.id !== settledPurchaseId && (
        <PurchaseResultBanner key={latestPurchase.id} purchase={latestPurchase} />
      )}
      <PaymentOption status={status} />
      {(latestPurchase || canPay) && <SectionHeader title={t('payments.history.today')} />}
      {latestPurchase && (
        <ListCard>
          {purchasesToday.map((purchase) => (
            <PurchaseRow key={purchase.id} purchase={purchase} />
          ))}
        </ListCard>
      )}
      {!latestPurchase && canPay && (
        <EmptyCard
          icon="receipt-text-outline"
          title={t('payments.history.emptyToday')}
          message={t('payments.history.emptyBody')}
        />
      )}
    </>
  );
}

export function PayInVenue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const memberId = useGetMe().data?.memberId;
  const query = useGetPayerStatus();

  const historyButton = memberId ? (
    <IconButton
      icon="history"
      label={t('payments.history.open')}
      onPress={() => navigation.navigate('MemberPurchases', { memberId })}
    />
  ) : undefined;

  return (
    <Screen header={<AppBar title={t('payments.title')} action={historyButton} />} onRefresh={query.refetch}>
      {!isOnline && query.data === undefined ? (
        <EmptyState illustration="offline" title={t('common.offline.title')} message={t('payments.offline.body')} />
      ) : (
        <QueryContent query={query} skeleton={SKELETON}>
          {(status) => <PayerContent status={status} />}
        </QueryContent>
      )}
    </Screen>
  );
}
