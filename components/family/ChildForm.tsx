import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CHILD_AVATAR_IDS } from '@/constants/artwork';
import { spacing } from '@/constants/theme';
import { getAgeOnDate } from '@/helpers/dates/age';
import { isCalendarDate } from '@/helpers/dates/calendarDate';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { createChildSchema, type ChildProfile } from '@/helpers/family/formSchemas';
import type { Child } from '@/helpers/family/members';
import { useCreateMember } from '@/hooks/apis/members/useCreateMember';
import { useUpdateMember } from '@/hooks/apis/members/useUpdateMember';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useNow } from '@/hooks/useNow';
import { useServerFieldErrors } from '@/hooks/useServerFieldErrors';
import { toApiError } from '@/services/api/apiError';
import type { ChildAvatarId } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';
import { AvatarPicker } from '@/shared/components/AvatarPicker';
import { Banner } from '@/shared/components/Banner';
import { Card } from '@/shared/components/Card';
import { DateField } from '@/shared/components/DateField';
import { FormTextField } from '@/shared/components/FormTextField';
import { showToast } from '@/shared/components/Toast';

import { FormScreen } from './FormScreen';
import { RemoveChildButton } from './RemoveChildButton';

interface ChildFormProps {
  /** Absent when adding a child. */
  child?: Child;
  defaultAvatarId?: ChildAvatarId;
  isLinkingWristband?: boolean;
}

export function ChildForm({ child, defaultAvatarId = 'child-1', isLinkingWristband }: ChildFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const today = toVenueDate(useNow());
  const creation = useCreateMember();
  const update = useUpdateMember();
  const mutation = child ? update : creation;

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
  const { allowLeaving } = useDiscardConfirmation(isDirty);
  const markInvalidFields = useServerFieldErrors(form);

  function close(): void {
    allowLeaving();
    navigation.goBack();
  }

  /** The screen below may be the removed member's own. */
  function returnToFamily(): void {
    allowLeaving();
    navigation.navigate('Tabs', { screen: 'Family' }, { pop: true });
  }

  function handleError(error: Error): void {
    playHaptic('error');
    const { code } = toApiError(error);
    if (code === 'wristband_in_use' || code === 'rate_limited') {
      const message = code === 'rate_limited' ? t('family.childForm.wristbandLimitReached') : getErrorMessage(error);
      form.setError('wristbandCode', { message }, { shouldFocus: true });
      mutation.reset();
    } else if (markInvalidFields(error)) {
      mutation.reset();
    }
  }

  function saveProfile(profile: ChildProfile): void {
    const callbacks = {
      onError: handleError,
      onSuccess: () => {
        playHaptic('success');
        showToast({ message: child ? t('family.saved') : t('family.childForm.added', { name: profile.name }) });
        close();
      },
    };
    if (child) {
      // The gate may have linked another wristband since the form opened, so an unedited code is not sent.
      const wristbandCode = dirtyFields.wristbandCode ? profile.wristbandCode : undefined;
      update.mutate({ ...profile, wristbandCode, memberId: child.id }, callbacks);
    } else {
      creation.mutate(profile, callbacks);
    }
  }

  const submit = (): void => void form.handleSubmit(saveProfile, () => playHaptic('error'))();

  return (
    <FormScreen
      title={t(child ? 'family.childForm.editTitle' : 'family.addChild')}
      submitLabel={t(child ? 'family.save' : 'family.childForm.add')}
      onSubmit={submit}
      isSubmitting={mutation.isPending}
      error={mutation.error}
    >
      <Controller
        control={control}
        name="avatarId"
        render={({ field }) => (
          <AvatarPicker avatarIds={CHILD_AVATAR_IDS} value={field.value} onChange={field.onChange} />
        )}
      />
      <Card style={styles.fields}>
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
        />
      </Card>
      {child ? (
        <RemoveChildButton child={child} onRemoved={returnToFamily} />
      ) : (
        <Banner tone="mino" message={t('family.childForm.walletNote')} />
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
