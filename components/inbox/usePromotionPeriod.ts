import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import type { Promotion } from '@/services/api/generated';

/** Returns the function that formats a promotion's dates, such as "25 Jan to 5 Feb". */
export function usePromotionPeriod(): (promotion: Promotion) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return ({ startDate, endDate }) =>
    startDate === endDate
      ? formatDate(startDate, 'long')
      : t('inbox.promotion.period', { start: formatDate(startDate, 'short'), end: formatDate(endDate, 'short') });
}
