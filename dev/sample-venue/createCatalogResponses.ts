import type { Activity, VenueMap } from '../../services/api/generated';
import type { CatalogInput } from '../../server/src/modules/catalog/catalogFileSchema';
import { createActivityRows, createVenueMap } from '../../server/src/modules/catalog/catalogRows';

/** Returns what GET /map and GET /activities answer once `catalog` is imported. */
export function createCatalogResponses(catalog: CatalogInput): { map: VenueMap; activities: Activity[] } {
  return { map: createVenueMap(catalog.map), activities: createActivityRows(catalog) };
}
