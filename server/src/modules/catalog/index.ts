import type { ServerModule } from '../ServerModule.js';

export const catalogModule: ServerModule = { routes: [] };
