import type { Page } from '@playwright/test';
import type { Account } from '../../dev/accounts';
import type { Backend } from '../../dev/backend';
import { runSql } from '../../dev/databases';
import { addCalendarDays, toVenueDate } from '../../helpers/dates/venueTime';
import { expect } from './fixtures';

/** Creates a session of its own for a test, `dayOffset` days from today. `values` overrides the request body. */
export async function createFutureSession(backend: Backend, dayOffset: number, values = {}) {
  const date = addCalendarDays(toVenueDate(new Date()), dayOffset);
  const { data } = await backend.venue.post('/venue/sessions', {
    date,
    startTime: '10:00',
    endTime: '14:00',
    capacity: 100,
    ...values,
  });
  return data;
}

/** Moves a session `dayCount` days back, which the venue API refuses once tickets are sold. */
export async function moveSessionBack(backend: Backend, sessionId: string, dayCount: number) {
  await runSql(
    backend.databaseUrl,
    `UPDATE sessions
     SET date = date - $2::int, starts_at = starts_at - make_interval(days => $2), ends_at = ends_at - make_interval(days => $2)
     WHERE id = $1`,
    [sessionId, dayCount],
  );
}

export async function listOrderTickets(account: Account, orderId: string) {
  const { data } = await account.api.get('/tickets');
  return data.items.filter((ticket) => ticket.orderId === orderId);
}

export async function waitUntilTicketsStored(page: Page, orderId: string) {
  await expect.poll(() => page.evaluate(() => localStorage.getItem('persist:ticketCache'))).toContain(orderId);
}
