import type { ServerModule } from '../ServerModule.js';
import { rescheduleNoticeJob } from './rescheduleNoticeJob.js';
import { sessionRoutes } from './routes.js';

export const sessionsModule: ServerModule = { routes: sessionRoutes, jobs: [rescheduleNoticeJob] };
