import type { ServerModule } from '../ServerModule.js';
import { purgeRequestRecordsJob } from './purgeRequestRecordsJob.js';
import { unlockStaleJobsJob } from './unlockStaleJobsJob.js';

export const maintenanceModule: ServerModule = { routes: [], jobs: [purgeRequestRecordsJob, unlockStaleJobsJob] };
