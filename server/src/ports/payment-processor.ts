import type { IncomingHttpHeaders } from 'node:http';
import type { PaymentFailureReason, PaymentKind } from '@semestay/contract/bookings';

/** Whoever a payment method or a payout account belongs to. */
export interface Holder {
  /** Semestay's id. A `guest` pays through a payer link, and has no account. */
  id: string;
  type: 'user' | 'guest';
  /** What `startSetup` returned for this holder and instrument type. Null before the first setup. */
  processorId: string | null;
}

export type InstrumentType = 'payment_method' | 'payout_account';

/** A card, a wallet or a bank account. */
export interface Instrument {
  id: string;
  /** Fit to show, such as "Visa ending 4242". */
  label: string;
}

export interface SetupRequest {
  type: InstrumentType;
  holder: Holder;
  /** Where the processor's page sends the holder when they finish or leave it. */
  returnUrl: string;
}

export interface PaymentRequest {
  /** A repeated key returns that payment's current result and moves no more money, however late. */
  idempotencyKey: string;
  bookingId: string;
  amountCents: number;
}

export interface ChargeRequest extends PaymentRequest {
  payer: Holder;
  paymentMethodId: string;
  /** False for automatic rent and for a deposit's return. */
  isPayerPresent: boolean;
  /** Where the approval page sends the payer afterwards. */
  returnUrl: string;
}

/**
 * It fails with `exceeds_charges` when the booking's transfers and refunds would add up to more than
 * its charges. Only a database that is restored from a backup asks for that.
 */
export interface RefundRequest extends PaymentRequest {
  /** The reference of the charge that the money comes from. */
  sourceReference: string;
}

export interface TransferRequest extends RefundRequest {
  payoutAccountId: string;
}

export type FinalPaymentResult =
  | { status: 'succeeded'; reference: string }
  | { status: 'failed'; failureReason: PaymentFailureReason };

export type OpenPaymentResult =
  | { status: 'needs_approval'; reference: string; approvalUrl: string }
  | { status: 'processing'; reference: string };

export type PaymentResult = FinalPaymentResult | OpenPaymentResult;

/** `id` is the processor's id of the event, and `reference` that of the payment or the account. */
export type ProcessorEvent = { id: string; reference: string } & (
  | { type: 'payment_changed' | 'payout_account_changed' }
  | { type: 'payment_reversed'; reversal: Reversal }
);

/** A chargeback, or a payment that a bank returned after it had succeeded. */
export interface Reversal {
  reference: string;
  amountCents: number;
  /** For support. */
  reason: string;
}

/** A call rejects when its result is unknown, such as after a timeout. The server then repeats it. */
export interface PaymentProcessor {
  readonly mode: 'live' | 'test';
  readonly minimumChargeCents: number;

  startSetup(request: SetupRequest): Promise<{ url: string; processorId: string }>;
  /** The holder's newest usable instrument of this type. */
  findInstrument(type: InstrumentType, holder: Holder): Promise<Instrument | null>;
  /** For a deleted account. Earlier charges must stay refundable. */
  removePaymentMethods(holder: Holder): Promise<void>;

  charge(request: ChargeRequest): Promise<PaymentResult>;
  transfer(request: TransferRequest): Promise<PaymentResult>;
  refund(request: RefundRequest): Promise<PaymentResult>;
  getPayment(kind: PaymentKind, reference: string): Promise<PaymentResult>;
  /** Moves no money. Returns null when no request with `idempotencyKey` has arrived. */
  findPayment(kind: PaymentKind, idempotencyKey: string): Promise<PaymentResult | null>;
  /** Returns the charge's result afterwards, which is unchanged if it is too late to cancel. */
  cancelCharge(reference: string): Promise<PaymentResult>;

  /** Rejects unless the processor signed `body`. Events that Semestay does not use are left out. */
  verifyEvents(body: Buffer, headers: IncomingHttpHeaders): Promise<ProcessorEvent[]>;
}
