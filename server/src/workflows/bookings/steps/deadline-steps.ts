import {
  COUNTERPART,
  DISPUTE_WINDOW_HOURS,
  getTimedTransition,
  isStayRunning,
  type BookingState,
  type ClosureCause,
} from '@semestay/contract/bookings';
import { addCalendarDays, formatMoney, getStartOfDateInZone } from '@semestay/contract/core';
import type { LockedBooking } from '../../../queries/booking-locks';
import { closeBooking } from '../close-booking';
import { finishStay } from '../finish-stay';
import { releaseEscrow } from '../payments/escrow';
import { changeState, type BookingChange, type BookingStep } from './booking-change';
import { recordEvent } from './record-event';

function getLapseCause(booking: LockedBooking): ClosureCause {
  if (booking.requestObstacle === 'reserved') return 'reserved';
  if (booking.state === 'requested')
    return booking.proposal?.proposedBy === 'provider' ? 'offer_not_answered' : 'not_answered';
  if (booking.state === 'signed') return 'not_paid';
  if (!booking.hasAgreement) return 'not_sent';
  if (booking.hasTenantSigned) return 'not_signed_by_provider';
  return booking.hasProviderSigned ? 'not_signed_by_tenant' : 'not_signed';
}

async function applyTimedTransition(change: BookingChange, state: BookingState): Promise<void> {
  const { booking } = change;
  if (state !== 'released') return closeBooking(change, getLapseCause(booking));
  await changeState(change, state);
  await releaseEscrow(change);
  const outcome = `No problem was reported within ${DISPUTE_WINDOW_HOURS} hours, so ${formatMoney(booking.money.escrowCents)} goes to`;
  await recordEvent(change, {
    title: 'Escrow released',
    text: { tenant: `${outcome} ${COUNTERPART}.`, provider: `${outcome} you.` },
    topic: 'money',
  });
}

/** The timer's transition from the contract's table, or the end of a running stay. */
export function listDeadlineSteps(booking: LockedBooking): BookingStep[] {
  if (isStayRunning(booking)) {
    const dueAt = getStartOfDateInZone(addCalendarDays(booking.endDate, 1), booking.timeZone);
    return [{ dueAt, applyChange: finishStay }];
  }
  const transition = getTimedTransition(booking);
  if (!transition) return [];
  return [
    {
      dueAt: transition.dueAt,
      applyChange: (change) => applyTimedTransition(change, transition.to),
    },
  ];
}
