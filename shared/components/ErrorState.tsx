import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(message);
  return (
    <EmptyState
      illustration="offline"
      title={title ?? t('ui.errorTitle')}
      message={message}
      action={{ label: t('ui.tryAgain'), icon: 'refresh', onPress: onRetry, isBusy: isRetrying }}
    />
  );
}
