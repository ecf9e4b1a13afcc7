import { addCalendarDays } from '../../server/src/common/venueTime';
import type { CatalogInput } from '../../server/src/modules/catalog/catalogFileSchema';
import { sampleDailyEvents } from './sampleEvents';
import { sampleMap } from './sampleMap';
import sampleStations from './sampleStations.json';

const SCHEDULED_DAY_COUNT = 60;
const PROMOTION_DAY_COUNT = 14;
const SESSION_CAPACITY = 250;
const CLOSING_TIME = '20:00';
const MINUTE_MS = 60_000;

const SESSION_TIMES = [
  { startTime: '10:00', endTime: '13:00' },
  { startTime: '13:30', endTime: '16:30' },
  { startTime: '17:00', endTime: CLOSING_TIME },
];

function addMinutesToTime(time: string, minuteCount: number): string {
  return new Date(Date.parse(`1970-01-01T${time}Z`) + minuteCount * MINUTE_MS).toISOString().slice(11, 16);
}

function createActivities(): CatalogInput['activities'] {
  return sampleStations.map(({ firstStartTime, intervalMin, ...station }) => {
    const lastStartTime = addMinutesToTime(CLOSING_TIME, -station.durationMin);
    const startTimes = [];
    for (let time = firstStartTime; time <= lastStartTime; time = addMinutesToTime(time, intervalMin)) {
      startTimes.push(time);
    }
    return { ...station, startTimes };
  });
}

/** Returns the body of PUT /venue/catalog, with sessions and events for 60 days from `today`. */
export function createSampleCatalog(today: string): CatalogInput {
  const dates = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, index) => addCalendarDays(today, index));
  const lastDate = addCalendarDays(today, SCHEDULED_DAY_COUNT - 1);

  return {
    venue: {
      entryGrantAmount: 50,
      contact: {
        companyName: 'Minikent Eğlence A.Ş.',
        address: 'Çeşme Sokağı 1, Kadıköy, İstanbul',
        phone: '+90 216 000 00 00',
        email: 'merhaba@minikent.example',
      },
    },
    ticketTypes: [
      { id: 'child', kind: 'child', name: { tr: 'Çocuk', en: 'Child' }, priceTRY: 850, minAge: 4, maxAge: 14 },
      { id: 'toddler', kind: 'toddler', name: { tr: 'Minik', en: 'Toddler' }, priceTRY: 450, minAge: 1, maxAge: 3 },
      { id: 'adult', kind: 'adult', name: { tr: 'Yetişkin', en: 'Adult' }, priceTRY: 400, minAge: 15 },
    ],
    sessions: SESSION_TIMES.map((times) => ({ ...times, firstDate: today, lastDate, capacity: SESSION_CAPACITY })),
    activities: createActivities(),
    events: dates.flatMap((date) => sampleDailyEvents.map((event) => ({ ...event, id: `${event.id}-${date}`, date }))),
    promotions: [
      {
        id: 'double-minos',
        title: { tr: 'İki hafta boyunca iki kat Mino', en: 'Double Minos for two weeks' },
        body: {
          tr: 'Kampanya boyunca Mino kazandıran her meslek iki kat öder. Minolar bilekliğe kendiliğinden yüklenir.',
          en: 'Every job that earns Minos pays twice during the offer. They go straight to the wristband.',
        },
        startDate: today,
        endDate: addCalendarDays(today, PROMOTION_DAY_COUNT - 1),
      },
    ],
    map: sampleMap,
  };
}
