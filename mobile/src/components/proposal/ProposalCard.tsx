import type { BookingSummary } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { Deadline } from '@/components/booking/Deadline';
import { TermsComparison } from './TermsComparison';

/** The booking's open proposal, if it has one. */
export function ProposalCard({ booking }: { booking: BookingSummary }): ReactElement | null {
  const { proposal, timeZone } = booking;
  if (!proposal) return null;
  const deadline = { label: 'The proposal lapses on', at: proposal.expiresAt };
  return (
    <>
      <TermsComparison booking={booking} terms={proposal} />
      <Deadline booking={{ deadline, timeZone }} />
    </>
  );
}
