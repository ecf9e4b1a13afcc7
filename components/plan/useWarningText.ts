import { useTranslation } from 'react-i18next';

import type { PlanWarning } from '@/helpers/plan/warnings';
import { useFormatters } from '@/hooks/useFormatters';

export function useWarningText(): (warning: PlanWarning) => string {
  const { t } = useTranslation();
  const { localize } = useFormatters();

  return (warning) => {
    switch (warning.type) {
      case 'conflict':
        return t('plan.warnings.conflict', {
          name: localize(warning.otherItem.title),
          minutes: warning.overlapMinutes,
        });
      case 'ageMismatch':
        return t('plan.warnings.ageMismatch', {
          minAge: warning.activity.minAge,
          maxAge: warning.activity.maxAge,
          names: warning.children.map(({ name }) => name).join(', '),
        });
      default:
        return t(`plan.warnings.${warning.type}`);
    }
  };
}
