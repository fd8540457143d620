import {
  COUNTERPART,
  describeBooking,
  describePartnerClosure,
  getTimedTransition,
  isClosedState,
  isUnpaidState,
  type ClosureCause,
} from '@semestay/contract/bookings';
import { selectLockedBooking } from '../../queries/booking-locks';
import { referToUser } from '../alerts/text-references';
import type { BookingChange } from './steps/booking-change';
import { recordEvent } from './steps/record-event';

/** `change`, aimed at the other half of a pair. Locking a booking also locks its partner. */
export async function findPartnerChange(change: BookingChange): Promise<BookingChange | undefined> {
  const { partnerBookingId } = change.booking;
  if (!partnerBookingId) return undefined;
  return { ...change, booking: await selectLockedBooking(change.transaction, partnerBookingId) };
}

/** The provider's answer to a request, and a deadline that the halves share, close both. */
function isClosingToo({ booking, at }: BookingChange, cause: ClosureCause): boolean {
  if (cause === 'taken_down') return isUnpaidState(booking.state);
  if (cause === 'account_suspended') return booking.suspendedRoles.length > 0;
  if (booking.state === 'requested') return cause !== 'tenant' && cause !== 'support';
  const transition = getTimedTransition(booking);
  return transition?.to === 'cancelled' && transition.dueAt <= at;
}

/** Tells the teammate, whose own booking goes on, who closed the other half. */
export async function notifyPartnerOfClosure(
  change: BookingChange,
  cause: ClosureCause,
): Promise<void> {
  const partnerChange = await findPartnerChange(change);
  if (!partnerChange) return;
  const { booking, at } = partnerChange;
  const isOver = isClosedState(booking.state) || booking.stayEndedAt !== null;
  if (isOver || isClosingToo(partnerChange, cause)) return;

  const closure = describePartnerClosure(cause, {
    partnerName: referToUser(change.booking.tenantId),
    providerName: COUNTERPART,
  });
  const canCancel = describeBooking(booking, 'tenant', at).actions.includes('cancel');
  await recordEvent(
    // The actor belongs to the other booking, so here the event has no acting party.
    { ...partnerChange, actor: 'timer' },
    {
      title: cause === 'tenant' ? 'Your teammate dropped out' : 'Your teammate’s booking ended',
      text: `${closure} Your booking still stands${canCancel ? ', and you can cancel it for free' : ''}.`,
      topic: 'deadline',
      audience: 'tenant',
    },
  );
}
