import type { ServerModule } from '../ServerModule.js';
import { broadcastJob } from './broadcastJob.js';
import { emailJob } from './emailJob.js';
import { notificationRoutes } from './routes.js';

export const notificationsModule: ServerModule = { routes: notificationRoutes, jobs: [broadcastJob, emailJob] };
