import type { ReactElement } from 'react';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';
import { ProposalView } from '@/components/proposal/ProposalView';

export function ProposalScreen(): ReactElement {
  return (
    <BookingScreen title="Proposal">
      {(booking) =>
        booking.proposal ? (
          // A newer proposal gets an empty signature form and no open confirmation.
          <ProposalView key={booking.proposal.id} booking={booking} proposal={booking.proposal} />
        ) : (
          <UnavailableStep booking={booking} title="No proposal is open" />
        )
      }
    </BookingScreen>
  );
}
