import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BookingMainAction } from '@/components/booking/BookingNextAction';
import { useBooking } from '@/lib/api/bookings';

/** Keeps an action such as "Send agreement" in reach once messages have pushed its card away. */
export function PinnedBookingAction({ bookingId }: { bookingId: string }): ReactElement | null {
  const { data: booking } = useBooking(bookingId);
  if (!booking?.mainAction) return null;
  return (
    <View className="border-b border-hairline px-4 py-2">
      <BookingMainAction booking={booking} />
    </View>
  );
}
