import type { ServerModule } from '../ServerModule.js';
import { purgeExpiredPaymentCodesJob } from './paymentCodes.js';
import { purchaseRoutes } from './routes.js';
import { declineTimedOutPurchasesJob } from './settlePurchase.js';

export const purchasesModule: ServerModule = {
  routes: purchaseRoutes,
  jobs: [declineTimedOutPurchasesJob, purgeExpiredPaymentCodesJob],
};
