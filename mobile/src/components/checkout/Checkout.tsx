import type { AmountDue, Booking } from '@semestay/contract/bookings';
import { useIsMutating } from '@tanstack/react-query';
import { Redirect, router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { UnavailableStep } from '@/components/booking/BookingScreen';
import { SkeletonPage, useIsTopLayer } from '@/components/ui';
import { CheckoutView } from './CheckoutView';
import { chargeMutationKey, PaymentSheet } from './PaymentSheet';

/** The booking's amounts when the sheet was opened. */
interface SheetAmounts {
  amountDue: AmountDue;
  chargedCents: number;
}

/** The sheet stays mounted while the booking changes, and closes before the screen moves on. */
export function Checkout({ booking }: { booking: Booking }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [sheetAmounts, setSheetAmounts] = useState<SheetAmounts>();
  const [hasPaid, setHasPaid] = useState(false);
  const isAwaitingResponse = useIsMutating({ mutationKey: chargeMutationKey }) > 0;
  const isSheetClosed = useIsTopLayer();
  // A charge whose result the sheet did not get: a slow one, a payer's, or one with a lost response.
  const hasUnreportedCharge =
    booking.pendingChargeCents > 0 ||
    (sheetAmounts !== undefined && booking.money.chargedCents > sheetAmounts.chargedCents);
  const amountDue =
    booking.actions.includes('pay') && !hasUnreportedCharge ? booking.amountDue : null;
  if (isSheetOpen && !amountDue && !isAwaitingResponse) setIsSheetOpen(false);

  useEffect(() => {
    if (hasPaid && isSheetClosed) router.dismissTo(`/stays?paid=${booking.id}`);
  }, [hasPaid, isSheetClosed, booking.id]);

  function openSheet(payment: AmountDue): void {
    setSheetAmounts({ amountDue: payment, chargedCents: booking.money.chargedCents });
    setIsSheetOpen(true);
  }

  function renderBody(): ReactElement {
    if (hasPaid) return <SkeletonPage />;
    if (amountDue)
      return <CheckoutView booking={booking} amountDue={amountDue} onPay={openSheet} />;
    if (!isSheetClosed) return <SkeletonPage />;
    if (hasUnreportedCharge) return <Redirect href={`/booking/${booking.id}/payment`} />;
    return <UnavailableStep booking={booking} title="Nothing to pay right now" />;
  }

  return (
    <>
      {renderBody()}
      {sheetAmounts && (
        <PaymentSheet
          isOpen={isSheetOpen}
          onClose={() => setIsSheetOpen(false)}
          bookingId={booking.id}
          payment={sheetAmounts.amountDue}
          onPaid={() => setHasPaid(true)}
        />
      )}
    </>
  );
}
