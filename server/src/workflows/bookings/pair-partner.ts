import { describeBooking, getTimedTransition, isClosedState } from '@semestay/contract/bookings';
import { selectLockedBooking } from '../../queries/booking-locks';
import type { BookingChange } from './steps/booking-change';
import { recordEvent } from './steps/record-event';

/** `change`, aimed at the other half of a pair. Locking a booking also locks its partner. */
export async function findPartnerChange(change: BookingChange): Promise<BookingChange | undefined> {
  const { partnerBookingId } = change.booking;
  if (!partnerBookingId) return undefined;
  return { ...change, booking: await selectLockedBooking(change.transaction, partnerBookingId) };
}

/** Tells the teammate, whose own booking goes on, that `change` cancelled the other half. */
export async function notifyPartnerOfDropOut(change: BookingChange): Promise<void> {
  const partnerChange = await findPartnerChange(change);
  if (!partnerChange) return;
  const { booking, at } = partnerChange;
  const transition = getTimedTransition(booking);
  const lapsesToo = transition?.to === 'cancelled' && transition.dueAt <= at;
  if (isClosedState(booking.state) || lapsesToo) return;

  const canCancel = describeBooking(booking, 'tenant', at).actions.includes('cancel');
  await recordEvent(
    // The actor belongs to the other booking, so here the event has no acting party.
    { ...partnerChange, actor: 'timer' },
    {
      title: 'Your teammate dropped out',
      text: `Your teammate's booking was cancelled. Yours still stands${canCancel ? ', and you can cancel it for free' : ''}.`,
      topic: 'deadline',
      audience: 'tenant',
    },
  );
}
