import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '@/hooks/apis/me/useUpdateMe';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { User } from '@/services/api/generated';
import type { IconName } from '@/shared/components/Icon';
import { SwitchRow } from '@/shared/components/SelectionRows';
import { showToast } from '@/shared/components/Toast';

interface ConsentSwitchRowProps {
  user: User;
  name: 'reminderAlertsEnabled' | 'eventAlertsEnabled' | 'marketingConsent' | 'trackingConsent';
  icon: IconName;
  onEnable?: () => void;
}

/** The switch moves at once, and moves back if the server does not store the change. */
export function ConsentSwitchRow({ user, name, icon, onEnable }: ConsentSwitchRowProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const updateMe = useUpdateMe();
  const pendingValue = updateMe.isPending ? updateMe.variables[name] : undefined;

  const changeConsent = (isChecked: boolean): void => {
    updateMe.mutate(
      { [name]: isChecked },
      { onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }) },
    );
    if (isChecked) {
      onEnable?.();
    }
  };

  return (
    <SwitchRow
      icon={icon}
      title={t(`profile.consents.${name}`)}
      isChecked={pendingValue ?? user[name]}
      isDisabled={!isOnline}
      onChange={changeConsent}
    />
  );
}
