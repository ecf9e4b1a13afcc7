import type { ServerModule } from '../ServerModule.js';
import { profileRoutes } from './routes.js';

export const profileModule: ServerModule = { routes: profileRoutes };
