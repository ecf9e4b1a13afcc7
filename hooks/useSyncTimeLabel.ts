import { useTranslation } from 'react-i18next';

import { toVenueDate } from '@/helpers/dates/venueTime';
import { useFormatters } from './useFormatters';
import { useNow } from './useNow';

/** Takes a query's `dataUpdatedAt`, which is 0 before the first response. The label names the day unless it is today. */
export function useSyncTimeLabel(dataUpdatedAt: number): string | undefined {
  const { t } = useTranslation();
  const { formatTime, formatDateTime } = useFormatters();
  const today = toVenueDate(useNow());

  if (dataUpdatedAt === 0) {
    return undefined;
  }
  const time = toVenueDate(dataUpdatedAt) === today ? formatTime(dataUpdatedAt) : formatDateTime(dataUpdatedAt);
  return t('family.updatedAt', { time });
}
