import type { ServerModule } from '../ServerModule.js';
import { ticketRoutes } from './routes.js';
import { visitReminderJob } from './visitReminderJob.js';

export const ticketsModule: ServerModule = { routes: ticketRoutes, jobs: [visitReminderJob] };
