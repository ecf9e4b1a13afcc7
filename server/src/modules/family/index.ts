import type { ServerModule } from '../ServerModule.js';
import { purgeExpiredInvitesJob } from './invites.js';
import { familyRoutes } from './routes.js';

export const familyModule: ServerModule = { routes: familyRoutes, jobs: [purgeExpiredInvitesJob] };
