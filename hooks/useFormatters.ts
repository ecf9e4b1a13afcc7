import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { addCalendarDays, toVenueDate, toVenueTime, type Instant } from '@/helpers/dates/venueTime';
import { formatDate, type DateStyle } from '@/helpers/formatting/formatDate';
import { formatMoney, formatNumber } from '@/helpers/formatting/formatNumber';
import type { Language } from '@/locales';

import { useLanguage } from './useLanguage';

/** A `date` is `YYYY-MM-DD`. Instants are shown in venue time. */
export interface Formatters {
  formatMoney: (amountTRY: number) => string;
  formatNumber: (value: number) => string;
  formatDate: (date: string, style?: DateStyle) => string;
  /** "Today", "Tomorrow", "Yesterday", "Sat 12 Jun", or the date with its year when that is not the current one. */
  formatDay: (date: string) => string;
  formatTime: (instant: Instant) => string;
  /** "Today, 14:05" */
  formatDateTime: (instant: Instant) => string;
  /** Picks the current language from catalog text. */
  localize: (text: Record<Language, string>) => string;
}

function createFormatters(language: Language, t: TFunction): Formatters {
  function formatDay(date: string): string {
    const today = toVenueDate(Date.now());
    const relativeDayNames = {
      [addCalendarDays(today, -1)]: t('common.yesterday'),
      [today]: t('common.today'),
      [addCalendarDays(today, 1)]: t('common.tomorrow'),
    };
    const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
    return relativeDayNames[date] ?? formatDate(date, isCurrentYear ? 'weekday' : 'medium', language);
  }

  return {
    formatMoney: (amountTRY) => formatMoney(amountTRY, language),
    formatNumber: (value) => formatNumber(value, language),
    formatDate: (date, style = 'medium') => formatDate(date, style, language),
    formatDay,
    formatTime: toVenueTime,
    formatDateTime: (instant) => `${formatDay(toVenueDate(instant))}, ${toVenueTime(instant)}`,
    localize: (text) => text[language],
  };
}

export function useFormatters(): Formatters {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => createFormatters(language, t), [language, t]);
}
