import type { ServerModule } from '../ServerModule.js';
import { purgePlansJob } from './purgeJob.js';
import { planReminderJob } from './reminderJob.js';
import { planRoutes } from './routes.js';

export const planModule: ServerModule = { routes: planRoutes, jobs: [planReminderJob, purgePlansJob] };
