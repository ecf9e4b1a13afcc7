import type { Message } from '../notifications/schemas.js';

export function createTicketsReplacedMessage(removedMemberId: string): Message {
  return {
    kind: 'ticket',
    title: { tr: 'Ailenizden bir üye çıkarıldı', en: 'A member was removed from your family' },
    body: {
      tr: 'Kullanılmamış biletlerinizin QR kodları yenilendi. Eski kodlar ve ekran görüntüleri artık geçerli değil.',
      en: 'Your unused tickets have new QR codes. The old codes and screenshots of them no longer work.',
    },
    link: 'family',
    deduplicationKey: `member-removed:${removedMemberId}`,
  };
}

export function createRemovedFromFamilyMessage(removedMemberId: string): Message {
  return {
    kind: 'ticket',
    title: { tr: 'Aile üyeliğiniz sona erdi', en: 'Your family membership has ended' },
    body: {
      tr: 'Ailenin biletlerini ve cüzdanlarını artık göremezsiniz. Hesabınız açık kalıyor.',
      en: "You no longer have access to the family's tickets and wallets. Your account stays open.",
    },
    link: 'family',
    deduplicationKey: `removed-from-family:${removedMemberId}`,
  };
}
