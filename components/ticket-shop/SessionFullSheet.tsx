import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';

interface SessionFullSheetProps {
  isOpen: boolean;
  onChooseSession: () => void;
  onClose: () => void;
}

export function SessionFullSheet({ isOpen, onChooseSession, onClose }: SessionFullSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      illustration="empty-tickets"
      title={t('shop.failed.reasons.session_full')}
      message={t('shop.sessionFull.body')}
    >
      <Button label={t('shop.failed.chooseSession')} icon="calendar-month-outline" onPress={onChooseSession} />
      <Button label={t('shop.sessionFull.changeTickets')} variant="tonal" onPress={onClose} />
    </BottomSheet>
  );
}
