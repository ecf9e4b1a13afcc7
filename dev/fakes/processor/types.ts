export interface Card {
  brand: string;
  last4: string;
  token: string | null;
}

export interface Payment {
  id: string;
  reference: string;
  amountKurus: number;
  currency: string;
  status: 'succeeded' | 'declined' | 'pending';
  declineReason: string | null;
  refundStatus: 'none' | 'succeeded';
  /** Refund calls that took effect. Like a processor without idempotency keys, the fake accepts a second one. */
  refundCount: number;
  card: Card;
}

export interface ChargeRequest {
  reference: string;
  amountKurus: number;
  currency: string;
  webhookUrl: string;
}

export interface HostedForm extends ChargeRequest {
  language: 'tr' | 'en';
  cardSaving: 'optional' | 'required' | 'disabled';
  callbackUrl: string;
}

export type WebhookMode = 'normal' | 'duplicated' | 'reordered' | 'dropped';

export interface PaymentScript {
  /** With `review`, the payment stays pending until `completeReview`. */
  outcome?: 'paid' | 'failed' | 'review';
  declineReason?: string;
  delayMs?: number;
  /** Overrides fields of the payment, such as `amountKurus`. */
  overrides?: Partial<Payment>;
}

export type Operation = 'create-form' | 'charge-card' | 'list-payments' | 'refund-payment' | 'remove-card';

/** `502_after` and `timeout` perform the operation and lose its response; the others do not perform it. */
export type ApiFault = '429' | '503' | '502_before' | '502_after' | 'timeout';
