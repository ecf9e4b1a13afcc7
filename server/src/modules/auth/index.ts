import type { ServerModule } from '../ServerModule.js';

export const authModule: ServerModule = { routes: [] };
