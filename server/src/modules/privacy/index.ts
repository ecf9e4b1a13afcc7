import type { ServerModule } from '../ServerModule.js';

export const privacyModule: ServerModule = { routes: [] };
