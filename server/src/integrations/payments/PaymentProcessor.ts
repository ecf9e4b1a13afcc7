import type { IncomingHttpHeaders } from 'node:http';
import type { Language } from '../../common/localization.js';

export const CURRENCY = 'TRY';

/** Lost, stolen and suspected-fraud declines are all `contact_bank`: the customer must not learn which. */
export const DECLINE_REASONS = [
  'card_declined',
  'insufficient_funds',
  'card_expired',
  'card_authentication_required',
  'contact_bank',
] as const;

export type DeclineReason = (typeof DECLINE_REASONS)[number];

export interface ProcessorCard {
  brand: string;
  last4: string;
  /** Present when the customer saved the card on the hosted form. */
  token: string | null;
}

/** One attempt to take money. A hosted form can produce several under one `reference`. */
export interface ProcessorPayment {
  id: string;
  reference: string;
  amountKurus: number;
  currency: string;
  /** Anything but a confirmed success or decline, such as a fraud review, is `pending`. */
  status: 'succeeded' | 'declined' | 'pending';
  declineReason: DeclineReason | null;
  refundStatus: 'none' | 'pending' | 'succeeded';
  card: ProcessorCard | null;
}

interface ChargeRequest {
  /** The id of the `charges` row, which is committed before the call. */
  reference: string;
  amountKurus: number;
  webhookUrl: string;
}

export interface HostedFormRequest extends ChargeRequest {
  language: Language;
  cardSaving: 'optional' | 'required' | 'disabled';
  callbackUrl: string;
}

export interface StoredCardChargeRequest extends ChargeRequest {
  cardToken: string;
}

/** Any call can reject with `ProcessorError`. No call is idempotent, and an implementation must not retry one. */
export interface PaymentProcessor {
  /** Returns the form's URL. The form lasts 30 minutes and cannot be revoked. */
  createHostedForm(request: HostedFormRequest): Promise<string>;
  chargeStoredCard(request: StoredCardChargeRequest): Promise<ProcessorPayment>;
  /** Returns the payments of `reference`, oldest first; none for an unknown reference. */
  listPayments(reference: string): Promise<ProcessorPayment[]>;
  /** Refunds the whole payment, or cancels it if it has not cleared yet. */
  refundPayment(paymentId: string): Promise<ProcessorPayment>;
  /** Succeeds for a token that is already removed. */
  removeCard(cardToken: string): Promise<void>;
  /** Returns the reference that the webhook names, or null when its signature is invalid. */
  verifyWebhook(body: string, headers: IncomingHttpHeaders): string | null;
}

/** `not_processed` guarantees that the call had no effect. After `unknown`, only a lookup can tell. */
export class ProcessorError extends Error {
  constructor(
    readonly outcome: 'not_processed' | 'unknown',
    message: string,
  ) {
    super(message);
  }
}
