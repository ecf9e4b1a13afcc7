import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { radii } from '@/constants/theme';
import type { ChildWithBalance } from '@/helpers/wallets/childWithBalance';
import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetChildWallets } from '@/hooks/apis/wallets/useGetChildWallets';
import { useGetTransactions } from '@/hooks/apis/wallets/useGetTransactions';
import { useGetWalletVisits } from '@/hooks/apis/wallets/useGetWalletVisits';
import type { TransactionCategory } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Chip, ChipRow } from '@/shared/components/Chip';
import { EmptyCard } from '@/shared/components/EmptyCard';
import { IconButton } from '@/shared/components/IconButton';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { PagedList } from '@/shared/components/PagedList';
import { QueryFallback, UnavailableState, type QueryResult } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { Skeleton, SkeletonCards } from '@/shared/components/Skeleton';

import { BalanceCard } from './BalanceCard';
import { TransactionRow } from './TransactionRow';
import { VisitChart } from './VisitChart';

const FILTERS = ['all', 'earn', 'spend', 'transfer'] as const;

const SKELETON = (
  <>
    <Skeleton height={148} radius={radii.card} />
    <Skeleton height={148} radius={radii.card} />
    <SkeletonCards thumbnailSize={40} />
  </>
);

interface WalletContentProps {
  child: ChildWithBalance;
  walletsQuery: QueryResult<ChildWithBalance[]>;
}

function WalletContent({ child, walletsQuery }: WalletContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<TransactionCategory | 'all'>('all');
  const transactionsQuery = useGetTransactions(child.id, filter === 'all' ? undefined : filter);
  const visitsQuery = useGetWalletVisits(child.id);
  const canTransfer = walletsQuery.data?.some((other) => other.id !== child.id);

  return (
    <PagedList
      query={transactionsQuery}
      onRefresh={() => Promise.all([walletsQuery.refetch(), visitsQuery.refetch(), transactionsQuery.refetch()])}
      listHeader={
        <>
          <OfflineBanner query={walletsQuery} message={canTransfer ? t('wallets.offline') : undefined} />
          <BalanceCard
            child={child}
            syncedAt={walletsQuery.dataUpdatedAt}
            onTransfer={canTransfer ? () => navigation.navigate('Transfer', { sourceMemberId: child.id }) : undefined}
          />
          <VisitChart visits={visitsQuery.data ?? []} />
          <ChipRow>
            {FILTERS.map((name) => (
              <Chip
                key={name}
                label={t(`wallets.history.filters.${name}`)}
                isSelected={name === filter}
                onPress={() => setFilter(name)}
              />
            ))}
          </ChipRow>
        </>
      }
      renderRow={(transaction) => <TransactionRow transaction={transaction} />}
      emptyState={
        <EmptyCard
          icon="piggy-bank-outline"
          tone="mino"
          title={t('wallets.history.emptyTitle')}
          message={t(`wallets.history.empty.${filter}`)}
        />
      }
    />
  );
}

export function ChildWallet({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isParent } = useCurrentMember();
  const walletsQuery = useGetChildWallets();
  const child = walletsQuery.data?.find((candidate) => candidate.id === memberId);

  if (!child) {
    const isGone = walletsQuery.data !== undefined && !walletsQuery.isFetching;
    return (
      <Screen header={<AppBar title={t('wallets.genericTitle')} />}>
        {isGone ? <UnavailableState /> : <QueryFallback query={walletsQuery} skeleton={SKELETON} />}
      </Screen>
    );
  }

  const editButton = isParent && (
    <IconButton
      icon="pencil-outline"
      label={t('wallets.editChild', { name: child.name })}
      onPress={() => navigation.navigate('ChildForm', { memberId })}
    />
  );
  return (
    <ScreenFrame header={<AppBar title={t('wallets.title', { name: child.name })} action={editButton} />}>
      <WalletContent key={memberId} child={child} walletsQuery={walletsQuery} />
    </ScreenFrame>
  );
}
