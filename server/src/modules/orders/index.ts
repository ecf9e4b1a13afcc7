import type { ServerModule } from '../ServerModule.js';

export const ordersModule: ServerModule = { routes: [] };
