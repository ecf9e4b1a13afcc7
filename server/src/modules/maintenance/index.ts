import type { ServerModule } from '../ServerModule.js';
import { purgeRequestRecordsJob } from './purgeRequestRecordsJob.js';

export const maintenanceModule: ServerModule = { routes: [], jobs: [purgeRequestRecordsJob] };
