import { z } from 'zod';
import {
  calendarDateSchema,
  centsSchema,
  createTextSchema,
  idSchema,
  pageQuerySchema,
  photoUrlSchema,
} from '../core';
import { offerSchema } from './proposals';
import { describeMinimumStay, meetsMinimumStay } from './rent-schedule';
import { bookingRoles } from './transitions';
import { vendorPageRequestSchema } from './vendor-pages';

export const bookingLimits = {
  noteLength: 500,
  detailsLength: 2000,
  photoCount: 12,
  deductionCount: 20,
} as const;

export const bookingRequestSchema = z
  .object({
    listingId: idSchema,
    startDate: calendarDateSchema,
    endDate: calendarDateSchema,
    note: createTextSchema({ maxLength: bookingLimits.noteLength }).default(''),
    /** Requests a second spot for the caller's partner in this team. */
    teamId: idSchema.optional(),
    /** The amounts that the tenant saw. The request is refused when the listing's differ. */
    expectedRentCents: centsSchema.optional(),
    expectedDepositCents: centsSchema.optional(),
    /** Amounts other than the listing's. They go with the request as a proposal. */
    offer: offerSchema.optional(),
  })
  .superRefine(({ startDate, endDate }, context) => {
    if (meetsMinimumStay(startDate, endDate)) return;
    context.addIssue({
      code: 'custom',
      path: ['endDate'],
      message: describeMinimumStay(startDate),
    });
  });
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const confirmationSchema = z.object({
  /** The booking's `revision` when the user confirmed. The command is refused once it differs. */
  expectedRevision: z.hash('sha256', { error: 'Send the revision of the booking.' }).optional(),
});

export const acceptanceSchema = confirmationSchema.extend({
  /** True switches the listing's `letRemainingDates` on with the acceptance. */
  letRemainingDates: z.boolean('Answer yes or no.').optional(),
});
export type Acceptance = z.infer<typeof acceptanceSchema>;

/** `requests` await an answer, `past` are over with nothing owed, and `active` are the rest. */
const bookingGroups = ['requests', 'active', 'past'] as const;
export type BookingGroup = (typeof bookingGroups)[number];

export const bookingScopeSchema = z.object({
  role: z.enum(bookingRoles).optional(),
  listingId: idSchema.optional(),
});
export type BookingScope = z.infer<typeof bookingScopeSchema>;

export const bookingListQuerySchema = pageQuerySchema.extend({
  ...bookingScopeSchema.shape,
  group: z.enum(bookingGroups).optional(),
  threadId: idSchema.optional(),
  counterpartId: idSchema.optional(),
});
export type BookingListQuery = z.infer<typeof bookingListQuerySchema>;

/** Names one payment by what the caller was shown. */
export const rentReferenceSchema = z.object({
  dueDate: calendarDateSchema,
  // Not `centsSchema`: a first payment is the sum of two amounts.
  amountCents: z.int('An amount is a whole number of cents.').min(1, 'Enter an amount above zero.'),
});

export const chargeInputSchema = rentReferenceSchema
  .partial()
  .extend(vendorPageRequestSchema.shape);
export type ChargeInput = z.infer<typeof chargeInputSchema>;

export const disputeReasons = [
  'no_access',
  'not_as_described',
  'unsafe',
  'occupied',
  'other',
] as const;
export type DisputeReason = (typeof disputeReasons)[number];
export const disputeReasonLabels: Record<DisputeReason, string> = {
  no_access: 'Could not get in',
  not_as_described: 'Not as described',
  unsafe: 'Unsafe or unclean',
  occupied: 'Someone else has the spot',
  other: 'Something else',
};

const photoUrlsSchema = z
  .array(photoUrlSchema, 'Add photos that you uploaded.')
  .max(bookingLimits.photoCount, `Add up to ${bookingLimits.photoCount} photos.`);

export const statementInputSchema = z.object({
  details: createTextSchema({
    maxLength: bookingLimits.detailsLength,
    requiredMessage: 'Tell us what happened.',
  }),
});

export const disputeReplyInputSchema = statementInputSchema.extend({
  photos: photoUrlsSchema.default([]),
});
export type DisputeReplyInput = z.infer<typeof disputeReplyInputSchema>;

export const disputeInputSchema = disputeReplyInputSchema.extend({
  reason: z.enum(disputeReasons, 'Choose a reason.').default('other'),
});
export type DisputeInput = z.infer<typeof disputeInputSchema>;

export const conditionPhases = ['move_in', 'move_out'] as const;
export type ConditionPhase = (typeof conditionPhases)[number];

export const conditionPhotosInputSchema = z.object({
  phase: z.enum(conditionPhases),
  photos: photoUrlsSchema.min(1, 'Add at least one photo.'),
});
export type ConditionPhotosInput = z.infer<typeof conditionPhotosInputSchema>;

export const deductionSchema = z.object({
  description: createTextSchema({ maxLength: 200, requiredMessage: 'Say what this is for.' }),
  amountCents: centsSchema.min(1, 'Enter an amount above zero.'),
});
export type Deduction = z.infer<typeof deductionSchema>;

export const depositReturnInputSchema = z.object({
  deductions: z
    .array(deductionSchema)
    .max(bookingLimits.deductionCount, `List up to ${bookingLimits.deductionCount} deductions.`)
    .default([]),
});
