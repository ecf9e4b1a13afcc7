import type { ServerModule } from '../ServerModule.js';
import { purgeCredentialsJob } from './purgeCredentialsJob.js';
import { authRoutes } from './routes.js';

export const authModule: ServerModule = { routes: authRoutes, jobs: [purgeCredentialsJob] };
