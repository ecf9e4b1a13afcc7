import type { Backend } from '../../dev/backend';
import { addCalendarDays, toVenueDate } from '../../helpers/dates/venueTime';

export async function publishEvent(backend: Backend, title: { tr: string; en: string }) {
  const { data } = await backend.venue.post('/venue/events', {
    title,
    body: {
      tr: 'Çeşme Meydanı’nda buluşuyoruz. Her çocuğa kostüm ve bayrak var.',
      en: 'Meet at Fountain Square. Costumes and flags for every child.',
    },
    date: addCalendarDays(toVenueDate(new Date()), 1),
    start: '18:30',
    end: '18:50',
    zoneId: 'media',
  });
  return data;
}
