import type { ReactElement } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useIsOnline';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { OfflineBanner } from '@/shared/components/OfflineBanner';

import { EmailField, NameField, PasswordField } from './CredentialFields';
import { FieldCard } from '@/components/forms/FieldCard';
import { FormErrorBanner } from '@/components/forms/FormErrorBanner';
import { FormHeading } from '@/components/forms/FormHeading';
import { SignUpStepScreen } from './SignUpStepScreen';
import type { AccountValues } from './useSignUpFlow';

interface AccountStepProps {
  form: UseFormReturn<AccountValues>;
  /** True when a sign-in found no account for the address. */
  isAfterSignIn: boolean;
  onSubmit: () => void;
}

export function AccountStep({ form: { control, setFocus }, isAfterSignIn, onSubmit }: AccountStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control });

  return (
    <SignUpStepScreen
      stepName="account"
      footer={
        <>
          <FormErrorBanner control={control} />
          <Button label={t('auth.signUp.continue')} isBusy={isSubmitting} isDisabled={!isOnline} onPress={onSubmit} />
        </>
      }
    >
      <FormHeading title={t('auth.signUp.accountTitle')} message={t('auth.signUp.accountBody')} />
      <OfflineBanner />
      {isAfterSignIn && <Banner message={t('errors.signup_required')} />}
      <FieldCard>
        <NameField control={control} name="displayName" onSubmitEditing={() => setFocus('email')} />
        <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
        <PasswordField control={control} name="password" isNew isLast onSubmitEditing={onSubmit} />
      </FieldCard>
    </SignUpStepScreen>
  );
}
