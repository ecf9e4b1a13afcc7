import { localize, type LocalizedText } from '../../common/localization.js';
import { formatKurus } from '../../common/money.js';
import { formatLongDate } from '../../common/venueTime.js';
import type { Message } from '../notifications/schemas.js';
import { REFUND_DELAY_TEXT, type Notice } from '../payments/messages.js';
import { formatOrderNumber } from './orderNumber.js';
import type { OrderRow } from './tables.js';

type OrderSummary = Pick<OrderRow, 'id' | 'sequenceNumber' | 'lines' | 'totalKurus'>;

interface SessionTimes {
  date: string;
  startTime: string;
  endTime: string;
}

const ORDER_LABEL = { tr: 'Sipariş', en: 'Order' };
const TOTAL_LABEL = { tr: 'Toplam (KDV dahil)', en: 'Total (VAT included)' };
const GATE_TEXT = {
  tr: 'Girişte Minikent uygulamasındaki QR kodlarınızı göstermeniz yeterli. Biletleriniz internet olmadan da açılır.',
  en: 'Just show the QR codes in the Minikent app at the gate. Your tickets open without internet, too.',
};

function describeSession({ date, startTime, endTime }: SessionTimes): LocalizedText {
  return localize((language) => `${formatLongDate(date, language)}, ${startTime}–${endTime}`);
}

function createReceipt(order: OrderSummary): LocalizedText {
  return localize((language) =>
    [
      `${ORDER_LABEL[language]} ${formatOrderNumber(order.sequenceNumber)}`,
      ...order.lines.map(
        (line) => `${line.qty} × ${line.name[language]}: ${formatKurus(line.qty * line.unitPriceKurus, language)}`,
      ),
      `${TOTAL_LABEL[language]}: ${formatKurus(order.totalKurus, language)}`,
    ].join('\n'),
  );
}

/** The inbox message names no amount, because adults can receive it. The email goes to the payer only. */
function createNotice(order: OrderSummary, message: Omit<Message, 'kind'>, closing: LocalizedText): Notice {
  const receipt = createReceipt(order);
  return {
    message: { kind: 'ticket', ...message },
    email: localize((language) => ({
      subject: `${message.title[language]} · ${formatOrderNumber(order.sequenceNumber)}`,
      paragraphs: [message.body[language], receipt[language], closing[language]],
    })),
  };
}

export function createPaidNotice(order: OrderSummary, session: SessionTimes): Notice {
  const visit = describeSession(session);
  const title = { tr: 'Biletleriniz hazır', en: 'Your tickets are ready' };
  const body = { tr: `${visit.tr} seansında görüşmek üzere!`, en: `See you on ${visit.en}!` };
  const link = `tickets/${order.id}`;
  return createNotice(order, { title, body, link, deduplicationKey: `order-paid:${order.id}` }, GATE_TEXT);
}

export function createRefundNotice(order: OrderSummary, session: SessionTimes & { cancelledAt: Date | null }): Notice {
  const visit = describeSession(session);
  const refundText = {
    title: { tr: 'Biletleriniz iade edildi', en: 'Your tickets have been refunded' },
    body: {
      tr: `${visit.tr} seansına ait biletleriniz artık geçerli değil. Ücretin tamamını iade ediyoruz.`,
      en: `Your tickets for ${visit.en} are no longer valid. We are refunding the full price.`,
    },
  };
  const cancellationText = {
    title: { tr: 'Seansınız iptal edildi', en: 'Your session has been cancelled' },
    body: {
      tr: `Üzgünüz, ${visit.tr} seansını iptal etmek zorunda kaldık. Bilet ücretinin tamamını iade ediyoruz.`,
      en: `We are sorry: we had to cancel the session on ${visit.en}. We are refunding the full price of your tickets.`,
    },
  };
  const text = session.cancelledAt ? cancellationText : refundText;
  const message = { ...text, link: `tickets/${order.id}`, deduplicationKey: `order-refunded:${order.id}` };
  return createNotice(order, message, REFUND_DELAY_TEXT);
}

export function createUnpaidCancellationMessage(orderId: string, session: SessionTimes): Message {
  const visit = describeSession(session);
  return {
    kind: 'ticket',
    title: { tr: 'Seans iptal edildi', en: 'The session has been cancelled' },
    body: {
      tr: `${visit.tr} seansı iptal edildiği için siparişiniz tamamlanmadı. Kartınızdan ödeme alınırsa iade edilir.`,
      en: `Your order was not completed because the session on ${visit.en} was cancelled. Any charge will be refunded.`,
    },
    link: `orders/${orderId}`,
    deduplicationKey: `order-session-cancelled:${orderId}`,
  };
}
