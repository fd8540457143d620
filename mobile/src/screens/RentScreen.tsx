import { isClosedState, type Booking, type BookingAction } from '@semestay/contract/bookings';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BookingActionButtons } from '@/components/booking/BookingActionButtons';
import { BookingScreen } from '@/components/booking/BookingScreen';
import { MoneySection } from '@/components/booking/MoneySection';
import { AutoPaySwitch, canSetAutoPay, RentSection } from '@/components/booking/RentSection';
import { useBookingActions } from '@/components/booking/useBookingActions';
import { BookingInstruments } from '@/components/payments/BookingInstruments';
import { canSharePayerLink, PayerLinkRow } from '@/components/payments/PayerLinkRow';
import { ListGroup, ListRow, ScrollBody } from '@/components/ui';
import { refreshBookingQueries } from '@/lib/api/bookings';

const PAYMENT_ACTIONS: BookingAction[] = ['pay', 'approve_payment', 'pay_deposit'];

function RentView({ booking }: { booking: Booking }): ReactElement {
  const { id, state, stayEndedAt, receipts } = booking;
  const { startAction, confirmSheet } = useBookingActions(booking);
  const actions = booking.actions.filter((action) => PAYMENT_ACTIONS.includes(action));
  const footer = actions.length > 0 && (
    <BookingActionButtons booking={{ ...booking, actions }} size="regular" onAction={startAction} />
  );

  return (
    <>
      <ScrollBody onRefresh={refreshBookingQueries} footer={footer}>
        <MoneySection booking={booking} />
        <ListGroup>
          {receipts.length > 0 && (
            <ListRow
              icon="receipt"
              tone="neutral"
              label="Receipts"
              onPress={() => router.push(`/booking/${id}/receipts`)}
            />
          )}
        </ListGroup>
        {(!isClosedState(state) || stayEndedAt !== null) && <RentSection booking={booking} />}
        <ListGroup>
          {canSetAutoPay(booking) && <AutoPaySwitch booking={booking} />}
          {canSharePayerLink(booking) && <PayerLinkRow booking={booking} />}
        </ListGroup>
        <BookingInstruments booking={booking} />
      </ScrollBody>
      {confirmSheet}
    </>
  );
}

export function RentScreen(): ReactElement {
  return (
    <BookingScreen title="Rent and payments">
      {(booking) => <RentView booking={booking} />}
    </BookingScreen>
  );
}
