import { isUnpaidState, listUnpaidRent, type Booking } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui';

export function canSharePayerLink(booking: Booking): boolean {
  const hasComingPayment = isUnpaidState(booking.state) || listUnpaidRent(booking).length > 0;
  return booking.role === 'tenant' && (hasComingPayment || booking.payerLink !== null);
}

export function describeRentCover({ payerLink }: Booking): string | undefined {
  const cover = payerLink?.rentCover;
  return cover
    ? `${cover.payerName} pays your later rent, up to ${formatMoney(cover.remainingCents)}.`
    : undefined;
}

export function PayerLinkRow({ booking }: { booking: Booking }): ReactElement {
  const linkState = booking.payerLink ? 'Your link is on.' : 'Send a parent a payment link.';
  return (
    <ListRow
      icon="people"
      tone="neutral"
      label="Someone else pays"
      description={describeRentCover(booking) ?? linkState}
      onPress={() => router.push(`/booking/${booking.id}/payer`)}
    />
  );
}
