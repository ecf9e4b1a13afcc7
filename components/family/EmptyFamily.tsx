import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';

export function EmptyFamily(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isDisabled = !useIsOnline();

  return (
    <EmptyState
      illustration="empty-children"
      title={t('family.empty.title')}
      message={t('family.empty.message')}
      action={{
        label: t('family.addChild'),
        icon: 'plus',
        isDisabled,
        onPress: () => navigation.navigate('ChildForm'),
      }}
      secondaryAction={{
        label: t('family.inviteAdult'),
        isDisabled,
        onPress: () => navigation.navigate('InviteAdult'),
      }}
    >
      <Button
        variant="text"
        label={t('family.haveInviteCode')}
        isDisabled={isDisabled}
        onPress={() => navigation.navigate('JoinFamily')}
      />
    </EmptyState>
  );
}
