import type { ServerModule } from '../ServerModule.js';
import { pageRoutes } from './pages/routes.js';
import { purgeErasureRecordsJob } from './purgeErasureRecordsJob.js';
import { privacyRoutes } from './routes.js';

export const privacyModule: ServerModule = {
  routes: [...privacyRoutes, ...pageRoutes],
  jobs: [purgeErasureRecordsJob],
};
