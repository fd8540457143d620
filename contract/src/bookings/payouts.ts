import { z } from 'zod';
import { instantSchema, pageQuerySchema } from '../core';
import { identityResultSchema } from './identity';
import { payoutHoldReasonSchema } from './payments';

export const payoutSchema = z.object({
  id: z.uuid(),
  bookingId: z.uuid(),
  providerId: z.uuid(),
  /** `rentCents + depositCents - withheldCents` */
  amountCents: z.int(),
  rentCents: z.int(),
  depositCents: z.int(),
  /** Taken from this payout while it was held, to return the deposit. */
  withheldCents: z.int(),
  dueDate: z.iso.date(),
  state: z.enum(['scheduled', 'held', 'paid', 'failed']),
  /** Why a `held` payout waits. */
  holdReason: payoutHoldReasonSchema.nullable(),
  /** The transfer has started, and its result is not known yet. */
  isProcessing: z.boolean(),
  transferId: z.string().nullable(),
  paidAt: instantSchema.nullable(),
  /** The day of `paidAt` in the listing's zone, as on the receipt. */
  paidDate: z.iso.date().nullable(),
  /** The due date of this payout's rent, once that has passed unpaid. */
  rentOverdueSince: z.iso.date().nullable(),
  /** False until the tenant's rent for this payout has been charged. */
  isFunded: z.boolean(),
  listingTitle: z.string(),
  tenantName: z.string(),
});
export type Payout = z.infer<typeof payoutSchema>;
export type PayoutState = Payout['state'];

export const payoutListQuerySchema = pageQuerySchema.extend({
  /** `history` is the paid ones, newest first. Otherwise the order is by due date. */
  group: z.enum(['upcoming', 'history']).optional(),
});
export type PayoutListQuery = z.infer<typeof payoutListQuerySchema>;

/** A charge to a provider that returned a tenant's deposit. */
export const depositChargeSchema = z.object({
  id: z.uuid(),
  bookingId: z.uuid(),
  amountCents: z.int(),
  chargedAt: instantSchema,
  /** The day of `chargedAt` in the listing's zone, as on the receipt. */
  chargeDate: z.iso.date(),
  listingTitle: z.string(),
  tenantName: z.string(),
});
export type DepositCharge = z.infer<typeof depositChargeSchema>;

export const payoutSummarySchema = z.object({
  idStatus: identityResultSchema.shape.status,
  escrowCents: z.int(),
  /** Charged and not yet paid out. It includes `heldCents`. */
  owedCents: z.int(),
  heldCents: z.int(),
  paidOutCents: z.int(),
  overdueRentCents: z.int(),
  /** Charged to the provider to return deposits. */
  depositChargedCents: z.int(),
  /** Escrow counts from its move-in day. Overdue rent has no payout date. */
  nextPayout: z.object({ dueDate: z.iso.date(), amountCents: z.int() }).nullable(),
  /** The part of `nextPayout` that is still in escrow, and so waits for a move-in. */
  nextPayoutEscrowCents: z.int(),
  /** Months (`YYYY-MM`) that have payouts, within half a year of today. */
  months: z.array(z.object({ month: z.string(), paidCents: z.int(), upcomingCents: z.int() })),
});
export type PayoutSummary = z.infer<typeof payoutSummarySchema>;
