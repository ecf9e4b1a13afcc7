import { setTimeout as sleep } from 'node:timers/promises';
import { runSql } from '../databases';
import type { ApiFault, PaymentScript, WebhookMode } from '../fakes/processor/types';
import { PROCESSOR_TIMEOUT_MS, type Cluster } from './cluster';
import type { Random } from './random';

const FAULT_DURATION_MS = 1500;

/** A failing processor blocks each family that it hits until recovery, so it lasts only a few requests. */
const PROCESSOR_FAULT_DURATION_MS = 150;
const TERMINATION_COUNT = 3;

/** Payments take a moment, so that a kill often falls between the processor's success and the server's commit. */
export const NORMAL_PAYMENT: PaymentScript = { delayMs: 50 };

type Fault = (cluster: Cluster, random: Random) => Promise<void>;

function createApiFault(fault: ApiFault): Fault {
  return async ({ backend: { processor } }) => {
    processor.scriptFault('charge-card', fault);
    processor.scriptFault('refund-payment', fault);
    processor.defaultFault = fault;
    await sleep(PROCESSOR_FAULT_DURATION_MS);
    processor.defaultFault = null;
    await sleep(FAULT_DURATION_MS);
  };
}

function createWebhookFault(mode: WebhookMode): Fault {
  return async ({ backend: { processor } }) => {
    processor.webhooks.mode = mode;
    await sleep(FAULT_DURATION_MS);
    processor.webhooks.mode = 'normal';
  };
}

export const FAULTS: Record<string, Fault> = {
  killInstance: (cluster, random) => cluster.killAndRestart(random.getInteger(cluster.urls.length)),

  async terminateDatabaseConnections({ backend }) {
    for (let count = 0; count < TERMINATION_COUNT; count += 1) {
      await runSql(
        backend.databaseUrl,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
      );
      await sleep(FAULT_DURATION_MS / TERMINATION_COUNT);
    }
  },

  async delayPaymentsPastTimeout({ backend: { processor } }) {
    processor.defaultScript = { delayMs: 2 * PROCESSOR_TIMEOUT_MS };
    await sleep(FAULT_DURATION_MS);
    processor.defaultScript = NORMAL_PAYMENT;
  },

  async stopSmtp({ backend: { mailbox } }) {
    mailbox.isAccepting = false;
    await sleep(FAULT_DURATION_MS);
    mailbox.isAccepting = true;
  },

  dropProcessorResponses: createApiFault('timeout'),
  return502BeforeProcessing: createApiFault('502_before'),
  return502AfterProcessing: createApiFault('502_after'),
  rateLimitProcessorCalls: createApiFault('429'),
  duplicateWebhooks: createWebhookFault('duplicated'),
  reorderWebhooks: createWebhookFault('reordered'),
  dropWebhooks: createWebhookFault('dropped'),
};
