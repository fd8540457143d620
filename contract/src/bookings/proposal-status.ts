import type { BookingView } from './booking-facts';
import type { BookingStatus } from './booking-status';
import { COUNTERPART } from './party-text';
import { getProposalHeadline } from './proposal-wording';

/** `status` with the booking's open proposal. A status that asks for attention keeps its place. */
export function mentionProposal(
  { booking, role }: BookingView,
  status: BookingStatus,
): BookingStatus {
  const { proposal, state } = booking;
  if (!proposal) return status;
  const { title, label = title, predicate } = getProposalHeadline(state, proposal.kind);
  const isOwn = proposal.proposedBy === role;
  const sentence = `${isOwn ? 'You' : COUNTERPART} ${predicate}`;
  if (status.tone === 'caution' || status.tone === 'bad') {
    return { ...status, sentence: `${status.sentence} ${sentence}` };
  }
  return isOwn
    ? { label, tone: 'note', sentence: `${sentence} Nothing changes unless ${COUNTERPART} agrees.` }
    : { label, tone: 'caution', sentence };
}
