import { getFirstPaymentCents, type Booking } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { getCounterpartName } from '@/components/booking/party-names';
import { SuccessState, type Fact } from '@/components/ui';
import { formatInstantInZone } from '@/lib/format-instant';

function listNextSteps(booking: Booking): Fact[] {
  const { role, state, deadline, timeZone } = booking;
  const name = getCounterpartName(booking);
  const isTenant = role === 'tenant';
  const dueTime = deadline ? `By ${formatInstantInZone(deadline.at, timeZone)}.` : undefined;
  const signature: Fact = { icon: 'create-outline', label: `${name} signs`, description: dueTime };
  const payment: Fact = {
    icon: 'wallet-outline',
    label: `${isTenant ? 'You pay' : `${name} pays`} ${formatMoney(getFirstPaymentCents(booking))} into escrow`,
    description: state === 'signed' ? dueTime : 'Nothing is due until you have both signed.',
  };
  const moveIn: Fact = {
    icon: 'key-outline',
    label: `Move-in is on ${formatCalendarDate(booking.startDate)}`,
    description: isTenant ? `${name} is paid only after that.` : 'You are paid after that.',
  };
  return state === 'signed' ? [payment, moveIn] : [signature, payment, moveIn];
}

export function SigningSuccess({ booking }: { booking: Booking }): ReactElement {
  const wording =
    booking.state === 'signed'
      ? { title: 'You have both signed', message: 'The agreement is locked. Nobody can edit it.' }
      : {
          title: 'You have signed',
          message: `We’ll tell you as soon as ${getCounterpartName(booking)} has too.`,
        };
  return <SuccessState icon="checkmark" nextSteps={listNextSteps(booking)} {...wording} />;
}
