import { ApiError } from '../../common/ApiError.js';
import type { Database } from '../../db/database.js';
import { definePreparedQuery } from '../../db/preparedQuery.js';
import type { VenueDetails, VenueMap } from './schemas.js';
import { venueSettings } from './tables.js';

export const DEFAULT_ENTRY_GRANT_AMOUNT = 50;

const selectSettings = definePreparedQuery('select_venue_settings', (database) =>
  database
    .select({ entryGrantAmount: venueSettings.entryGrantAmount, contact: venueSettings.contact })
    .from(venueSettings),
);

const selectMap = definePreparedQuery('select_venue_map', (database) =>
  database.select({ map: venueSettings.map }).from(venueSettings),
);

export async function getVenueSettings(database: Database): Promise<VenueDetails> {
  const [settings] = await selectSettings(database);
  return settings ?? { entryGrantAmount: DEFAULT_ENTRY_GRANT_AMOUNT, contact: null };
}

export async function getVenueMap(database: Database): Promise<VenueMap> {
  const [settings] = await selectMap(database);
  if (!settings) throw new ApiError('catalog_not_imported');
  return settings.map;
}
