import {
  mergeTerms,
  planRent,
  sumAmounts,
  toInstallment,
  type Proposal,
} from '@semestay/contract/bookings';
import { getDateInZone } from '@semestay/contract/core';
import type { BookingFactsRow } from '../../../queries/booking-facts';
import type { OpenProposal } from '../../../queries/proposals';

/** What accepting `proposal` at `now` would do. An early end in arrears falls on the day it is agreed. */
export function toProposal(booking: BookingFactsRow, proposal: OpenProposal, now: Date): Proposal {
  const { id, kind, proposedBy, agreement, createdAt, expiresAt } = proposal;
  const today = getDateInZone(now, booking.timeZone);
  const terms = mergeTerms(
    proposal,
    kind === 'early_end' && proposal.endDate < today ? { endDate: today } : {},
  );
  const schedule = planRent(booking, terms).rentPeriods.map(toInstallment);
  return {
    id,
    bookingId: booking.id,
    kind,
    proposedBy,
    ...terms,
    previousTerms: mergeTerms(booking),
    schedule,
    rentDifferenceCents: sumAmounts(schedule) - sumAmounts(booking.rentPeriods),
    agreement,
    createdAt,
    expiresAt,
  };
}
