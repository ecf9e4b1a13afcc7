import { readFile, stat, writeFile } from 'node:fs/promises';
import { ApiError } from '../../common/ApiError.js';
import { parseInput } from '../../common/parseInput.js';
import type { ServerModule } from '../ServerModule.js';
import { catalogAppRoutes } from './appRoutes.js';
import { catalogTextSchema, MAX_CATALOG_BYTE_COUNT, type Catalog } from './catalogFileSchema.js';
import { importCatalog } from './importCatalog.js';
import { renderStationSigns } from './stationSigns.js';
import { catalogVenueRoutes } from './venueRoutes.js';

async function readCatalogFile(path: string): Promise<Catalog> {
  const { size: byteCount } = await stat(path);
  if (byteCount > MAX_CATALOG_BYTE_COUNT) {
    throw new ApiError('payload_too_large', { byteCount, maxByteCount: MAX_CATALOG_BYTE_COUNT });
  }
  return parseInput(catalogTextSchema, new TextDecoder().decode(await readFile(path)));
}

export const catalogModule: ServerModule = {
  routes: [...catalogAppRoutes, ...catalogVenueRoutes],
  registerCommands(program, dependencies) {
    program
      .command('import-catalog <file>')
      .description('replace the catalog with a JSON file, completely or not at all')
      .action(async (path: string) => {
        console.log(JSON.stringify(await importCatalog(dependencies, await readCatalogFile(path)), null, 2));
      });

    program
      .command('write-signs <file>')
      .description('write the printable QR signs of the stations and amenities as HTML')
      .action(async (path: string) => writeFile(path, await renderStationSigns(dependencies.database)));
  },
};
