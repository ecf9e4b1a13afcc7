import type { Localized } from '../../common/localization.js';
import type { EmailContent } from '../notifications/emailJob.js';

export const familyDeletedEmail: Localized<EmailContent> = {
  tr: {
    subject: 'Minikent aileniz silindi',
    paragraphs: [
      'Ailenizin hesap sahibi hesabını sildi. Çocuk profilleri, Mino bakiyeleri, plan ve kullanılmamış biletler de silindi.',
      'Sizin ödediğiniz ve hiç kullanılmamış siparişler kartınıza iade edilir.',
      'Kendi hesabınız açık. Yeni bir aile kurabilir ya da davet koduyla bir aileye katılabilirsiniz.',
    ],
  },
  en: {
    subject: 'Your Minikent family was deleted',
    paragraphs: [
      'Your family’s account owner deleted their account. The children’s profiles, Mino balances, plan and unused tickets were deleted with it.',
      'Unused orders that you paid for are refunded to your card.',
      'Your own account stays open. You can start a family, or join one with an invitation code.',
    ],
  },
};

export function createAccountDeletedEmail(erasureId: string): Localized<EmailContent> {
  return {
    tr: {
      subject: 'Minikent hesabınız silindi',
      paragraphs: [
        'Hesabınız ve kişisel verileriniz silindi. Yasa gereği sakladığımız ödeme kayıtlarının artık sizinle bağlantısı yok.',
        `Silme kaydı: ${erasureId}`,
      ],
    },
    en: {
      subject: 'Your Minikent account was deleted',
      paragraphs: [
        'Your account and personal data were deleted. The payment records that the law requires us to keep are no longer linked to you.',
        `Deletion reference: ${erasureId}`,
      ],
    },
  };
}
