import {
  COUNTERPART,
  findNextRent,
  getOtherRole,
  isClosedState,
  isUnpaidState,
  joinSentences,
} from '@semestay/contract/bookings';
import { formatMoney } from '@semestay/contract/core';
import type { LockedBooking } from '../../queries/booking-locks';
import { markPaused, markResumed } from '../../queries/booking-writes';
import { closeBooking } from './close-booking';
import type { ApplyChange, BookingChange } from './steps/booking-change';
import { isActive } from './steps/is-active';
import { describeDeadline, recordEvent } from './steps/record-event';

const ADVICE = 'Never send money outside the app, and contact support with any question.';

async function pauseBooking(change: BookingChange): Promise<void> {
  const { transaction, booking, at } = change;
  await markPaused(transaction, booking.id, at);
  // Only a refund is left of such a booking, and the other party does not wait for anything.
  if (isClosedState(booking.state) && !booking.stayEndedAt) return;
  const { escrowCents } = booking.money;
  const text = joinSentences(
    `Semestay support has suspended ${COUNTERPART}’s account. No rent is charged and no deadline runs for now.`,
    escrowCents > 0 ? `${formatMoney(escrowCents)} stays in escrow.` : '',
    ADVICE,
  );
  for (const role of booking.suspendedRoles) {
    await recordEvent(change, {
      title: 'Booking paused',
      text,
      topic: 'money',
      audience: getOtherRole(role),
    });
  }
}

async function resumeBooking(change: BookingChange): Promise<void> {
  const { transaction, booking, at } = change;
  await markResumed(transaction, booking.id, at);
  if (!isActive(booking)) return;

  const text = joinSentences(
    'Semestay support has lifted the suspension, so this booking continues.',
    findNextRent(booking)
      ? 'Rent is collected again, including any that fell due in the meantime.'
      : '',
  );
  const nextStep = describeDeadline({ ...booking, pausedAt: null, resumedAt: at.toISOString() });
  await recordEvent(change, { title: 'Booking resumed', text, nextStep, topic: 'money' });
}

/** Ends or pauses a booking with a suspended party, and resumes one that no longer has any. */
export function findSuspensionChange(booking: LockedBooking): ApplyChange | undefined {
  const mustStop = booking.suspendedRoles.length > 0 && isActive(booking);
  if (!mustStop) return booking.pausedAt ? resumeBooking : undefined;
  if (isUnpaidState(booking.state)) {
    return (change) => closeBooking({ ...change, actor: 'support' }, 'account_suspended');
  }
  return booking.pausedAt ? undefined : pauseBooking;
}

export async function applyTakedown(change: BookingChange): Promise<void> {
  const { state } = change.booking;
  if (isUnpaidState(state)) return closeBooking(change, 'taken_down');
  const protection =
    'You can cancel for a full refund before move-in day. From then on, confirm move-in only once you have the keys, or report a problem.';
  await recordEvent(change, {
    title: 'This listing was taken down',
    text: joinSentences(
      'Semestay support took down the listing that you booked.',
      state === 'paid_escrow' ? protection : '',
      ADVICE,
    ),
    topic: 'money',
    audience: 'tenant',
  });
}
