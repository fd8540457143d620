import { bookingActionRules, listUnpaidRent, type Booking } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Card, KeyValueRow, Section, showErrorToast, SwitchRow } from '@/components/ui';
import { sendBookingCommand } from '@/lib/api/bookings';
import { JoinedRentNote } from './JoinedRentNote';
import { RentPeriodGroups } from './RentPeriodGroups';

export function describePrice({ rentCents, depositCents }: Booking): string {
  const deposit = depositCents > 0 ? formatMoney(depositCents) : 'no';
  return `${formatMoney(rentCents)} a month, ${deposit} deposit`;
}

export function canSetAutoPay(booking: Booking): boolean {
  return booking.actions.includes('set_auto_pay') && listUnpaidRent(booking).length > 0;
}

function describeAutoPay({ payerLink }: Booking, isOn: boolean): string {
  if (payerLink?.rentCover)
    return `For any rent that ${payerLink.rentCover.payerName} doesn’t cover.`;
  return isOn
    ? 'Each month is charged on its date.'
    : 'We’ll tell you when rent is due, and you pay it here.';
}

export function AutoPaySwitch({ booking }: { booking: Booking }): ReactElement {
  const change = useMutation({
    mutationFn: (autoPay: boolean) =>
      sendBookingCommand('PUT /bookings/:id/auto-pay', { id: booking.id }, { autoPay }),
    onError: showErrorToast,
    scope: { id: `auto-pay:${booking.id}` },
  });
  const isOn = change.isPending ? change.variables : booking.autoPay;

  return (
    <SwitchRow
      icon="refresh"
      tone="neutral"
      label={bookingActionRules.set_auto_pay.label}
      description={describeAutoPay(booking, isOn)}
      value={isOn}
      onChange={change.mutate}
    />
  );
}

export function RentSection({ booking }: { booking: Booking }): ReactElement {
  return (
    <Section title="Rent schedule" description={describePrice(booking)}>
      <Card role="group" aria-label="Rent schedule">
        <RentPeriodGroups booking={booking} />
        <KeyValueRow label="Total rent" value={formatMoney(booking.totalRentCents)} isTotal />
        <JoinedRentNote plan={booking} />
      </Card>
    </Section>
  );
}
