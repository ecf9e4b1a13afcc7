import type { ServerModule } from '../ServerModule.js';

export const familyModule: ServerModule = { routes: [] };
