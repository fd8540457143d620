import {
  bookingRefusals,
  describeProposal,
  joinSentences,
  mergeTerms,
  signatureInputSchema,
  type PartyText,
  type ProposalAcceptance,
} from '@semestay/contract/bookings';
import { coreRefusals } from '@semestay/contract/core';
import type { Context } from '../../../context';
import { insertAgreement, saveSignature } from '../../../queries/agreements';
import { enableRemainingDates } from '../../../queries/listing-spots';
import {
  closeOpenProposal,
  findClosedProposal,
  type OpenProposal,
  type ProposalOutcome,
} from '../../../queries/proposals';
import { resolveReferences } from '../../../queries/text-references';
import { parseInput, RefusalError, requireFound } from '../../../refusal-error';
import { referToUser } from '../../alerts/text-references';
import { issueAgreement } from '../agreements/issue-agreement';
import { assertSignatureFits } from '../agreements/sign-agreement';
import { refuseOverfilling, reserveSpot } from '../answer-request';
import { changeTerms } from '../change-terms';
import { shortenStay } from '../finish-stay';
import { alertIfConsentOutdated } from '../move-in/consent-status';
import type { BookingChange, PartyChange } from '../steps/booking-change';
import { performAction, type BookingKey } from '../steps/perform-action';
import { describeDeadline, recordEvent } from '../steps/record-event';
import { reloadBooking } from '../steps/run-due-steps';
import { applyToEachHalf } from './pair-halves';
import { toProposal } from './to-proposal';

export interface ProposalKey extends BookingKey {
  proposalId: string;
}

const messagesByOutcome: Record<ProposalOutcome, string> = {
  accepted: 'This proposal has already been accepted.',
  declined: 'This proposal has already been declined.',
  withdrawn: 'This proposal was withdrawn.',
  replaced: 'A newer proposal has replaced this one.',
  lapsed: 'This proposal has lapsed.',
};

/** Runs `applyAnswer` on the proposal of `key`, if it is open and the caller is the `expectedParty`. */
function answerProposal(
  context: Context,
  key: ProposalKey,
  expectedParty: 'proposer' | 'recipient',
  applyAnswer: (change: PartyChange, proposal: OpenProposal) => Promise<void>,
): Promise<void> {
  return performAction(context, key, 'propose_change', async (change) => {
    const { proposal } = change.booking;
    if (proposal?.id !== key.proposalId) {
      const { outcome } = requireFound(
        await findClosedProposal(change.transaction, key.bookingId, key.proposalId),
      );
      throw new RefusalError(bookingRefusals.proposalClosed, {
        message: messagesByOutcome[outcome],
      });
    }
    const party = proposal.proposedBy === change.actor ? 'proposer' : 'recipient';
    if (party !== expectedParty) throw new RefusalError(coreRefusals.wrongParty);
    await applyAnswer(change, proposal);
  });
}

/** Stores the proposal's agreement, if it has one, with the proposer's signature and the actor's. */
async function signNewAgreement(
  { transaction, booking, actor, at }: PartyChange,
  { agreement, signedName, proposedBy, createdAt }: OpenProposal,
  acceptance: ProposalAcceptance,
): Promise<void> {
  if (!agreement || !signedName) return;
  const signature = parseInput(signatureInputSchema, acceptance);
  assertSignatureFits(agreement, actor, signature);
  await insertAgreement(transaction, booking.id, agreement, at);
  await saveSignature(
    transaction,
    booking.id,
    { role: proposedBy, typedName: signedName },
    new Date(createdAt),
  );
  await saveSignature(transaction, booking.id, { role: actor, ...signature }, at);
}

async function adoptTerms(
  half: BookingChange,
  proposal: OpenProposal,
  subject: PartyText,
): Promise<void> {
  const { transaction, booking, at } = half;
  const text = joinSentences(
    subject,
    'accepted the proposal.',
    describeProposal(toProposal(booking, proposal, at)),
  );
  await closeOpenProposal(transaction, booking.id, 'accepted');
  const change = await changeTerms(half, mergeTerms(proposal));
  await alertIfConsentOutdated(change);

  if (booking.state === 'requested') return reserveSpot(change, text);
  const title = 'Change agreed';
  if (booking.state === 'accepted' && booking.hasAgreement) {
    return issueAgreement(change, {
      title,
      text,
      nextStep: 'You both sign the new agreement next.',
    });
  }
  const signing = proposal.agreement ? 'You have both signed the new agreement.' : '';
  const deadline = describeDeadline(await reloadBooking(change));
  await recordEvent(change, {
    title,
    text: joinSentences(text, signing),
    nextStep: deadline,
    topic: 'money',
  });
}

async function acceptEarlyEnd(change: PartyChange): Promise<void> {
  await closeOpenProposal(change.transaction, change.booking.id, 'accepted');
  await shortenStay(change, 'You both agreed to end the stay.');
}

/** Withdraws the actor's own proposal, or declines the other party's. */
function dismissProposal(change: PartyChange): Promise<void> {
  const { proposal } = change.booking;
  const outcome = proposal?.proposedBy === change.actor ? 'withdrawn' : 'declined';
  const predicate = `${outcome === 'withdrawn' ? 'withdrew' : 'declined'} the proposal.`;
  const title = proposal?.kind === 'early_end' ? 'The stay continues' : `Proposal ${outcome}`;
  return applyToEachHalf(change, async (half, subject) => {
    await closeOpenProposal(half.transaction, half.booking.id, outcome);
    const text = joinSentences(subject, predicate, 'The dates and amounts stay as they were.');
    await recordEvent(half, { title, text, topic: 'deadline' });
  });
}

export function acceptProposal(
  context: Context,
  key: ProposalKey,
  acceptance: ProposalAcceptance,
): Promise<void> {
  return answerProposal(context, key, 'recipient', async (change, proposal) => {
    const { transaction, booking, actor, at } = change;
    if (proposal.kind === 'early_end') return acceptEarlyEnd(change);
    if (acceptance.letRemainingDates && actor === 'provider') {
      await enableRemainingDates(transaction, booking.listingId, at);
    }
    if (actor === 'tenant' && booking.requestObstacle === 'remaining_dates_off') {
      const message = await resolveReferences(
        transaction,
        `Your days are free, but ${referToUser(booking.providerId)} must first turn on ` +
          '“Let the remaining dates” for this listing. Ask them in the chat, then accept.',
        booking.tenantId,
      );
      throw new RefusalError(bookingRefusals.listingFull, { message });
    }
    await signNewAgreement(change, proposal, acceptance);
    await applyToEachHalf(change, (half, subject) => adoptTerms(half, proposal, subject));
  }).catch(refuseOverfilling);
}

export function declineProposal(context: Context, key: ProposalKey): Promise<void> {
  return answerProposal(context, key, 'recipient', dismissProposal);
}

export function withdrawProposal(context: Context, key: ProposalKey): Promise<void> {
  return answerProposal(context, key, 'proposer', dismissProposal);
}

export function agreeToEnd(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'agree_to_end', acceptEarlyEnd);
}

export function dismissEnd(context: Context, key: BookingKey): Promise<void> {
  return performAction(context, key, 'dismiss_end', dismissProposal);
}
