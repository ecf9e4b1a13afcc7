import type { ServerModule } from '../ServerModule.js';

export const purchasesModule: ServerModule = { routes: [] };
