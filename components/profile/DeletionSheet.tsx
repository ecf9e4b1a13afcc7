import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useExportMyData } from '@/hooks/apis/me/useExportMyData';
import { useGetDeletionSummary } from '@/hooks/apis/me/useGetDeletionSummary';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { QueryContent } from '@/shared/components/QueryContent';
import { Skeleton } from '@/shared/components/Skeleton';

import { DeletionLossList } from './DeletionLossList';

interface DeletionSheetProps {
  onClose: () => void;
  onConfirm: () => void;
}

/** Mount it only while it is open: each mount reads the summary again. */
export function DeletionSheet({ onClose, onConfirm }: DeletionSheetProps): ReactElement {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const summaryQuery = useGetDeletionSummary();
  const exportMyData = useExportMyData();

  return (
    <ConfirmSheet
      isOpen
      isDanger
      title={t('profile.deletion.question')}
      message={summaryQuery.data && t(`profile.deletion.scope.${summaryQuery.data.scope}`)}
      errorMessage={exportMyData.isError ? getErrorMessage(exportMyData.error) : undefined}
      confirmLabel={t('profile.deletion.title')}
      cancelLabel={t('profile.deletion.keep')}
      isConfirmDisabled={!summaryQuery.isSuccess}
      onConfirm={onConfirm}
      onClose={onClose}
    >
      <QueryContent query={summaryQuery} skeleton={<Skeleton height={120} />}>
        {(summary) => (
          <>
            <DeletionLossList summary={summary} />
            <Button
              variant="text"
              icon="tray-arrow-down"
              label={t('profile.deletion.exportFirst')}
              isBusy={exportMyData.isPending}
              onPress={() => exportMyData.mutate()}
            />
          </>
        )}
      </QueryContent>
    </ConfirmSheet>
  );
}
