import type { ServerModule } from '../ServerModule.js';
import { sessionRoutes } from './routes.js';

export const sessionsModule: ServerModule = { routes: sessionRoutes };
