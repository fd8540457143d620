import { z } from 'zod';
import { createTextSchema, instantSchema, type CalendarDate } from '../core';
import type { LandlordConsent } from '../listings';

export const LANDLORD_LINK_DAYS = 14;

/** What a landlord is asked to consent to. */
const subleaseSchema = z.object({
  tenantName: z.string(),
  address: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
});
export type Sublease = z.infer<typeof subleaseSchema>;

export const landlordOutcomeSchema = z.enum(['approved', 'declined'], 'Approve or decline.');

export const landlordDecisionSchema = z
  .object({ outcome: landlordOutcomeSchema, typedName: createTextSchema({ maxLength: 100 }) })
  .refine(({ outcome, typedName }) => outcome === 'declined' || /\p{L}/u.test(typedName), {
    path: ['typedName'],
    error: 'Type your full name to approve.',
  });

const landlordAnswerSchema = subleaseSchema.extend({
  outcome: landlordOutcomeSchema,
  /** May be empty when the outcome is `declined`. */
  typedName: z.string(),
  /** The address that the provider gave. Nothing proves who reads it. */
  email: z.string(),
  answeredAt: instantSchema,
});
export type LandlordAnswer = z.infer<typeof landlordAnswerSchema>;

/** The parties get the tenant's name and the address only with a signed agreement. */
const visibleAnswerSchema = landlordAnswerSchema.partial({ tenantName: true, address: true });
export type VisibleLandlordAnswer = z.infer<typeof visibleAnswerSchema>;

const consentStatusSchema = z.enum([
  'missing',
  /** The provider says that the landlord agreed, and the landlord has not answered. */
  'stated',
  /** The provider says that they own the place, or that their lease needs no consent. */
  'not_needed',
  'approved',
  /** The approved dates do not cover the stay. */
  'outdated',
  'declined',
]);
export type ConsentStatus = z.infer<typeof consentStatusSchema>;

export const consentRecordSchema = z.object({
  status: consentStatusSchema,
  /** The latest mail whose link is unanswered and still works. */
  openRequest: z.object({ email: z.string(), sentAt: instantSchema }).nullable(),
  /** Oldest first. */
  answers: z.array(visibleAnswerSchema),
});
export type ConsentRecord = z.infer<typeof consentRecordSchema>;

const statusesByStatement: Record<LandlordConsent, ConsentStatus> = {
  owner: 'not_needed',
  not_required: 'not_needed',
  granted: 'stated',
  pending: 'missing',
  not_stated: 'missing',
};

/** An answer outranks the provider's `statement`, and a decline voids the approvals before it. */
export function getConsentStatus(
  statement: LandlordConsent,
  answers: LandlordAnswer[],
  stay: { startDate: CalendarDate; endDate: CalendarDate },
): ConsentStatus {
  if (answers.length === 0) return statusesByStatement[statement];
  const approvals = answers.slice(
    answers.map(({ outcome }) => outcome).lastIndexOf('declined') + 1,
  );
  if (approvals.length === 0) return 'declined';
  const isStayCovered = approvals.some(
    ({ startDate, endDate }) => startDate <= stay.startDate && endDate >= stay.endDate,
  );
  return isStayCovered ? 'approved' : 'outdated';
}

export function isConsentMissing({ status }: ConsentRecord): boolean {
  return status !== 'approved' && status !== 'not_needed';
}
