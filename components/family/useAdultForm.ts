import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { toTypedLiraAmount } from '@/helpers/amounts/parseAmount';
import { createAdultSchema, type AdultFormValues, type AdultPermissions } from '@/helpers/family/formSchemas';
import type { Member } from '@/services/api/generated';
import { useGetChildren } from '@/hooks/apis/members/useGetChildren';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useLanguage } from '@/hooks/useLanguage';
import { playHaptic } from '@/services/haptics';

import type { AdultFormControl } from './SpendLimitField';

interface AdultForm {
  control: AdultFormControl;
  submit: (savePermissions: (permissions: AdultPermissions) => void) => void;
  allowLeaving: () => void;
}

/** The form of an invite, or of `adult`. Nothing is granted by default: the limit is empty and no child is visible. */
export function useAdultForm(adult?: Member): AdultForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: children = [] } = useGetChildren();
  const savedLimit = adult?.spendLimitDaily ?? null;

  const { control, handleSubmit, formState } = useForm<AdultFormValues, unknown, AdultPermissions>({
    resolver: zodResolver(createAdultSchema(t, language)),
    defaultValues: {
      name: '',
      role: adult?.role === 'owner' ? 'owner' : 'adult',
      isSpendingUnlimited: adult?.role === 'adult' && savedLimit === null,
      spendLimitDaily: savedLimit === null ? '' : toTypedLiraAmount(savedLimit, language),
      canViewChildIds: adult?.canViewChildIds ?? [],
    },
  });
  const { allowLeaving } = useDiscardConfirmation(formState.isDirty);

  // Another parent may remove a selected child while the form is open.
  const isCurrentChild = (childId: string): boolean => children.some(({ id }) => id === childId);

  return {
    control,
    allowLeaving,
    submit: (savePermissions) =>
      void handleSubmit(
        (values) => savePermissions({ ...values, canViewChildIds: values.canViewChildIds.filter(isCurrentChild) }),
        () => playHaptic('error'),
      )(),
  };
}
