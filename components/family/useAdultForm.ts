import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormExit, type FormExit } from '@/components/forms/useFormExit';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { toTypedLiraAmount } from '@/helpers/amounts/parseAmount';
import { createAdultSchema, type AdultFormValues, type AdultPermissions } from '@/helpers/family/formSchemas';
import { useGetChildren } from '@/hooks/apis/members/useGetChildren';
import { useLanguage } from '@/hooks/useLanguage';
import type { Member } from '@/services/api/generated';

import type { AdultFormControl } from './SpendLimitField';

interface AdultForm extends FormExit {
  control: AdultFormControl;
  submit: () => void;
}

/** The form of an invite, or of `adult`. Nothing is granted by default: the limit is empty and no child is visible. */
export function useAdultForm(
  savePermissions: (permissions: AdultPermissions) => Promise<void>,
  adult?: Member,
): AdultForm {
  const { t } = useTranslation();
  const language = useLanguage();
  const { data: children = [] } = useGetChildren();
  const savedLimit = adult?.spendLimitDaily ?? null;

  const form = useForm<AdultFormValues, unknown, AdultPermissions>({
    resolver: zodResolver(createAdultSchema(t, language)),
    defaultValues: {
      name: '',
      role: adult?.role === 'owner' ? 'owner' : 'adult',
      isSpendingUnlimited: adult?.role === 'adult' && savedLimit === null,
      spendLimitDaily: savedLimit === null ? '' : toTypedLiraAmount(savedLimit, language),
      canViewChildIds: adult?.canViewChildIds ?? [],
    },
  });
  const formExit = useFormExit(form.formState.isDirty);

  // Another parent may remove a selected child while the form is open.
  const isCurrentChild = (childId: string): boolean => children.some(({ id }) => id === childId);

  const submit = useSubmitHandler(form, {
    onValid: (values) => savePermissions({ ...values, canViewChildIds: values.canViewChildIds.filter(isCurrentChild) }),
    onError: useShowFormError(form),
  });

  return { ...formExit, control: form.control, submit };
}
