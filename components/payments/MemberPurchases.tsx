import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetMembers } from '@/hooks/apis/members/useGetMembers';
import { useGetPurchases } from '@/hooks/apis/purchases/useGetPurchases';
import { useFormatters } from '@/hooks/useFormatters';
import type { DailyTotal } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { EmptyCard } from '@/shared/components/EmptyCard';
import { IconButton } from '@/shared/components/IconButton';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { PagedList } from '@/shared/components/PagedList';
import { ScreenFrame } from '@/shared/components/ScreenFrame';
import { Text } from '@/shared/components/Text';

import { PurchaseRow } from './PurchaseRow';
import { SpendingCard } from './SpendingCard';

function DayHeader({ date, dailyTotals }: { date: string; dailyTotals: DailyTotal[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatMoney } = useFormatters();
  const totalTRY = dailyTotals.find((total) => total.date === date)?.totalTRY ?? 0;

  return (
    <View style={styles.dayHeader}>
      <Text role="heading" variant="heading">
        {formatDay(date)}
      </Text>
      <Text variant="smallStrong" color="onSurfaceVariant">
        {t('payments.history.total', { amount: formatMoney(totalTRY) })}
      </Text>
    </View>
  );
}

export function MemberPurchases({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isParent } = useCurrentMember();
  const membersQuery = useGetMembers();
  const query = useGetPurchases(memberId);
  const member = membersQuery.data?.find((candidate) => candidate.id === memberId);
  const otherMember = member?.isCurrentUser ? undefined : member;
  const dailyTotals = query.data?.pages.flatMap((page) => page.dailyTotals) ?? [];

  const editButton = isParent && otherMember && !otherMember.isAccountOwner && (
    <IconButton
      icon="pencil-outline"
      label={t('payments.history.editMember', { name: otherMember.name })}
      onPress={() => navigation.navigate('MemberForm', { memberId })}
    />
  );
  const title = otherMember
    ? t('payments.history.memberTitle', { name: otherMember.name })
    : t('payments.history.title');

  return (
    <ScreenFrame header={<AppBar title={title} action={editButton} />}>
      <PagedList
        query={query}
        onRefresh={() => Promise.all([query.refetch(), membersQuery.refetch()])}
        listHeader={
          <>
            {query.data && <OfflineBanner query={query} />}
            {member && member.spentTodayTRY !== null && (
              <SpendingCard spentTodayTRY={member.spentTodayTRY} spendLimitDaily={member.spendLimitDaily} />
            )}
          </>
        }
        getGroupKey={(purchase) => toVenueDate(purchase.at)}
        renderGroupHeader={(purchase) => <DayHeader date={toVenueDate(purchase.at)} dailyTotals={dailyTotals} />}
        renderRow={(purchase) => <PurchaseRow purchase={purchase} />}
        emptyState={
          <EmptyCard
            icon="receipt-text-outline"
            title={t('payments.history.empty')}
            message={t('payments.history.emptyBody')}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  dayHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: -spacing.xs,
  },
});
