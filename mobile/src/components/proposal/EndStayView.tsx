import { getEarlyEndDate, mergeTerms, type Booking } from '@semestay/contract/bookings';
import { formatCalendarDate } from '@semestay/contract/core';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { returnToBooking } from '@/components/booking/BookingScreen';
import { getCounterpartName } from '@/components/booking/party-names';
import { AppText, Button, Notice, ScrollBody, SubmitButton } from '@/components/ui';
import { sendBookingCommand } from '@/lib/api/bookings';
import { ChangePreview } from './ChangePreview';
import { EarlyEndNotice } from './EarlyEndNotice';

export function EndStayView({ booking }: { booking: Booking }): ReactElement {
  const { id, rentPeriods, today } = booking;
  const endDate = getEarlyEndDate(rentPeriods, today);
  const request = useMutation({
    mutationFn: () => sendBookingCommand('POST /bookings/:id/end/propose', { id }),
    onSuccess: () => returnToBooking(id),
  });

  if (endDate >= booking.endDate) {
    return (
      <ScrollBody footer={<Button label="Back to booking" onPress={() => returnToBooking(id)} />}>
        <Notice
          icon="calendar"
          title={`The stay already ends on ${formatCalendarDate(booking.endDate)}`}
          message="It can’t end sooner, because its last day never moves before today or before the last day paid for."
        />
      </ScrollBody>
    );
  }

  const footer = (
    <>
      <SubmitButton
        label="Ask to end the stay"
        error={request.error}
        isLoading={request.isPending}
        onPress={request.mutate}
      />
      <Button
        label="Choose another last day"
        variant="ghost"
        size="small"
        onPress={() => router.replace(`/booking/${id}/change`)}
      />
    </>
  );

  return (
    <ScrollBody footer={footer}>
      <AppText role="heading" variant="heading">
        Change of plans?
      </AppText>
      <AppText color="muted">Nothing changes unless {getCounterpartName(booking)} agrees.</AppText>
      <EarlyEndNotice booking={booking} endDate={endDate} />
      <ChangePreview booking={booking} terms={mergeTerms(booking, { endDate })} />
    </ScrollBody>
  );
}
