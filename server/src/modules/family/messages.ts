import type { Message } from '../notifications/schemas.js';

const TICKETS_REPLACED_TEXT = {
  tr: 'Kullanılmamış biletlerinizin QR kodları yenilendi. Eski kodlar ve ekran görüntüleri artık geçerli değil.',
  en: 'Your unused tickets have new QR codes. The old codes and screenshots of them no longer work.',
};

const ACCESS_ENDED_TEXT = {
  tr: 'Bu kişi artık ailenizin biletlerini, cüzdanlarını ve planını göremez.',
  en: 'They no longer have access to your tickets, wallets and plan.',
};

export function createMemberRemovedMessage(removedMemberId: string, replacedTicketCount: number): Message {
  return {
    kind: 'ticket',
    title: { tr: 'Ailenizden bir üye çıkarıldı', en: 'A member was removed from your family' },
    body: replacedTicketCount > 0 ? TICKETS_REPLACED_TEXT : ACCESS_ENDED_TEXT,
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
      en: 'You no longer have access to the family’s tickets and wallets. Your account stays open.',
    },
    link: 'family',
    deduplicationKey: `removed-from-family:${removedMemberId}`,
  };
}
