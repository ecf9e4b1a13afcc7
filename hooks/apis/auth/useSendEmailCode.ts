import { useMutation } from '@tanstack/react-query';

import { useLanguage } from '@/hooks/useLanguage';
import { toApiError } from '@/services/api/apiError';
import { sendEmailCode } from '@/services/api/generated';

const RESEND_INTERVAL_SECONDS = 60;

export interface SentEmailCode {
  email: string;
  /** When the server will send another code, in epoch milliseconds. */
  resendTime: number;
}

function createSentEmailCode(email: string, resendDelaySeconds: number): SentEmailCode {
  return { email, resendTime: Date.now() + resendDelaySeconds * 1000 };
}

/** `email_code_already_sent` counts as success: the code in the user's inbox is still valid. */
export function useSendEmailCode() {
  const language = useLanguage();

  return useMutation({
    async mutationFn(email: string) {
      try {
        await sendEmailCode({ email, language });
        return createSentEmailCode(email, RESEND_INTERVAL_SECONDS);
      } catch (error) {
        const { code, details } = toApiError(error);
        if (code !== 'email_code_already_sent') {
          throw error;
        }
        return createSentEmailCode(email, Number(details.retryAfterSeconds));
      }
    },
  });
}
