import {
  getFirstPaymentCents,
  type Booking,
  type BookingSummary,
  type RemainingDatesOffer,
} from '@semestay/contract/bookings';
import { getDisplayName } from '@semestay/contract/chat';
import {
  formatCalendarDate,
  formatDateRange,
  formatList,
  formatMoney,
} from '@semestay/contract/core';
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
  /** A switch that starts off. */
  option?: { label: string; description: string };
  onConfirm: (isOptionOn: boolean) => Promise<unknown>;
}

interface CommandConfirmation extends Confirmation {
  /** Whether `current` shows the effect of a command whose response was lost. */
  isApplied: (current: Booking) => boolean;
  onApplied?: () => void;
}

/** The server refuses the command if the booking is no longer what the confirmation described. */
function expectRevision({ revision }: BookingSummary): { expectedRevision: string } {
  return { expectedRevision: revision };
}

/** Everyone whom the provider's answer to this request applies to. */
function listApplicantNames(booking: BookingSummary): string[] {
  const { pair } = booking;
  const name = getCounterpartName(booking);
  return pair && !pair.hasDroppedOut ? [name, pair.partner.name] : [name];
}

function describeOffer({ dates, rentCents }: RemainingDatesOffer): Confirmation['option'] {
  const stretches = dates.map(
    ({ from, to }) => `${formatCalendarDate(from, 'MMM d')} to ${formatCalendarDate(to, 'MMM d')}`,
  );
  return {
    label: `Keep ${formatList(stretches)} on offer?`,
    description: `That is ${formatMoney(rentCents)} more.`,
  };
}

/** What accepting a request asks or says about the listing's remaining dates. */
export function describeRemainingDatesChoice({ remainingDatesOffer: offer }: BookingSummary): {
  condition: string;
  option: Confirmation['option'];
  isRequired: boolean;
} {
  const isRequired = offer?.isRequired ?? false;
  return {
    condition: isRequired
      ? 'Your spots are taken, but not on these days. Accepting turns on “Let the remaining dates” for this listing. '
      : '',
    option: offer && !isRequired ? describeOffer(offer) : undefined,
    isRequired,
  };
}

function buildAcceptConfirmation(booking: BookingSummary): CommandConfirmation {
  const names = listApplicantNames(booking);
  const spots = names.length === 1 ? 'a spot' : 'two spots';
  const dates = formatDateRange(booking.startDate, booking.endDate);
  const { condition, option, isRequired } = describeRemainingDatesChoice(booking);
  const price = booking.proposal
    ? ` at ${formatMoney(booking.rentCents)} a month, and sets the open offer aside`
    : '';
  return {
    title: `Accept ${formatList(names)}?`,
    message: `${condition}This reserves ${spots} for ${dates}${price}. You send the agreement next, and anyone can cancel for free until it is paid.`,
    confirmLabel: names.length === 1 ? 'Accept request' : 'Accept both',
    option,
    onConfirm: (isOptionOn) => {
      const acceptance = {
        ...expectRevision(booking),
        letRemainingDates: isOptionOn || isRequired,
      };
      return sendBookingCommand('POST /bookings/:id/accept', { id: booking.id }, acceptance);
    },
    // An accepted offer reaches the same state on other terms.
    isApplied: ({ state }) => state === 'accepted' && !booking.proposal,
    onApplied: () => showToast('Accepted. Send the agreement next.'),
  };
}

function buildDeclineConfirmation(booking: BookingSummary): CommandConfirmation {
  const names = listApplicantNames(booking);
  return {
    title: `Decline ${formatList(names)}?`,
    message: 'We’ll let them know so they can keep looking. This can’t be undone.',
    confirmLabel: names.length === 1 ? 'Decline request' : 'Decline both',
    isDestructive: true,
    onConfirm: () =>
      sendBookingCommand('POST /bookings/:id/decline', { id: booking.id }, expectRevision(booking)),
    isApplied: ({ state }) => state === 'declined',
  };
}

function buildAgreementConfirmation(booking: BookingSummary): CommandConfirmation {
  return {
    title: 'Send the agreement?',
    message:
      `${getCounterpartName(booking)} will see your full address with the dates, rent, deposit ` +
      'and house rules as they were at the request. Once sent, the text can’t be changed.',
    confirmLabel: 'Send and review',
    onConfirm: () =>
      sendBookingCommand(
        'POST /bookings/:id/agreement',
        { id: booking.id },
        expectRevision(booking),
      ),
    isApplied: ({ state, hasAgreement }) => state === 'accepted' && hasAgreement,
    onApplied: () => router.navigate(`/booking/${booking.id}/agreement`),
  };
}

function buildMoveInConfirmation(
  booking: BookingSummary,
  paymentService: PaymentService,
): CommandConfirmation {
  const amount = formatMoney(getFirstPaymentCents(booking));
  return {
    title: 'Have you moved in?',
    message:
      `This releases your ${amount} from escrow to ${getCounterpartName(booking)} and can’t be ` +
      'undone. Confirm only once you have the keys and the place is as described.',
    confirmLabel: `Yes, release ${amount}`,
    cancelLabel: 'Not yet',
    onConfirm: () => applyBookingChange(paymentService.confirmRelease(booking.id)),
    isApplied: ({ state }) => state === 'released',
    onApplied: () => {
      playSuccessHaptic();
      router.push(`/booking/${booking.id}/moved-in`);
    },
  };
}

function describeCancellationRefund(booking: BookingSummary): string {
  if (booking.pendingChargeCents > 0) {
    return `We’ll stop the ${formatMoney(booking.pendingChargeCents)} payment that is in progress, or refund it in full.`;
  }
  if (!booking.cancellationRefundCents) return 'Nothing has been paid, so cancelling is free.';
  const recipient = booking.role === 'tenant' ? 'You get' : `${getCounterpartName(booking)} gets`;
  return `${recipient} a full refund of ${formatMoney(booking.cancellationRefundCents)} from escrow.`;
}

function describePartnerEffect({ pair, role, state }: BookingSummary): string {
  if (!pair || pair.closureCause) return '';
  const name = getDisplayName(pair.partner.name);
  return role === 'provider' && state === 'requested'
    ? `This also cancels ${name}’s half of the request. `
    : `${name} keeps the other spot, is told that you cancelled this one, and may cancel too. `;
}

function buildCancelConfirmation(booking: BookingSummary): CommandConfirmation {
  return {
    title: 'Cancel this booking?',
    message: `${describeCancellationRefund(booking)} ${describePartnerEffect(booking)}This can’t be undone.`,
    confirmLabel: 'Yes, cancel booking',
    cancelLabel: 'Keep booking',
    isDestructive: true,
    onConfirm: () =>
      sendBookingCommand('POST /bookings/:id/cancel', { id: booking.id }, expectRevision(booking)),
    isApplied: ({ state }) => state === 'cancelled',
  };
}

function buildDepositRetryConfirmation(booking: BookingSummary): CommandConfirmation {
  return {
    title: 'Try the charge again?',
    message:
      `You are charged what is still owed of the ${formatMoney(booking.depositCents)} deposit, ` +
      `and ${getCounterpartName(booking)} is refunded once it goes through.`,
    confirmLabel: 'Charge me now',
    onConfirm: async () => {
      const { depositReturn } = await sendBookingCommand(
        'POST /bookings/:id/deposit/pay',
        { id: booking.id },
        expectRevision(booking),
      );
      if (depositReturn?.hasChargeFailed) showToast('The charge was declined again.', 'bad');
    },
    isApplied: ({ depositReturn }) => depositReturn?.hasChargeFailed === false,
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
