import type { Localized } from '../../common/localization.js';
import type { EmailContent } from '../notifications/emailJob.js';

export function createCodeEmail(code: string, lifetimeMinutes: number): Localized<EmailContent> {
  return {
    tr: {
      subject: `Minikent kodunuz: ${code}`,
      paragraphs: [
        `Doğrulama kodunuz ${code}. Kod ${lifetimeMinutes} dakika geçerlidir ve bir kez kullanılabilir.`,
        'Bu kodu kimseyle paylaşmayın; Minikent çalışanları kodunuzu asla sormaz.',
        'Kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.',
      ],
    },
    en: {
      subject: `Your Minikent code: ${code}`,
      paragraphs: [
        `Your verification code is ${code}. It works once, for ${lifetimeMinutes} minutes.`,
        'Keep this code to yourself. Minikent staff will never ask for it.',
        "If you didn't ask for a code, you can ignore this email.",
      ],
    },
  };
}

export const passwordChangedEmail: Localized<EmailContent> = {
  tr: {
    subject: 'Minikent şifreniz değiştirildi',
    paragraphs: [
      'Hesabınızın şifresi değiştirildi ve diğer cihazlardaki oturumlarınız kapatıldı.',
      'Bu işlemi siz yapmadıysanız uygulamada "Şifremi unuttum" adımıyla hemen yeni bir şifre belirleyin.',
    ],
  },
  en: {
    subject: 'Your Minikent password was changed',
    paragraphs: [
      "Your account's password was changed, and your other devices were signed out.",
      'If this wasn\'t you, set a new password now with "Forgot password?" in the app.',
    ],
  },
};
