import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAgeOnDate } from '@/helpers/dates/age';
import { isCalendarDate } from '@/helpers/dates/calendarDate';
import { isAgeAllowed, type PartyTicket } from '@/helpers/ticket-shop/party';
import { playHaptic } from '@/services/haptics';
import { Button } from '@/shared/components/Button';
import { DateField } from '@/shared/components/DateField';
import { Note } from '@/shared/components/Note';

import { useAgeRangeText } from './useAgeRangeText';

interface GuestFormProps {
  ticket: PartyTicket;
  visitDate: string;
  onSubmit: (birthDate: string) => void;
}

export function GuestForm({ ticket: { ticketType, holder }, visitDate, onSubmit }: GuestFormProps): ReactElement {
  const { t } = useTranslation();
  const getAgeRangeText = useAgeRangeText();
  const [birthDate, setBirthDate] = useState(holder.type === 'guest' ? holder.birthDate : '');
  const [isSubmitted, setIsSubmitted] = useState(false);

  function getErrorMessage(): string | undefined {
    if (!isCalendarDate(birthDate) || birthDate > visitDate) {
      return t('shop.holders.invalidBirthDate');
    }
    if (!isAgeAllowed(ticketType, birthDate, visitDate)) {
      const age = getAgeOnDate(birthDate, visitDate);
      return t('shop.holders.ageMismatch', { age, ageRange: getAgeRangeText(ticketType) });
    }
    return undefined;
  }
  const errorMessage = getErrorMessage();

  function handleSubmit(): void {
    if (errorMessage) {
      playHaptic('error');
      setIsSubmitted(true);
    } else {
      onSubmit(birthDate);
    }
  }

  return (
    <>
      <DateField
        label={t('shop.holders.guestBirthDate')}
        value={birthDate}
        onChange={setBirthDate}
        error={isSubmitted ? errorMessage : undefined}
      />
      <Note text={t('shop.holders.guestNote')} />
      <Button label={t('shop.holders.saveGuest')} onPress={handleSubmit} />
    </>
  );
}
