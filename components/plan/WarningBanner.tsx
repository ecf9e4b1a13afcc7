import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanWarning } from '@/helpers/plan/warnings';
import { Banner } from '@/shared/components/Banner';

import { useWarningText } from './useWarningText';

interface WarningBannerProps {
  warnings: PlanWarning[];
  /** Adds what the user can do about a conflict. */
  canChangeTime: boolean;
}

export function WarningBanner({ warnings, canChangeTime }: WarningBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const getWarningText = useWarningText();

  if (warnings.length === 0) {
    return null;
  }
  const hasHint = canChangeTime && warnings.some(({ type }) => type === 'conflict');
  return (
    <Banner
      tone="warning"
      icon="alert"
      title={[...new Set(warnings.map(getWarningText))].join('\n')}
      message={hasHint ? t('plan.warnings.conflictHint') : undefined}
    />
  );
}
