import type { ServerModule } from '../ServerModule.js';

export const planModule: ServerModule = { routes: [] };
