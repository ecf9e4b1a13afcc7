import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationPermissionBanner } from '@/components/inbox/NotificationPermissionBanner';
import { REMINDER_LEAD_MINUTES } from '@/constants/plan';
import { useUpdateMe } from '@/hooks/apis/me/useUpdateMe';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useNotificationPermission } from '@/hooks/useNotificationPermission';
import { useServices } from '@/hooks/useServices';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { showToast } from '@/shared/components/Toast';

import { ExactAlarmBanner } from './ExactAlarmBanner';

export interface ReminderOfferSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function ReminderOfferSheet({ isOpen, onClose }: ReminderOfferSheetProps): ReactElement | null {
  return isOpen ? <OpenReminderOfferSheet onClose={onClose} /> : null;
}

function OpenReminderOfferSheet({ onClose }: Pick<ReminderOfferSheetProps, 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { reminderScheduler } = useServices();
  const permission = useNotificationPermission();
  const updateMe = useUpdateMe();
  const [needsSystemSettings, setNeedsSystemSettings] = useState(false);
  const isGranted = permission.status === 'granted';

  async function requestPermission(): Promise<void> {
    const status = await permission.request();
    if (status === 'granted' && !reminderScheduler.needsExactAlarmPermission) {
      onClose();
      showToast({ message: t('plan.reminders.onTitle') });
    } else {
      setNeedsSystemSettings(true);
    }
  }

  if (needsSystemSettings) {
    const title = isGranted ? t('plan.reminders.onTitle') : t('plan.reminders.blockedTitle');
    return (
      <BottomSheet isOpen onClose={onClose} title={title}>
        {isGranted ? <ExactAlarmBanner /> : <NotificationPermissionBanner />}
        <Button label={t('plan.reminders.done')} variant="tonal" onPress={onClose} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isOpen
      onClose={onClose}
      illustration="empty-inbox"
      title={t('plan.reminders.offerTitle')}
      message={t('plan.reminders.offerBody', { minutes: REMINDER_LEAD_MINUTES })}
    >
      {updateMe.isError && <Banner tone="error" message={getErrorMessage(updateMe.error)} />}
      <Button
        label={t('plan.reminders.turnOn')}
        icon="bell-ring-outline"
        isBusy={updateMe.isPending}
        onPress={() => updateMe.mutate({ reminderAlertsEnabled: true }, { onSuccess: () => void requestPermission() })}
      />
      <Button label={t('plan.reminders.notNow')} variant="text" onPress={onClose} />
    </BottomSheet>
  );
}
