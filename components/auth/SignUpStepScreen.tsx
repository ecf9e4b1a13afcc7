import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar } from '@/shared/components/AppBar';
import { Screen } from '@/shared/components/Screen';
import { Stepper } from '@/shared/components/Stepper';

const STEP_NAMES = ['account', 'consent', 'code'] as const;

interface SignUpStepScreenProps extends PropsWithChildren {
  stepName: (typeof STEP_NAMES)[number];
  footer?: ReactNode;
}

export function SignUpStepScreen({ stepName, footer, children }: SignUpStepScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<AppBar title={t('auth.signUp.title')} />} footer={footer}>
      <Stepper
        labels={STEP_NAMES.map((name) => t(`auth.signUp.steps.${name}`))}
        currentIndex={STEP_NAMES.indexOf(stepName)}
      />
      {children}
    </Screen>
  );
}
