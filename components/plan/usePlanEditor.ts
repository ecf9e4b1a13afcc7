import { useTranslation } from 'react-i18next';

import { invertPlanEdit, type PlanEdit } from '@/helpers/plan/planEdits';
import { useEditPlan } from '@/hooks/apis/plan/useEditPlan';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PlanItem } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/shared/components/Toast';
import { useAppDispatch } from '@/store/hooks';
import { planDateSelected } from '@/store/planDateSlice';

import type { DayPlan } from './useDayPlan';

interface EditOptions extends Omit<PlanEdit, 'date'> {
  successMessage: string;
  /** Replaces the error toast, which an open sheet would cover. */
  onError?: (message: string) => void;
}

interface PlanEditor {
  /** Resolves to whether the edit was saved. */
  saveEdit: (options: EditOptions) => Promise<boolean>;
  removeItems: (item: PlanItem, ...siblingItems: PlanItem[]) => Promise<boolean>;
  isSaving: boolean;
}

function showErrorToast(message: string): void {
  showToast({ message, tone: 'error' });
}

/** Saves edits to one date's plan, and reports each result in a toast that offers to undo it. */
export function usePlanEditor({ date, items }: Pick<DayPlan, 'date' | 'items'>): PlanEditor {
  const { t } = useTranslation();
  const { localize } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { mutateAsync: editPlan, isPending } = useEditPlan();

  function undoEdit(edit: PlanEdit): void {
    editPlan(invertPlanEdit(items, edit)).then(
      () => showToast({ message: t('plan.toast.undone') }),
      (error) => showErrorToast(getErrorMessage(error)),
    );
  }

  async function saveEdit({ successMessage, onError = showErrorToast, ...changes }: EditOptions): Promise<boolean> {
    if (!isOnline) {
      onError(t('plan.needsConnection'));
      return false;
    }
    const edit = { date, ...changes };
    // The default date depends on which plans have items, so an edit could otherwise switch the screen to another day.
    dispatch(planDateSelected(date));
    try {
      await editPlan(edit);
    } catch (error) {
      playHaptic('error');
      onError(getErrorMessage(error));
      return false;
    }
    // The server does not take back an item that the venue has withdrawn.
    const canUndo = (edit.removedItems ?? []).every(({ isAvailable }) => isAvailable);
    const undoAction = { label: t('plan.toast.undo'), onPress: () => undoEdit(edit) };
    showToast({ message: successMessage, action: canUndo ? undoAction : undefined });
    return true;
  }

  return {
    saveEdit,
    removeItems: (item, ...siblingItems) =>
      saveEdit({
        removedItems: [item, ...siblingItems],
        successMessage: t('plan.toast.removed', { name: localize(item.title) }),
      }),
    isSaving: isPending,
  };
}
