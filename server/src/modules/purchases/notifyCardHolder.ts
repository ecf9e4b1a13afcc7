import { getVenueDate } from '../../common/venueTime.js';
import type { Database } from '../../db/database.js';
import { notifyUser } from '../notifications/notifyUsers.js';

const MESSAGES = {
  no_payment_method: {
    title: { tr: 'Mekânda ödeme için kart ekleyin', en: 'Add a card to pay in the venue' },
    body: {
      tr: 'Kayıtlı kartınız olmadığı için uygulamayla ödeme yapılamadı. Kart ekleyene kadar ödemeler kasada yapılır.',
      en: 'A payment with the app wasn’t possible because you have no saved card. Until you add one, please pay at the till.',
    },
  },
  card_authentication_required: {
    title: { tr: 'Kartınız mekânda kullanılamadı', en: 'Your card didn’t work in the venue' },
    body: {
      tr: 'Bankanız her ödemede doğrulama istiyor. Başka bir kart ekleyin ya da kasada ödeyin.',
      en: 'Your bank asks to verify each payment. Add another card, or pay at the till.',
    },
  },
};

/** Tells the card holder about a problem that only they can fix, at most once a day. */
export async function notifyCardHolder(
  database: Database,
  userId: string,
  problem: keyof typeof MESSAGES,
  now: Date,
): Promise<void> {
  const deduplicationKey = `${problem}:${getVenueDate(now)}`;
  await notifyUser(database, userId, { kind: 'ticket', ...MESSAGES[problem], link: 'pay', deduplicationKey }, now);
}
