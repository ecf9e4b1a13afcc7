import type { ServerModule } from '../ServerModule.js';
import { walletRoutes } from './routes.js';

export const walletsModule: ServerModule = { routes: walletRoutes };
