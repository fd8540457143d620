import {
  bookingActionRules,
  bookingEndpoints,
  listUnpaidRent,
  type Booking,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingInstruments } from '@/components/payments/BookingInstruments';
import { DisclosureRow, KeyValueRow, showErrorToast, SwitchRow } from '@/components/ui';
import { sendBookingCommand } from '@/lib/api/bookings';
import { RentPeriodGroups } from './RentPeriodGroups';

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
      sendBookingCommand(bookingEndpoints.setAutoPay, { id: booking.id }, { autoPay }),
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
  const { role, rentCents, depositCents, depositReturn, today } = booking;
  const hasOwedRent = listUnpaidRent(booking).some(({ dueDate }) => dueDate <= today);
  const deposit = depositCents > 0 ? formatMoney(depositCents) : 'no';
  return (
    <DisclosureRow
      icon="calendar"
      tone="neutral"
      label={role === 'tenant' ? 'Rent and payments' : 'Rent and payouts'}
      description={`${formatMoney(rentCents)} a month, ${deposit} deposit`}
      isExpandedByDefault={hasOwedRent || depositReturn?.hasChargeFailed}
    >
      <View role="group" aria-label="Rent schedule" className="gap-3">
        <RentPeriodGroups booking={booking} />
        <KeyValueRow label="Total rent" value={formatMoney(booking.totalRentCents)} isTotal />
      </View>
      <BookingInstruments booking={booking} />
    </DisclosureRow>
  );
}
