import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveMember } from '@/hooks/apis/members/useRemoveMember';

import { DestructiveAction } from './DestructiveAction';

export function LeaveFamilyButton({ memberId }: { memberId: string }): ReactElement {
  const { t } = useTranslation();
  const removal = useRemoveMember();

  return (
    <DestructiveAction
      icon="exit-to-app"
      label={t('family.leave.action')}
      title={t('family.leave.title')}
      message={t('family.leave.message')}
      successMessage={t('family.leave.done')}
      mutation={removal}
      onConfirm={() => removal.mutateAsync({ memberId })}
    />
  );
}
