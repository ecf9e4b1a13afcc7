import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '@/helpers/auth/fieldSchemas';
import { FormTextField } from '@/shared/components/FormTextField';

interface CredentialFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  label?: string;
  /** Runs on the keyboard's return key. */
  onSubmitEditing: () => void;
  /** Every field but the last keeps the keyboard open for the next field. */
  isLast?: boolean;
}

const NEXT_FIELD_PROPS = { returnKeyType: 'next', submitBehavior: 'submit' } as const;
const LAST_FIELD_PROPS = { returnKeyType: 'done' } as const;

export function NameField<Values extends FieldValues>({
  isLast,
  ...props
}: CredentialFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.name')}
      icon="account-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...(isLast ? LAST_FIELD_PROPS : NEXT_FIELD_PROPS)}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>({
  isLast,
  ...props
}: CredentialFieldProps<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.email')}
      icon="email-outline"
      inputMode="email"
      autoComplete="email"
      // iOS pairs a saved password with the field of this type.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...(isLast ? LAST_FIELD_PROPS : NEXT_FIELD_PROPS)}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>({
  isNew = false,
  isLast,
  ...props
}: CredentialFieldProps<Values> & { isNew?: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.password')}
      icon="lock-outline"
      isPassword
      autoComplete={isNew ? 'new-password' : 'current-password'}
      hint={isNew ? t('auth.fields.newPasswordHint', { minLength: MIN_PASSWORD_LENGTH }) : undefined}
      {...(isLast ? LAST_FIELD_PROPS : NEXT_FIELD_PROPS)}
      {...props}
    />
  );
}
