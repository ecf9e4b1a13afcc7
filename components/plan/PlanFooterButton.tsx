import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import type { PlanItem } from '@/services/api/generated';
import { Button } from '@/shared/components/Button';

import { useOpenPlan } from './useOpenPlan';

interface PlanFooterButtonProps {
  /** The item that already covers the current selection. */
  plannedItem: PlanItem | undefined;
  isSaving: boolean;
  isDisabled?: boolean;
  onAdd: () => void;
}

/** Adds the selection to the plan, and opens the plan once it is there. */
export function PlanFooterButton({ plannedItem, isSaving, isDisabled, onAdd }: PlanFooterButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const openPlan = useOpenPlan();

  if (plannedItem && !isSaving) {
    return <Button icon="check" label={t('plan.planned')} onPress={() => openPlan(plannedItem.date)} />;
  }
  return (
    <Button icon="plus" label={t('plan.add')} isBusy={isSaving} isDisabled={isDisabled || !isOnline} onPress={onAdd} />
  );
}
