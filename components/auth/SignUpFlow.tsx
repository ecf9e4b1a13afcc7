import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountStep } from './AccountStep';
import { ConsentStep } from './ConsentStep';
import { EmailCodeEntry } from './EmailCodeEntry';
import { SignUpStepScreen } from './SignUpStepScreen';
import { useSignUpFlow, type SignUpStart } from './useSignUpFlow';

export function SignUpFlow(start: SignUpStart): ReactElement {
  const { t } = useTranslation();
  const { step, accountForm, consentForm, submitAccount, verifyEmail, createAccount } = useSignUpFlow(start);

  switch (step.name) {
    case 'account':
      return <AccountStep form={accountForm} isAfterSignIn={start.code !== undefined} onSubmit={submitAccount} />;
    case 'consent':
      return <ConsentStep form={consentForm} onAccepted={verifyEmail} />;
    case 'code':
      return (
        <SignUpStepScreen stepName="code">
          <EmailCodeEntry sentCode={step.sentCode} submitLabel={t('auth.signUp.title')} onSubmit={createAccount} />
        </SignUpStepScreen>
      );
  }
}
