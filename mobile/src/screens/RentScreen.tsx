import { isClosedState, type Booking } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { MoneySection } from '@/components/booking/MoneySection';
import { AutoPaySwitch, canSetAutoPay, RentSection } from '@/components/booking/RentSection';
import { BookingInstruments } from '@/components/payments/BookingInstruments';
import { canSharePayerLink, PayerLinkRow } from '@/components/payments/PayerLinkRow';
import { ListGroup, ListRow, ScrollBody } from '@/components/ui';
import { refreshBookingQueries } from '@/lib/api/bookings';

function renderRent(booking: Booking): ReactElement {
  const { id, state, stayEndedAt, receipts } = booking;
  return (
    <ScrollBody onRefresh={refreshBookingQueries}>
      <MoneySection booking={booking} />
      {(!isClosedState(state) || stayEndedAt !== null) && <RentSection booking={booking} />}
      <ListGroup>
        {canSetAutoPay(booking) && <AutoPaySwitch booking={booking} />}
        {canSharePayerLink(booking) && <PayerLinkRow booking={booking} />}
        {receipts.length > 0 && (
          <ListRow
            icon="receipt"
            tone="neutral"
            label="Receipts"
            onPress={() => router.push(`/booking/${id}/receipts`)}
          />
        )}
      </ListGroup>
      <BookingInstruments booking={booking} />
    </ScrollBody>
  );
}

export function RentScreen(): ReactElement {
  return <BookingScreen title="Rent and payments">{renderRent}</BookingScreen>;
}
