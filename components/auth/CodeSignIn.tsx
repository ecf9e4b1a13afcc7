import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLogIn } from '@/hooks/apis/auth/useLogIn';
import type { SentEmailCode } from '@/hooks/apis/auth/useSendEmailCode';
import { AppBar } from '@/shared/components/AppBar';
import { Screen } from '@/shared/components/Screen';

import { EmailCodeEntry } from './EmailCodeEntry';
import { useContinueToSignUp } from './useContinueToSignUp';

export function CodeSignIn({ sentCode }: { sentCode: SentEmailCode }): ReactElement {
  const { t } = useTranslation();
  const logIn = useLogIn();
  const continueToSignUp = useContinueToSignUp();
  const { email } = sentCode;

  return (
    <Screen header={<AppBar title={t('auth.signIn.submit')} />}>
      <EmailCodeEntry
        sentCode={sentCode}
        submitLabel={t('auth.signIn.submit')}
        onSubmit={(code) => logIn.mutateAsync({ email, code }).catch((error) => continueToSignUp(error, email, code))}
      />
    </Screen>
  );
}
