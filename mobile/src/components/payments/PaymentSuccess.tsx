import { DISPUTE_WINDOW_HOURS, type Booking, type LatestCharge } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import { useState, type ReactElement } from 'react';
import { buildLastDayFact } from '@/components/move-in/last-day-fact';
import { SuccessState, type Fact } from '@/components/ui';

export interface ChargeProps {
  booking: Booking;
  charge: LatestCharge;
}

export function describeCharge({ amountCents, methodLabel }: LatestCharge): string {
  return methodLabel ? `${formatMoney(amountCents)} from ${methodLabel}` : formatMoney(amountCents);
}

function listEscrowSteps(booking: Booking): Fact[] {
  const { startDate, today } = booking;
  return [
    {
      icon: 'key-outline',
      label:
        startDate > today ? `Move in on ${formatCalendarDate(startDate)}` : 'Move in from today',
      description: 'Your money waits in escrow until you do.',
    },
    {
      icon: 'home-outline',
      label: 'Confirm, or report a problem',
      description: `${DISPUTE_WINDOW_HOURS} hours of silence counts as confirmation.`,
    },
  ];
}

/** The next rent is left to the stay's card, which follows in My Stays. */
function listNextSteps(booking: Booking): Fact[] {
  const { role, state, status, paidThroughDate, stayEndedAt, amountDue } = booking;
  if (state === 'paid_escrow') return listEscrowSteps(booking);

  const isRentPayment = role === 'tenant' && (state === 'released' || stayEndedAt !== null);
  if (!isRentPayment || !paidThroughDate) {
    return [{ icon: 'calendar-outline', label: status.label, description: status.sentence }];
  }
  const paidRent: Fact = {
    icon: 'wallet-outline',
    label: `Rent is paid through ${formatCalendarDate(paidThroughDate)}`,
    description: amountDue
      ? 'The rent after that is already due.'
      : 'The receipt is in your booking.',
  };
  return stayEndedAt || amountDue ? [paidRent] : [paidRent, buildLastDayFact(booking)];
}

export function PaymentSuccess({ booking, charge }: ChargeProps): ReactElement {
  const isInEscrow = booking.state === 'paid_escrow';
  return (
    <SuccessState
      icon={isInEscrow ? 'shield-checkmark' : 'checkmark'}
      title={isInEscrow ? 'Your spot is secured' : 'Payment complete'}
      message={`${describeCharge(charge)} went through.`}
      nextSteps={listNextSteps(booking)}
    />
  );
}

/** PaymentSuccess for the booking's latest charge, until the booking moves to another state. */
export function RecentPayment({ booking }: { booking: Booking }): ReactElement | null {
  const { state, latestCharge } = booking;
  const [stateAtMount] = useState(state);
  if (state !== stateAtMount || latestCharge?.status !== 'succeeded') return null;
  return <PaymentSuccess booking={booking} charge={latestCharge} />;
}
