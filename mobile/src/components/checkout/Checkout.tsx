import type { AmountDue, Booking } from '@semestay/contract/bookings';
import { Redirect, router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { UnavailableStep } from '@/components/booking/BookingScreen';
import { SkeletonPage, useIsTopLayer } from '@/components/ui';
import { CheckoutView } from './CheckoutView';
import { PaymentSheet } from './PaymentSheet';

/** The sheet stays mounted while the booking changes, and closes before the screen moves on. */
export function Checkout({ booking }: { booking: Booking }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A refresh after a lost answer must not move the open sheet on to the next rent.
  const [sheetPayment, setSheetPayment] = useState<AmountDue>();
  const [hasPaid, setHasPaid] = useState(false);
  const isSheetClosed = useIsTopLayer();
  const isChargePending = booking.pendingChargeCents > 0;
  const amountDue = booking.actions.includes('pay') && !isChargePending ? booking.amountDue : null;
  if (isSheetOpen && !amountDue) setIsSheetOpen(false);

  useEffect(() => {
    if (hasPaid && isSheetClosed) router.dismissTo(`/stays?paid=${booking.id}`);
  }, [hasPaid, isSheetClosed, booking.id]);

  function openSheet(payment: AmountDue): void {
    setSheetPayment(payment);
    setIsSheetOpen(true);
  }

  function renderBody(): ReactElement {
    if (hasPaid) return <SkeletonPage />;
    if (amountDue)
      return <CheckoutView booking={booking} amountDue={amountDue} onPay={openSheet} />;
    if (!isSheetClosed) return <SkeletonPage />;
    if (isChargePending) return <Redirect href={`/booking/${booking.id}/payment`} />;
    return <UnavailableStep booking={booking} title="Nothing to pay right now" />;
  }

  return (
    <>
      {renderBody()}
      {sheetPayment && (
        <PaymentSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          bookingId={booking.id}
          payment={sheetPayment}
          onPaid={() => setHasPaid(true)}
        />
      )}
    </>
  );
}
