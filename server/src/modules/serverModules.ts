import { apiKeysModule } from './api-keys/index.js';
import { authModule } from './auth/index.js';
import { catalogModule } from './catalog/index.js';
import { familyModule } from './family/index.js';
import { healthModule } from './health/index.js';
import { invariantsModule } from './invariants/index.js';
import { liveUpdatesModule } from './live-updates/index.js';
import { maintenanceModule } from './maintenance/index.js';
import { notificationsModule } from './notifications/index.js';
import { ordersModule } from './orders/index.js';
import { paymentsModule } from './payments/index.js';
import { planModule } from './plan/index.js';
import { privacyModule } from './privacy/index.js';
import { profileModule } from './profile/index.js';
import { purchasesModule } from './purchases/index.js';
import { sessionsModule } from './sessions/index.js';
import { ticketsModule } from './tickets/index.js';
import { walletsModule } from './wallets/index.js';

/** Express matches routes in this order, so the most frequent calls come first. */
export const serverModules = [
  ticketsModule,
  ordersModule,
  walletsModule,
  purchasesModule,
  sessionsModule,
  catalogModule,
  familyModule,
  planModule,
  notificationsModule,
  liveUpdatesModule,
  authModule,
  profileModule,
  privacyModule,
  paymentsModule,
  apiKeysModule,
  healthModule,
  invariantsModule,
  maintenanceModule,
];

export const routes = serverModules.flatMap((serverModule) => serverModule.routes);
