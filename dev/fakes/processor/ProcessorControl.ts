import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import type { ApiFault, Card, ChargeRequest, HostedForm, Operation, Payment, PaymentScript } from './types';
import { WebhookSender } from './WebhookSender';

const MAX_ENTRY_COUNT = 100_000;

/** Evicts the oldest entry, so that a long load test cannot exhaust memory. */
function setBounded<Value>(map: Map<string, Value>, key: string, value: Value): void {
  map.set(key, value);
  const [oldestKey] = map.size > MAX_ENTRY_COUNT ? map.keys() : [];
  if (oldestKey !== undefined) map.delete(oldestKey);
}

/** The state of the fake processor, and the means by which tests script and inspect it. */
export class ProcessorControl {
  readonly webhooks: WebhookSender;
  /** Applies to every payment that has no script of its own. */
  defaultScript: PaymentScript = {};
  /** Applies to every call that has no fault of its own. */
  defaultFault: ApiFault | null = null;

  private nextScript: PaymentScript | null = null;
  private nextFaults = new Map<Operation, ApiFault>();
  private readonly forms = new Map<string, HostedForm>();
  private readonly payments = new Map<string, Payment>();
  private readonly chargesByReference = new Map<string, { webhookUrl: string; payments: Payment[] }>();
  private readonly removedCardTokens = new Map<string, true>();

  constructor(webhookSecret: string) {
    this.webhooks = new WebhookSender(webhookSecret);
  }

  /** Sets the result of the next payment. */
  scriptPayment(script: PaymentScript): void {
    this.nextScript = script;
  }

  /** Sets a fault for the next call of `operation`. */
  scriptFault(operation: Operation, fault: ApiFault): void {
    this.nextFaults.set(operation, fault);
  }

  resetScripts(): void {
    this.defaultScript = {};
    this.defaultFault = null;
    this.nextScript = null;
    this.nextFaults.clear();
    this.webhooks.mode = 'normal';
  }

  takeFault(operation: Operation): ApiFault | null {
    const fault = this.nextFaults.get(operation) ?? this.defaultFault;
    this.nextFaults.delete(operation);
    return fault;
  }

  /** The token encodes the card, so saved cards survive a restart of the fake. */
  storeCard(brand = 'Visa', last4 = '4242'): Card & { token: string } {
    return { brand, last4, token: `card_${brand}_${last4}_${randomUUID()}` };
  }

  findCard(token: string): Card | null {
    const [prefix, brand = 'Visa', last4 = ''] = token.split('_');
    if (prefix !== 'card' || this.removedCardTokens.has(token)) return null;
    return { brand, last4: /^\d{4}$/.test(last4) ? last4 : '4242', token: null };
  }

  removeCard(token: string): void {
    setBounded(this.removedCardTokens, token, true);
  }

  createForm(form: HostedForm): string {
    const formId = randomUUID();
    setBounded(this.forms, formId, form);
    return formId;
  }

  findForm(formId: string): HostedForm | undefined {
    return this.forms.get(formId);
  }

  findPayment(paymentId: string): Payment | undefined {
    return this.payments.get(paymentId);
  }

  /** Lists the payments of `reference`, or all of them. */
  listPayments(reference?: string): Payment[] {
    if (reference === undefined) return [...this.payments.values()];
    return this.chargesByReference.get(reference)?.payments ?? [];
  }

  /** The payment is visible as pending during the scripted delay. `forcedScript` takes precedence over scripts. */
  async processPayment(request: ChargeRequest, card: Card, forcedScript?: PaymentScript): Promise<Payment> {
    const script = forcedScript ?? this.nextScript ?? this.defaultScript;
    if (!forcedScript) this.nextScript = null;

    const { reference, amountKurus, currency, webhookUrl } = request;
    const payment: Payment = {
      id: `payment_${randomUUID()}`,
      reference,
      amountKurus,
      currency,
      status: 'pending',
      declineReason: null,
      refundStatus: 'none',
      refundCount: 0,
      card,
      ...script.overrides,
    };
    setBounded(this.payments, payment.id, payment);
    setBounded(this.chargesByReference, reference, {
      webhookUrl,
      payments: [...this.listPayments(reference), payment],
    });

    if (script.delayMs) await sleep(script.delayMs, undefined, { ref: false });
    this.applyOutcome(payment, script);
    return payment;
  }

  /** Decides the pending payments of `reference` and sends the webhook. */
  async completeReview(reference: string, outcome: 'paid' | 'failed'): Promise<void> {
    for (const payment of this.listPayments(reference)) {
      if (payment.status === 'pending') this.applyOutcome(payment, { outcome });
    }
    await this.sendWebhook(reference);
  }

  async sendWebhook(reference: string): Promise<void> {
    const charge = this.chargesByReference.get(reference);
    if (charge) await this.webhooks.send(charge.webhookUrl, reference);
  }

  close(): void {
    this.webhooks.isClosed = true;
  }

  private applyOutcome(payment: Payment, { outcome = 'paid', declineReason = 'card_declined' }: PaymentScript): void {
    if (outcome === 'paid') payment.status = 'succeeded';
    if (outcome === 'failed') {
      Object.assign(payment, { status: 'declined', declineReason, card: { ...payment.card, token: null } });
    }
  }
}
