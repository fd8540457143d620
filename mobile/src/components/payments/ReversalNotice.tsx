import type { Booking } from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';

export function ReversalNotice({ booking }: { booking: Booking }): ReactElement | null {
  if (!booking.reversedCents) return null;
  return (
    <Notice
      tone="caution"
      title="A payment was reversed"
      message={`A bank reversed ${formatMoney(booking.reversedCents)}. Support is looking into it, and this booking’s payouts and refunds wait until then.`}
    />
  );
}
