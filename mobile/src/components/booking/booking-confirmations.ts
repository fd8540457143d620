import {
  bookingEndpoints,
  getFirstPaymentCents,
  type BookingSummary,
} from '@semestay/contract/bookings';
import { formatDateRange, formatMoney } from '@semestay/contract/core';
import { router } from 'expo-router';
import { showToast } from '@/components/ui';
import { applyBookingChange, sendBookingCommand } from '@/lib/api/bookings';
import { playSuccessHaptic } from '@/lib/haptics';
import type { PaymentService } from '@/lib/services';
import { getCounterpartName } from './party-names';

/** The content of a ConfirmSheet. */
export interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => Promise<unknown>;
}

/** Everyone whom the provider's answer to this request applies to. */
function listApplicantNames(booking: BookingSummary): string[] {
  const { pair } = booking;
  const name = getCounterpartName(booking);
  return pair && !pair.hasDroppedOut ? [name, pair.partner.name] : [name];
}

function buildAcceptConfirmation(booking: BookingSummary): Confirmation {
  const names = listApplicantNames(booking);
  const spots = names.length === 1 ? 'a spot' : 'two spots';
  const dates = formatDateRange(booking.startDate, booking.endDate);
  return {
    title: `Accept ${names.join(' and ')}?`,
    message: `This reserves ${spots} for ${dates}. You send the agreement next, and anyone can cancel for free until it is paid.`,
    confirmLabel: names.length === 1 ? 'Accept request' : 'Accept both',
    onConfirm: async () => {
      await sendBookingCommand(bookingEndpoints.acceptBooking, { id: booking.id });
      showToast('Accepted. Send the agreement next.');
    },
  };
}

function buildDeclineConfirmation(booking: BookingSummary): Confirmation {
  const names = listApplicantNames(booking);
  return {
    title: `Decline ${names.join(' and ')}?`,
    message: 'We’ll let them know so they can keep looking. This can’t be undone.',
    confirmLabel: names.length === 1 ? 'Decline request' : 'Decline both',
    isDestructive: true,
    onConfirm: () => sendBookingCommand(bookingEndpoints.declineBooking, { id: booking.id }),
  };
}

function buildAgreementConfirmation(booking: BookingSummary): Confirmation {
  return {
    title: 'Send the agreement?',
    message: `${getCounterpartName(booking)} will see your full address with the dates, rent, deposit and house rules. Once sent, the text can’t be changed.`,
    confirmLabel: 'Send and review',
    onConfirm: async () => {
      await sendBookingCommand(bookingEndpoints.sendAgreement, { id: booking.id });
      router.navigate(`/booking/${booking.id}/agreement`);
    },
  };
}

function buildMoveInConfirmation(
  booking: BookingSummary,
  paymentService: PaymentService,
): Confirmation {
  const amount = formatMoney(getFirstPaymentCents(booking));
  return {
    title: 'Have you moved in?',
    message: `This releases your ${amount} from escrow to ${getCounterpartName(booking)} and can’t be undone. Confirm only once you have the keys and the place is as described.`,
    confirmLabel: `Yes, release ${amount}`,
    cancelLabel: 'Not yet',
    onConfirm: async () => {
      await applyBookingChange(paymentService.confirmRelease(booking.id));
      playSuccessHaptic();
      showToast('Move-in confirmed. Welcome home.');
    },
  };
}

function describeCancellationRefund(booking: BookingSummary): string {
  if (!booking.cancellationRefundCents) return 'Nothing has been paid, so cancelling is free.';
  const recipient = booking.role === 'tenant' ? 'You get' : `${getCounterpartName(booking)} gets`;
  return `${recipient} a full refund of ${formatMoney(booking.cancellationRefundCents)} from escrow.`;
}

function buildCancelConfirmation(booking: BookingSummary): Confirmation {
  return {
    title: 'Cancel this booking?',
    message: `${describeCancellationRefund(booking)} This can’t be undone.`,
    confirmLabel: 'Yes, cancel booking',
    cancelLabel: 'Keep booking',
    isDestructive: true,
    onConfirm: () => sendBookingCommand(bookingEndpoints.cancelBooking, { id: booking.id }),
  };
}

function buildDepositRetryConfirmation(booking: BookingSummary): Confirmation {
  return {
    title: 'Try the charge again?',
    message: `You are charged what is still owed of the ${formatMoney(booking.depositCents)} deposit, and ${getCounterpartName(booking)} is refunded once it goes through.`,
    confirmLabel: 'Charge me now',
    onConfirm: async () => {
      const { depositReturn } = await sendBookingCommand(bookingEndpoints.payDeposit, {
        id: booking.id,
      });
      if (depositReturn?.hasChargeFailed) showToast('The charge was declined again.', 'bad');
    },
  };
}

/** The booking actions that ask one question and need no screen of their own. */
export const confirmationBuilders = {
  accept: buildAcceptConfirmation,
  decline: buildDeclineConfirmation,
  send_agreement: buildAgreementConfirmation,
  confirm_move_in: buildMoveInConfirmation,
  pay_deposit: buildDepositRetryConfirmation,
  cancel: buildCancelConfirmation,
};
