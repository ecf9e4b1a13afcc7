import type { ReactElement } from 'react';

import { SavedCards } from '@/components/payments/SavedCards';

export function SavedCardsScreen(): ReactElement {
  return <SavedCards />;
}
