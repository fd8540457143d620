import {
  isAcceptedAndLive,
  listChangedTerms,
  type Booking,
  type Proposal,
} from '@semestay/contract/bookings';
import { useState, type ReactElement } from 'react';
import { UnavailableStep } from '@/components/booking/BookingScreen';
import { acceptProposal } from '@/lib/api/bookings';
import { ProposalSigningSuccess } from './ProposalSigningSuccess';
import { ProposalView } from './ProposalView';

export function ProposalFlow({ booking }: { booking: Booking }): ReactElement {
  const { proposal } = booking;
  const [submittedProposal, setSubmittedProposal] = useState<Proposal>();

  if (proposal) {
    return (
      // A newer proposal gets an empty signature form and no open confirmation.
      <ProposalView
        key={proposal.id}
        booking={booking}
        proposal={proposal}
        onSign={(signature) => {
          setSubmittedProposal(proposal);
          return acceptProposal(proposal, signature);
        }}
      />
    );
  }

  // The booking decides, so that a signature whose response was lost also ends in success.
  const hasJustSigned =
    submittedProposal !== undefined &&
    isAcceptedAndLive(booking) &&
    listChangedTerms(booking, submittedProposal).length === 0;
  return hasJustSigned ? (
    <ProposalSigningSuccess booking={booking} />
  ) : (
    <UnavailableStep booking={booking} title="No proposal is open" />
  );
}
