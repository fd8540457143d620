import { z } from 'zod';
import { dateRangeSchema, instantSchema, userSummarySchema } from '../core';
import { arrivalInstructionsSchema } from './arrival-instructions';
import { closureCauses } from './booking-closure';
import { depositStatuses } from './booking-facts';
import { bookingDescriptionSchema } from './describe-booking';
import { conditionPhases, deductionSchema, disputeReasons } from './inputs';
import { consentRecordSchema } from './landlord-consent';
import { payerLinkSchema } from './payer-link';
import { latestChargeSchema } from './payments';
import { proposalSchema } from './proposals';
import { rentInstallmentSchema, rentPeriodSchema } from './rent-periods';
import { bookingRoles, bookingStates } from './transitions';

const roleSchema = z.enum(bookingRoles);
const closureCauseSchema = z.enum(closureCauses).nullable();

/** Ledger balances. `chargedCents` equals the sum of the other five. */
const bookingMoneySchema = z.object({
  /** Charged to the tenant, and to the provider for a deposit's return. */
  chargedCents: z.int(),
  escrowCents: z.int(),
  owedToProviderCents: z.int(),
  owedToTenantCents: z.int(),
  paidOutCents: z.int(),
  refundedCents: z.int(),
});
export type BookingMoney = z.infer<typeof bookingMoneySchema>;

const remainingDatesOfferSchema = z.object({
  /** The stretches of a month or more that would stay on offer, and their rent. */
  dates: z.array(dateRangeSchema),
  rentCents: z.int(),
  /** The request fits only when spots are counted by the day. */
  isRequired: z.boolean(),
});
export type RemainingDatesOffer = z.infer<typeof remainingDatesOfferSchema>;

/** A row of a list, described for the caller. */
export const bookingSummarySchema = bookingDescriptionSchema.extend({
  id: z.uuid(),
  listingId: z.uuid(),
  tenantId: z.uuid(),
  providerId: z.uuid(),
  threadId: z.uuid(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  timeZone: z.string(),
  rentCents: z.int(),
  /** Rent after the first month that the first payment includes. */
  joinedRentCents: z.int(),
  depositCents: z.int(),
  totalRentCents: z.int(),
  state: z.enum(bookingStates),
  closureCause: closureCauseSchema,
  /** Changes with the state, the terms, or anything else that a confirmation quotes. */
  revision: z.string(),
  paymentIntentId: z.string().nullable(),
  moveInConfirmedAt: instantSchema.nullable(),
  stayEndedAt: instantSchema.nullable(),
  createdAt: instantSchema,
  note: z.string(),
  role: roleSchema,
  counterpart: userSummarySchema,
  /** Between tenant and provider. Null when a quiz is incomplete. */
  compatibility: z.int().nullable(),
  listing: z.object({
    id: z.uuid(),
    title: z.string(),
    city: z.string(),
    photoUrl: z.string().nullable(),
  }),
  /** The other half of a request for two spots. */
  pair: z
    .object({
      bookingId: z.uuid(),
      partner: userSummarySchema,
      hasDroppedOut: z.boolean(),
      closureCause: closureCauseSchema,
    })
    .nullable(),
  hasAgreement: z.boolean(),
  /** The open proposal. */
  proposal: proposalSchema.nullable(),
  /** For the provider of a request: the other days on which its spot would be empty. */
  emptyDates: z.array(dateRangeSchema),
  /** For the provider of a request, while the listing does not let its remaining dates. */
  remainingDatesOffer: remainingDatesOfferSchema.nullable(),
});
export type BookingSummary = z.infer<typeof bookingSummarySchema>;

const timelineEntrySchema = z.object({
  id: z.int(),
  title: z.string(),
  text: z.string(),
  at: instantSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const paymentKinds = ['charge', 'transfer', 'refund'] as const;
export type PaymentKind = (typeof paymentKinds)[number];

const receiptSchema = z.object({
  id: z.uuid(),
  kind: z.enum(paymentKinds),
  title: z.string(),
  /** What the money was for, as a phrase. */
  purpose: z.string(),
  payerName: z.string(),
  recipientName: z.string(),
  /** The card, wallet or bank account. Null when it was not recorded. */
  instrumentLabel: z.string().nullable(),
  amountCents: z.int(),
  lines: z.array(z.object({ label: z.string(), amountCents: z.int() })),
  /** The processor's reference. */
  reference: z.string(),
  at: instantSchema,
});
export type Receipt = z.infer<typeof receiptSchema>;

const disputeSchema = z.object({
  reason: z.enum(disputeReasons),
  details: z.string(),
  photos: z.array(z.string()),
  openedAt: instantSchema,
  reply: z
    .object({ details: z.string(), photos: z.array(z.string()), at: instantSchema })
    .nullable(),
  ruling: z
    .object({
      outcome: z.enum(['released', 'refunded']),
      note: z.string().nullable(),
      at: instantSchema,
    })
    .nullable(),
});
export type Dispute = z.infer<typeof disputeSchema>;

const depositReturnSchema = z.object({
  status: z.enum(depositStatuses),
  deductions: z.array(deductionSchema),
  /** What the tenant gets back in all. Zero while the status is `due`. */
  returnCents: z.int(),
  /** The part that was charged to the provider. The rest comes from their payouts. */
  chargedCents: z.int(),
  contestDetails: z.string().nullable(),
  rulingNote: z.string().nullable(),
  hasChargeFailed: z.boolean(),
});
export type DepositReturn = z.infer<typeof depositReturnSchema>;

const conditionPhotoSchema = z.object({
  id: z.int(),
  phase: z.enum(conditionPhases),
  addedBy: roleSchema,
  url: z.string(),
  at: instantSchema,
});
export type ConditionPhoto = z.infer<typeof conditionPhotoSchema>;

export const bookingSchema = bookingSummarySchema.extend({
  schedule: z.array(rentInstallmentSchema),
  /** `schedule`, with each period's last day and status. */
  rentPeriods: z.array(rentPeriodSchema),
  /** Rent below this amount is charged together with its neighbor. */
  minimumChargeCents: z.int(),
  /** The `dueDate` of each installment that is paid. */
  paidDueDates: z.array(z.iso.date()),
  /** The last day of the latest paid period. */
  paidThroughDate: z.iso.date().nullable(),
  autoPay: z.boolean(),
  endProposedBy: roleSchema.nullable(),
  /** The street address, once both have signed. */
  address: z.string().nullable(),
  landlordConsent: consentRecordSchema,
  /** The tenant gets them from payment until the stay ends. */
  arrivalInstructions: arrivalInstructionsSchema.nullable(),
  /** `blocked` is the caller's own block. `closed` does not say why. */
  chatStatus: z.enum(['open', 'blocked', 'closed']),
  /** For a tenant who has not paid yet: another paid stay of theirs that shares days with this one. */
  overlappingStay: z
    .object({
      id: z.uuid(),
      listingTitle: z.string(),
      startDate: z.iso.date(),
      endDate: z.iso.date(),
    })
    .nullable(),
  money: bookingMoneySchema,
  /** Oldest first. */
  timeline: z.array(timelineEntrySchema),
  /** The caller's own completed payments, oldest first. */
  receipts: z.array(receiptSchema),
  /** For the tenant: the other of two sublets that they requested back to back. */
  otherStay: z
    .object({
      id: z.uuid(),
      startDate: z.iso.date(),
      endDate: z.iso.date(),
      hasFallenThrough: z.boolean(),
    })
    .nullable(),
  /** The latest charge of money that the caller owes. */
  latestCharge: latestChargeSchema.nullable(),
  /** For the tenant, while their payer link works. */
  payerLink: payerLinkSchema.nullable(),
  /** What banks have taken back or returned, and support is still reviewing. */
  reversedCents: z.int(),
  dispute: disputeSchema.nullable(),
  depositReturn: depositReturnSchema.nullable(),
  conditionPhotos: z.array(conditionPhotoSchema),
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingCountsSchema = z.object({
  requests: z.int(),
  active: z.int(),
  past: z.int(),
  needsMe: z.int(),
});
export type BookingCounts = z.infer<typeof bookingCountsSchema>;

export const chargeResultSchema = z.object({ status: z.enum(['succeeded', 'failed']) });
export type ChargeResult = z.infer<typeof chargeResultSchema>;
