import type { CatalogInput } from '../../server/src/modules/catalog/catalogFileSchema';

/** Each of these is held every day. */
export const sampleDailyEvents: Omit<CatalogInput['events'][number], 'date'>[] = [
  {
    id: 'little-stars',
    title: { tr: 'Küçük Yıldızlar Sahnede', en: 'Little Stars on Stage' },
    body: {
      tr: 'Şehrin en genç şarkıcıları ve dansçıları sahnede. Dileyen her çocuk finale katılabilir.',
      en: 'The city’s youngest singers and dancers take the stage. Every child can join in for the finale.',
    },
    start: '11:30',
    end: '11:55',
    zoneId: 'media',
    locationId: 'stage-2',
  },
  {
    id: 'city-parade',
    title: { tr: 'Şehir Geçit Töreni', en: 'City Parade' },
    body: {
      tr: 'Çeşme Meydanı’nda buluşuyoruz. Her çocuğa kostüm ve bayrak var.',
      en: 'Meet at Fountain Square. Costumes and flags for every child.',
    },
    start: '12:00',
    end: '12:20',
    zoneId: 'food',
    locationId: 'square-1',
  },
  {
    id: 'simit-festival',
    title: { tr: 'Simit Şenliği', en: 'Simit Festival' },
    body: {
      tr: 'Fırından yeni çıkan simitler, müzik ve en yüksek simit kulesi yarışması.',
      en: 'Simit straight from the oven, music and a contest for the tallest simit tower.',
    },
    start: '14:30',
    end: '15:00',
    zoneId: 'food',
    locationId: 'simit-bakery',
  },
  {
    id: 'rocket-countdown',
    title: { tr: 'Roket Geri Sayımı', en: 'Rocket Countdown' },
    body: {
      tr: 'Hep birlikte ondan geriye sayıyor, ışık ve duman eşliğinde roketi uğurluyoruz.',
      en: 'Count down from ten together and watch the rocket lift off in light and smoke.',
    },
    start: '15:45',
    end: '16:00',
    zoneId: 'science',
    locationId: 'space-centre',
  },
  {
    id: 'lantern-dance',
    title: { tr: 'Fener Dansı', en: 'Lantern Dance' },
    body: {
      tr: 'Sokak lambaları yanıyor, bütün şehir günü saatin etrafında dans ederek bitiriyor.',
      en: 'The street lamps come on, and the whole city ends the day dancing around the clock.',
    },
    start: '19:00',
    end: '19:20',
    zoneId: 'media',
    locationId: 'square-2',
  },
];
