import type { Localized } from '../../../common/localization.js';
import type { LegalDocument } from '../schemas.js';

export const privacyNotice: Localized<Omit<LegalDocument, 'version'>> = {
  tr: {
    title: 'Aydınlatma metni',
    sections: [
      {
        heading: 'Bu metin hakkında',
        paragraphs: [
          'Minikent’i işleten şirket, 6698 sayılı Kişisel Verilerin Korunması Kanunu (KVKK) ve Genel Veri Koruma Tüzüğü (GDPR) kapsamında veri sorumlusudur. Bu metin sizi bilgilendirmek içindir; onayınızı gerektirmez.',
        ],
      },
      {
        heading: 'Hangi verileri işliyoruz?',
        paragraphs: [
          'Sizin hakkınızda: adınız, e-posta adresiniz, verdiyseniz telefonunuz, diliniz, tercihleriniz, şifrenizin geri çevrilemez özeti, cihazınızın bildirim anahtarı, siparişleriniz, alışverişleriniz, planınız ve mesajlarınız.',
          'Çocuklarınız hakkında: ad, doğum tarihi, bileklik kodu, biletler ve Mino hareketleri. Bu verileri sizden ve mekândaki giriş, istasyon ve kasa cihazlarından alırız.',
          'Kart numaranızı görmeyiz. Yalnızca kartın markasını, son dört hanesini ve ödeme kuruluşunun verdiği anahtarı saklarız. Konumunuzu izlemeyiz; kamera görüntüsü telefonunuzdan çıkmaz.',
        ],
      },
      {
        heading: 'Neden işliyoruz?',
        paragraphs: [
          'Hesabınızı, biletlerinizi, ödemelerinizi ve cüzdanları sizinle yaptığımız sözleşmeyi yerine getirmek için; mali kayıtları yasal yükümlülüğümüz nedeniyle; giriş denemelerini de hesabınızı korumaktaki meşru menfaatimiz nedeniyle işleriz.',
          'Hatırlatma ve etkinlik bildirimleri, kampanyalar ve kullanım analizi ayrı ayrı açık rızanıza bağlıdır ve siz açana kadar kapalıdır. Uygulama şu anda kullanım verisi toplamaz. Çocukların verilerini pazarlama için kullanmayız.',
        ],
      },
      {
        heading: 'Kimlerle paylaşıyoruz?',
        paragraphs: [
          'Ailenizdeki yetişkinlerle, ebeveynlerin izin verdiği ölçüde; ödeme kuruluşuyla, ödemeyi almak için; barındırma ve e-posta hizmeti sağlayıcılarımızla, hizmeti sunmak için; yetkili kurumlarla, yasa gerektirdiğinde. Verilerinizi satmayız.',
        ],
      },
      {
        heading: 'Ne kadar saklıyoruz?',
        paragraphs: [
          'Verilerinizi en geç hesabınızı silene kadar saklarız. Sipariş, alışveriş ve iade kayıtları yasal süre (10 yıl) boyunca, sizinle bağlantısı kaldırılmış olarak kalır. Silme işleminin kişisel veri içermeyen kaydını 3 yıl tutarız.',
        ],
      },
      {
        heading: 'Haklarınız',
        paragraphs: [
          'Profil sekmesinden bilgilerinizi düzeltebilir, rızanızı geri alabilir, verilerinizi indirebilir ve hesabınızı silebilirsiniz.',
          'Bilgi istemek, işlemeye itiraz etmek ya da işlemeyi kısıtlatmak için bize yazın; en geç 30 gün içinde yanıt veririz. Kişisel Verileri Koruma Kuruluna ya da yaşadığınız AB ülkesinin denetim makamına şikâyette bulunabilirsiniz.',
        ],
      },
    ],
  },
  en: {
    title: 'Privacy notice',
    sections: [
      {
        heading: 'About this notice',
        paragraphs: [
          'The company that runs Minikent is the data controller under Turkey’s Personal Data Protection Law no. 6698 (KVKK) and the General Data Protection Regulation (GDPR). This notice informs you; it does not ask for your agreement.',
        ],
      },
      {
        heading: 'What we hold',
        paragraphs: [
          'About you: your name, email, phone if you give it, language, choices, an irreversible hash of your password, your device’s notification token, and your orders, purchases, plan and messages.',
          'About your children: name, birth date, wristband code, tickets and Mino history. We get this data from you and from the venue’s gates, stations and tills.',
          'We never see your card number. We keep only the card’s brand, its last four digits and the payment provider’s token. We don’t track your location, and camera images never leave your phone.',
        ],
      },
      {
        heading: 'Why we hold it',
        paragraphs: [
          'We run your account, tickets, payments and wallets to perform our contract with you. We keep financial records because the law requires it, and count sign-in attempts in our legitimate interest of protecting your account.',
          'Reminder and event alerts, offers and usage analytics each depend on your separate consent, and stay off until you turn them on. The app currently collects no usage data. We never use children’s data for marketing.',
        ],
      },
      {
        heading: 'Who sees it',
        paragraphs: [
          'The adults in your family, as far as the parents allow; the payment provider, to take payments; our hosting and email providers, to deliver the service; and public authorities, where the law requires it. We don’t sell your data.',
        ],
      },
      {
        heading: 'How long we keep it',
        paragraphs: [
          'At most until you delete your account. Records of orders, purchases and refunds stay for the statutory period of 10 years, no longer linked to you. We keep a record of the deletion, without personal data, for 3 years.',
        ],
      },
      {
        heading: 'Your rights',
        paragraphs: [
          'In the Profile tab you can correct your details, withdraw a consent, download your data and delete your account.',
          'To ask for information, or to object to or restrict processing, write to us; we reply within 30 days. You can complain to Turkey’s Personal Data Protection Board, or to the supervisory authority of the EU country where you live.',
        ],
      },
    ],
  },
};
