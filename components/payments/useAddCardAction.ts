import { useTranslation } from 'react-i18next';

import { useSavePaymentMethod } from '@/hooks/apis/paymentMethods/useSavePaymentMethod';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { playHaptic } from '@/services/haptics';
import type { ButtonProps } from '@/shared/components/Button';
import { showToast } from '@/shared/components/Toast';

const RESULT_TONES = { saved: 'success', failed: 'error', pending: 'info' } as const;

/** The props of an "Add a card" button, which reports the result in a toast. */
export function useAddCardAction(): ButtonProps {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { mutateAsync: savePaymentMethod, isPending } = useSavePaymentMethod();

  // Awaited instead of using callbacks, which are dropped when the saved card replaces the button.
  async function addCard(): Promise<void> {
    try {
      const { status } = await savePaymentMethod();
      if (status !== 'pending') {
        playHaptic(RESULT_TONES[status]);
      }
      showToast({ message: t(`payments.cards.results.${status}`), tone: RESULT_TONES[status] });
    } catch (error) {
      showToast({ message: getErrorMessage(error), tone: 'error' });
    }
  }

  return {
    icon: 'credit-card-plus-outline',
    label: t('payments.cards.add'),
    isBusy: isPending,
    isDisabled: !isOnline,
    onPress: () => void addCard(),
  };
}
