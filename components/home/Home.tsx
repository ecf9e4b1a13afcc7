import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/shared/components/Screen';

import { GreetingHeader } from './GreetingHeader';

export function Home(): ReactElement {
  const { t } = useTranslation();
  return <Screen header={<GreetingHeader subtitle={t('home.welcome')} />} />;
}
