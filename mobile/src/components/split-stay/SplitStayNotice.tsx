import type { Booking } from '@semestay/contract/bookings';
import { formatDateRange } from '@semestay/contract/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';

/** Links a tenant's booking to the other of their two sublets back to back. */
export function SplitStayNotice({ booking }: { booking: Booking }): ReactElement | null {
  const { otherStay, actions } = booking;
  if (!otherStay) return null;

  const dates = formatDateRange(otherStay.startDate, otherStay.endDate);
  const action = {
    label: 'View the other booking',
    onPress: () => router.replace(`/booking/${otherStay.id}`),
  };
  if (!otherStay.hasFallenThrough) {
    return (
      <Notice
        icon="swap-horizontal"
        message={`Your other sublet is for ${dates}.`}
        action={action}
      />
    );
  }
  const choice = actions.includes('cancel') ? ' You can keep this one, or cancel it for free.' : '';
  return (
    <Notice
      tone="caution"
      message={`Your other sublet, for ${dates}, fell through.${choice}`}
      action={action}
    />
  );
}
