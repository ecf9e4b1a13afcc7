import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Member } from '@/services/api/generated';
import { Avatar } from '@/shared/components/Avatar';
import { Icon } from '@/shared/components/Icon';
import { IconButton } from '@/shared/components/IconButton';
import { LimitBar } from '@/shared/components/LimitBar';
import { PressableScale } from '@/shared/components/PressableScale';
import { Tag } from '@/shared/components/Tag';
import { Text } from '@/shared/components/Text';

import { useChildNames } from './useChildNames';

const MAX_NAMED_CHILD_COUNT = 2;

function SpendingToday({ spent, limit }: { spent: number; limit: number | null }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  if (limit === null || limit === 0) {
    return (
      <Text variant="small" color="onSurfaceVariant">
        {limit === 0 ? t('family.spendingBlocked') : t('family.spentToday', { spent: formatMoney(spent) })}
      </Text>
    );
  }
  return (
    <>
      <LimitBar spent={spent} limit={limit} />
      <Text variant="small" color="onSurfaceVariant">
        <Trans
          i18nKey="family.spentOfLimitToday"
          values={{ spent: formatMoney(spent), limit: formatMoney(limit) }}
          components={{ amount: <Text variant="smallStrong" /> }}
        />
      </Text>
    </>
  );
}

function VisibleChildren({ childIds }: { childIds: string[] }): ReactElement {
  const { t } = useTranslation();
  const names = useChildNames(childIds);
  const seesManyChildren = childIds.length > MAX_NAMED_CHILD_COUNT;
  const summary = seesManyChildren
    ? t('family.seesManyChildren', { childCount: childIds.length })
    : t('family.seesChildren', { names });

  return (
    <Text variant="caption" color="onSurfaceVariant" style={styles.shrinking}>
      {childIds.length > 0 ? summary : t('family.seesNoChildren')}
    </Text>
  );
}

function AdultSummary({ adult, isEditable }: AdultRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <Avatar avatarId={adult.avatarId} size={48} />
      <View style={styles.details}>
        <View style={styles.heading}>
          <Text variant="bodyStrong" style={styles.shrinking}>
            {adult.isCurrentUser ? t('family.currentUserName', { name: adult.name }) : adult.name}
          </Text>
          {adult.role === 'owner' && (
            <Tag tone="primary" label={t(adult.isAccountOwner ? 'family.accountOwner' : 'family.roles.owner.title')} />
          )}
          {adult.role === 'adult' && isEditable && <VisibleChildren childIds={adult.canViewChildIds} />}
        </View>
        {adult.spentTodayTRY !== null && <SpendingToday spent={adult.spentTodayTRY} limit={adult.spendLimitDaily} />}
      </View>
    </>
  );
}

interface AdultRowProps {
  adult: Member;
  isEditable: boolean;
}

/** The row opens the adult's purchases when the user may see their spending. */
export function AdultRow({ adult, isEditable }: AdultRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (adult.spentTodayTRY === null) {
    return (
      <View style={styles.summary}>
        <AdultSummary adult={adult} isEditable={isEditable} />
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <PressableScale
        accessibilityHint={t('family.openPurchasesHint')}
        onPress={() => navigation.navigate('MemberPurchases', { memberId: adult.id })}
        style={[styles.summary, styles.filling]}
      >
        <AdultSummary adult={adult} isEditable={isEditable} />
        {!isEditable && <Icon name="chevron-right" color="onSurfaceVariant" />}
      </PressableScale>
      {isEditable && (
        <IconButton
          variant="plain"
          icon="pencil-outline"
          label={t('family.editMember', { name: adult.name })}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('MemberForm', { memberId: adult.id })}
          style={styles.editButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
  filling: { flex: 1 },
  details: { flex: 1, gap: spacing.xs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  shrinking: { flexShrink: 1 },
  editButton: { marginRight: -10 },
});
