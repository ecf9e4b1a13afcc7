import { useState } from 'react';

import { getMonth } from '@/helpers/dates/month';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { useGetAvailability } from '@/hooks/apis/sessions/useGetAvailability';
import { useGetSessions } from '@/hooks/apis/sessions/useGetSessions';
import { useNow } from '@/hooks/useNow';
import type { Session } from '@/services/api/generated';

import { isSessionAvailable } from './SessionSlots';

export interface VisitSelection {
  today: string;
  availabilityQuery: ReturnType<typeof useGetAvailability>;
  availableDates: string[];
  date: string | undefined;
  sessionsQuery: ReturnType<typeof useGetSessions>;
  /** Becomes undefined again when the chosen session sells out or closes. */
  session: Session | undefined;
  showMonth: (month: string) => void;
  selectDate: (date: string) => void;
  selectSession: (sessionId: string | undefined) => void;
}

/** Until a date is chosen, the visit falls on the first available date of the month on screen. */
export function useVisitSelection(): VisitSelection {
  const today = toVenueDate(useNow());
  const [month, showMonth] = useState(getMonth(today));
  const [selection, setSelection] = useState<{ date?: string; sessionId?: string }>({});

  const availabilityQuery = useGetAvailability(month);
  const availableDates = (availabilityQuery.data?.items ?? [])
    .filter((day) => day.date >= today && day.remainingSeatCount > 0)
    .map((day) => day.date);
  const date = selection.date ?? availableDates[0];
  const sessionsQuery = useGetSessions(date);

  return {
    today,
    availabilityQuery,
    availableDates,
    date,
    sessionsQuery,
    session: sessionsQuery.data?.items.find((item) => item.id === selection.sessionId && isSessionAvailable(item)),
    showMonth,
    selectDate: (nextDate) => setSelection({ ...selection, date: nextDate }),
    selectSession: (sessionId) => setSelection({ date, sessionId }),
  };
}
