import { isClosedState, type Booking } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';
import { canSetAutoPay, describePrice } from './RentSection';

/** It names amounts only while neither the status nor a proposal does. */
function summarizeRent(booking: Booking): string | undefined {
  const { state, proposal, payerLink, autoPay, receipts } = booking;
  if ((state === 'requested' || state === 'accepted') && !proposal) return describePrice(booking);
  if (payerLink?.rentCover) return `${payerLink.rentCover.payerName} covers rent`;
  if (canSetAutoPay(booking)) return `Automatic payment is ${autoPay ? 'on' : 'off'}`;
  return receipts.length > 0 ? 'Balances and receipts' : undefined;
}

/** False for a booking that closed before any money moved. */
export function hasRentRow({ state, money, pendingChargeCents, receipts }: Booking): boolean {
  return (
    !isClosedState(state) || money.chargedCents + pendingChargeCents > 0 || receipts.length > 0
  );
}

export function RentRow({ booking }: { booking: Booking }): ReactElement {
  return (
    <ListRow
      icon="wallet"
      tone="neutral"
      label="Rent and payments"
      description={summarizeRent(booking)}
      onPress={() => router.push(`/booking/${booking.id}/rent`)}
    />
  );
}
