import type { ServerModule } from '../ServerModule.js';
import { purgeErasureRecordsJob } from './purgeErasureRecordsJob.js';
import { privacyRoutes } from './routes.js';

export const privacyModule: ServerModule = { routes: privacyRoutes, jobs: [purgeErasureRecordsJob] };
