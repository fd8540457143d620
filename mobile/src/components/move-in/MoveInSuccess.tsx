import {
  bookingActionRules,
  CONDITION_PHOTO_DAYS,
  getFirstPaymentCents,
  listRentCharges,
  type Booking,
} from '@semestay/contract/bookings';
import { addCalendarDays, formatCalendarDate, formatMoney } from '@semestay/contract/core';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { getCounterpartName } from '@/components/booking/party-names';
import { describeRentCover } from '@/components/payments/PayerLinkRow';
import { Button, ScrollBody, SuccessState, type Fact } from '@/components/ui';
import { navigateBack } from '@/lib/navigation';
import { buildLastDayFact } from './last-day-fact';

function listNextSteps(booking: Booking): Fact[] {
  const { actions, startDate, autoPay } = booking;
  const [nextRent] = listRentCharges(booking);
  const steps: Fact[] = [];
  if (actions.includes('add_move_in_photos')) {
    steps.push({
      icon: 'camera-outline',
      label: `Photograph the room by ${formatCalendarDate(addCalendarDays(startDate, CONDITION_PHOTO_DAYS), 'MMM d')}`,
      description: 'The photos show how you found it.',
    });
  }
  if (nextRent) {
    steps.push({
      icon: 'wallet-outline',
      label: `${formatMoney(nextRent.amountCents)} rent on ${formatCalendarDate(nextRent.dueDate)}`,
      description:
        describeRentCover(booking) ??
        (autoPay ? 'It is charged automatically.' : 'We’ll tell you when to pay it.'),
    });
  }
  return [...steps, buildLastDayFact(booking)];
}

export function MoveInSuccess({ booking }: { booking: Booking }): ReactElement {
  const bookingPath = `/booking/${booking.id}`;
  const footer = <Button label="Done" onPress={() => navigateBack(bookingPath)} />;
  return (
    <ScrollBody footer={footer} className="justify-center gap-2">
      <SuccessState
        icon="key"
        title="Welcome home"
        message={`You have moved in. ${formatMoney(getFirstPaymentCents(booking))} is released to ${getCounterpartName(booking)}.`}
        nextSteps={listNextSteps(booking)}
      />
      {booking.actions.includes('add_move_in_photos') && (
        <Button
          label={bookingActionRules.add_move_in_photos.label}
          variant="ghost"
          size="small"
          onPress={() => router.replace(`${bookingPath}/photos`)}
        />
      )}
    </ScrollBody>
  );
}
