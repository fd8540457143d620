import {
  getFirstPaymentCents,
  isUnpaidState,
  listUnpaidRent,
  planRentPeriods,
  type Booking,
  type BookingTerms,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { OwedRentRow } from '@/components/booking/OwedRentRow';
import { RentScheduleRows } from '@/components/booking/RentScheduleRows';
import { AppText, Card, KeyValueRow, Section } from '@/components/ui';

function describePaidRent({ state, money, pair }: Booking): string {
  if (isUnpaidState(state)) return pair ? 'For one spot, in USD' : 'In USD';
  return state === 'paid_escrow'
    ? `The ${formatMoney(money.escrowCents)} stays in escrow until move-in.`
    : 'Rent that is already paid is not repriced or refunded.';
}

/** What would still be paid if `booking` changed to `terms`. */
export function RemainingRent({
  booking,
  terms,
}: {
  booking: Booking;
  terms: BookingTerms;
}): ReactElement {
  const { today, state } = booking;
  const periods = listUnpaidRent({
    ...booking,
    rentPeriods: planRentPeriods(terms, booking.rentPeriods),
  });
  const owedPeriods = periods.filter(({ dueDate }) => dueDate <= today);

  return (
    <Section title="Left to pay" description={describePaidRent(booking)}>
      <Card role="group" aria-label="Left to pay">
        {isUnpaidState(state) ? (
          <KeyValueRow
            label="First month and deposit"
            value={formatMoney(getFirstPaymentCents(terms))}
          />
        ) : (
          periods.length === 0 && <AppText color="muted">No more rent is due.</AppText>
        )}
        {owedPeriods.map((period) => (
          <OwedRentRow key={period.dueDate} rent={period} today={today} />
        ))}
        <RentScheduleRows schedule={periods.slice(owedPeriods.length)} />
      </Card>
    </Section>
  );
}
