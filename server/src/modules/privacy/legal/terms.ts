import type { Localized } from '../../../common/localization.js';
import type { LegalDocument } from '../schemas.js';

export const terms: Localized<Omit<LegalDocument, 'version'>> = {
  tr: {
    title: 'Kullanım koşulları',
    sections: [
      {
        heading: 'Hesabınız',
        paragraphs: [
          'Minikent uygulamasıyla bilet alabilir, gününüzü planlayabilir ve ailenizin Minolarını takip edebilirsiniz. Hesap açmak için 18 yaşını doldurmuş olmanız gerekir.',
          'Şifrenizi ve e-postayla gelen kodları kimseyle paylaşmayın. Çocuklar giriş yapmaz; bir çocuğun profilini yalnızca velisi ya da velisinin yetki verdiği kişi oluşturabilir.',
        ],
      },
      {
        heading: 'Biletler',
        paragraphs: [
          'Her bilet, üzerinde yazan seans için bir kez giriş sağlar. Girişler seanstan 30 dakika önce başlar; kullanılmayan bilet seans bitince geçerliliğini yitirir. Çocuğun yaşı, ziyaret gününde bilet türüne uygun olmalıdır.',
          'QR kodunu ilk okutan kişi giriş yapar; kodu aileniz dışında kimseyle paylaşmayın.',
        ],
      },
      {
        heading: 'Ödemeler ve iadeler',
        paragraphs: [
          'Fiyatlar Türk lirasıdır. Kart bilgilerinizi yalnızca ödeme kuruluşunun güvenli sayfasına girersiniz.',
          'Bir seansı iptal edersek siparişinizin tamamını kartınıza iade ederiz. Diğer iade talepleriniz için bize ulaşın. Tüketici olarak yasal haklarınız saklıdır.',
        ],
      },
      {
        heading: 'Aileniz',
        paragraphs: [
          'Davet ettiğiniz yetişkinler ailenin biletlerini ve planını görür. Mekânda, belirlediğiniz günlük limite kadar hesap sahibinin kayıtlı kartıyla ödeme yapabilirler. Limiti dilediğiniz an değiştirebilir ya da kişiyi aileden çıkarabilirsiniz.',
        ],
      },
      {
        heading: 'Mino',
        paragraphs: [
          'Mino bir oyun parasıdır. Parasal değeri yoktur; satın alınamaz ve paraya çevrilemez. Yalnızca aynı ailenin çocukları arasında aktarılabilir.',
        ],
      },
      {
        heading: 'Plan ve harita',
        paragraphs: [
          'Planınız rezervasyon değildir; saatler değişebilir, istasyonlar dolu olabilir. Acil durumda uygulamadaki haritaya değil, görevlilere ve tabelalara uyun.',
        ],
      },
      {
        heading: 'Hesabın silinmesi',
        paragraphs: [
          'Hesabınızı dilediğiniz an Profil sekmesinden silebilirsiniz. Hesap sahibi hesabını sildiğinde aile, Mino bakiyeleri ve kullanılmamış biletler de silinir; hesap sahibinin ödediği biletler iade edilmez.',
        ],
      },
    ],
  },
  en: {
    title: 'Terms of use',
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'The Minikent app lets you buy tickets, plan your day and follow your family’s Minos. You must be 18 or older to create an account.',
          'Keep your password and emailed codes to yourself. Children never sign in; only a parent or guardian, or someone they authorise, may create a child’s profile.',
        ],
      },
      {
        heading: 'Tickets',
        paragraphs: [
          'Each ticket admits one person, once, to the session printed on it. Entry opens 30 minutes before the session, and an unused ticket expires when the session ends. A child’s age on the day of the visit must match the ticket type.',
          'Whoever scans a QR code first is admitted, so don’t share it outside your family.',
        ],
      },
      {
        heading: 'Payments and refunds',
        paragraphs: [
          'Prices are in Turkish lira. You enter card details only on the payment provider’s secure page.',
          'If we cancel a session, we refund your whole order to your card. For other refund requests, contact us. Your statutory rights as a consumer are not affected.',
        ],
      },
      {
        heading: 'Your family',
        paragraphs: [
          'Adults you invite see the family’s tickets and plan. In the venue they can pay with the account owner’s saved card, up to the daily limit you set. You can change the limit or remove them at any time.',
        ],
      },
      {
        heading: 'Mino',
        paragraphs: [
          'Mino is play money. It has no cash value and cannot be bought or exchanged for money. It can be transferred only between children of the same family.',
        ],
      },
      {
        heading: 'Plan and map',
        paragraphs: [
          'Your plan is not a reservation: times can change and stations can be full. In an emergency, follow the staff and the signs rather than the map in the app.',
        ],
      },
      {
        heading: 'Deleting your account',
        paragraphs: [
          'You can delete your account at any time from the Profile tab. When the account owner does so, the family, its Mino balances and its unused tickets are deleted too; tickets that the account owner paid for are not refunded.',
        ],
      },
    ],
  },
};
