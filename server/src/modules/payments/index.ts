import { parseInput } from '../../common/parseInput.js';
import { idParamsSchema } from '../../common/schemas.js';
import type { ServerModule } from '../ServerModule.js';
import { cardRemovalJob } from './paymentMethods.js';
import { reconciliationJob } from './reconciliation.js';
import { refundJob } from './refunds.js';
import { listPaymentReviews, retryPaymentReview } from './reviews.js';
import { paymentRoutes } from './routes.js';

export const paymentsModule: ServerModule = {
  routes: paymentRoutes,
  jobs: [reconciliationJob, refundJob, cardRemovalJob],
  registerCommands(program, dependencies) {
    program
      .command('list-payment-reviews')
      .description('print the charges and refunds with status needs_review as JSON')
      .action(async () => console.log(JSON.stringify(await listPaymentReviews(dependencies), null, 2)));

    program
      .command('retry-payment-review <id>')
      .description('reconcile a charge or refund with status needs_review once more')
      .action((id: string) => retryPaymentReview(dependencies, parseInput(idParamsSchema, { id }).id));
  },
};
