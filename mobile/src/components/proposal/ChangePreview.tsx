import {
  buildRentSchedule,
  sumAmounts,
  type Booking,
  type BookingTerms,
} from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { RemainingRent } from './RemainingRent';
import { TermsComparison } from './TermsComparison';

/** What a proposal of `terms` would show, before it is sent. */
export function ChangePreview({
  booking,
  terms,
}: {
  booking: Booking;
  terms: BookingTerms;
}): ReactElement {
  const rentDifferenceCents = sumAmounts(buildRentSchedule(terms)) - booking.totalRentCents;
  return (
    <>
      <TermsComparison booking={booking} terms={{ ...terms, rentDifferenceCents }} />
      <RemainingRent booking={booking} terms={terms} />
    </>
  );
}
