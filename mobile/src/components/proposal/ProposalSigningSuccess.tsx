import { listRentCharges, type Booking } from '@semestay/contract/bookings';
import { formatCalendarDate, formatMoney } from '@semestay/contract/core';
import type { ReactElement } from 'react';
import { SigningSuccess } from '@/components/agreement/SigningSuccess';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { Button, ScrollBody, SuccessState, type Fact } from '@/components/ui';

function listNextSteps(booking: Booking): Fact[] {
  const { startDate, endDate, today } = booking;
  const [nextRent] = listRentCharges(booking);
  const steps: Fact[] = [];
  if (startDate >= today) {
    steps.push({ icon: 'key-outline', label: `Move-in is on ${formatCalendarDate(startDate)}` });
  }
  if (nextRent) {
    steps.push({
      icon: 'wallet-outline',
      label: `${formatMoney(nextRent.amountCents)} rent is due ${formatCalendarDate(nextRent.dueDate)}`,
    });
  }
  steps.push({ icon: 'calendar-outline', label: `The last day is ${formatCalendarDate(endDate)}` });
  return steps;
}

export function ProposalSigningSuccess({ booking }: { booking: Booking }): ReactElement {
  const footer = <Button label="View booking" onPress={() => returnToBooking(booking.id)} />;
  return (
    <ScrollBody footer={footer} className="justify-center">
      {booking.state === 'signed' ? (
        <SigningSuccess booking={booking} />
      ) : (
        <SuccessState
          icon="checkmark"
          title="You have both signed"
          message="The new agreement replaces the old one, which stays on record."
          nextSteps={listNextSteps(booking)}
        />
      )}
    </ScrollBody>
  );
}
