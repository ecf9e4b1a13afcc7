import type { ServerModule } from '../ServerModule.js';

export const paymentsModule: ServerModule = { routes: [] };
