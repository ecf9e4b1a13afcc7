import { expect } from '@playwright/test';
import type { Backend } from '../../dev/backend';
import { runSql } from '../../dev/databases';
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

/** Tests share a backend, where a queued broadcast of an earlier test would also reach a new account. */
export async function waitUntilBroadcastsSent({ backend }: { backend: Backend }) {
  const statement = `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'broadcast_message'`;
  await expect.poll(() => runSql(backend.databaseUrl, statement)).toHaveLength(0);
}
