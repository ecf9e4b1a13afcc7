import type { ServerModule } from '../ServerModule.js';
import { catalogAppRoutes } from './appRoutes.js';

export const catalogModule: ServerModule = { routes: catalogAppRoutes };
