import {
  bookingRefusals,
  type BookingAction,
  type BookingSummary,
} from '@semestay/contract/bookings';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { fetchBooking } from '@/lib/api/bookings';
import { isRefusal } from '@/lib/api/errors';
import { useServices } from '@/lib/services';
import { confirmationBuilders, type Confirmation } from './booking-confirmations';
import { BookingConfirmSheet } from './BookingConfirmSheet';

type ConfirmedAction = keyof typeof confirmationBuilders;
type RoutedAction = Exclude<BookingAction, ConfirmedAction>;

function isConfirmedAction(action: BookingAction): action is ConfirmedAction {
  return action in confirmationBuilders;
}

function getActionPath(action: RoutedAction, bookingId: string): string {
  const bookingPath = `/booking/${bookingId}`;
  const paths: Record<RoutedAction, string> = {
    sign: `${bookingPath}/agreement`,
    pay: `${bookingPath}/checkout`,
    set_auto_pay: `${bookingPath}/rent`,
    waive_rent: `${bookingPath}/waive`,
    dispute: `${bookingPath}/report`,
    reply_to_dispute: `${bookingPath}/reply`,
    propose_end: `${bookingPath}/end`,
    agree_to_end: `${bookingPath}/proposal`,
    dismiss_end: `${bookingPath}/proposal`,
    propose_change: `${bookingPath}/change`,
    answer_proposal: `${bookingPath}/proposal`,
    withdraw_proposal: `${bookingPath}/proposal`,
    add_move_in_photos: `${bookingPath}/photos`,
    add_move_out_photos: `${bookingPath}/photos`,
    return_deposit: `${bookingPath}/deposit`,
    review_deductions: `${bookingPath}/deposit`,
    verify_identity: '/payouts',
    add_payout_account: '/payouts',
    approve_payment: `${bookingPath}/payment`,
    cancel_payment: `${bookingPath}/payment`,
  };
  return paths[action];
}

interface BookingActions {
  /** Opens the action's screen or its confirmation. */
  startAction: (action: BookingAction) => void;
  /** The caller must render this. */
  confirmSheet: ReactNode;
}

export function useBookingActions(booking: BookingSummary): BookingActions {
  const { paymentService } = useServices();
  // The content outlives `isOpen`, so that the sheet keeps its text while it slides away.
  const [confirmation, setConfirmation] = useState<Confirmation>();
  const [isOpen, setIsOpen] = useState(false);

  /** When the booking has changed under the sheet, the sheet asks again with the new facts. */
  function showConfirmation(action: ConfirmedAction, shownBooking: BookingSummary): void {
    const command = confirmationBuilders[action](shownBooking, paymentService);
    const { onConfirm, isApplied, onApplied, ...content } = command;

    async function rethrowUnlessApplied(error: unknown): Promise<void> {
      const currentBooking = await fetchBooking(shownBooking.id).catch(() => {
        throw error;
      });
      if (isApplied(currentBooking)) return;
      if (isRefusal(error, bookingRefusals.termsChanged)) showConfirmation(action, currentBooking);
      throw error;
    }

    setConfirmation({
      ...content,
      onConfirm: (isOptionOn) => onConfirm(isOptionOn).catch(rethrowUnlessApplied).then(onApplied),
    });
  }

  function startAction(action: BookingAction): void {
    if (isConfirmedAction(action)) {
      showConfirmation(action, booking);
      setIsOpen(true);
    } else {
      router.navigate(getActionPath(action, booking.id));
    }
  }

  return {
    startAction,
    confirmSheet: confirmation && (
      <BookingConfirmSheet
        confirmation={confirmation}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    ),
  };
}
