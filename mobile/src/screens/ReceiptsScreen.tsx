import type { Booking } from '@semestay/contract/bookings';
import type { ReactElement } from 'react';
import { BookingScreen, UnavailableStep } from '@/components/booking/BookingScreen';
import { ReceiptCard } from '@/components/booking/ReceiptCard';
import { ScrollBody } from '@/components/ui';
import { refreshBookingQueries } from '@/lib/api/bookings';

function renderReceipts(booking: Booking): ReactElement {
  if (booking.receipts.length === 0)
    return <UnavailableStep booking={booking} title="No receipts yet" />;
  return (
    <ScrollBody onRefresh={refreshBookingQueries}>
      {[...booking.receipts].reverse().map((receipt) => (
        <ReceiptCard key={receipt.id} receipt={receipt} booking={booking} />
      ))}
    </ScrollBody>
  );
}

export function ReceiptsScreen(): ReactElement {
  return <BookingScreen title="Receipts">{renderReceipts}</BookingScreen>;
}
