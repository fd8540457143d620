export interface PaymentRequest {
  /** A repeated key returns the first result and moves no more money. */
  idempotencyKey: string;
  bookingId: string;
  /** The payer of a charge, or the recipient of a transfer or refund. */
  userId: string;
  amountCents: number;
}

export type PaymentResult =
  { status: 'succeeded'; reference: string } | { status: 'failed'; failureReason: string };

/**
 * Each call resolves with a final result. It rejects when the result is unknown, such as after a
 * timeout, and the server then repeats it with the same `idempotencyKey`.
 */
export interface PaymentProcessor {
  readonly mode: 'live' | 'test';
  charge(request: PaymentRequest): Promise<PaymentResult>;
  transfer(request: PaymentRequest): Promise<PaymentResult>;
  refund(request: PaymentRequest): Promise<PaymentResult>;
}
