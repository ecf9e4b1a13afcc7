import type { PropsWithChildren, ReactElement, ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { AppBar } from '@/shared/components/AppBar';
import { Screen } from '@/shared/components/Screen';
import { Stepper } from '@/shared/components/Stepper';

const STEP_NAMES = ['account', 'consent', 'code'] as const;

interface SignUpStepScreenProps extends PropsWithChildren {
  stepName: (typeof STEP_NAMES)[number];
  footer?: ReactNode;
  scrollRef?: RefObject<ScrollView | null>;
}

export function SignUpStepScreen({ stepName, footer, scrollRef, children }: SignUpStepScreenProps): ReactElement {
  const { t } = useTranslation();
  const labels = STEP_NAMES.map((name) => t(`auth.signUp.steps.${name}`));
  const currentIndex = STEP_NAMES.indexOf(stepName);

  // The steps share one route, so the screen reader reports no change of screen.
  useAnnouncement(t('ui.step', { number: currentIndex + 1, total: labels.length, label: labels[currentIndex] }));
  return (
    <Screen header={<AppBar title={t('auth.signUp.title')} />} footer={footer} scrollRef={scrollRef}>
      <Stepper labels={labels} currentIndex={currentIndex} />
      {children}
    </Screen>
  );
}
