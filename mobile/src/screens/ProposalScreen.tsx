import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { ProposalFlow } from '@/components/proposal/ProposalFlow';

export function ProposalScreen(): ReactElement {
  return (
    <BookingScreen title="Proposal">
      {(booking) => <ProposalFlow booking={booking} />}
    </BookingScreen>
  );
}
