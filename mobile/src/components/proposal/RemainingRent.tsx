import {
  getFirstPaymentCents,
  isUnpaidState,
  listRentCharges,
  planRent,
  type Booking,
  type BookingTerms,
  type RentPlan,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { OwedRentRow } from '@/components/booking/OwedRentRow';
import { getCounterpartName } from '@/components/booking/party-names';
import { RentScheduleRows } from '@/components/booking/RentScheduleRows';
import { AppText, Card, KeyValueRow, Section } from '@/components/ui';

function describePaidRent({ state, money, pair }: Booking, plan: RentPlan): string {
  if (isUnpaidState(state)) return pair ? 'For one spot, in USD' : 'In USD';
  if (state !== 'paid_escrow') return 'Rent that is already paid is not repriced or refunded.';
  const escrowCents = getFirstPaymentCents(plan);
  const refundCents = money.escrowCents - escrowCents;
  const refund = refundCents > 0 ? ` The other ${formatMoney(refundCents)} is refunded.` : '';
  return `The ${formatMoney(escrowCents)} stays in escrow until move-in.${refund}`;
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
  const plan = planRent(booking, terms);
  const periods = listRentCharges({ ...booking, ...plan });
  const owedPeriods = periods.filter(({ dueDate }) => dueDate <= today);

  const title =
    booking.role === 'tenant' ? 'Left to pay' : `Left for ${getCounterpartName(booking)} to pay`;

  return (
    <Section title={title} description={describePaidRent(booking, plan)}>
      <Card role="group" aria-label={title}>
        {isUnpaidState(state) ? (
          <KeyValueRow
            label="First month and deposit"
            description={
              plan.joinedRentCents > 0
                ? `With ${formatMoney(plan.joinedRentCents)} of later rent`
                : undefined
            }
            value={formatMoney(getFirstPaymentCents(plan))}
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
