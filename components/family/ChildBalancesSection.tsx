import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { findBalance, type Child } from '@/helpers/family/members';
import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetChildren } from '@/hooks/apis/members/useGetChildren';
import { useGetWallets } from '@/hooks/apis/wallets/useGetWallets';
import { Avatar } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { MinoAmount } from '@/shared/components/Mino';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { Text } from '@/shared/components/Text';

import { AddChildPrompt } from './AddChildPrompt';
import { LinkWristbandPrompts } from './LinkWristbandPrompts';
import { useSyncTimeLabel } from '@/hooks/useSyncTimeLabel';

const MIN_TILE_WIDTH = 150;
const MIN_LONG_BALANCE = 1000;

function BalanceTile({ child, balance }: { child: Child; balance: number | undefined }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <Card
      padding={spacing.md}
      onPress={() => navigation.navigate('ChildWallet', { memberId: child.id })}
      style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
    >
      <Avatar avatarId={child.avatarId} size={48} />
      <View style={styles.texts}>
        <Text variant="smallStrong" color="onSurfaceVariant" numberOfLines={1} style={styles.name}>
          {child.name}
        </Text>
        {balance === undefined ? (
          <Text variant="smallStrong" tone="primary">
            {t('family.openWallet')}
          </Text>
        ) : (
          <MinoAmount amount={balance} variant={balance < MIN_LONG_BALANCE ? 'title' : 'bodyStrong'} />
        )}
      </View>
    </Card>
  );
}

export function ChildBalancesSection(): ReactElement | null {
  const { t } = useTranslation();
  const { isParent } = useCurrentMember();
  const { data: children } = useGetChildren();
  const walletsQuery = useGetWallets();
  const syncTimeLabel = useSyncTimeLabel(walletsQuery.dataUpdatedAt);

  if (!children) {
    return null;
  }
  if (children.length === 0) {
    return isParent ? <AddChildPrompt /> : null;
  }
  return (
    <>
      <SectionHeader title={t('family.balances')} caption={syncTimeLabel} />
      {isParent && <LinkWristbandPrompts childMembers={children} />}
      <View style={styles.grid}>
        {children.map((child) => (
          <BalanceTile key={child.id} child={child} balance={findBalance(walletsQuery.data, child.id)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexDirection: 'row', alignItems: 'center', flexGrow: 1, gap: 10 },
  texts: { flex: 1, alignItems: 'flex-start' },
  name: { alignSelf: 'stretch' },
});
