import type { ServerModule } from '../ServerModule.js';

export const ticketsModule: ServerModule = { routes: [] };
