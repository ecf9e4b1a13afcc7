import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { usePreviousStepOnBack } from '@/components/forms/usePreviousStepOnBack';
import { useShowFormError } from '@/components/forms/useShowFormError';
import { useSubmitHandler } from '@/components/forms/useSubmitHandler';
import { createEmailSchema, createNameSchema, createNewPasswordSchema } from '@/helpers/auth/fieldSchemas';
import { useCheckPassword } from '@/hooks/apis/auth/useCheckPassword';
import { useLogIn } from '@/hooks/apis/auth/useLogIn';
import { useSendEmailCode, type SentEmailCode } from '@/hooks/apis/auth/useSendEmailCode';
import { useSignUp } from '@/hooks/apis/auth/useSignUp';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useLanguage } from '@/hooks/useLanguage';
import { toApiError } from '@/services/api/apiError';
import { playHaptic } from '@/services/haptics';
import { showToast } from '@/shared/components/Toast';

import { isCodeRejection } from './EmailCodeEntry';

export interface SignUpStart {
  email?: string;
  /** A code that the server already accepted for `email`. It saves the third step. */
  code?: string;
}

export interface AccountValues {
  displayName: string;
  email: string;
  password: string;
}

export interface ConsentValues {
  serviceAlerts: boolean;
  marketingConsent: boolean;
  trackingConsent: boolean;
  termsAccepted: boolean;
}

type SignUpStep = { name: 'account' | 'consent' } | { name: 'code'; sentCode: SentEmailCode };

interface SignUpFlow {
  step: SignUpStep;
  accountForm: UseFormReturn<AccountValues>;
  consentForm: UseFormReturn<ConsentValues>;
  submitAccount: () => void;
  /** Creates the account with `start.code`, or sends a code and shows the third step. */
  verifyEmail: () => Promise<void>;
  createAccount: (code: string) => Promise<void>;
}

export function useSignUpFlow(start: SignUpStart): SignUpFlow {
  const { t } = useTranslation();
  const language = useLanguage();
  const checkPassword = useCheckPassword();
  const sendEmailCode = useSendEmailCode();
  const signUp = useSignUp();
  const logIn = useLogIn();
  const [step, setStep] = useState<SignUpStep>({ name: 'account' });

  const accountSchema = z.object({
    displayName: createNameSchema(t),
    email: createEmailSchema(t),
    password: createNewPasswordSchema(t),
  });
  const accountForm = useForm<AccountValues>({
    resolver: zodResolver(accountSchema),
    defaultValues: { displayName: '', email: start.email ?? '', password: '' },
  });
  const consentForm = useForm<ConsentValues>({
    defaultValues: { serviceAlerts: false, marketingConsent: false, trackingConsent: false, termsAccepted: false },
  });
  const showAccountError = useShowFormError(accountForm, { password_too_common: 'password' });
  const submitAccount = useSubmitHandler(accountForm, {
    async onValid({ password }) {
      await checkPassword.mutateAsync(password);
      setStep({ name: 'consent' });
    },
    onError: showAccountError,
  });

  useDiscardConfirmation(accountForm.formState.isDirty && step.name === 'account');
  usePreviousStepOnBack(step.name !== 'account', () => setStep({ name: step.name === 'code' ? 'consent' : 'account' }));

  async function createAccount(code: string): Promise<void> {
    const account = accountSchema.parse(accountForm.getValues());
    const { serviceAlerts, marketingConsent, trackingConsent } = consentForm.getValues();
    try {
      await signUp.mutateAsync({
        ...account,
        code,
        language,
        termsAccepted: true,
        reminderAlertsEnabled: serviceAlerts,
        eventAlertsEnabled: serviceAlerts,
        marketingConsent,
        trackingConsent,
      });
    } catch (error) {
      if (toApiError(error).code !== 'account_exists') {
        throw error;
      }
      await logIn.mutateAsync({ email: account.email, code });
      showToast({ message: t('auth.signUp.existingAccount'), tone: 'info' });
    }
    playHaptic('success');
  }

  async function verifyEmail(): Promise<void> {
    const { email } = accountSchema.parse(accountForm.getValues());
    if (start.code && email === start.email) {
      try {
        return await createAccount(start.code);
      } catch (error) {
        // The code can expire while the user reads the terms.
        if (!isCodeRejection(error)) {
          throw error;
        }
      }
    }
    setStep({ name: 'code', sentCode: await sendEmailCode.mutateAsync(email) });
  }

  return { step, accountForm, consentForm, submitAccount, verifyEmail, createAccount };
}
