import type { AxiosInstance } from 'axios';
import { addHours } from 'date-fns';
import { toVenueDate, toVenueTime } from '../helpers/dates/venueTime';
import { runSql } from './databases';
import { createSampleCatalog } from './sample-venue/createSampleCatalog';

const OPEN_SESSION_HOURS = 4;
const OPEN_SESSION_CAPACITY = 300;

/** Sales end an hour before a session does, and the seed repeats hourly. */
const MIN_REMAINING_HOURS = 2;

/** Imports the sample venue from today on, and returns the id of a session that is open now. */
export async function seedVenue(venue: AxiosInstance, databaseUrl: string): Promise<string> {
  const now = new Date();
  await venue.put('/venue/catalog', createSampleCatalog(toVenueDate(now)));

  const [openSession] = await runSql<{ id: string }>(
    databaseUrl,
    `SELECT id FROM sessions
     WHERE starts_at <= $1 AND ends_at > $2 AND cancelled_at IS NULL AND taken_seat_count < capacity`,
    [now, addHours(now, MIN_REMAINING_HOURS)],
  );
  if (openSession) return openSession.id;

  const response = await venue.post<{ id: string }>('/venue/sessions', {
    date: toVenueDate(now),
    startTime: toVenueTime(now),
    endTime: toVenueTime(addHours(now, OPEN_SESSION_HOURS)),
    capacity: OPEN_SESSION_CAPACITY,
  });
  return response.data.id;
}
