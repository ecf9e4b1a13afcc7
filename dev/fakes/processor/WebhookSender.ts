import { createHmac } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { WebhookMode } from './types';

const ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;
const TIMEOUT_MS = 15_000;
const MAX_REORDER_DELAY_MS = 3000;

export class WebhookSender {
  mode: WebhookMode = 'normal';
  isClosed = false;

  constructor(private readonly secret: string) {}

  /** Delivers one webhook and returns the response status, or 0 when there was no response. */
  async deliver(url: string, reference: string): Promise<number> {
    const body = JSON.stringify({ reference });
    const signature = createHmac('sha256', this.secret).update(body).digest('hex');
    try {
      const response = await fetch(url, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json', 'Processor-Signature': signature },
        body,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      await response.arrayBuffer();
      return response.status;
    } catch {
      return 0;
    }
  }

  /** Resolves after the first attempt of an undelayed webhook. Retries continue in the background. */
  async send(url: string, reference: string): Promise<void> {
    if (this.mode === 'normal') await this.deliverWithRetries(url, reference, ATTEMPT_COUNT);
    if (this.mode === 'duplicated') await Promise.all([this.deliver(url, reference), this.deliver(url, reference)]);
    if (this.mode === 'reordered') {
      // A delay that differs by reference lets later webhooks overtake earlier ones.
      const delayMs =
        createHmac('sha256', this.secret).update(reference).digest().readUInt16BE() % MAX_REORDER_DELAY_MS;
      void this.deliverAfterDelay(url, reference, ATTEMPT_COUNT, delayMs);
    }
  }

  private async deliverWithRetries(url: string, reference: string, attemptCount: number): Promise<void> {
    const status = await this.deliver(url, reference);
    const isAcknowledged = status >= 200 && status < 300;
    if (!isAcknowledged && attemptCount > 1) {
      void this.deliverAfterDelay(url, reference, attemptCount - 1, RETRY_DELAY_MS);
    }
  }

  private async deliverAfterDelay(
    url: string,
    reference: string,
    attemptCount: number,
    delayMs: number,
  ): Promise<void> {
    await sleep(delayMs, undefined, { ref: false });
    if (!this.isClosed) await this.deliverWithRetries(url, reference, attemptCount);
  }
}
