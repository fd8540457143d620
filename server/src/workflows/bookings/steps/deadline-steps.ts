import {
  COUNTERPART,
  DISPUTE_WINDOW_HOURS,
  getTimedTransition,
  isStayRunning,
  REQUEST_TIMEOUT_DAYS,
  type BookingState,
} from '@semestay/contract/bookings';
import { addCalendarDays, formatMoney, getStartOfDateInZone } from '@semestay/contract/core';
import type { LockedBooking } from '../../../queries/booking-locks';
import { finishStay } from '../finish-stay';
import { notifyPartnerOfDropOut } from '../pair-partner';
import { releaseEscrow } from '../payments/escrow';
import { changeState, type BookingChange, type BookingStep } from './booking-change';
import { recordEvent } from './record-event';

async function applyTimedTransition(change: BookingChange, state: BookingState): Promise<void> {
  const { booking } = change;
  await changeState(change, state);
  if (state === 'declined') {
    await recordEvent(change, {
      title: 'Request expired',
      text: `The request was not answered within ${REQUEST_TIMEOUT_DAYS} days. Nothing was charged.`,
      topic: 'deadline',
    });
  } else if (state === 'cancelled') {
    const cause =
      booking.state === 'signed'
        ? 'The first payment was not made'
        : 'The agreement was not signed';
    await recordEvent(change, {
      title: 'Booking lapsed',
      text: `${cause} in time, so the spot is open again. Nothing was charged.`,
      topic: 'deadline',
    });
    await notifyPartnerOfDropOut(change);
  } else {
    await releaseEscrow(change);
    const outcome = `No problem was reported within ${DISPUTE_WINDOW_HOURS} hours, so ${formatMoney(booking.money.escrowCents)} goes to`;
    await recordEvent(change, {
      title: 'Escrow released',
      text: { tenant: `${outcome} ${COUNTERPART}.`, provider: `${outcome} you.` },
      topic: 'money',
    });
  }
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
