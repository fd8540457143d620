import { z } from 'zod';
import { formatCalendarDate, formatMoney } from '../core';
import {
  findPendingCharge,
  hasSigned,
  type BookingView,
  type PendingCharge,
} from './booking-facts';
import { COUNTERPART } from './party-text';
import { mentionProposal } from './proposal-status';
import { getFirstPaymentCents } from './rent-schedule';
import type { BookingState } from './transitions';
import { describeClosure, describeRefund } from './closure-status';
import { describeEndedStay, describeStay } from './stay-status';

export const bookingStatusSchema = z.object({
  /** Two or three words, for a chip. */
  label: z.string(),
  tone: z.enum(['neutral', 'note', 'good', 'caution', 'bad']),
  sentence: z.string(),
});
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** `providerSentence` is omitted where both parties read the same sentence. */
export type Wording = [
  label: string,
  tone: BookingStatus['tone'],
  tenantSentence: string,
  providerSentence?: string,
];

function describeRequest({ booking }: BookingView): Wording {
  if (booking.requestObstacle === 'reserved') {
    return [
      'Reserved for others',
      'note',
      'The spots on your dates are reserved for others, who have not paid yet. Your request stays open in case one frees up.',
      `The spots on these dates are reserved for others. You can accept ${COUNTERPART} if one frees up.`,
    ];
  }
  return [
    'Awaiting answer',
    'note',
    `Your request is with ${COUNTERPART}. You pay nothing yet.`,
    `${COUNTERPART} is waiting for your answer.`,
  ];
}

function describeSigning({ booking, role }: BookingView): Wording {
  if (!booking.hasAgreement) {
    return [
      'Spot reserved',
      'note',
      `Your spot is reserved. ${COUNTERPART} sends the agreement next.`,
      `Send ${COUNTERPART} the agreement so you can both sign.`,
    ];
  }
  if (!hasSigned(booking, role))
    return ['Ready to sign', 'caution', 'The agreement is ready for your signature.'];
  return [
    'Awaiting signature',
    'note',
    `You have signed. ${COUNTERPART} signs next.`,
    `You have signed. ${COUNTERPART} signs next.`,
  ];
}

function describeFirstPayment({ booking, role }: BookingView): Wording {
  const amount = formatMoney(getFirstPaymentCents(booking));
  if (booking.hasChargeFailed && role === 'tenant') {
    return [
      'Payment failed',
      'bad',
      `Your payment of ${amount} did not go through, and nothing was charged.`,
    ];
  }
  return [
    'Payment due',
    'caution',
    `You have both signed. Pay ${amount} into escrow to secure your spot.`,
    `You have both signed. ${COUNTERPART} pays ${amount} into escrow next.`,
  ];
}

function describeEscrow({ booking, today }: BookingView): Wording {
  const amount = formatMoney(getFirstPaymentCents(booking));
  const from = today < booking.startDate ? `, from ${formatCalendarDate(booking.startDate)}` : '';
  return [
    'Held in escrow',
    'good',
    `Your ${amount} is held in escrow until you confirm move-in${from}.`,
    `${amount} is held in escrow until ${COUNTERPART} confirms move-in${from}.`,
  ];
}

function describeDispute({ booking }: BookingView): Wording {
  const escrow = `${formatMoney(getFirstPaymentCents(booking))} stays in escrow until support decides.`;
  return [
    'Under review',
    'caution',
    `You reported a problem. ${escrow}`,
    `${COUNTERPART} reported a problem. ${escrow}`,
  ];
}

function describePause({ booking }: BookingView): Wording {
  const escrow =
    booking.state === 'paid_escrow'
      ? ` ${formatMoney(getFirstPaymentCents(booking))} stays in escrow.`
      : '';
  return [
    'Booking paused',
    'caution',
    `${COUNTERPART}’s account is suspended, so nothing is charged or released for now.${escrow}`,
  ];
}

function describePendingCharge({ role }: BookingView, charge: PendingCharge): Wording {
  const amount = formatMoney(charge.amountCents);
  if (charge.role !== role)
    return ['Payment in progress', 'note', `${COUNTERPART}’s payment of ${amount} is in progress.`];
  if (charge.isByPayer) {
    const progress = charge.needsApproval ? 'waits for its payer’s approval' : 'is in progress';
    return ['Payment in progress', 'note', `A payment of ${amount} through your link ${progress}.`];
  }
  return charge.needsApproval
    ? ['Approval needed', 'caution', `Your bank needs you to approve the payment of ${amount}.`]
    : [
        'Payment in progress',
        'note',
        `Your payment of ${amount} is in progress. There is no need to pay again.`,
      ];
}

const describersByState: Record<BookingState, (view: BookingView) => Wording> = {
  requested: describeRequest,
  accepted: describeSigning,
  signed: describeFirstPayment,
  paid_escrow: describeEscrow,
  moved_in: describeStay,
  disputed: describeDispute,
  released: describeStay,
  refunded: (view) => [
    'Full refund',
    'neutral',
    `Support decided on a full refund. ${describeRefund(view)}`,
  ],
  declined: describeClosure,
  cancelled: (view) => (view.booking.stayEndedAt ? describeEndedStay(view) : describeClosure(view)),
};

function getWording(view: BookingView): Wording {
  const { booking, role } = view;
  const { state, pausedAt, stayEndedAt, pendingCharges } = booking;
  if (pausedAt && (state === 'paid_escrow' || state === 'released')) return describePause(view);
  const charge = findPendingCharge(booking, role) ?? pendingCharges[0];
  const isCancelledBeforeStay = state === 'cancelled' && !stayEndedAt;
  return charge && !isCancelledBeforeStay
    ? describePendingCharge(view, charge)
    : describersByState[state](view);
}

export function getBookingStatus(view: BookingView): BookingStatus {
  const [label, tone, tenantSentence, providerSentence = tenantSentence] = getWording(view);
  const sentence = view.role === 'tenant' ? tenantSentence : providerSentence;
  return mentionProposal(view, { label, tone, sentence });
}
