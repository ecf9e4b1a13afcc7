import type { ServerModule } from '../ServerModule.js';

export const walletsModule: ServerModule = { routes: [] };
