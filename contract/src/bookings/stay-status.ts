import { formatCalendarDate, formatMoney } from '../core';
import { findNextRent, getDueRent, type BookingView } from './booking-facts';
import { COUNTERPART } from './party-text';
import { payoutHoldConditions } from './payments';
import { listOverdueRent } from './rent-charges';
import { getPaidThroughDate } from './rent-periods';
import { sumAmounts, type RentInstallment } from './rent-schedule';
import type { Wording } from './booking-status';
import { describeClosure } from './closure-status';

export function describeEndedStay(view: BookingView): Wording {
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

function describeNextRent({ booking }: BookingView): string {
  const { rentPeriods, endDate } = booking;
  const nextRent = findNextRent(booking);
  if (nextRent)
    return `The next rent is ${formatMoney(nextRent.amountCents)} on ${formatCalendarDate(nextRent.dueDate)}.`;
  return getPaidThroughDate(rentPeriods) === endDate
    ? `Rent is paid through ${formatCalendarDate(endDate)}.`
    : 'No more rent is due.';
}

export function describeStay(view: BookingView): Wording {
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
  const next = describeNextRent(view);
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
