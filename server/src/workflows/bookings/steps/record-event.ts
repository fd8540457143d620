import {
  bookingRoles,
  getBookingDeadline,
  type BookingFacts,
  type BookingRole,
} from '@semestay/contract/bookings';
import { insertBookingEvent, type NewBookingEvent } from '../../../queries/booking-events';
import { notifyUser } from '../../alerts/notify-user';
import { referToListing } from '../../alerts/text-references';
import { postBookingCard } from '../../chat/post-booking-card';
import { getPartyId, type BookingChange } from './booking-change';

interface BookingAlert {
  title: string;
  text: string;
  /** An alert about a deadline or money also goes by mail or SMS. */
  topic: 'deadline' | 'money' | 'update';
  /** The screen that the alert opens, when it is not the booking's. */
  path?: string;
}

/** "Payment due by May 3, 9:00 AM EDT.", or an empty string when the booking has no deadline. */
export function describeDeadline(booking: BookingFacts): string {
  const deadline = getBookingDeadline(booking);
  if (!deadline) return '';
  const time = new Date(deadline.at).toLocaleString('en-US', {
    timeZone: booking.timeZone,
    timeZoneName: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
  });
  return `${deadline.label} ${time}.`;
}

export function alertParty(
  { context, transaction, booking }: BookingChange,
  role: BookingRole,
  key: string,
  { title, text, topic, path = `/booking/${booking.id}` }: BookingAlert,
): Promise<void> {
  return notifyUser(context, transaction, {
    userId: getPartyId(booking, role),
    key: `booking:${booking.id}:${key}`,
    category: topic === 'money' ? 'money' : 'booking',
    title,
    body: `${referToListing(booking.listingId)}: ${text}`,
    path,
    hasDeadlineOrMoney: topic !== 'update',
  });
}

/**
 * Adds `event` to the timeline and alerts each party in its audience except the actor.
 * An event that both parties see also becomes a card in their chat.
 */
export async function recordEvent(
  change: BookingChange,
  event: NewBookingEvent & BookingAlert,
): Promise<void> {
  const { context, transaction, booking, actor, at } = change;
  const { id } = await insertBookingEvent(transaction, booking.id, event, at);
  if (!event.audience) {
    const isParty = actor === 'tenant' || actor === 'provider';
    await postBookingCard(context, transaction, {
      booking,
      actorId: isParty ? getPartyId(booking, actor) : null,
      body: `${event.title}\n${event.text}`,
    });
  }
  for (const role of event.audience ? [event.audience] : bookingRoles) {
    if (role !== actor) await alertParty(change, role, `event:${id}`, event);
  }
}
