import { localize, type Localized } from '../../common/localization.js';
import { formatKurus } from '../../common/money.js';
import type { ProcessorPayment } from '../../integrations/payments/PaymentProcessor.js';
import type { EmailContent } from '../notifications/emailJob.js';
import type { Message } from '../notifications/schemas.js';

export interface Notice {
  message: Message;
  email: Localized<EmailContent>;
}

export const REFUND_DELAY_TEXT = {
  tr: 'Tutarın kartınıza yansıması, bankanıza bağlı olarak birkaç iş günü sürebilir.',
  en: 'Depending on your bank, it can take a few working days to reach your card.',
};

export function createUnexpectedPaymentNotice(payment: ProcessorPayment): Notice {
  const amount = localize((language) => formatKurus(payment.amountKurus, language));
  const title = { tr: 'Ödemeniz iade ediliyor', en: 'We are refunding your payment' };
  const body = {
    tr: `${amount.tr} tutarındaki ödemeniz, işlem kapandıktan sonra bize ulaştı. Tamamını kartınıza iade ediyoruz.`,
    en: `Your payment of ${amount.en} reached us after the transaction had closed. We are refunding all of it to your card.`,
  };
  return {
    message: { kind: 'ticket', title, body, link: null, deduplicationKey: `payment-refunded:${payment.id}` },
    email: localize((language) => ({
      subject: title[language],
      paragraphs: [body[language], REFUND_DELAY_TEXT[language]],
    })),
  };
}
