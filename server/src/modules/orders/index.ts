import type { ServerModule } from '../ServerModule.js';
import { sessionCancellationJob } from './cancelSession.js';
import { orderExpiryJob } from './expiryJob.js';
import { purgeUnstartedOrdersJob } from './purgeUnstartedOrdersJob.js';
import { orderRoutes } from './routes.js';

export const ordersModule: ServerModule = {
  routes: orderRoutes,
  jobs: [orderExpiryJob, purgeUnstartedOrdersJob, sessionCancellationJob],
};
