import { z } from 'zod';
import { formatCalendarDate, formatMoney } from '../core';
import { closures } from './booking-closure';
import {
  findPendingCharge,
  getDueRent,
  hasSigned,
  type BookingFacts,
  type BookingView,
  type PendingCharge,
} from './booking-facts';
import { COUNTERPART, getTextForRole } from './party-text';
import { payoutHoldConditions } from './payments';
import { mentionProposal } from './proposal-status';
import { listOverdueRent } from './rent-periods';
import { getFirstPaymentCents, sumAmounts, type RentInstallment } from './rent-schedule';
import type { BookingState } from './transitions';

export const bookingStatusSchema = z.object({
  /** Two or three words, for a chip. */
  label: z.string(),
  tone: z.enum(['neutral', 'note', 'good', 'caution', 'bad']),
  sentence: z.string(),
});
export type BookingStatus = z.infer<typeof bookingStatusSchema>;

/** `providerSentence` is omitted where both parties read the same sentence. */
type Wording = [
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
    'This request is waiting for your answer.',
  ];
}

function describeSigning({ booking, role }: BookingView): Wording {
  if (!booking.hasAgreement) {
    return [
      'Spot reserved',
      'note',
      `Your spot is reserved. ${COUNTERPART} sends the agreement next.`,
      'The spot is reserved. Send the agreement so you can both sign.',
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

function describeEndedStay(view: BookingView): Wording {
  const { booking, today } = view;
  const deposit = formatMoney(booking.depositCents);
  const ending = booking.closureCause
    ? 'Semestay support cancelled this stay.'
    : `The stay ${today > booking.endDate ? 'ended' : 'ends'} on ${formatCalendarDate(booking.endDate)}.`;
  if (booking.hasDepositChargeFailed) {
    return [
      'Deposit delayed',
      'bad',
      `We could not collect your deposit from ${COUNTERPART}. Support is following up.`,
      'The charge to return the deposit did not go through.',
    ];
  }
  switch (booking.depositStatus) {
    case 'due':
      return [
        'Deposit due',
        'caution',
        `${ending} ${COUNTERPART} returns your ${deposit} deposit next.`,
        `${ending} Return the ${deposit} deposit, less any deductions.`,
      ];
    case 'deductions_proposed':
      return [
        'Deductions listed',
        'caution',
        `${COUNTERPART} listed deductions from your deposit. Accept or contest them.`,
        `${COUNTERPART} is reviewing your deductions.`,
      ];
    case 'contested':
      return ['Under review', 'caution', 'Support is reviewing the deductions from the deposit.'];
    default:
      if (booking.closureCause) return describeClosure(view);
      return [booking.state === 'cancelled' ? 'Ended early' : 'Stay complete', 'neutral', ending];
  }
}

function describeDueRent({ booking, today }: BookingView, dueRent: RentInstallment): Wording {
  const dueDate = formatCalendarDate(dueRent.dueDate);
  const overdueCents = sumAmounts(listOverdueRent(booking, today));
  if (overdueCents > 0) {
    const failure = booking.hasChargeFailed ? ' The last charge did not go through.' : '';
    return [
      'Rent overdue',
      'bad',
      `${formatMoney(overdueCents)} of rent is overdue since ${dueDate}.${failure}`,
    ];
  }
  const rent = `${formatMoney(dueRent.amountCents)} rent for ${dueDate}`;
  return booking.hasChargeFailed
    ? ['Payment failed', 'bad', `The ${rent} did not go through.`]
    : ['Rent due', 'caution', `The ${rent} is due.`];
}

function describeStay(view: BookingView): Wording {
  const { booking, role } = view;
  const dueRent = getDueRent(view);
  if (dueRent) return describeDueRent(view, dueRent);
  if (booking.stayEndedAt) return describeEndedStay(view);
  if (booking.heldPayoutReason && role === 'provider') {
    return [
      'Payout held',
      'caution',
      `Your payout is held until ${payoutHoldConditions[booking.heldPayoutReason]}.`,
    ];
  }
  const next = booking.nextRent
    ? `The next rent is ${formatMoney(booking.nextRent.amountCents)} on ${formatCalendarDate(booking.nextRent.dueDate)}.`
    : `Rent is paid through ${formatCalendarDate(booking.endDate)}.`;
  if (!booking.moveInConfirmedAt) {
    const start = `stay began on ${formatCalendarDate(booking.startDate)}, and the escrow is released.`;
    return [
      'Stay in progress',
      'good',
      `Your ${start} ${next}`,
      `${COUNTERPART}’s ${start} ${next}`,
    ];
  }
  return [
    'Stay in progress',
    'good',
    `You have moved in. ${next}`,
    `${COUNTERPART} has moved in. ${next}`,
  ];
}

/** For a booking that closed before any charge succeeded. */
export function describeUnpaidClosure(booking: BookingFacts): string {
  return findPendingCharge(booking, 'tenant')
    ? 'The payment in progress is being stopped. If it still goes through, it is refunded in full.'
    : 'Nothing was charged.';
}

function describeRefund({ booking, role }: BookingView): string {
  const { refund } = booking;
  if (!refund) return describeUnpaidClosure(booking);
  if (refund.owedCents + refund.sentCents === 0) return 'No money was left to refund.';
  const tenant = role === 'tenant' ? 'you' : COUNTERPART;
  return refund.owedCents > 0
    ? `A refund of ${formatMoney(refund.owedCents)} is on its way to ${tenant}.`
    : `${formatMoney(refund.sentCents)} was refunded to ${tenant}.`;
}

function describeClosure(view: BookingView): Wording {
  // Only support's own UPDATE of the state leaves no cause.
  const { title, label = title, text } = closures[view.booking.closureCause ?? 'support'];
  return [label, 'neutral', `${getTextForRole(text, view.role)} ${describeRefund(view)}`];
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
