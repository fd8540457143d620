import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { RoomPhotoSection } from '@/components/room-photos/RoomPhotoSection';
import { Notice, ScrollBody } from '@/components/ui';
import { refreshBookingQueries } from '@/lib/api/bookings';

export function RoomPhotosScreen(): ReactElement {
  return (
    <BookingScreen title="Room photos">
      {(booking) => (
        <ScrollBody onRefresh={refreshBookingQueries}>
          <Notice
            icon="lock-closed"
            message="A dated record of the room protects the deposit. You both see every photo, and once saved neither of you can change or remove it."
          />
          <RoomPhotoSection booking={booking} phase="move_in" />
          <RoomPhotoSection booking={booking} phase="move_out" />
        </ScrollBody>
      )}
    </BookingScreen>
  );
}
