import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { playHaptic } from '@/services/haptics';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';

import { DeletionSheet } from './DeletionSheet';
import { SignOutRow } from './SignOutRow';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [isDeletionSheetOpen, setIsDeletionSheetOpen] = useState(false);

  const openDeletionSheet = (): void => {
    playHaptic('warning');
    setIsDeletionSheetOpen(true);
  };
  const continueDeletion = (): void => {
    setIsDeletionSheetOpen(false);
    navigation.navigate('DeleteAccount');
  };

  return (
    <>
      <SectionHeader title={t('profile.account.title')} />
      <ListCard>
        <ListRow
          icon="email-edit-outline"
          title={t('profile.changeEmail.title')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('ChangeEmail')}
        />
        <ListRow
          icon="lock-outline"
          title={t('profile.changePassword.title')}
          isDisabled={!isOnline}
          onPress={() => navigation.navigate('ChangePassword')}
        />
        <SignOutRow />
        <ListRow
          icon="trash-can-outline"
          title={t('profile.deletion.title')}
          isDanger
          isDisabled={!isOnline}
          onPress={openDeletionSheet}
        />
      </ListCard>
      {isDeletionSheetOpen && (
        <DeletionSheet onClose={() => setIsDeletionSheetOpen(false)} onConfirm={continueDeletion} />
      )}
    </>
  );
}
