import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { findBalance, type Child } from '@/helpers/family/members';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Wallet } from '@/services/api/generated';
import { Banner } from '@/shared/components/Banner';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { AddChildPrompt } from './AddChildPrompt';
import { ChildCard } from './ChildCard';

interface ChildrenSectionProps {
  childMembers: Child[];
  wallets: Wallet[] | undefined;
  isParent: boolean;
}

export function ChildrenSection({ childMembers, wallets, isParent }: ChildrenSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (childMembers.length === 0) {
    return (
      <>
        <SectionHeader title={t('family.children')} />
        {isParent ? <AddChildPrompt /> : <Banner icon="eye-off-outline" message={t('family.noSharedChildren')} />}
      </>
    );
  }

  const addAction = {
    label: t('family.addChild'),
    icon: 'plus',
    isDisabled: !isOnline,
    onPress: () => navigation.navigate('ChildForm'),
  } as const;

  return (
    <>
      <SectionHeader title={t('family.children')} action={isParent ? addAction : undefined} />
      <View style={styles.grid}>
        {childMembers.map((child) => (
          <ChildCard key={child.id} child={child} balance={findBalance(wallets, child.id)} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
