import { z } from 'zod';

/** A charge that stays open for this long is cancelled. */
export const APPROVAL_TIMEOUT_HOURS = 24;
export const PROCESSING_TIMEOUT_DAYS = 10;

const explanationsByFailureReason = {
  declined: 'The bank declined it.',
  insufficient_funds: 'The bank says there isn’t enough money.',
  expired: 'The card has expired.',
  account_closed: 'The account is closed.',
  amount_too_small: 'The amount is too small to charge.',
  not_approved: 'It wasn’t approved with the bank.',
  cancelled: 'It was cancelled.',
  exceeds_charges: 'This money has already been paid out or refunded.',
  no_instrument: 'No card or wallet has been added.',
};
export type PaymentFailureReason = keyof typeof explanationsByFailureReason;

/** One sentence for the payer. */
export function explainPaymentFailure(reason: PaymentFailureReason): string {
  return explanationsByFailureReason[reason];
}

export const latestChargeSchema = z.object({
  status: z.enum(['needs_approval', 'processing', 'succeeded', 'failed']),
  amountCents: z.int(),
  methodLabel: z.string().nullable(),
  /** The bank's page, while the charge needs the caller's approval. */
  approvalUrl: z.string().nullable(),
  failureReason: z
    .enum(Object.keys(explanationsByFailureReason) as PaymentFailureReason[])
    .nullable(),
});
export type LatestCharge = z.infer<typeof latestChargeSchema>;

/** `review` means that support is looking at a chargeback or a returned payment. */
export const payoutHoldReasonSchema = z.enum(['identity', 'account', 'review']);
export type PayoutHoldReason = z.infer<typeof payoutHoldReasonSchema>;

/** Each completes "Held until …", for the provider. */
export const payoutHoldConditions: Record<PayoutHoldReason, string> = {
  identity: 'you verify your identity',
  account: 'you add a payout account',
  review: 'support has reviewed a reversed payment',
};

/** A payment method or a payout account. `label` is null when there is none. */
export const savedInstrumentSchema = z.object({ label: z.string().nullable() });
export type SavedInstrument = z.infer<typeof savedInstrumentSchema>;
