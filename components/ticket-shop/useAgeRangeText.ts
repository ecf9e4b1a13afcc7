import { useTranslation } from 'react-i18next';

import type { PartyTicketType } from '@/helpers/ticket-shop/party';

/** Returns the function that describes a ticket type's ages, such as "Ages 4–14". */
export function useAgeRangeText(): (ticketType: PartyTicketType) => string {
  const { t } = useTranslation();
  return ({ minAge, maxAge }) =>
    maxAge === null
      ? t('shop.party.agesFrom', { minAge: minAge ?? 0 })
      : t('shop.party.ageRange', { minAge: minAge ?? 0, maxAge });
}
