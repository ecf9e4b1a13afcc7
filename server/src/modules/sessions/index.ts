import type { ServerModule } from '../ServerModule.js';

export const sessionsModule: ServerModule = { routes: [] };
