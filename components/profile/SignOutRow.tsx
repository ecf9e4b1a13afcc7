import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogOut } from '@/hooks/apis/auth/useLogOut';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { ListRow } from '@/shared/components/ListRow';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const logOut = useLogOut();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ListRow icon="logout" title={t('profile.signOut.title')} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('profile.signOut.question')}
        message={t('profile.signOut.body')}
        confirmLabel={t('profile.signOut.title')}
        isBusy={logOut.isPending}
        onConfirm={() => logOut.mutate()}
      />
    </>
  );
}
