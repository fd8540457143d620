import { randomUUID } from 'node:crypto';
import {
  bookingRefusals,
  describeProposal,
  findTermsProblem,
  getEarlyEndDate,
  getProposalHeadline,
  isUnpaidState,
  joinSentences,
  listChangedTerms,
  mergeTerms,
  needsNewSignatures,
  planRent,
  signatureInputSchema,
  type AgreementDraft,
  type BookingRole,
  type BookingTerms,
  type Proposal,
  type ProposalInput,
  type TermsChange,
} from '@semestay/contract/bookings';
import { coreRefusals, getDateInZone } from '@semestay/contract/core';
import type { Context } from '../../../context';
import {
  canMoveBooking,
  closeOpenProposal,
  insertProposal,
  type OpenProposal,
} from '../../../queries/proposals';
import { createFieldRefusal, parseInput, RefusalError } from '../../../refusal-error';
import { assertNotBlocked } from '../../accounts/assert-not-blocked';
import { consumeQuota } from '../../operations/quotas';
import { draftAgreement } from '../agreements/issue-agreement';
import { assertSignatureFits } from '../agreements/sign-agreement';
import { getPartyId, type PartyChange } from '../steps/booking-change';
import { performAction, type BookingKey } from '../steps/perform-action';
import { formatDeadline, recordEvent } from '../steps/record-event';
import { completeChange } from '../steps/run-due-steps';
import { applyToEachHalf } from './pair-halves';
import { getProposalExpiry, isCounterOfferUnavailable } from './proposal-lapse';
import { toProposal } from './to-proposal';

type ProposalContent = BookingTerms & Pick<OpenProposal, 'kind' | 'agreement' | 'signedName'>;

const UNSIGNED = { agreement: null, signedName: null };

function isRepeat(proposal: OpenProposal, actor: BookingRole, content: ProposalContent): boolean {
  return (
    proposal.proposedBy === actor &&
    proposal.kind === content.kind &&
    listChangedTerms(proposal, content).length === 0 &&
    proposal.agreement?.bodySha256 === content.agreement?.bodySha256
  );
}

/** A repeat of the open proposal, as after a lost response, counts toward the quota and returns it. */
async function openProposal(change: PartyChange, content: ProposalContent): Promise<Proposal> {
  const { context, transaction, booking, actor, at } = change;
  await consumeQuota(context, transaction, {
    name: 'proposalsPerBookingPerDay',
    noun: 'proposals for one booking',
    subjectIds: [getPartyId(booking, actor), booking.id],
  });
  if (booking.proposal && isRepeat(booking.proposal, actor, content))
    return toProposal(booking, booking.proposal, at);

  const { rentPeriods, joinedRentCents } = planRent(booking, content);
  const record: OpenProposal = {
    ...content,
    id: randomUUID(),
    proposedBy: actor,
    bookingState: booking.state,
    previousEndDate: booking.endDate,
    periodCount: rentPeriods.length,
    joinedRentCents,
    createdAt: at.toISOString(),
    expiresAt: getProposalExpiry(change, content).toISOString(),
  };
  const proposal = toProposal(booking, record, at);
  const deadline = formatDeadline(
    { label: 'It lapses on', at: record.expiresAt },
    booking.timeZone,
  );
  const { title, predicate } = getProposalHeadline(booking.state, content.kind);

  await applyToEachHalf(change, async (half, subject) => {
    await closeOpenProposal(transaction, half.booking.id, 'replaced');
    await insertProposal(transaction, half.booking.id, record);
    const text = joinSentences(subject, predicate, describeProposal(proposal));
    await recordEvent(half, { title, text, nextStep: deadline, topic: 'deadline' });
  });
  return proposal;
}

/** The booking's terms with `input` applied, or a refusal that names what is wrong with them. */
async function resolveTerms(
  { transaction, booking, actor, at }: PartyChange,
  input: TermsChange,
): Promise<BookingTerms> {
  const terms = mergeTerms(booking, input);
  if (listChangedTerms(booking, terms).length === 0) {
    throw new RefusalError(coreRefusals.invalidInput, {
      message: 'These are the current terms. Change a date or an amount.',
    });
  }
  const problem = findTermsProblem(booking, terms, getDateInZone(at, booking.timeZone));
  if (problem) {
    const isAboutDates = problem.field === 'startDate' || problem.field === 'endDate';
    const refusal = isAboutDates ? bookingRefusals.invalidDates : coreRefusals.invalidInput;
    throw createFieldRefusal(refusal, problem.field, problem.message);
  }
  if (
    isCounterOfferUnavailable(booking, actor, terms) ||
    !(await canMoveBooking(transaction, booking.id, terms))
  ) {
    throw new RefusalError(bookingRefusals.listingFull, {
      message: 'This place has no free spot on some of those days.',
    });
  }
  return terms;
}

async function addProposal(change: PartyChange, input: ProposalInput): Promise<Proposal> {
  const { transaction, booking, actor } = change;
  if (isUnpaidState(booking.state))
    await assertNotBlocked(transaction, booking.tenantId, booking.providerId);
  const terms = await resolveTerms(change, input);
  if (!needsNewSignatures(booking.state))
    return openProposal(change, { kind: 'change', ...terms, ...UNSIGNED });

  const signature = parseInput(signatureInputSchema, input);
  const agreement = await draftAgreement(change, terms);
  assertSignatureFits(agreement, actor, signature);
  return openProposal(change, {
    kind: 'change',
    ...terms,
    agreement,
    signedName: signature.typedName,
  });
}

/** Adds the tenant's `offer` to a new request, unless it equals the listing's amounts. */
export async function addOffer(change: PartyChange, offer: TermsChange): Promise<void> {
  const terms = mergeTerms(change.booking, offer);
  if (listChangedTerms(change.booking, terms).length === 0) return;
  await addProposal(change, terms);
  await completeChange(change);
}

export function proposeChange(
  context: Context,
  key: BookingKey,
  input: ProposalInput,
): Promise<Proposal> {
  return performAction(context, key, 'propose_change', (change) => addProposal(change, input));
}

export function previewProposal(
  context: Context,
  key: BookingKey,
  input: TermsChange,
): Promise<AgreementDraft> {
  return performAction(context, key, 'propose_change', async (change) => {
    // The text names the address, which the tenant must not see before the provider sends it.
    if (!needsNewSignatures(change.booking.state))
      throw new RefusalError(bookingRefusals.wrongState);
    return draftAgreement(change, await resolveTerms(change, input));
  });
}

export function proposeEnd(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'propose_end', async (change) => {
    const { booking, at } = change;
    const endDate = getEarlyEndDate(booking.rentPeriods, getDateInZone(at, booking.timeZone));
    await openProposal(change, {
      kind: 'early_end',
      ...mergeTerms(booking, { endDate }),
      ...UNSIGNED,
    });
  });
}
