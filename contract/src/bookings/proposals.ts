import { z } from 'zod';
import { calendarDateSchema, centsSchema, instantSchema } from '../core';
import { agreementSchema, signatureInputSchema } from './agreement';
import { rentInstallmentSchema } from './rent-periods';
import { bookingRoles } from './transitions';

const bookingTermsSchema = z.object({
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  rentCents: z.int(),
  depositCents: z.int(),
});

export const agreementDraftSchema = agreementSchema.pick({
  terms: true,
  bodyText: true,
  bodySha256: true,
});
export type AgreementDraft = z.infer<typeof agreementDraftSchema>;

/** It holds every term, changed or not. */
export const proposalSchema = bookingTermsSchema.extend({
  id: z.uuid(),
  bookingId: z.uuid(),
  /** The agreement provides for an `early_end`, so that needs no signatures. */
  kind: z.enum(['change', 'early_end']),
  proposedBy: z.enum(bookingRoles),
  previousTerms: bookingTermsSchema,
  schedule: z.array(rentInstallmentSchema),
  /** The new total rent less the current one. */
  rentDifferenceCents: z.int(),
  /** The text that accepting signs. Null when the change needs no signatures. */
  agreement: agreementDraftSchema.nullable(),
  createdAt: instantSchema,
  expiresAt: instantSchema,
});
export type Proposal = z.infer<typeof proposalSchema>;

export const offerSchema = z.object(
  {
    rentCents: centsSchema.min(1, 'Enter a rent above zero.').optional(),
    depositCents: centsSchema.optional(),
  },
  'Send a rent or a deposit.',
);

export const termsChangeSchema = offerSchema.extend({
  startDate: calendarDateSchema.optional(),
  endDate: calendarDateSchema.optional(),
});
export type TermsChange = z.infer<typeof termsChangeSchema>;

/** The signature is required once the booking has a signed agreement. */
const optionalSignatureSchema = signatureInputSchema.partial();

export const proposalInputSchema = termsChangeSchema.extend(optionalSignatureSchema.shape);
export type ProposalInput = z.infer<typeof proposalInputSchema>;

export const proposalAcceptanceSchema = optionalSignatureSchema.extend({
  /** From the provider, true switches the listing's `letRemainingDates` on with the acceptance. */
  letRemainingDates: z.boolean('Answer yes or no.').optional(),
});
export type ProposalAcceptance = z.infer<typeof proposalAcceptanceSchema>;
