import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldCard } from '@/components/forms/FieldCard';
import { FormScreen } from '@/components/forms/FormScreen';
import { useFormExit } from '@/components/forms/useFormExit';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { CHILD_AVATAR_IDS } from '@/constants/artwork';
import { getAgeOnDate } from '@/helpers/dates/age';
import { isCalendarDate } from '@/helpers/dates/calendarDate';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { createChildSchema, type ChildProfile } from '@/helpers/family/formSchemas';
import type { Child } from '@/helpers/family/members';
import { useCreateMember } from '@/hooks/apis/members/useCreateMember';
import { useUpdateMember } from '@/hooks/apis/members/useUpdateMember';
import { useNow } from '@/hooks/useNow';
import { toApiError } from '@/services/api/apiError';
import type { ChildAvatarId } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { AvatarPicker } from '@/shared/components/AvatarPicker';
import { Banner } from '@/shared/components/Banner';
import { DateField } from '@/shared/components/DateField';
import { FormTextField } from '@/shared/components/FormTextField';

import { RemoveChildButton } from './RemoveChildButton';

interface ChildFormProps {
  /** Absent when adding a child. */
  child?: Child;
  defaultAvatarId?: ChildAvatarId;
  isLinkingWristband?: boolean;
}

export function ChildForm({ child, defaultAvatarId = 'child-1', isLinkingWristband }: ChildFormProps): ReactElement {
  const { t } = useTranslation();

  const today = toVenueDate(useNow());
  const creation = useCreateMember();
  const update = useUpdateMember();

  const form = useForm({
    resolver: zodResolver(createChildSchema(t, today, child?.birthDate)),
    defaultValues: {
      avatarId: child?.avatarId ?? defaultAvatarId,
      name: child?.name ?? '',
      birthDate: child?.birthDate ?? '',
      wristbandCode: child?.wristbandCode ?? '',
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields } = form.formState;
  const birthDate = useWatch({ control, name: 'birthDate' });
  const age = isCalendarDate(birthDate) ? getAgeOnDate(birthDate, today) : undefined;
  const { completeForm, returnToFamily } = useFormExit(isDirty);
  const showError = useShowFormError(form, { wristband_in_use: 'wristbandCode' });

  function showSaveError(error: unknown): void {
    if (toApiError(error).code === 'rate_limited' && dirtyFields.wristbandCode) {
      playHaptic('error');
      form.setError('wristbandCode', { message: t('family.childForm.wristbandLimitReached') }, { shouldFocus: true });
    } else {
      showError(error);
    }
  }

  async function saveProfile(profile: ChildProfile): Promise<void> {
    if (child) {
      // The gate may have linked another wristband since the form opened, so an unedited code is not sent.
      const wristbandCode = dirtyFields.wristbandCode ? profile.wristbandCode : undefined;
      await update.mutateAsync({ ...profile, wristbandCode, memberId: child.id });
      completeForm(t('family.saved'));
    } else {
      await creation.mutateAsync(profile);
      completeForm(t('family.childForm.added', { name: profile.name }));
    }
  }

  const submit = useSubmitHandler(form, { onValid: saveProfile, onError: showSaveError });

  return (
    <FormScreen
      title={t(child ? 'family.childForm.editTitle' : 'family.addChild')}
      submitLabel={t(child ? 'family.save' : 'family.childForm.add')}
      onSubmit={submit}
      leading="close"
      control={control}
    >
      <Controller
        control={control}
        name="avatarId"
        render={({ field }) => (
          <AvatarPicker avatarIds={CHILD_AVATAR_IDS} value={field.value} onChange={field.onChange} />
        )}
      />
      <FieldCard>
        <FormTextField
          control={control}
          name="name"
          label={t('family.name')}
          icon="account-outline"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('birthDate')}
        />
        <Controller
          control={control}
          name="birthDate"
          render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
            <DateField
              ref={ref}
              label={t('family.childForm.birthDate')}
              hint={age !== undefined && age >= 0 ? t('family.age', { age }) : t('family.childForm.birthDateHint')}
              value={value}
              onChange={onChange}
              onBlur={onBlur}
              error={fieldState.error?.message}
            />
          )}
        />
        <FormTextField
          control={control}
          name="wristbandCode"
          label={t('family.childForm.wristbandCode')}
          hint={t('family.childForm.wristbandCodeHint')}
          icon="watch-variant"
          autoFocus={isLinkingWristband}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onSubmitEditing={submit}
        />
      </FieldCard>
      {child ? (
        <RemoveChildButton child={child} onRemoved={returnToFamily} />
      ) : (
        <Banner tone="mino" message={t('family.childForm.walletNote')} />
      )}
    </FormScreen>
  );
}
